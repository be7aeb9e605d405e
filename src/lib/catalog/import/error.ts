type CatalogImportErrorCode =
  'workbook' | 'not_utf8' | 'too_large' | 'too_many_products' | 'malformed_quotes' | 'empty';

export class CatalogImportError extends Error {
  constructor(
    readonly code: CatalogImportErrorCode,
    message: string,
    readonly rowNumber?: number
  ) {
    super(message);
  }
}
