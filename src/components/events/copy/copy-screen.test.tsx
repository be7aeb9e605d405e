import { buildContact, buildProduct } from '@dev/sample-data/builders';
import { createServicesWith, readStoredEvent, readStoredEvents } from '@test/support/app';
import { fillFields, getControl, pressControls, renderApp } from '@test/support/render-app';

function renderCopyScreen(currency) {
  const source = {
    products: [buildProduct({ name: 'Pin', priceMinor: 1250 })],
    contacts: [buildContact()],
  };
  return renderApp(
    '/events/maple/copy',
    createServicesWith(source, { event: { id: 'maple', currency } })
  );
}

it('stocks the pad of a new event with 120 products in five taps', async () => {
  const products = Array.from({ length: 120 }, (_, index) =>
    buildProduct({ name: `Design ${index}` })
  );
  const services = await renderApp('/', createServicesWith({ products }));

  await pressControls('New event');
  await fillFields({ 'Event name': 'Maple Anime Fest' });
  await pressControls('Save event', 'Copy from another event', 'Copy to this event', 'Showtime');

  expect(getControl('Design 0, $5')).toBeOnTheScreen();
  expect(readStoredEvents(services).map((data) => data.products.length)).toEqual([120, 120]);
});

it('omits a deselected part', async () => {
  const services = await renderCopyScreen('USD');

  await pressControls(/^1 contact/, 'Copy to this event');

  expect(readStoredEvent(services, 'maple')).toMatchObject({
    products: [{ name: 'Pin' }],
    contacts: [],
  });
});

it.each([
  [{}, 13],
  [{ 'Price of Pin': '1800' }, 1800],
])(
  'copies into another currency at the reviewed price, with edits %j',
  async (edits, priceMinor) => {
    const services = await renderCopyScreen('JPY');

    await pressControls('Review prices');
    await fillFields(edits);
    await pressControls('Copy to this event');

    expect(readStoredEvent(services, 'maple').products).toMatchObject([{ priceMinor }]);
  }
);
