import { parseJson } from '@/lib/json';
import { type Sale, saleSchema } from '@/types/sale';
import type { FileSystem } from '@/types/services/file-system';

function getSalesFilePath(eventDirectory: string): string {
  return `${eventDirectory}/sales.jsonl`;
}

/**
 * The leading newline separates the record from a preceding torn write. Escaping non-ASCII
 * characters keeps a torn write from splitting a UTF-8 sequence.
 */
function serializeSale(sale: Sale): string {
  const json = JSON.stringify(saleSchema.parse(sale)).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  return `\n${json}`;
}

export function hasSalesFile(fileSystem: FileSystem, eventDirectory: string): boolean {
  return fileSystem.hasPath(getSalesFilePath(eventDirectory));
}

export function appendSales(
  fileSystem: FileSystem,
  eventDirectory: string,
  sales: readonly Sale[]
): void {
  fileSystem.appendText(getSalesFilePath(eventDirectory), sales.map(serializeSale).join(''));
}

/**
 * Returns the last record for each id. Skips a line that is not JSON (a torn write), and throws
 * on a complete record that fails validation, because omitting it would give a wrong total.
 */
export function readSales(fileSystem: FileSystem, eventDirectory: string): Sale[] {
  if (!hasSalesFile(fileSystem, eventDirectory)) return [];
  const salesById = new Map<string, Sale>();
  for (const line of fileSystem.readText(getSalesFilePath(eventDirectory)).split('\n')) {
    const json = parseJson(line);
    if (json === undefined) continue;
    const sale = saleSchema.parse(json);
    salesById.set(sale.id, sale);
  }
  return [...salesById.values()];
}
