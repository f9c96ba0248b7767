import fs from 'node:fs';
import path from 'node:path';
import {RESOURCES} from 'export/resources';

const dictionary = fs.readFileSync(
  path.join(__dirname, '../../docs/data-dictionary.md'),
  'utf8',
);

const describeValues = ({enum: values, minimum, maximum} = {}) => {
  if (values) {
    return ` One of: ${values.join(', ')}.`;
  }
  if (maximum !== undefined) {
    return ` From ${minimum} to ${maximum}.`;
  }
  return minimum === undefined ? '' : ` At least ${minimum}.`;
};

const toExpectedCells = column => [
  column.name,
  column.type,
  column.unit ?? '',
  column.isOptional ? 'yes' : 'no',
  column.description + describeValues(column.constraints),
];

const readSection = resourceName =>
  dictionary
    .split('\n## ')
    .find(section => section.startsWith(`${resourceName}.csv`));

const readTableRows = section =>
  section
    .split('\n')
    .filter(line => line.startsWith('| `'))
    .map(line =>
      line
        .replaceAll('`', '')
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim()),
    );

test.each(RESOURCES)('the dictionary lists the columns of $name', resource => {
  expect(readTableRows(readSection(resource.name))).toEqual(
    resource.columns.map(toExpectedCells),
  );
});

test.each(RESOURCES)(
  'the dictionary gives the primary key of $name',
  resource => {
    expect(readSection(resource.name).replaceAll('`', '')).toContain(
      `Primary key: ${resource.primaryKey.join(', ')}.`,
    );
  },
);
