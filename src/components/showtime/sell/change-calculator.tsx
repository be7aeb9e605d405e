import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useEventMoneyFormat } from '@/api/use-formats';
import { AmountRow, Card, Text, Touchable, useDisclosure } from '@/components/ui';
import { t } from '@/lib/i18n';
import { suggestCashAmounts } from '@/lib/pricing/cash-suggestions';

import { AmountSheet } from '../cart/amount-sheet';

function CashOption({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'min-h-11 grow items-center justify-center rounded-xl border-2 px-2',
        isSelected
          ? 'border-primary bg-primary-container'
          : 'border-surface-variant bg-surface-variant'
      )}
    >
      <Text variant="body-strong" color={isSelected ? 'primary' : 'foreground'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChangeCalculator({ totalMinor }: { totalMinor: number }): ReactNode {
  const money = useEventMoneyFormat();
  const sheet = useDisclosure();
  const [receivedMinor, setReceivedMinor] = useState<number>();
  const suggestions = suggestCashAmounts(totalMinor, money.currency);
  const isCustom = receivedMinor !== undefined && !suggestions.includes(receivedMinor);
  const changeMinor = (receivedMinor ?? totalMinor) - totalMinor;

  return (
    <Card className="gap-2">
      <Text variant="caption">{t('cart.cashReceived')}</Text>
      <View className="flex-row flex-wrap gap-1.5 pb-1">
        {suggestions.map((amountMinor) => (
          <CashOption
            key={amountMinor}
            label={money.formatShortAmount(amountMinor)}
            isSelected={amountMinor === receivedMinor}
            onPress={() => setReceivedMinor(amountMinor)}
          />
        ))}
        <CashOption
          label={isCustom ? money.formatShortAmount(receivedMinor) : t('cart.customCash')}
          isSelected={isCustom}
          onPress={sheet.onOpen}
        />
      </View>
      <AmountRow
        isTotal
        label={changeMinor < 0 ? t('cart.stillDue') : t('cart.changeDue')}
        amount={receivedMinor === undefined ? '–' : money.formatAmount(Math.abs(changeMinor))}
        color={changeMinor < 0 ? 'error' : 'primary'}
      />
      <AmountSheet
        {...sheet}
        title={t('cart.cashReceived')}
        submitLabel={t('common.done')}
        onSubmit={({ amountMinor }) => setReceivedMinor(amountMinor)}
      />
    </Card>
  );
}
