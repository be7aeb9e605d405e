import { updateEventData } from '@/api/events/event-data';
import { getLedger } from '@/api/sales/ledger';
import type { AppContext } from '@/api/store';
import { CatalogImportError } from '@/lib/catalog/import/error';
import type { ImportedProduct } from '@/lib/catalog/import/parse-catalog-csv';
import { createCategoryResolver } from '@/lib/catalog/products';
import { BYTES_PER_MB } from '@/lib/files/file-size';
import { detectMimeTypes } from '@/lib/files/file-type';
import { readFileBytes } from '@/lib/files/read-file-bytes';
import { toBroughtStock } from '@/lib/sales/stock';
import { toNameKey } from '@/lib/text';
import type { FileSystem } from '@/types/services/file-system';
import type { PickedFile } from '@/types/services/media';

const MAX_FILE_BYTES = 5 * BYTES_PER_MB;

export function readCatalogText(fileSystem: FileSystem, { path, name }: PickedFile): string {
  if (/\.xls$/i.test(name) || detectMimeTypes(fileSystem, path).includes('application/zip')) {
    throw new CatalogImportError('workbook', `File "${name}" is a workbook`);
  }
  const byteCount = fileSystem.getFileSize(path);
  if (byteCount === 0) throw new CatalogImportError('empty', `File "${name}" has byteCount 0`);
  if (byteCount > MAX_FILE_BYTES) {
    throw new CatalogImportError(
      'too_large',
      `byteCount ${byteCount} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`
    );
  }
  const bytes = readFileBytes(fileSystem, path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CatalogImportError('not_utf8', `File "${name}" is not valid UTF-8`);
  }
}

/** Adds the products in one write. A product of the same name keeps what the file does not state. */
export function importProducts(
  app: AppContext,
  eventId: string,
  importedProducts: readonly ImportedProduct[]
): void {
  const { soldCounts } = getLedger(app, eventId);
  updateEventData(app, eventId, (data) => {
    const resolveCategory = createCategoryResolver([...data.products, ...data.bundles]);
    const productsByName = new Map(
      data.products.map((product) => [toNameKey(product.name), product])
    );
    const productsById = new Map(data.products.map((product) => [product.id, product]));

    for (const { name, priceMinor, stock, category } of importedProducts) {
      const existing = productsByName.get(toNameKey(name));
      const id = existing?.id ?? app.services.createId();
      productsById.set(id, {
        ...(existing ?? { id, eventId, name, active: true }),
        priceMinor,
        stock: stock === undefined ? existing?.stock : toBroughtStock(id, stock, soldCounts),
        category: category === undefined ? existing?.category : resolveCategory(category),
      });
    }
    return { ...data, products: [...productsById.values()] };
  });
}
