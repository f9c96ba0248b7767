import Papa from 'papaparse';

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

export const formatCsvRows = (columns, records) =>
  records.length === 0
    ? ''
    : formatLines(
        records.map(record =>
          columns.map(column => toCell(record[column.field])),
        ),
      );
