import Papa from 'papaparse';
import { getFieldKeys, isFieldKey, normalizeKey, type SourceRecord } from './sourceRecord';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet may have a title and notes above its header. */
const MAX_HEADER_ROW_NUMBER = 20;

type Header = { delimiter: string; rowIndex: number; keys: string[] };

export function readCsvRecords(fileText: string): SourceRecord[] {
  // Papa Parse accepts only one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex: headerIndex, keys } = findHeader(text);
  const repeatedKey = keys.find((key, index) => isFieldKey(key) && keys.indexOf(key) !== index);
  if (repeatedKey !== undefined) throw new Error(`row ${headerIndex + 1}: column "${repeatedKey}" appears twice`);

  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  // After an unbalanced quote, the boundaries of all later rows are unknown.
  const [quoteError] = errors;
  if (quoteError !== undefined) throw new Error(`row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);

  const records: SourceRecord[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const cells = row.map((cell) => cell.trim());
    if (rowIndex > headerIndex && cells.some((cell) => cell !== ''))
      records.push(createRecord(`row ${rowIndex + 1}`, keys, cells));
  }
  return records;
}

function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [rowIndex, row] of rows.entries()) {
      const keys = row.map(normalizeKey);
      const hasLatitude = getFieldKeys('latitude').some((key) => keys.includes(key));
      const hasLongitude = getFieldKeys('longitude').some((key) => keys.includes(key));
      if (hasLatitude && hasLongitude) return { delimiter, rowIndex, keys };
    }
  }
  throw new Error(
    `The file is not JSON, and none of its first ${MAX_HEADER_ROW_NUMBER} rows is a header with columns "latitude" and "longitude"`,
  );
}

function createRecord(label: string, keys: string[], cells: string[]): SourceRecord {
  const fields = new Map<string, string>();
  for (const [index, key] of keys.entries()) {
    const cell = cells[index];
    if (cell) fields.set(key, cell);
  }

  const hasExtraCells = cells.slice(keys.length).some((cell) => cell !== '');
  if (!hasExtraCells) return { label, fields };
  return { label, fields, validationError: `it has ${cells.length} cells, but the header has ${keys.length}` };
}
