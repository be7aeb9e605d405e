import Papa from 'papaparse';

import { sortBy } from '@/lib/collections';

import { matchProductColumns } from './columns';
import { CatalogImportError } from './error';

/** `rowNumber` is one-based and counts blank rows, as a spreadsheet does. */
export type TableRow = { rowNumber: number; cells: string[] };
export type Table = { headers: string[]; rows: TableRow[] };

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const NUMERIC_CELL_PATTERN = /^[^\p{L}]*\d[^\p{L}]*$/u;

/** A recognized header name outweighs any number of columns; columns break ties. */
function scoreHeader(cells: readonly string[]): number {
  const matchCount = Object.values(matchProductColumns(cells)).filter(
    (index) => index !== undefined
  ).length;
  const filledCount = cells.filter((cell) => cell.trim() !== '').length;
  return filledCount < 2 ? 0 : matchCount + filledCount / (filledCount + 1);
}

/** Title rows and decimal commas mislead papaparse's own guess, so the best header decides. */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({ delimiter, rowIndex, score: scoreHeader(cells) }))
  );
  const [best] = sortBy(
    sortBy(candidates, ({ rowIndex }) => rowIndex),
    ({ score }) => -score
  );
  return best ?? { delimiter: ',', rowIndex: 0 };
}

/** Returns the non-blank rows below the header. A file without a header gets empty header names. */
export function parseTable(csvText: string): Table {
  const text = csvText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.trim(),
  });

  const [error] = errors;
  if (error) {
    const rowNumber = (error.row ?? 0) + 1;
    throw new CatalogImportError(
      'malformed_quotes',
      `${error.code} at rowNumber ${rowNumber}`,
      rowNumber
    );
  }

  const firstRow = data[rowIndex] ?? [];
  const hasHeader =
    scoreHeader(firstRow) >= 1 || !firstRow.some((cell) => NUMERIC_CELL_PATTERN.test(cell));
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(hasHeader ? rowIndex + 1 : rowIndex)
    .filter(({ cells }) => cells.some(Boolean));
  return { headers: hasHeader ? firstRow : firstRow.map(() => ''), rows };
}
