import PlaneIcon from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { Icon, Text, type TextVariant, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinDetails, joinLabel } from '@/lib/text';
import { formatDuration, formatEndTime } from '@/lib/time/format';
import { countMinutesBetween } from '@/lib/time/local-time';
import { formatTerminal, getFlightName } from '@/lib/travel/descriptions';
import type { TravelSegment } from '@/types/travel';

function TextPair({
  left,
  right,
  variant,
}: {
  left?: string;
  right?: string;
  variant: TextVariant;
}): ReactNode {
  if (!left && !right) return null;
  return (
    <View className="flex-row justify-between gap-3">
      <Text variant={variant} className="shrink">
        {left}
      </Text>
      <Text variant={variant} className="shrink text-right">
        {right}
      </Text>
    </View>
  );
}

function RouteLine({
  leg,
  duration,
}: {
  leg: TravelSegment;
  duration: string | undefined;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="large-title" allowFontScaling={false}>
        {leg.originIata}
      </Text>
      <View className="flex-1 items-center">
        <View className="flex-row items-center gap-2 self-stretch px-1">
          <View className="h-px flex-1 bg-border" />
          <Icon icon={PlaneIcon} color="muted-foreground" size={16} />
          <View className="h-px flex-1 bg-border" />
        </View>
        {duration !== undefined && (
          <Text variant="footnote" className="text-center">
            {duration}
          </Text>
        )}
      </View>
      <Text variant="large-title" allowFontScaling={false}>
        {leg.destIata}
      </Text>
    </View>
  );
}

/** `showsDate` marks a leg that departs on another day than the trip's first leg. */
export function FlightLeg({
  leg,
  showsDate,
}: {
  leg: TravelSegment;
  showsDate: boolean;
}): ReactNode {
  const time = useTimeFormat();
  const { startAt, endAt } = leg;
  const name = joinDetails([
    getFlightName(leg),
    showsDate && time.formatDate(startAt, 'weekdayMonthDay'),
  ]);
  const seat = leg.seat && t('travel.seat', { seat: leg.seat });
  const departure = {
    time: time.formatTime(startAt),
    terminal: formatTerminal(leg.originTerminal),
  };
  const arrival = {
    time: endAt && formatEndTime(startAt, endAt, time),
    terminal: formatTerminal(leg.destTerminal),
  };
  const duration = endAt && formatDuration(countMinutesBetween(startAt, endAt));

  return (
    <Touchable
      label={joinLabel([
        name,
        leg.originIata,
        departure.time,
        departure.terminal,
        leg.destIata,
        arrival.time,
        arrival.terminal,
        duration,
        seat,
      ])}
      onPress={() => openEventScreen(leg.eventId, `segments/${leg.id}`)}
      className="gap-0.5"
    >
      <TextPair variant="caption" left={name} right={seat} />
      <RouteLine leg={leg} duration={duration} />
      <TextPair variant="body-strong" left={departure.time} right={arrival.time} />
      <TextPair variant="caption" left={departure.terminal} right={arrival.terminal} />
    </Touchable>
  );
}
