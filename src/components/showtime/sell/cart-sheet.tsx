import type { ReactNode } from 'react';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { updateCart } from '@/api/sales/pad';
import { useCart } from '@/api/sales/use-sales';
import { LinkButton, Sheet, SheetContent, type SheetState } from '@/components/ui';
import { t } from '@/lib/i18n';
import { type Cart, EMPTY_CART } from '@/lib/pricing/cart';

import { CartEditor } from '../cart/cart-editor';
import { ChangeCalculator } from './change-calculator';
import { PaymentButtons } from './payment-buttons';

function CartSheetContent({ onClose }: Pick<SheetState, 'onClose'>): ReactNode {
  const app = useApp();
  const eventId = useEventData().event.id;
  const { cart, quote } = useCart();
  const isEmpty = cart.items.length === 0;

  function replaceCart(nextCart: Cart): void {
    updateCart(app, eventId, () => nextCart);
  }

  function clearCart(): void {
    replaceCart(EMPTY_CART);
    onClose();
  }

  return (
    <SheetContent
      title={t('cart.title')}
      footer={<PaymentButtons isDisabled={isEmpty} onRecorded={onClose} />}
      action={
        !isEmpty && <LinkButton label={t('common.clear')} color="error" onPress={clearCart} />
      }
    >
      <CartEditor cart={cart} quote={quote} onChange={replaceCart} />
      {quote.totalMinor > 0 && <ChangeCalculator totalMinor={quote.totalMinor} />}
    </SheetContent>
  );
}

export function CartSheet({ isOpen, onClose }: SheetState): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CartSheetContent onClose={onClose} />
    </Sheet>
  );
}
