import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeferredLedger } from '@/api/sales/use-ledger';
import { useMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { useNowMs } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import { useEventDates } from '@/components/shared/use-event-dates';
import { Badge, Card, Text, Touchable } from '@/components/ui';
import { formatCountdown } from '@/lib/events/status';
import { calculateSettlement, hasTerms } from '@/lib/finances/settlement';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import type { Event } from '@/types/event';
import type { EventData } from '@/types/event-data';

function DateTile({ date }: { date: string }): ReactNode {
  const time = useTimeFormat();
  return (
    <View className="min-h-14 min-w-[52px] items-center justify-center rounded-xl bg-surface-variant px-1 pt-1">
      <Text variant="caption">{time.formatDate(date, 'month')}</Text>
      <Text variant="title">{time.formatDate(date, 'day')}</Text>
    </View>
  );
}

function Countdown({ event }: { event: Event }): ReactNode {
  return formatCountdown(event, useNowMs());
}

function Earnings({ data }: { data: EventData }): ReactNode {
  const ledger = useDeferredLedger(data.event.id);
  const money = useMoneyFormat(data.event.currency);
  if (!ledger) return null;
  const amount = money.formatAmount(calculateSettlement(data, ledger.sales).takeHomeMinor);
  return hasTerms(data) ? t('events.card.takeHome', { amount }) : t('events.card.net', { amount });
}

export function EventCard({
  data,
  status,
}: {
  data: EventData;
  status: 'upcoming' | 'past';
}): ReactNode {
  const { event } = data;
  const details = joinDetails([event.city, useEventDates(event)]);
  const statusLabel = t(`events.status.${status}`);
  const isPast = status === 'past';
  return (
    <Touchable
      label={`${event.name}, ${details}, ${statusLabel}`}
      onPress={() => openEventScreen(event.id, isPast ? 'wrap-up' : 'plan')}
    >
      <Card className="flex-row items-center">
        <DateTile date={event.startDate} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-2">
            <Text variant="heading" numberOfLines={3} className="flex-1">
              {event.name}
            </Text>
            <Badge label={statusLabel} tone={isPast ? 'neutral' : 'primary'} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" className="shrink">
              {details}
            </Text>
            <Text variant="caption">
              {isPast ? <Earnings data={data} /> : <Countdown event={event} />}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
