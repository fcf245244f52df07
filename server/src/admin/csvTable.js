import { parse } from 'csv-parse/sync';
import { OperatorError } from '../errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** Reduces spellings such as "Time Zone", "time_zone" and "timeZone" to one. */
export const normalizeName = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Returns the index of each column in `cells`, or -1. A column's own name wins over its aliases. */
function findColumnIndexes(cells, columns) {
  const cellNames = cells.map(normalizeName);
  return columns.map(({ name, aliases = [] }) => {
    const indexes = [name, ...aliases].map((alias) => cellNames.indexOf(normalizeName(alias)));
    return indexes.find((index) => index >= 0) ?? -1;
  });
}

function listMissingColumns(cells, columns) {
  const indexes = findColumnIndexes(cells, columns);
  return columns.filter(({ isRequired }, index) => isRequired && indexes[index] < 0);
}

/** The header is the first row that, with one of the delimiters, names every required column. */
function findHeader(text, columns) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      to_line: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).map((cells, rowIndex) => ({
      delimiter,
      cells,
      rowIndex,
      missingColumns: listMissingColumns(cells, columns),
    })),
  );
  const [header] = candidates.sort(
    (first, second) => first.missingColumns.length - second.missingColumns.length,
  );
  const missingColumns = header?.missingColumns ?? listMissingColumns([], columns);
  if (missingColumns.length > 0) {
    const names = missingColumns.map(({ name }) => name).join(', ');
    throw new OperatorError(`The CSV header row is missing these columns: ${names}`);
  }
  return header;
}

function assertColumnsAreUnique(header, indexes) {
  const cellNames = header.cells.map(normalizeName);
  const repeatedNames = cellNames.filter(
    (name, index) => indexes.includes(index) && cellNames.lastIndexOf(name) > index,
  );
  if (repeatedNames.length > 0) {
    const names = repeatedNames.join(', ');
    throw new OperatorError(`The CSV header row has these columns more than once: ${names}`);
  }
}

function parseRecords(text, delimiter) {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter });
  } catch (error) {
    throw new OperatorError(`The file is not valid CSV: ${error.message}`);
  }
}

/** An empty extra cell is a trailing delimiter only if every row has it. Otherwise values may have shifted. */
function describeExtraCells(cells, header, minCellCount) {
  const isLongerThanOthers = cells.length > Math.max(header.cells.length, minCellCount);
  return isLongerThanOthers || cells.slice(header.cells.length).some(Boolean)
    ? `Has ${cells.length} cells, but the header has ${header.cells.length}. ` +
        `Put double quotes around a value that contains ${JSON.stringify(header.delimiter)}.`
    : undefined;
}

/**
 * Parses CSV as spreadsheets save it into rows for `validateRows`, skipping title and empty rows.
 * Each of `columns` is `{ name, aliases?, isRequired? }`. Every value is trimmed text, '' if absent.
 */
export function parseCsvTable(text, columns) {
  const header = findHeader(text, columns);
  const indexes = findColumnIndexes(header.cells, columns);
  assertColumnsAreUnique(header, indexes);

  const records = parseRecords(text, header.delimiter)
    .map((cells, rowIndex) => ({ rowIndex, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ rowIndex, cells }) => rowIndex > header.rowIndex && cells.some(Boolean));
  const minCellCount = records.reduce((min, { cells }) => Math.min(min, cells.length), Infinity);

  return records.map(({ rowIndex, cells }) => ({
    label: `Row ${rowIndex + 1}`,
    values: Object.fromEntries(
      columns.map(({ name }, index) => [name, cells[indexes[index]] ?? '']),
    ),
    error: describeExtraCells(cells, header, minCellCount),
  }));
}
