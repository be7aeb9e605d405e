import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useEventData } from '@/api/events/current-event';
import { ContactFields, ContactForm } from '@/components/shared/contacts/contact-form';
import { RecordRoute } from '@/components/shared/routing';
import { SegmentsField } from '@/components/ui';
import type { ContactFormValues } from '@/lib/contacts/contact-form';
import { KEY_CONTACT_KINDS } from '@/lib/contacts/contacts';
import { t } from '@/lib/i18n';
import type { Contact } from '@/types/contact';

const KIND_OPTIONS = KEY_CONTACT_KINDS.map((kind) => ({
  value: kind,
  label: t(`contacts.kinds.${kind}`),
}));

function KindField(): ReactNode {
  const { control } = useFormContext<ContactFormValues>();
  return (
    <SegmentsField
      control={control}
      name="kind"
      label={t('contacts.form.kind')}
      options={KIND_OPTIONS}
    />
  );
}

export function ContactFormScreen({ contact }: { contact?: Contact }): ReactNode {
  return (
    <ContactForm contact={contact} defaultKind="organizer">
      <KindField />
      <ContactFields />
    </ContactForm>
  );
}

export function EditContactScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().contacts}>
      {(contact) => <ContactFormScreen contact={contact} />}
    </RecordRoute>
  );
}
