import Papa from 'papaparse';

import { sortBy } from '@/lib/collections';

import { findColumnIndex } from './columns';
import { CatalogImportError } from './error';

/** `rowNumber` is one-based and counts blank rows, as a spreadsheet does. */
export type TableRow = { rowNumber: number; cells: string[] };
export type Table = { headers: string[]; rows: TableRow[] };

type Layout = { delimiter: string; firstRowIndex: number };

/** The comma is last so that it loses a tie: it also occurs in prices and names. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 100_000;

/** Leaves room for the image and archived rows of a catalog at the product limit. */
const MAX_ROW_COUNT = 50_000;

function hasRequiredHeaders(cells: readonly string[]): boolean {
  return (
    findColumnIndex(cells, 'name') !== undefined && findColumnIndex(cells, 'price') !== undefined
  );
}

function hasMultipleValues(cells: readonly string[]): boolean {
  return cells.filter((cell) => cell.trim() !== '').length > 1;
}

/**
 * Title rows and decimal commas mislead papaparse's own delimiter detection. A recognized header
 * decides; without one, the delimiter that splits the most rows does.
 */
function findLayout(text: string): Layout {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
    }).data,
  }));
  const rankedSamples = sortBy(samples, ({ rows }) => -rows.filter(hasMultipleValues).length);
  const layouts = [hasRequiredHeaders, hasMultipleValues].flatMap((isFirstRow) =>
    rankedSamples.map(({ delimiter, rows }) => ({
      delimiter,
      firstRowIndex: rows.findIndex(isFirstRow),
    }))
  );
  return (
    layouts.find(({ firstRowIndex }) => firstRowIndex !== -1) ?? {
      delimiter: ',',
      firstRowIndex: 0,
    }
  );
}

/** Parses row by row, so that blank rows take no memory and the row limit applies early. */
function parseNonBlankRows(text: string, { delimiter, firstRowIndex }: Layout): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors: [error] }) {
      rowNumber += 1;
      if (error)
        throw new CatalogImportError(
          'malformed_quotes',
          `${error.code} at rowNumber ${rowNumber}`,
          rowNumber
        );
      const cells = data.map((cell) => cell.trim());
      if (rowNumber > firstRowIndex && cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT) {
        throw new CatalogImportError(
          'too_many_products',
          `Row count exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`
        );
      }
    },
  });
  return rows;
}

/** Excel can save a million empty rows after the data. */
function trimTrailingBlankRows(text: string): string {
  let contentLength = text.length;
  while (contentLength > 0 && ',;\t\n'.includes(text.charAt(contentLength - 1))) contentLength -= 1;
  return text.slice(0, contentLength);
}

/** Returns the non-blank rows below the header. A file without a header gets empty header names. */
export function parseTable(csvText: string): Table {
  const text = trimTrailingBlankRows(csvText.replace(/\r\n?/g, '\n'));
  const rows = parseNonBlankRows(text, findLayout(text));
  const firstCells = rows[0]?.cells ?? [];
  const hasHeader =
    hasRequiredHeaders(firstCells) || !firstCells.some((cell) => /^\D{0,4}\d/.test(cell));
  return hasHeader
    ? { headers: firstCells, rows: rows.slice(1) }
    : { headers: firstCells.map(() => ''), rows };
}
