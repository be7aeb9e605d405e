import ClockIcon from 'lucide-react-native/icons/clock';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeferredLedger } from '@/api/sales/use-ledger';
import { useTodayTotal } from '@/api/sales/use-sales';
import { useMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { useNowMs } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import { useEventDates } from '@/components/shared/use-event-dates';
import {
  Badge,
  Button,
  Divider,
  Figure,
  IconTile,
  ListRow,
  SummaryCard,
  Text,
  Touchable,
} from '@/components/ui';
import { formatCountdown } from '@/lib/events/status';
import { t } from '@/lib/i18n';
import { buildScheduleEntries } from '@/lib/schedule/schedule';
import { joinDetails } from '@/lib/text';
import { getDatePart } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';
import type { EventData } from '@/types/event-data';

function NextItemRow({ data: { event, scheduleItems } }: { data: EventData }): ReactNode {
  const time = useTimeFormat();
  const nowMs = useNowMs();
  const entry = buildScheduleEntries(scheduleItems, nowMs).find(({ phase }) => phase === 'next');
  if (!entry) return <View className="h-3" />;

  const { item, timeRemaining } = entry;
  const isToday = getDatePart(item.start) === toLocalDate(nowMs, event.timeZone);
  const details = joinDetails([
    !isToday && time.formatDate(item.start, 'weekday'),
    time.formatTime(item.start),
    item.location,
    timeRemaining,
  ]);
  return (
    <ListRow
      title={item.title}
      subtitle={details}
      leading={<IconTile icon={ClockIcon} />}
      onPress={() => openEventScreen(event.id, 'plan')}
    />
  );
}

function TodaySales({ event }: { event: Event }): ReactNode {
  const ledger = useDeferredLedger(event.id);
  const money = useMoneyFormat(event.currency);
  const { grossMinor } = useTodayTotal(ledger?.sales ?? [], event.timeZone);
  return (
    <Figure
      label={t('events.card.salesToday')}
      value={ledger ? money.formatAmount(grossMinor) : '…'}
      className="flex-1"
    />
  );
}

export function LiveEventCard({ data }: { data: EventData }): ReactNode {
  const { event } = data;
  const details = joinDetails([event.city, useEventDates(event)]);
  const countdown = formatCountdown(event, useNowMs());
  return (
    <SummaryCard className="gap-0">
      <Touchable
        label={`${event.name}, ${details}, ${t('events.status.live')}`}
        onPress={() => openEventScreen(event.id, 'plan')}
        className="-mx-4 -mt-4 p-4 pb-3"
      >
        <View className="flex-row items-center justify-between pb-3">
          <Badge label={t('events.status.live')} tone="solid" />
          <Text variant="caption">{countdown}</Text>
        </View>
        <Text variant="headline">{event.name}</Text>
        <Text color="muted-foreground">{details}</Text>
      </Touchable>
      <Divider />
      <NextItemRow data={data} />
      <View className="flex-row items-center gap-3">
        <TodaySales event={event} />
        <Button
          icon={StoreIcon}
          size="compact"
          label={t('showtime.sell')}
          onPress={() => openEventScreen(event.id, 'showtime')}
        />
      </View>
    </SummaryCard>
  );
}
