import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormContext } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { deleteContact, saveContact } from '@/api/contacts/actions';
import { useEventData } from '@/api/events/current-event';
import { useRecordId } from '@/api/use-record-id';
import { FieldRow, type FormOutcome, FormScreen, TextField } from '@/components/ui';
import {
  contactFormSchema,
  type ContactFormValues,
  toContactFormValues,
} from '@/lib/contacts/contact-form';
import { t } from '@/lib/i18n';
import { toTimestamp } from '@/lib/time/timestamp';
import type { Contact } from '@/types/contact';

type ContactFormProps = {
  contact: Contact | undefined;
  defaultKind: Contact['kind'];
  onFinish?: (outcome: FormOutcome) => void;
  children: ReactNode;
};

export function ContactFields(): ReactNode {
  const { control } = useFormContext<ContactFormValues>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField control={control} name="role" label={t('contacts.form.role')} />
        <TextField
          control={control}
          name="organization"
          label={t('contacts.form.organization')}
          autoCapitalize="words"
        />
      </FieldRow>
      <TextField
        control={control}
        name="phone"
        label={t('contacts.form.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="email"
        label={t('contacts.form.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
    </>
  );
}

/** The form behind both a key contact and a person met. `children` holds its fields. */
export function ContactForm({
  contact,
  defaultKind,
  onFinish,
  children,
}: ContactFormProps): ReactNode {
  const app = useApp();
  const id = useRecordId(contact);
  const eventId = useEventData().event.id;
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: toContactFormValues(contact ?? { kind: defaultKind }),
  });
  const keyPrefix = defaultKind === 'met' ? 'people' : 'contacts';

  function saveFields(fields: Omit<Contact, 'id' | 'eventId'>): void {
    const isNewlyMet = !contact && fields.kind === 'met';
    const metAt = isNewlyMet ? toTimestamp(app.services.clock.getNowMs()) : contact?.metAt;
    saveContact(app, { ...fields, id, eventId, metAt });
  }

  return (
    <FormScreen
      title={contact ? t(`${keyPrefix}.form.editTitle`) : t(`${keyPrefix}.form.newTitle`)}
      form={form}
      saveLabel={t(`${keyPrefix}.form.save`)}
      onSave={saveFields}
      onFinish={onFinish}
      deletion={
        contact && {
          label: t(`${keyPrefix}.form.delete`),
          title: t('common.deleteNamed', { name: contact.name }),
          message: t(`${keyPrefix}.form.deleteMessage`),
          onDelete: () => deleteContact(app, contact),
        }
      }
    >
      {children}
    </FormScreen>
  );
}
