import { buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';
import { mockPickedFile, readStoredEvent } from '@test/support/app';
import { fillFields, pressControls, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

const product = buildProduct({ name: 'Pin', stock: 2, category: 'Pins' });
const sale = buildSale({ lines: [buildLine(product, 3)] });

function renderOversoldProduct() {
  return renderEventScreen(`products/${product.id}`, { products: [product], sales: [sale] });
}

async function previewImport(text) {
  const services = await renderEventScreen('products/import', { products: [product] });
  mockPickedFile(services, 'stock.csv', text);
  await pressControls('Choose a CSV file');
  return services;
}

describe('product form', () => {
  it('keeps the category after "Save and add another"', async () => {
    const services = await renderEventScreen('products/new');

    await fillFields({ 'Product name': 'Owl', Price: '5', Category: 'Pins' });
    await pressControls('Save and add another');
    await fillFields({ 'Product name': 'Moth', Price: '12,50' });
    await pressControls('Save product');

    expect(readStoredEvent(services).products).toMatchObject([
      { name: 'Owl', category: 'Pins' },
      { name: 'Moth', category: 'Pins' },
    ]);
  });

  it('shows the expected form of an invalid price', async () => {
    await renderEventScreen('products/new');

    await fillFields({ Price: '12.505' });
    await pressControls('Save product');

    expect(screen.getByText('Enter an amount like 12.50')).toBeOnTheScreen();
  });

  it.each([
    [{ 'In stock now': '10' }, 13],
    [{ 'Product name': 'Owl pin' }, 2],
  ])('after editing %j of an oversold product stores stock %i', async (edits, stock) => {
    const services = await renderOversoldProduct();

    await fillFields(edits);
    await pressControls('Save product');

    expect(readStoredEvent(services).products).toMatchObject([{ stock }]);
  });

  it('deletes a product without changing its sales', async () => {
    const services = await renderOversoldProduct();

    await pressControls('Delete product', 'Delete');

    expect(readStoredEvent(services)).toMatchObject({ products: [], sales: [sale] });
  });
});

it('saves a bundle for a category', async () => {
  const services = await renderEventScreen('bundles/new', { products: [product] });

  await fillFields({ 'How many': '3', 'Bundle price': '25' });
  await pressControls('Save bundle');

  expect(readStoredEvent(services).bundles).toMatchObject([
    { category: 'Pins', qty: 3, priceMinor: 2500 },
  ]);
});

describe('CSV import', () => {
  it('previews added, updated and skipped rows without saving', async () => {
    const services = await previewImport('Name,Price\nOwl,5\npin,6\nBag,');

    expect(screen.getByText('1 new · 1 to update · 1 skipped')).toBeOnTheScreen();
    expect(readStoredEvent(services).products).toEqual([product]);
  });

  it('imports no stock when the switch is off', async () => {
    const services = await previewImport('Name,Price,Stock\nPin,6,50');

    await pressControls('Import stock counts', 'Import 1 product');

    expect(readStoredEvent(services).products).toMatchObject([{ priceMinor: 600, stock: 2 }]);
  });

  it('lets the user pick an unrecognized column', async () => {
    const services = await previewImport('Name,Charge\nPin,7');

    await pressControls(/^Price column/, 'Charge', 'Import 1 product');

    expect(readStoredEvent(services).products).toMatchObject([{ priceMinor: 700 }]);
  });

  it('says what to do with a file that is not UTF-8', async () => {
    await previewImport(Buffer.from('Name,Price\nCafé,5', 'latin1'));

    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });
});
