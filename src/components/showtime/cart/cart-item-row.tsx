import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEventMoneyFormat } from '@/api/use-formats';
import { BareInput, FieldError, IconButton, ListRow } from '@/components/ui';
import { createIntegerSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import type { CartItem } from '@/lib/pricing/price-cart';
import { MAX_QUANTITY } from '@/types/sale';

const quantitySchema = createIntegerSchema(1, MAX_QUANTITY);

export function CartItemRow({
  item,
  onQuantityChange,
}: {
  item: CartItem;
  onQuantityChange: (qty: number) => void;
}): ReactNode {
  const { name, qty, unitMinor } = item;
  const money = useEventMoneyFormat();
  const [isCleared, setIsCleared] = useState(false);
  const [error, setError] = useState<string>();

  /** Invalid text is rejected, so the field never shows another number than the cart holds. */
  function typeQuantity(text: string): void {
    const result = quantitySchema.safeParse(text);
    setIsCleared(text === '');
    setError(text === '' ? undefined : result.error?.issues[0]?.message);
    if (result.success) onQuantityChange(result.data);
  }

  function resetInput(): void {
    setIsCleared(false);
    setError(undefined);
  }

  function stepQuantity(step: number): void {
    resetInput();
    onQuantityChange(qty + step);
  }

  return (
    <View>
      <ListRow
        title={name}
        subtitle={t('cart.unitPrice', { price: money.formatAmount(unitMinor) })}
        action={
          <View className="flex-row items-center">
            <IconButton
              icon={MinusIcon}
              variant="secondary"
              label={t('cart.removeUnit', { name })}
              onPress={() => stepQuantity(-1)}
            />
            <BareInput
              label={t('cart.quantity', { name })}
              value={isCleared ? '' : String(qty)}
              placeholder={String(qty)}
              keyboardType="number-pad"
              maxLength={3}
              selectTextOnFocus
              onChangeText={typeQuantity}
              onBlur={resetInput}
              className="h-11 w-10 p-0 font-strong"
              style={{ textAlign: 'center' }}
            />
            <IconButton
              icon={PlusIcon}
              variant="secondary"
              label={t('cart.addUnit', { name })}
              isDisabled={qty === MAX_QUANTITY}
              onPress={() => stepQuantity(1)}
            />
          </View>
        }
      />
      <FieldError message={error} className="pb-3" />
    </View>
  );
}
