import { parseCatalogCsv } from './parse-catalog-csv';

function parseText(text, options = {}) {
  return parseCatalogCsv(text, { currency: 'USD', locale: 'en-US', ...options });
}

function listProducts(text, options) {
  return parseText(text, options).products.map(({ name, priceMinor, stock }) => [
    name,
    priceMinor,
    stock,
  ]);
}

it.each([
  ['a clean file', 'Name,Price,Stock\nCafé print,12.50,8\nZine,1250,'],
  ['semicolons and decimal commas', 'Name;Price;Stock\nCafé print;12,50;8\nZine;1.250;'],
  ['tabs', 'Name\tPrice\tStock\nCafé print\t12.5\t8\nZine\t1,250.00\t'],
  [
    'a BOM, CRLF and other header names',
    '\ufeff ITEM ,price (USD),QTY\r\nCafé print,$12.50,8.0\r\nZine,1250,n/a\r\n',
  ],
  ['CR line ends', 'Name,Price,Stock\rCafé print,12.50,8\rZine,1250,'],
  [
    'title and blank rows',
    'Spring stock, part 1;;\n;;\nName;Price;Stock\n\nCafé print;12.50;8\n;;\nZine;1250;',
  ],
  [
    'reordered columns and a total',
    'Stock,Name,Price\n8,Café print,12.50\n,Zine,1250\n8,Total,1262.50',
  ],
  ['a repeated header', 'Name,Price,Stock\nCafé print,12.50,8\nName,Price,Stock\nZine,1250,'],
])('reads %s', (_description, text) => {
  expect(listProducts(text)).toEqual([
    ['Café print', 1250, 8],
    ['Zine', 125000, undefined],
  ]);
});

it('reads the variations and location stock of a Square export', () => {
  const text = `Token,Item Name,Variation Name,Online Sale Price,Price,Current Quantity Garage,Price Garage
A,Owl pin,Regular,9.00,11.00,20,
B,Hoodie,L,,40.00,-1,`;

  expect(listProducts(text)).toEqual([
    ['Owl pin', 1100, 20],
    ['Hoodie – L', 4000, 0],
  ]);
});

describe('a Shopify export', () => {
  const text = `Handle,Title,Type,Option1 Value,Variant Compare At Price,Variant Price,Variant Inventory Tracker,Variant Inventory Qty
mug,Mug,Home,Default Title,20.00,16.00,,0
mug,,,,,,,
poster,Poster,Prints,Small,,10.00,shopify,4
poster,,,Large,,18.00,shopify,2`;

  it('gives each variant the title and category of its product', () => {
    expect(parseText(text).products).toEqual([
      { name: 'Mug', priceMinor: 1600, category: 'Home' },
      { name: 'Poster – Small', priceMinor: 1000, stock: 4, category: 'Prints' },
      { name: 'Poster – Large', priceMinor: 1800, stock: 2, category: 'Prints' },
    ]);
  });

  it('does not list an image-only row as skipped', () => {
    expect(parseText(text).skippedRows).toEqual([]);
  });
});

it.each([
  ['-2', 0],
  ['(2)', 0],
  ['2-', 0],
  ['"1,200"', 1200],
])('reads the stock %s as %i', (stockText, stock) => {
  expect(listProducts(`Name,Price,Stock\nPin,5,${stockText}`)).toEqual([['Pin', 500, stock]]);
});

it('decodes the HTML entities of an Etsy export', () => {
  expect(
    listProducts(
      'TITLE,DESCRIPTION,PRICE,CURRENCY_CODE,QUANTITY\n"Sun &amp; moon","One.\n\nTwo.",6.5,USD,3'
    )
  ).toEqual([['Sun & moon', 650, 3]]);
});

it.each([
  ['Bag,,1,N', 'no_price'],
  ['Bag,variable,1,N', 'variable_price'],
  ['Bag,1.250,1,N', 'invalid_price'],
  ['Bag,5,lots,N', 'invalid_stock'],
  ['Bag,5,1,Y', 'archived'],
  ['Bag,5,50,1,N', 'extra_cells'],
  [',5,1,N', 'no_name'],
  ['PIN,5,1,N', 'duplicate'],
])('skips the row %j as %s', (row, reason) => {
  expect(parseText(`Name,Price,Stock,Archived\nPin,5,1,N\n${row}`).skippedRows).toMatchObject([
    { rowNumber: 3, reason },
  ]);
});

it.each([
  ['unrecognized headers', 'Thing,Charge\nPin,5'],
  ['no header row', 'Pin,5'],
])('uses the assigned columns of a file with %s', (_description, text) => {
  expect(listProducts(text, { columns: { name: 0, price: 1 } })).toEqual([['Pin', 500, undefined]]);
});

it.each([
  ['Name,Price (EUR)\nPin,5', 'EUR'],
  ['Name,Price,Currency\nPin,5,CAD', 'CAD'],
  ['Name,Price\nPin,£5', '£'],
  ['Name,Price\nPin,CA$5', 'CA$'],
  ['Name,Price\nPin,$5', undefined],
])('finds the other currency of %j', (text, expected) => {
  expect(parseText(text).otherCurrency).toBe(expected);
});

it('refuses an unclosed quote with its row number', () => {
  expect(() => parseText('Name,Price\nPin,5\n"Bag,6\nHat,7')).toThrow(
    expect.objectContaining({ code: 'malformed_quotes', rowNumber: 3 })
  );
});

describe('the product limit', () => {
  const buildText = (productCount) =>
    ['Name,Price', ...Array.from({ length: productCount }, (_, index) => `Pin ${index},5`)].join(
      '\n'
    );

  it('accepts 5,000 products', () => {
    expect(parseText(buildText(5000)).products).toHaveLength(5000);
  });

  it('refuses 5,001 products', () => {
    expect(() => parseText(buildText(5001))).toThrow(
      expect.objectContaining({ code: 'too_many_products' })
    );
  });
});

it.each([
  ['a wider row further down', 'Artwork,Charge,\nPin,12.50,\nPrint,20,reorder'],
  ['semicolons and decimal commas', 'Pin;12,50\nPrint;20,00'],
])('reads every row of a file with no recognized header and %s', (_description, text) => {
  expect(listProducts(text, { columns: { name: 0, price: 1 } })).toEqual([
    ['Pin', 1250, undefined],
    ['Print', 2000, undefined],
  ]);
});

it.each([
  'Name,Sale price,Regular price,In stock?,Stock',
  'Name,Price (wholesale),Price (retail),Qty (sold),Qty',
])('takes the list price and the stock count from the columns %s', (header) => {
  expect(listProducts(`${header}\nPin,4,9,1,8`)).toEqual([['Pin', 900, 8]]);
});
