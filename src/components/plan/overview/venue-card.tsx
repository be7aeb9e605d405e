import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { ContactShortcut } from '@/components/shared/contacts/contact-links';
import { DirectionsButton } from '@/components/shared/directions-button';
import { openEventScreen } from '@/components/shared/routing';
import { Avatar, Card, Divider, IconTile, ListRow, useThemeScheme } from '@/components/ui';
import { findContactToCall } from '@/lib/contacts/contacts';
import { t } from '@/lib/i18n';
import type { Event } from '@/types/event';

function VenueMap({ event: { venueLat: lat, venueLng: lng } }: { event: Event }): ReactNode {
  const { MapView } = useServices();
  const colorScheme = useThemeScheme();
  if (!MapView || lat === undefined || lng === undefined) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('events.venueMap')}
      className="mb-4 h-36 overflow-hidden rounded-xl bg-surface-variant pointer-events-none"
    >
      <MapView coordinates={{ lat, lng }} colorScheme={colorScheme} />
    </View>
  );
}

export function VenueCard(): ReactNode {
  const { event, contacts } = useEventData();
  const contact = findContactToCall(contacts);
  const { venueName, venueAddress: address, venueLat: lat, venueLng: lng } = event;
  return (
    <Card className="gap-0 py-0">
      {contact && (
        <>
          <ListRow
            title={contact.name}
            subtitle={t(`contacts.kinds.${contact.kind}`)}
            leading={<Avatar name={contact.name} />}
            action={<ContactShortcut contact={contact} />}
            onPress={() => openEventScreen(event.id, 'contacts')}
          />
          <Divider />
        </>
      )}
      <View className="flex-row items-center gap-x-3 narrow:flex-col narrow:items-stretch narrow:pb-4">
        <View className="shrink grow">
          <ListRow
            title={venueName || t('events.venue')}
            subtitle={address || t('events.addAddress')}
            leading={<IconTile icon={MapPinIcon} />}
            onPress={() => openEventScreen(event.id, 'edit')}
          />
        </View>
        <DirectionsButton destination={{ address, lat, lng }} />
      </View>
      <VenueMap event={event} />
    </Card>
  );
}
