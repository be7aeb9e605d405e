import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { getCartQuote, recordSale } from '@/api/sales/pad';
import { attemptWrite, Button } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { PaymentMethod } from '@/types/sale';

import { useStockConfirmation } from '../cart/use-stock-confirmation';
import { METHOD_STYLES } from '../icon-styles';

const MAIN_METHODS = ['cash', 'card'] as const;

export function PaymentButtons({
  isDisabled,
  onRecorded,
}: {
  isDisabled: boolean;
  onRecorded?: () => void;
}): ReactNode {
  const app = useApp();
  const eventId = useEventData().event.id;
  const confirmStock = useStockConfirmation();

  async function takePayment(method: PaymentMethod): Promise<void> {
    if (!(await confirmStock(getCartQuote(app, eventId).lines))) return;
    if (!attemptWrite(() => recordSale(app, eventId, method))) return;
    app.services.haptics.playSuccess();
    onRecorded?.();
  }

  return (
    <View className="flex-row gap-2">
      {MAIN_METHODS.map((method) => (
        <Button
          key={method}
          icon={METHOD_STYLES[method].icon}
          label={t(`sales.methods.${method}`)}
          isDisabled={isDisabled}
          className="flex-1"
          onPress={() => takePayment(method)}
        />
      ))}
      <Button
        variant="secondary"
        label={t('sales.methods.other')}
        isDisabled={isDisabled}
        className="px-4"
        onPress={() => takePayment('other')}
      />
    </View>
  );
}
