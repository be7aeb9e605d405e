import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useAttachmentUri } from '@/api/events/use-attachment-uri';
import { ContactLinkRows } from '@/components/shared/contacts/contact-links';
import { PhotoGrid } from '@/components/shared/photos/photo-grid';
import { openEventScreen, RecordRoute } from '@/components/shared/routing';
import { useLinks } from '@/components/shared/use-links';
import {
  Avatar,
  Card,
  Chevron,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { hasDestination } from '@/lib/links/urls';
import { joinDetails } from '@/lib/text';
import type { Contact } from '@/types/contact';

import { MetAtLabel } from './met-at-label';

function ProfileCard({ person }: { person: Contact }): ReactNode {
  const photoUri = useAttachmentUri(person.eventId, person.photoUris[0]);
  const details = joinDetails([person.role, person.organization]);
  return (
    <Card className="gap-0 py-0">
      <View className="items-center gap-1 py-5">
        <Avatar
          name={person.name}
          photoUri={photoUri}
          textVariant="large-title"
          className="mb-2 size-[88px]"
        />
        <Text variant="title" className="text-center">
          {person.name}
        </Text>
        {details !== '' && (
          <Text color="muted-foreground" className="text-center">
            {details}
          </Text>
        )}
        <MetAtLabel person={person} />
      </View>
      <ContactLinkRows contact={person} />
    </Card>
  );
}

function PersonDetails({ person }: { person: Contact }): ReactNode {
  const { openDirections } = useLinks();
  return (
    <Screen>
      <ScreenHeader
        title={t('people.detailTitle')}
        action={
          <IconButton
            icon={PencilIcon}
            label={t('people.form.editTitle')}
            onPress={() => openEventScreen(person.eventId, `people/${person.id}/edit`)}
          />
        }
      />
      <ScreenScrollView>
        <ProfileCard person={person} />
        {person.notes !== undefined && (
          <Card title={t('fields.notes')}>
            <Text selectable>{person.notes}</Text>
          </Card>
        )}
        {person.photoUris.length > 0 && (
          <Card title={t('people.photos')}>
            <PhotoGrid title={person.name} paths={person.photoUris} />
          </Card>
        )}
        {hasDestination(person) && (
          <RowGroup>
            <ListRow
              title={t('people.location.title')}
              subtitle={t('people.location.open')}
              leading={<IconTile icon={MapPinIcon} />}
              trailing={<Chevron />}
              onPress={() => openDirections(person)}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function PersonScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().contacts}>
      {(person) => <PersonDetails person={person} />}
    </RecordRoute>
  );
}
