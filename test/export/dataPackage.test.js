import {exportAllData} from 'export/csvExport';
import {RESOURCES} from 'export/resources';
import {createSampleDevice} from '../helpers/backup';
import {createConfiguredDevice} from '../helpers/device';
import {readCsv, readFileBySuffix} from '../helpers/exports';
import {addParticipant} from '../helpers/records';

const RESOURCE_NAMES = RESOURCES.map(resource => resource.name);

/** Exports device, and resolves to each resource's schema and rows by name. */
const exportPackage = async device => {
  const paths = await exportAllData(device);
  const {resources} = JSON.parse(
    readFileBySuffix(device, paths, '/datapackage.json'),
  );
  return Object.fromEntries(
    resources.map(({name, path, schema}) => [
      name,
      {schema, rows: readCsv(device, paths, `/${path}`)},
    ]),
  );
};

const listKeys = (rows, fieldNames) =>
  rows.map(row => fieldNames.map(name => row[name]).join());

describe("the sample study's data package", () => {
  let resources;

  beforeAll(async () => {
    resources = await exportPackage(await createSampleDevice());
  });

  test.each(RESOURCE_NAMES)('lists the header of %s', name => {
    const {schema, rows} = resources[name];

    expect(schema.fields.map(field => field.name)).toEqual(
      Object.keys(rows[0]),
    );
  });

  test.each(RESOURCE_NAMES)(
    'has a value somewhere in every column of %s',
    name => {
      const {schema, rows} = resources[name];

      expect(
        schema.fields.filter(field =>
          rows.every(row => row[field.name] === ''),
        ),
      ).toEqual([]);
    },
  );

  test.each(RESOURCE_NAMES)(
    'has constraints that the rows of %s meet',
    name => {
      const {schema, rows} = resources[name];
      const isAllowed = (cell, constraints) =>
        cell === ''
          ? !constraints.required
          : (constraints.enum?.map(String).includes(cell) ?? true);

      expect(
        schema.fields.filter(
          field =>
            !rows.every(row => isAllowed(row[field.name], field.constraints)),
        ),
      ).toEqual([]);
    },
  );

  test.each(['responses', 'summary'])(
    'has foreign keys in %s that resolve',
    name => {
      const {schema, rows} = resources[name];

      schema.foreignKeys.forEach(({fields, reference}) =>
        expect(
          listKeys(resources[reference.resource].rows, reference.fields),
        ).toEqual(expect.arrayContaining(listKeys(rows, fields))),
      );
    },
  );
});

test('files from three tablets that each have a P-001 share no key', async () => {
  const packages = [];
  for (const randomSeed of [1, 2, 3]) {
    const device = await createConfiguredDevice({randomSeed});
    await addParticipant(device, {code: 'P-001', evaluationCount: 1});
    packages.push(await exportPackage(device));
  }

  RESOURCE_NAMES.forEach(name => {
    const keys = packages.flatMap(resources =>
      listKeys(resources[name].rows, resources[name].schema.primaryKey),
    );
    expect(new Set(keys).size).toBe(keys.length);
  });
});
