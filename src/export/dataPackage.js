const FIELD_PROPERTIES_BY_TYPE = {
  uuid: {type: 'string', format: 'uuid'},
  boolean: {type: 'boolean', trueValues: ['1'], falseValues: ['0']},
};

const describeField = ({
  name,
  type,
  unit,
  description,
  isOptional,
  constraints,
}) => ({
  name,
  type,
  ...FIELD_PROPERTIES_BY_TYPE[type],
  unit,
  description,
  constraints: {required: !isOptional, ...constraints},
});

const describeResource = (resource, fileName) => ({
  name: resource.name,
  description: resource.description,
  profile: 'tabular-data-resource',
  path: fileName,
  format: 'csv',
  mediatype: 'text/csv',
  encoding: 'utf-8',
  dialect: {
    delimiter: ',',
    quoteChar: '"',
    doubleQuote: true,
    lineTerminator: '\r\n',
  },
  schema: {
    fields: resource.columns.map(describeField),
    missingValues: [''],
    primaryKey: resource.primaryKey,
    foreignKeys:
      resource.foreignKeys &&
      Object.entries(resource.foreignKeys).map(
        ([columnName, resourceName]) => ({
          fields: [columnName],
          reference: {resource: resourceName, fields: [columnName]},
        }),
      ),
  },
});

/** Formats the Frictionless descriptor of resources, whose files getFileName(resource) names. */
export const formatDataPackage = ({
  resources,
  getFileName,
  createdAt,
  appVersion,
}) =>
  JSON.stringify(
    {
      profile: 'tabular-data-package',
      name: 'tenturns-export',
      title: 'TenTurns study records',
      description: `Exported by TenTurns ${appVersion}. For research use only.`,
      created: createdAt,
      resources: resources.map(resource =>
        describeResource(resource, getFileName(resource)),
      ),
    },
    null,
    2,
  );
