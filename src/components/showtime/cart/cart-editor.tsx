import PlusIcon from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventMoneyFormat } from '@/api/use-formats';
import { Button, FigureValue, RowGroup, Text, useDisclosure } from '@/components/ui';
import { t } from '@/lib/i18n';
import {
  addUnit,
  type Cart,
  type CartQuote,
  getItemKey,
  setItemQuantity,
} from '@/lib/pricing/cart';
import { describeSaving } from '@/lib/pricing/descriptions';

import { type AmountEntry, AmountSheet } from './amount-sheet';
import { CartItemRow } from './cart-item-row';

type CartActionsProps = { cart: Cart; onChange: (cart: Cart) => void };

function CartActions({ cart, onChange }: CartActionsProps): ReactNode {
  const customAmountSheet = useDisclosure();
  const totalSheet = useDisclosure();
  const buttonProps = {
    variant: 'dashed',
    size: 'compact',
    className: 'min-h-[52px] grow',
  } as const;

  function addCustomAmount({
    amountMinor,
    description = t('cart.customAmount'),
  }: AmountEntry): void {
    onChange(addUnit(cart, { name: description, qty: 1, unitMinor: amountMinor }));
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        {...buttonProps}
        icon={PlusIcon}
        label={t('cart.customAmount')}
        onPress={customAmountSheet.onOpen}
      />
      {cart.changedTotalMinor === undefined ? (
        <Button
          {...buttonProps}
          icon={TagIcon}
          label={t('cart.changeTotal')}
          isDisabled={cart.items.length === 0}
          onPress={totalSheet.onOpen}
        />
      ) : (
        <Button
          {...buttonProps}
          icon={Undo2Icon}
          label={t('cart.resetTotal')}
          onPress={() => onChange({ items: cart.items })}
        />
      )}
      <AmountSheet
        {...customAmountSheet}
        hasDescription
        title={t('cart.customAmount')}
        submitLabel={t('cart.addToSale')}
        onSubmit={addCustomAmount}
      />
      <AmountSheet
        {...totalSheet}
        title={t('cart.changeTotal')}
        hint={t('cart.changeTotalHint')}
        submitLabel={t('cart.setTotal')}
        onSubmit={({ amountMinor }) => onChange({ ...cart, changedTotalMinor: amountMinor })}
      />
    </View>
  );
}

function CartTotal({ quote }: { quote: CartQuote }): ReactNode {
  const money = useEventMoneyFormat();
  const total = money.formatAmount(quote.totalMinor);
  const saving = describeSaving(quote, money);
  return (
    <View
      accessible
      aria-label={`${t('common.total')}, ${total}`}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="heading">{t('common.total')}</Text>
        {saving !== undefined && (
          <Text variant="badge" color="primary">
            {saving}
          </Text>
        )}
      </View>
      <FigureValue value={total} size="large-title" />
    </View>
  );
}

/** Edits the current sale or a recorded one. `children` holds further actions. */
export function CartEditor({
  cart,
  quote,
  onChange,
  children,
}: CartActionsProps & { quote: CartQuote; children?: ReactNode }): ReactNode {
  return (
    <>
      {cart.items.length > 0 && (
        <RowGroup>
          {cart.items.map((item) => (
            <CartItemRow
              key={getItemKey(item)}
              item={item}
              onQuantityChange={(qty) => onChange(setItemQuantity(cart, item, qty))}
            />
          ))}
        </RowGroup>
      )}
      {children}
      <CartActions cart={cart} onChange={onChange} />
      <CartTotal quote={quote} />
    </>
  );
}
