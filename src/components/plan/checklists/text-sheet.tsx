import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  type Deletion,
  Sheet,
  SheetContent,
  type SheetState,
  TextField,
  useDeletion,
  useSingleWrite,
} from '@/components/ui';
import { createRequiredTextSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';

type TextSheetProps = SheetState & {
  title: string;
  initialText?: string;
  /** When it throws, the sheet keeps its input and a notice gives the cause. */
  onSave: (text: string) => void;
  deletion?: Deletion;
};

const textFormSchema = z.object({ text: createRequiredTextSchema(t('fields.nameError')) });

function TextForm({
  title,
  initialText = '',
  onSave,
  deletion,
  onClose,
}: TextSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(textFormSchema),
    defaultValues: { text: initialText },
  });
  const writeOnce = useSingleWrite();
  const runDeletion = useDeletion();

  const submitText = handleSubmit(({ text }) => {
    if (writeOnce(() => onSave(text))) onClose();
  });

  async function confirmDeletion(): Promise<void> {
    if (deletion && (await runDeletion(deletion))) onClose();
  }

  return (
    <SheetContent title={title}>
      <TextField
        autoFocus
        control={control}
        name="text"
        label={t('fields.name')}
        returnKeyType="done"
        onSubmitEditing={() => submitText()}
      />
      <Button label={t('common.save')} onPress={submitText} />
      {deletion && (
        <Button variant="destructive" label={deletion.label} onPress={confirmDeletion} />
      )}
    </SheetContent>
  );
}

export function TextSheet(props: TextSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <TextForm {...props} />
    </Sheet>
  );
}
