import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useEventMoneyFormat } from '@/api/use-formats';
import {
  Button,
  MoneyField,
  Sheet,
  SheetContent,
  type SheetState,
  TextField,
} from '@/components/ui';
import { createAmountSchema, optionalTextSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';

export type AmountEntry = { amountMinor: number; description: string | undefined };

type AmountSheetProps = SheetState & {
  title: string;
  hint?: string;
  submitLabel: string;
  hasDescription?: boolean;
  onSubmit: (entry: AmountEntry) => void;
};

function AmountForm({
  title,
  hint,
  submitLabel,
  hasDescription,
  onSubmit,
  onClose,
}: AmountSheetProps): ReactNode {
  const money = useEventMoneyFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ amountMinor: createAmountSchema(money), description: optionalTextSchema })
    ),
    defaultValues: { amountMinor: '', description: '' },
  });

  const submitEntry = handleSubmit((entry) => {
    onClose();
    onSubmit(entry);
  });

  return (
    <SheetContent title={title}>
      <MoneyField
        autoFocus
        control={control}
        name="amountMinor"
        money={money}
        label={t('fields.amount')}
        hint={hint}
        returnKeyType="done"
        onSubmitEditing={() => submitEntry()}
      />
      {hasDescription && (
        <TextField
          control={control}
          name="description"
          label={t('cart.description')}
          placeholder={t('common.optional')}
          returnKeyType="done"
        />
      )}
      <Button label={submitLabel} onPress={submitEntry} />
    </SheetContent>
  );
}

export function AmountSheet(props: AmountSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <AmountForm {...props} />
    </Sheet>
  );
}
