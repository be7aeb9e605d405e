import { buildBundle, buildProduct, buildSale } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import { fillFields, getControl, pressControls, renderEventScreen } from '@test/support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

const sticker = buildProduct({ name: 'Sticker', priceMinor: 500, stock: 1 });
const print = buildProduct({ name: 'Café print', priceMinor: 1000, category: 'Prints' });
const PRINT_TILE = /^Café print,/;

function renderPad(records = {}) {
  return renderEventScreen('showtime', { products: [sticker, print], ...records });
}

describe('recording', () => {
  it.each(['Cash', 'Card', 'Other'])('records a sale paid by %s in two taps', async (method) => {
    const services = await renderPad();

    await pressControls(PRINT_TILE, method);

    expect(readStoredEvent(services).sales).toMatchObject([
      { totalMinor: 1000, method: method.toLowerCase(), at: '2027-03-06T21:15:00.000Z' },
    ]);
  });

  it('records one sale after a double tap on Cash', async () => {
    const services = await renderPad();
    await pressControls(PRINT_TILE);

    fireEvent.press(getControl('Cash'));
    await pressControls('Cash');

    expect(readStoredEvent(services).sales).toHaveLength(1);
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  it('records an identical second cart', async () => {
    const services = await renderPad();

    await pressControls(PRINT_TILE, 'Cash', PRINT_TILE, 'Cash');

    expect(readStoredEvent(services).sales).toHaveLength(2);
  });

  it('keeps 399 sales and the cart, and gives the cause, when the disk is full at sale 400', async () => {
    const services = await renderPad({ sales: Array.from({ length: 399 }, () => buildSale()) });
    services.disk.isFull = true;

    await pressControls(PRINT_TILE, 'Cash');

    expect(readStoredEvent(services).sales).toHaveLength(399);
    expect(getControl('Current sale, 1 item, $10.00')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('records one sale when a write that reached the disk is retried', async () => {
    const services = await renderPad();
    const { appendText } = services.fileSystem;
    jest.spyOn(services.fileSystem, 'appendText').mockImplementationOnce((path, text) => {
      appendText(path, text);
      throw new Error('EIO');
    });

    await pressControls(PRINT_TILE, 'Cash', 'Cash');

    expect(readStoredEvent(services).sales).toHaveLength(1);
  });

  it('shows "Out" after an override and the original stock after Undo', async () => {
    await renderPad();
    await pressControls(/^Sticker,/, /^Sticker,/, 'Cash', 'Sell anyway');
    expect(getControl('Sticker, $5, Out')).toBeOnTheScreen();

    await pressControls('Undo');

    expect(getControl('Sticker, $5, 1 left')).toBeOnTheScreen();
  });

  it('withdraws Undo when the next sale starts', async () => {
    await renderPad();

    await pressControls(PRINT_TILE, 'Cash', PRINT_TILE);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('product grid', () => {
  it('re-renders only the tapped tile of 120', async () => {
    const products = Array.from({ length: 120 }, (_, index) =>
      buildProduct({ name: `Design ${index}`, photoUri: `attachments/${index}.jpg` })
    );
    const { fileSystem } = await renderPad({ products });
    // A tile resolves its photo once per render.
    const getUri = jest.spyOn(fileSystem, 'getUri');

    await pressControls('Design 4, $5');

    expect(getUri.mock.calls).toEqual([['documents/data/harbor/attachments/4.jpg']]);
  });

  it('hides an inactive product', async () => {
    await renderPad({ products: [print, { ...sticker, active: false }] });

    expect(screen.queryByText('Sticker')).toBeNull();
  });

  it('filters by category', async () => {
    await renderPad();

    await pressControls('Prints');

    expect(screen.getAllByText(/^(Sticker|Café print)$/)).toEqual([screen.getByText('Café print')]);
  });

  it('searches without regard to case or accents', async () => {
    await renderPad();

    await pressControls('Search products');
    await fillFields({ 'Search products': 'CAFE' });

    expect(screen.getAllByText(/^(Sticker|Café print)$/)).toEqual([screen.getByText('Café print')]);
  });

  it('releases the wake lock when the pad is hidden', async () => {
    const { keepAwake } = await renderPad();

    await pressControls('Plan');

    expect(keepAwake.acquireLock.mock.results.at(-1).value).toHaveBeenCalledTimes(1);
  });
});

describe('cart', () => {
  it('survives switching tabs', async () => {
    await renderPad();

    await pressControls(PRINT_TILE, 'Finances', 'Plan', 'Showtime', 'Sell');

    expect(getControl('Current sale, 1 item, $10.00')).toBeOnTheScreen();
  });

  it('shows the applied bundle and the saving', async () => {
    await renderPad({ bundles: [buildBundle()] });

    await pressControls(PRINT_TILE, PRINT_TILE, PRINT_TILE);

    expect(
      getControl('Current sale, 3 items, $25.00, $5 off · 3 Prints for $25')
    ).toBeOnTheScreen();
  });

  it.each([
    ['12', 'Total, $120.00'],
    ['0', 'Total, $10.00'],
  ])('after typing the quantity %s shows %s', async (quantity, expected) => {
    await renderPad();

    await pressControls(PRINT_TILE, /^Current sale/);
    await fillFields({ 'Quantity of Café print': quantity });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('shows the change due', async () => {
    await renderPad();

    await pressControls(PRINT_TILE, /^Current sale/, '$50');

    expect(screen.getByLabelText('Change due, $40.00')).toBeOnTheScreen();
  });

  it('records a custom amount without a product', async () => {
    const services = await renderPad();

    await pressControls(/^Current sale/, 'Custom amount');
    await fillFields({ Amount: '7.5' });
    await pressControls('Add to sale', 'Cash');

    expect(readStoredEvent(services).sales[0].lines).toEqual([
      { name: 'Custom amount', qty: 1, unitMinor: 750, listUnitMinor: 750 },
    ]);
  });

  it('reduces stock for a total changed to zero', async () => {
    const services = await renderPad();

    await pressControls(/^Sticker,/, /^Current sale/, 'Change total');
    await fillFields({ Amount: '0' });
    await pressControls('Set total', 'Other');

    expect(readStoredEvent(services).sales).toMatchObject([{ totalMinor: 0 }]);
    expect(getControl('Sticker, $5, Out')).toBeOnTheScreen();
  });
});
