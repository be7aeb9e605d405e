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
  // Holds the text while it is being typed. The cart keeps the last valid quantity.
  const [typedText, setTypedText] = useState<string>();
  const error = typedText
    ? quantitySchema.safeParse(typedText).error?.issues[0]?.message
    : undefined;

  function typeQuantity(text: string): void {
    setTypedText(text);
    const result = quantitySchema.safeParse(text);
    if (result.success) onQuantityChange(result.data);
  }

  function stepQuantity(step: number): void {
    setTypedText(undefined);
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
              value={typedText ?? String(qty)}
              keyboardType="number-pad"
              maxLength={3}
              selectTextOnFocus
              onChangeText={typeQuantity}
              onBlur={() => setTypedText(undefined)}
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
