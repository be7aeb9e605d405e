import BanIcon from 'lucide-react-native/icons/ban';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/api/app-provider';
import { voidSale } from '@/api/sales/ledger';
import { useCart, useLastSale } from '@/api/sales/use-sales';
import { useEventMoneyFormat } from '@/api/use-formats';
import {
  attemptWrite,
  Button,
  FigureValue,
  Icon,
  Text,
  Touchable,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import type { CartQuote } from '@/lib/pricing/cart';
import { describeSaving } from '@/lib/pricing/descriptions';
import { countUnits } from '@/lib/pricing/spread-total';
import { joinDetails, joinLabel } from '@/lib/text';
import type { Sale } from '@/types/sale';

import { CartSheet } from './cart-sheet';
import { PaymentButtons } from './payment-buttons';

function CartSummary({ quote, onOpen }: { quote: CartQuote; onOpen: () => void }): ReactNode {
  const money = useEventMoneyFormat();
  const unitCount = countUnits(quote.lines);
  const countText = unitCount === 0 ? t('pad.noItems') : t('pad.itemCount', { count: unitCount });
  const total = money.formatAmount(quote.totalMinor);
  const saving = describeSaving(quote, money);
  return (
    <Touchable
      label={joinLabel([t('cart.title'), countText, total, saving])}
      onPress={onOpen}
      className="min-h-[60px] flex-row items-center gap-3"
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="body-strong">{countText}</Text>
          <Icon icon={ChevronUpIcon} color="muted-foreground" size={18} />
        </View>
        {saving !== undefined && (
          <Text variant="badge" color="primary" numberOfLines={2}>
            {saving}
          </Text>
        )}
      </View>
      <FigureValue
        value={total}
        size="large-title"
        color={unitCount === 0 ? 'muted-foreground' : 'foreground'}
      />
    </Touchable>
  );
}

function LastSaleSummary({ sale, onOpen }: { sale: Sale; onOpen: () => void }): ReactNode {
  const app = useApp();
  const money = useEventMoneyFormat();
  const isRecorded = sale.status === 'recorded';
  const title = isRecorded ? t('pad.recorded') : t('sales.voidedNotice');
  const details = joinDetails([
    money.formatAmount(sale.totalMinor),
    t(`sales.methods.${sale.method}`),
  ]);
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <Touchable
        label={joinLabel([title, details])}
        accessibilityHint={t('pad.openCartHint')}
        onPress={onOpen}
        className="min-h-[60px] flex-1 flex-row items-center gap-2.5"
      >
        <Icon
          icon={isRecorded ? CircleCheckIcon : BanIcon}
          color={isRecorded ? 'primary' : 'muted-foreground'}
          size={24}
        />
        <View className="shrink">
          <Text variant="body-strong">{title}</Text>
          <Text variant="caption" numberOfLines={1}>
            {details}
          </Text>
        </View>
        <Icon icon={ChevronUpIcon} color="muted-foreground" size={18} />
      </Touchable>
      {isRecorded && (
        <Button
          icon={Undo2Icon}
          variant="secondary"
          size="compact"
          label={t('pad.undo')}
          onPress={() => attemptWrite(() => voidSale(app, sale))}
        />
      )}
    </View>
  );
}

/** The payment buttons never move, so a double tap cannot land on Undo. */
export function CartBar(): ReactNode {
  const { quote } = useCart();
  const lastSale = useLastSale();
  const sheet = useDisclosure();
  return (
    <View className="rounded-t-3xl bg-surface px-4 pb-3">
      {lastSale ? (
        <LastSaleSummary sale={lastSale} onOpen={sheet.onOpen} />
      ) : (
        <CartSummary quote={quote} onOpen={sheet.onOpen} />
      )}
      <PaymentButtons isDisabled={quote.lines.length === 0} />
      <CartSheet {...sheet} />
    </View>
  );
}
