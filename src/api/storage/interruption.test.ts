import { buildEvent, buildExpense, buildSale, EVENT_ID } from '@dev/sample-data/builders';
import {
  createServicesWith,
  readStoredEvent,
  readStoredEvents,
  writePhoto,
} from '@test/support/app';
import { createArchive, restoreArchive } from '@test/support/backup';
import { interruptAtEveryStep, listDistinct } from '@test/support/interruptions';

import { createEvent, deleteEvent, updateEvent } from '@/api/events/actions';
import { saveExpense } from '@/api/expenses/actions';
import { saveSale } from '@/api/sales/ledger';

const records = {
  event: { name: 'Old' },
  sales: [buildSale({ id: 'first' })],
  expenses: [buildExpense({ receiptUri: 'attachments/old.jpg' })],
};
const createServices = () => createServicesWith(records);

/** Returns the distinct states that a restart finds. No interruption may damage an event. */
async function listOutcomes(options, readState) {
  const apps = await interruptAtEveryStep({ createServices, ...options });
  expect(apps.flatMap(({ store }) => store.getState().unreadableEvents)).toEqual([]);
  return listDistinct(apps.map(({ services }) => readState(services)));
}

const readEventNames = (services) => readStoredEvents(services).map(({ event }) => event.name);
const readSaleIds = (services) => readStoredEvent(services).sales.map(({ id }) => id);
const renameEvent = (app) => updateEvent(app, EVENT_ID, { name: 'New' });
const appendSale = (app) => saveSale(app, buildSale({ id: 'second' }));

describe.each([
  ['a killed process', true],
  ['a thrown error', false],
])('%s at any step leaves the old or the new state', (_description, isFatal) => {
  it('when saving an event', async () => {
    expect(await listOutcomes({ isFatal, runOperation: renameEvent }, readEventNames)).toEqual([
      ['Old'],
      ['New'],
    ]);
  });

  it('when creating an event', async () => {
    const runOperation = (app) => createEvent(app, 'maple', buildEvent({ name: 'New' }));

    expect(await listOutcomes({ isFatal, runOperation }, readEventNames)).toEqual([
      ['Old'],
      ['Old', 'New'],
    ]);
  });

  it('when appending a sale', async () => {
    expect(await listOutcomes({ isFatal, runOperation: appendSale }, readSaleIds)).toEqual([
      ['first'],
      ['first', 'second'],
    ]);
  });

  it('when replacing an attachment', async () => {
    const runOperation = (app) =>
      saveExpense(app, { ...records.expenses[0], receiptUri: writePhoto(app.services, 'new') });

    const outcomes = await listOutcomes({ isFatal, runOperation }, (services) =>
      readStoredEvent(services).attachments.map(atob)
    );

    expect(outcomes).toEqual([['attachments/old.jpg'], ['new']]);
  });

  it('when deleting an event', async () => {
    const runOperation = (app) => deleteEvent(app, EVENT_ID);

    expect(await listOutcomes({ isFatal, runOperation }, readStoredEvents)).toEqual([
      readStoredEvents(createServices()),
      [],
    ]);
  });

  it('when restoring a backup', async () => {
    const sourceServices = createServicesWith(
      { ...records, event: { id: 'maple' } },
      { event: { name: 'New' } }
    );
    const archive = await createArchive(sourceServices);

    const outcomes = await listOutcomes(
      { isFatal, runOperation: (app) => restoreArchive(app, archive) },
      readStoredEvents
    );

    expect(outcomes).toEqual([
      readStoredEvents(createServices()),
      readStoredEvents(sourceServices),
    ]);
  });
});

describe('after a thrown error at any step', () => {
  it('the next save of the event is stored', async () => {
    const continueUse = (app) => updateEvent(app, EVENT_ID, { name: 'Latest' });

    expect(await listOutcomes({ runOperation: renameEvent, continueUse }, readEventNames)).toEqual([
      ['Latest'],
    ]);
  });

  it('the sale after a torn one is stored', async () => {
    const continueUse = (app) => saveSale(app, buildSale({ id: 'third' }));

    expect(await listOutcomes({ runOperation: appendSale, continueUse }, readSaleIds)).toEqual([
      ['first', 'third'],
      ['first', 'second', 'third'],
    ]);
  });

  it('another event can be deleted', async () => {
    const continueUse = (app) => {
      createEvent(app, 'maple', buildEvent({ name: 'New' }));
      deleteEvent(app, 'maple');
    };

    expect(
      await listOutcomes(
        { runOperation: (app) => deleteEvent(app, EVENT_ID), continueUse },
        readEventNames
      )
    ).toEqual([['Old'], []]);
  });

  it('a second save that tears its write loses no event', async () => {
    const continueUse = (app) => {
      const { writeText } = app.services.fileSystem;
      jest.spyOn(app.services.fileSystem, 'writeText').mockImplementation((path, text) => {
        writeText(path, text.slice(0, 10));
        throw new Error('ENOSPC');
      });
      expect(() => updateEvent(app, EVENT_ID, { name: 'Latest' })).toThrow('ENOSPC');
    };

    expect(await listOutcomes({ runOperation: renameEvent, continueUse }, readEventNames)).toEqual([
      ['Old'],
      ['New'],
    ]);
  });
});
