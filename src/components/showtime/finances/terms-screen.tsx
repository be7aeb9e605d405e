import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormContext } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { updateEvent } from '@/api/events/actions';
import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import { FieldRow, FormScreen, MoneyField, SectionHeader, Text, TextField } from '@/components/ui';
import {
  createTermsFormSchema,
  omitEmptyTerms,
  type TermsFormValues,
  toTermsFormValues,
} from '@/lib/finances/terms-form';
import { t } from '@/lib/i18n';

type TermFieldProps = { name: keyof TermsFormValues; label: string; hint?: string };

function AmountTermField(props: TermFieldProps): ReactNode {
  const { control } = useFormContext<TermsFormValues>();
  return <MoneyField control={control} money={useEventMoneyFormat()} placeholder="" {...props} />;
}

function RateTermField(props: TermFieldProps): ReactNode {
  const { control } = useFormContext<TermsFormValues>();
  const percentSign = (
    <Text variant="input" color="muted-foreground">
      %
    </Text>
  );
  return (
    <TextField control={control} keyboardType="decimal-pad" trailing={percentSign} {...props} />
  );
}

function AppearanceFields(): ReactNode {
  const { control } = useFormContext<TermsFormValues>();
  return (
    <>
      <SectionHeader title={t('terms.appearance')} />
      <AmountTermField name="appearanceFeeMinor" label={t('terms.appearanceFee')} />
      <AmountTermField
        name="guaranteeMinor"
        label={t('terms.guarantee')}
        hint={t('terms.guaranteeHint')}
      />
      <FieldRow>
        <AmountTermField name="perDiemMinor" label={t('terms.perDiem')} />
        <TextField
          control={control}
          name="perDiemDayCount"
          label={t('terms.perDiemDays')}
          keyboardType="number-pad"
        />
      </FieldRow>
      <FieldRow>
        <RateTermField name="commissionMilliPercent" label={t('terms.commission')} />
        <AmountTermField name="receivedMinor" label={t('terms.received')} />
      </FieldRow>
    </>
  );
}

function BoothFields(): ReactNode {
  return (
    <>
      <SectionHeader title={t('terms.booth')} />
      <RateTermField name="salesTaxMilliPercent" label={t('terms.salesTax')} />
      <FieldRow>
        <RateTermField name="cardFeeMilliPercent" label={t('terms.cardFee')} />
        <AmountTermField name="cardFixedFeeMinor" label={t('terms.cardFixedFee')} />
      </FieldRow>
      <AmountTermField
        name="openingCashMinor"
        label={t('terms.openingCash')}
        hint={t('terms.openingCashHint')}
      />
    </>
  );
}

export function TermsScreen(): ReactNode {
  const app = useApp();
  const { event } = useEventData();
  const money = useEventMoneyFormat();
  const form = useForm({
    resolver: zodResolver(createTermsFormSchema(money)),
    defaultValues: toTermsFormValues(event.terms ?? {}, money),
  });
  const isExhibitor = event.role === 'exhibitor';

  return (
    <FormScreen
      title={t('terms.title')}
      form={form}
      saveLabel={t('terms.save')}
      onSave={(terms) => updateEvent(app, event.id, { terms: omitEmptyTerms(terms) })}
    >
      <Text color="muted-foreground">{t('terms.introduction')}</Text>
      {isExhibitor && <BoothFields />}
      <AppearanceFields />
      {!isExhibitor && <BoothFields />}
    </FormScreen>
  );
}
