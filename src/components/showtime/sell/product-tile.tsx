import MinusIcon from 'lucide-react-native/icons/minus';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useApp } from '@/api/app-provider';
import { useAttachmentUri } from '@/api/events/use-attachment-uri';
import { updateCart } from '@/api/sales/pad';
import { useCartQuantity, useRemainingStock } from '@/api/sales/use-sales';
import { useEventMoneyFormat } from '@/api/use-formats';
import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import { addUnit, setItemQuantity, toCartItem } from '@/lib/pricing/cart';
import { joinLabel } from '@/lib/text';
import type { Product } from '@/types/catalog';

import { formatStock, StockLabel } from '../products/stock-label';

type SelectionOverlayProps = { name: string; quantity: number; onRemoveUnit: () => void };

const MAX_FULL_SIZE_PRICE_LENGTH = 8;

/** Absolutely positioned, so that selecting a tile moves nothing. */
function SelectionOverlay({ name, quantity, onRemoveUnit }: SelectionOverlayProps): ReactNode {
  return (
    <>
      <View
        aria-hidden
        className="absolute inset-0.5 items-start rounded-[20px] border-2 border-primary p-1 pointer-events-none"
      >
        <View className="h-[30px] min-w-[30px] items-center justify-center rounded-full bg-background px-1.5">
          <Text variant="body-strong" color="primary" allowFontScaling={false}>
            {quantity}
          </Text>
        </View>
      </View>
      <Touchable
        label={t('cart.removeUnit', { name })}
        onPress={onRemoveUnit}
        className="absolute right-0 top-0 size-[46px] items-center justify-center"
      >
        <View className="size-[30px] items-center justify-center rounded-full bg-background">
          <Icon icon={MinusIcon} size={16} />
        </View>
      </Touchable>
    </>
  );
}

export const ProductTile = memo(function ProductTile({ product }: { product: Product }): ReactNode {
  const app = useApp();
  const quantity = useCartQuantity(product);
  const remainingCount = useRemainingStock(product);
  const photoUri = useAttachmentUri(product.eventId, product.photoUri);
  const price = useEventMoneyFormat().formatShortAmount(product.priceMinor);

  function addToCart(): void {
    // After a search, the keyboard would cover the payment buttons.
    Keyboard.dismiss();
    app.services.haptics.playSelection();
    updateCart(app, product.eventId, (cart) => addUnit(cart, toCartItem(product)));
  }

  function removeUnit(): void {
    app.services.haptics.playSelection();
    updateCart(app, product.eventId, (cart) =>
      setItemQuantity(cart, toCartItem(product), quantity - 1)
    );
  }

  return (
    <View className="grow p-1">
      <Touchable
        label={joinLabel([
          product.name,
          price,
          formatStock(remainingCount),
          quantity > 0 && t('pad.inCart', { count: quantity }),
        ])}
        onPress={addToCart}
        className={cn(
          'grow overflow-hidden rounded-2xl',
          quantity > 0 ? 'bg-primary-container' : 'bg-surface'
        )}
      >
        <Avatar
          name={product.name}
          photoUri={photoUri}
          textVariant="title"
          className="size-auto h-[60px] rounded-none narrow:h-10"
        />
        <View className="grow justify-between gap-0.5 px-2 py-1.5">
          <Text variant="badge" numberOfLines={2} className="min-h-8">
            {product.name}
          </Text>
          <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-0.5">
            <Text
              variant={price.length > MAX_FULL_SIZE_PRICE_LENGTH ? 'badge' : 'body-strong'}
              className="shrink"
            >
              {price}
            </Text>
            {remainingCount !== undefined && (
              // Has the size of the "Out" badge from the start, so that selling out moves no tile.
              <View className="min-h-6 min-w-[42px] grow items-end justify-center">
                <StockLabel remainingCount={remainingCount} />
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {quantity > 0 && (
        <SelectionOverlay name={product.name} quantity={quantity} onRemoveUnit={removeUnit} />
      )}
    </View>
  );
});
