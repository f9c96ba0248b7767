import Papa from 'papaparse';
import {toCamelCase} from 'utils/names';

const NEWLINE = '\r\n';

// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const formatLines = rows =>
  Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN, newline: NEWLINE}) +
  NEWLINE;

const toCell = value => (typeof value === 'boolean' ? Number(value) : value);

/** The byte order mark makes Excel read the file as UTF-8. */
export const formatCsvHeader = columns =>
  Papa.BYTE_ORDER_MARK + formatLines([columns.map(column => column.name)]);

export const formatCsvRows = (columns, records) => {
  const fields = columns.map(
    column => column.field ?? toCamelCase(column.name),
  );
  const rows = records.map(record =>
    fields.map(field => toCell(record[field])),
  );
  return rows.length === 0 ? '' : formatLines(rows);
};
