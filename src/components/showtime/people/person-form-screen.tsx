import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useEventData } from '@/api/events/current-event';
import { ContactFields, ContactForm } from '@/components/shared/contacts/contact-form';
import { PhotoField } from '@/components/shared/photos/photo-field';
import { RecordRoute } from '@/components/shared/routing';
import { navigateBack } from '@/components/ui';
import type { ContactFormValues } from '@/lib/contacts/contact-form';
import { t } from '@/lib/i18n';
import type { Contact } from '@/types/contact';

import { LocationTagField } from './location-tag-field';

const MAX_PHOTO_COUNT = 12;

function PersonPhotosField(): ReactNode {
  const { control } = useFormContext<ContactFormValues>();
  return (
    <PhotoField
      control={control}
      name="photoUris"
      label={t('people.photos')}
      maxCount={MAX_PHOTO_COUNT}
    />
  );
}

export function PersonFormScreen({ person }: { person?: Contact }): ReactNode {
  const eventId = useEventData().event.id;
  return (
    <ContactForm
      contact={person}
      defaultKind="met"
      onFinish={(outcome) =>
        outcome === 'deleted' ? router.dismissTo(`/events/${eventId}/showtime`) : navigateBack()
      }
    >
      <ContactFields />
      <PersonPhotosField />
      <LocationTagField />
    </ContactForm>
  );
}

export function EditPersonScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().contacts}>
      {(person) => <PersonFormScreen person={person} />}
    </RecordRoute>
  );
}
