import { useEffect } from 'react';

import { useApp, useAppState } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { createLedger, type SalesLedger } from '@/lib/sales/ledger';

import { loadLedger } from './ledger';

const EMPTY_LEDGER = createLedger([]);

/** Loads the ledger after the first paint, and returns undefined until then. */
export function useDeferredLedger(eventId: string): SalesLedger | undefined {
  const app = useApp();
  useEffect(() => {
    const timer = setTimeout(() => loadLedger(app, eventId));
    return () => clearTimeout(timer);
  }, [app, eventId]);
  return useAppState((state) => state.ledgersByEventId[eventId]);
}

/** Returns the current event's ledger, which the event layout loads before any screen renders. */
export function useLedger(): SalesLedger {
  const eventId = useEventData().event.id;
  // The ledger is absent only while the screens of a deleted event animate out.
  return useAppState((state) => state.ledgersByEventId[eventId] ?? EMPTY_LEDGER);
}
