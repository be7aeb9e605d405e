import { buildSale } from '@dev/sample-data/builders';
import { createServicesWith, listFiles, startTestApp, writePhoto } from '@test/support/app';

import { loadLedger } from './sales/ledger';
import { updateSettings } from './settings/actions';

const EVENT_PATH = 'documents/data/harbor/event.json';

describe.each([
  ['truncated JSON', (text) => text.slice(0, 50), 'damaged'],
  ['an invalid record', (text) => text.replace('"exhibitor"', '"visitor"'), 'damaged'],
  ['an unknown time zone', (text) => text.replace('Los_Angeles', 'Atlantis'), 'damaged'],
  [
    'a newer schemaVersion',
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    'newer_version',
  ],
])('an event file with %s', (_description, editText, reason) => {
  async function startWithEditedFile() {
    const services = createServicesWith({}, { event: { id: 'maple' } });
    const text = editText(services.fileSystem.readText(EVENT_PATH));
    services.fileSystem.writeText(EVENT_PATH, text);
    return { text, ...(await startTestApp(services)) };
  }

  it('is reported while the other events open', async () => {
    const { eventsById, unreadableEvents } = (await startWithEditedFile()).store.getState();

    expect(unreadableEvents).toMatchObject([{ eventId: 'harbor', reason }]);
    expect(Object.keys(eventsById)).toEqual(['maple']);
  });

  it('is kept untouched', async () => {
    const { services, text } = await startWithEditedFile();

    expect(services.fileSystem.readText(EVENT_PATH)).toBe(text);
  });
});

it('reads no sales at startup', async () => {
  const services = createServicesWith({ sales: [buildSale()] });
  const readText = jest.spyOn(services.fileSystem, 'readText');

  await startTestApp(services);

  expect(readText.mock.calls).toEqual([[EVENT_PATH]]);
});

it('reports an event whose sales file has a complete but invalid record', async () => {
  const services = createServicesWith({});
  services.fileSystem.writeText(
    'documents/data/harbor/sales.jsonl',
    JSON.stringify({ ...buildSale(), totalMinor: 1 })
  );
  const app = await startTestApp(services);

  loadLedger(app, 'harbor');

  expect(app.store.getState().unreadableEvents).toEqual([
    { eventId: 'harbor', name: 'Harbor City Comic Con', reason: 'damaged' },
  ]);
});

it('deletes the temporary files of the previous launch', async () => {
  const services = createServicesWith();
  writePhoto(services);

  await startTestApp(services);

  expect(listFiles(services, 'cache')).toEqual([]);
});

it('starts with the device currency as the default', async () => {
  const services = createServicesWith();
  services.locale.currencyCode = 'EUR';

  expect((await startTestApp(services)).store.getState().settings.defaultCurrency).toBe('EUR');
});

it('keeps settings across a restart', async () => {
  const app = await startTestApp();
  await updateSettings(app, { appearance: 'light' });

  expect((await startTestApp(app.services)).store.getState().settings.appearance).toBe('light');
});
