import { getEventData } from '@/api/events/event-data';
import type { AppContext, AppState, PadState } from '@/api/store';
import {
  type Cart,
  type CartQuote,
  EMPTY_CART,
  quoteCart,
  syncCartWithCatalog,
} from '@/lib/pricing/cart';
import { toTimestamp } from '@/lib/time/timestamp';
import type { PaymentMethod } from '@/types/sale';

import { saveSale } from './ledger';

const EMPTY_PAD: PadState = { cart: EMPTY_CART };

export function selectPad(state: AppState, eventId: string): PadState {
  return state.padsByEventId[eventId] ?? EMPTY_PAD;
}

function updatePad({ store }: AppContext, eventId: string, changes: Partial<PadState>): void {
  store.setState((state) => ({
    padsByEventId: {
      ...state.padsByEventId,
      [eventId]: { ...selectPad(state, eventId), ...changes },
    },
  }));
}

function getCart(app: AppContext, eventId: string): Cart {
  return syncCartWithCatalog(
    selectPad(app.store.getState(), eventId).cart,
    getEventData(app, eventId).products
  );
}

export function getCartQuote(app: AppContext, eventId: string): CartQuote {
  return quoteCart(getCart(app, eventId), getEventData(app, eventId).bundles);
}

/** Starting the next sale ends the offer to undo the last one. */
export function updateCart(
  app: AppContext,
  eventId: string,
  changeCart: (cart: Cart) => Cart
): void {
  updatePad(app, eventId, { cart: changeCart(getCart(app, eventId)), lastSaleId: undefined });
}

/** Records the cart as a sale. Does nothing when the cart is empty, as after a double tap. */
export function recordSale(app: AppContext, eventId: string, method: PaymentMethod): void {
  const { lines, totalMinor } = getCartQuote(app, eventId);
  if (lines.length === 0) return;

  // A write can fail after reaching the disk. A retry reuses the id, so it cannot count twice.
  const id = selectPad(app.store.getState(), eventId).pendingSaleId ?? app.services.createId();
  const at = toTimestamp(app.services.clock.getNowMs());
  try {
    saveSale(app, { id, eventId, at, lines, totalMinor, method, status: 'recorded' });
  } catch (error) {
    updatePad(app, eventId, { pendingSaleId: id });
    throw error;
  }
  updatePad(app, eventId, { cart: EMPTY_CART, lastSaleId: id, pendingSaleId: undefined });
}
