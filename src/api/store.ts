import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Cart } from '@/lib/pricing/cart';
import type { SalesLedger } from '@/lib/sales/ledger';
import { createDefaultSettings } from '@/lib/settings/default-settings';
import type { EventData, UnreadableEvent } from '@/types/event-data';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';

import type { FormDraft } from './photos/form-draft';

export type PadState = {
  cart: Cart;
  /** The sale that Undo voids. */
  lastSaleId?: string;
  /** The id of a sale whose write failed. */
  pendingSaleId?: string;
};

/** Everything that depends on the data directory. A restore replaces all of it. */
type DataState = {
  eventsById: Readonly<Record<string, EventData>>;
  /** Filled on first use, so that startup reads no sales. */
  ledgersByEventId: Readonly<Record<string, SalesLedger>>;
  padsByEventId: Readonly<Record<string, PadState>>;
  unreadableEvents: readonly UnreadableEvent[];
};

export type AppState = DataState & {
  settings: Settings;
  /** Set from startup until the interrupted form has reopened. */
  formDraft?: FormDraft;
};

/** The first parameter of every action. */
export type AppContext = { services: Services; store: StoreApi<AppState> };

export const EMPTY_DATA_STATE: DataState = {
  eventsById: {},
  ledgersByEventId: {},
  padsByEventId: {},
  unreadableEvents: [],
};

export function createAppContext(services: Services): AppContext {
  const store = createStore<AppState>(() => ({
    ...EMPTY_DATA_STATE,
    settings: createDefaultSettings(services.locale),
  }));
  return { services, store };
}
