import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { useEventMoneyFormat, useMoneyFormat } from '@/api/use-formats';
import {
  Button,
  FieldError,
  Input,
  KeyboardScreen,
  ListRow,
  navigateBack,
  ScreenFooter,
  ScreenHeader,
  Text,
  useDiscardGuard,
  VirtualRowGroup,
} from '@/components/ui';
import type { ReusableRecords } from '@/lib/events/reusable-records';
import { createAmountSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import { rescaleAmount } from '@/lib/money/arithmetic';
import { describeBundle } from '@/lib/pricing/descriptions';

type PriceReviewProps = {
  records: ReusableRecords;
  sourceCurrency: string;
  /** Returns true when the records were saved. */
  onSave: (pricesById: ReadonlyMap<string, number>) => boolean;
};

type PriceRowProps = {
  name: string;
  sourcePrice: string;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

function PriceRow({ name, sourcePrice, text, error, onChangeText }: PriceRowProps): ReactNode {
  const { symbol } = useEventMoneyFormat();
  return (
    <View>
      <ListRow
        title={name}
        subtitle={t('copy.sourcePrice', { price: sourcePrice })}
        action={
          <Input
            label={t('copy.priceOf', { name })}
            value={text}
            hasError={error !== undefined}
            keyboardType="decimal-pad"
            selectTextOnFocus
            leading={<Text color="muted-foreground">{symbol}</Text>}
            onChangeText={onChangeText}
            className="min-h-11 w-32 bg-background"
          />
        }
      />
      <FieldError message={error} className="pb-3" />
    </View>
  );
}

/** Each price starts at its face value in the new currency, for the user to confirm or change. */
export function PriceReview({ records, sourceCurrency, onSave }: PriceReviewProps): ReactNode {
  const money = useEventMoneyFormat();
  const sourceMoney = useMoneyFormat(sourceCurrency);
  const [typedTexts, setTypedTexts] = useState<Record<string, string>>({});
  const isSavedRef = useRef(false);
  useDiscardGuard(Object.keys(typedTexts).length > 0, () => isSavedRef.current);

  const amountSchema = createAmountSchema(money);
  const namedBundles = records.bundles.map((bundle) => ({
    ...bundle,
    name: describeBundle(bundle, sourceMoney),
  }));
  const rows = [...records.products, ...namedBundles].map(({ id, name, priceMinor }) => {
    const text =
      typedTexts[id] ??
      money.formatInput(rescaleAmount(priceMinor, sourceCurrency, money.currency));
    const { data: newPriceMinor, error } = amountSchema.safeParse(text);
    return {
      id,
      name,
      text,
      newPriceMinor,
      error: error?.issues[0]?.message,
      sourcePrice: sourceMoney.formatAmount(priceMinor),
    };
  });
  const pricesById = new Map(
    rows.flatMap(({ id, newPriceMinor }) =>
      newPriceMinor === undefined ? [] : [[id, newPriceMinor]]
    )
  );
  const hasErrors = pricesById.size < rows.length;

  function savePrices(): void {
    if (!onSave(pricesById)) return;
    isSavedRef.current = true;
    navigateBack();
  }

  return (
    <KeyboardScreen>
      <ScreenHeader title={t('copy.reviewPrices')} navigation="close" />
      <VirtualRowGroup
        header={
          <Text color="muted-foreground" className="pb-3">
            {t('copy.reviewHint', { currency: money.currency })}
          </Text>
        }
        items={rows}
        getKey={({ id }) => id}
        renderRow={(row) => (
          <PriceRow
            key={row.id}
            {...row}
            onChangeText={(text) => setTypedTexts({ ...typedTexts, [row.id]: text })}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={hasErrors ? t('copy.fixPrices') : t('copy.confirm')}
          isDisabled={hasErrors}
          className="flex-1"
          onPress={savePrices}
        />
      </ScreenFooter>
    </KeyboardScreen>
  );
}
