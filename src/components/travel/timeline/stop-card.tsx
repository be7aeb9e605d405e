import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeFormat } from '@/api/use-formats';
import { DirectionsButton } from '@/components/shared/directions-button';
import { openEventScreen } from '@/components/shared/routing';
import { Card, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinDetails, joinLabel } from '@/lib/text';
import {
  describeEntryPlace,
  formatStayLength,
  getEntryAddress,
  getEntryLabel,
  getEntryTitle,
} from '@/lib/travel/descriptions';
import type { TimelineEntry } from '@/lib/travel/timeline';

import { ConfirmationCode } from './confirmation-code';

/** A hotel check-in or check-out, a car pickup or drop-off, or a ride. */
export function StopCard({ entry }: { entry: TimelineEntry }): ReactNode {
  const { segment, edge, at } = entry;
  const time = useTimeFormat();
  const destination = getEntryAddress(entry);
  const title = getEntryTitle(entry);
  const timing = joinDetails([
    `${getEntryLabel(entry)} ${time.formatTime(at)}`,
    edge === 'start' && formatStayLength(segment),
  ]);
  const place = describeEntryPlace(entry);

  return (
    <Card className="gap-0">
      <Touchable
        label={joinLabel([title, timing, place, segment.notes])}
        onPress={() => openEventScreen(segment.eventId, `segments/${segment.id}`)}
        className="-mx-4 -mt-4 gap-0.5 p-4 pb-3"
      >
        <Text variant="caption">{timing}</Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{place || t('events.addAddress')}</Text>
        {segment.notes !== undefined && <Text className="pt-1.5">{segment.notes}</Text>}
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {segment.confirmation === undefined ? (
          <View />
        ) : (
          <ConfirmationCode code={segment.confirmation} />
        )}
        <DirectionsButton destination={destination} />
      </View>
    </Card>
  );
}
