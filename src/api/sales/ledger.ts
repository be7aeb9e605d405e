import { getEventData, unloadEvent } from '@/api/events/event-data';
import { getEventDirectory } from '@/api/storage/paths';
import { appendSales, readSales } from '@/api/storage/sales-file';
import type { AppContext } from '@/api/store';
import { applySale, createLedger, type SalesLedger } from '@/lib/sales/ledger';
import type { Sale } from '@/types/sale';

function markEventUnreadable(app: AppContext, eventId: string): void {
  const { name } = getEventData(app, eventId).event;
  unloadEvent(app, eventId);
  app.store.setState(({ unreadableEvents }) => ({
    unreadableEvents: [...unreadableEvents, { eventId, name, reason: 'damaged' }],
  }));
}

function setLedger({ store }: AppContext, eventId: string, ledger: SalesLedger): void {
  store.setState(({ ledgersByEventId }) => ({
    ledgersByEventId: { ...ledgersByEventId, [eventId]: ledger },
  }));
}

/** Reads the event's sales once. An invalid sales file makes the event unreadable. */
export function loadLedger(app: AppContext, eventId: string): void {
  const { eventsById, ledgersByEventId } = app.store.getState();
  if (ledgersByEventId[eventId] || !eventsById[eventId]) return;
  try {
    const sales = readSales(app.services.fileSystem, getEventDirectory(eventId));
    setLedger(app, eventId, createLedger(sales));
  } catch {
    markEventUnreadable(app, eventId);
  }
}

export function getLedger(app: AppContext, eventId: string): SalesLedger {
  loadLedger(app, eventId);
  const ledger = app.store.getState().ledgersByEventId[eventId];
  if (!ledger) throw new Error(`No readable sales for eventId "${eventId}"`);
  return ledger;
}

/** Appends a new, edited or voided sale. When the write throws, the store is unchanged. */
export function saveSale(app: AppContext, sale: Sale): void {
  const ledger = getLedger(app, sale.eventId);
  appendSales(app.services.fileSystem, getEventDirectory(sale.eventId), [sale]);
  setLedger(app, sale.eventId, applySale(ledger, sale));
}

export function voidSale(app: AppContext, sale: Sale): void {
  saveSale(app, { ...sale, status: 'voided' });
}
