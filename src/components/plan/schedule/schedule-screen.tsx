import GlobeIcon from 'lucide-react-native/icons/globe';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { useNowMs } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import { Badge, Icon, RowGroup, SectionHeader, Text } from '@/components/ui';
import { groupBy } from '@/lib/collections';
import { describeEventZone } from '@/lib/events/zone-label';
import { t } from '@/lib/i18n';
import { buildScheduleEntries } from '@/lib/schedule/schedule';
import { getDatePart } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';

import { SectionScreen } from '../section-screen';
import { ScheduleRow } from './schedule-row';

export function ScheduleScreen(): ReactNode {
  const { event, scheduleItems } = useEventData();
  const time = useTimeFormat();
  const nowMs = useNowMs();
  const today = toLocalDate(nowMs, event.timeZone);
  const entriesByDate = groupBy(buildScheduleEntries(scheduleItems, nowMs), ({ item }) =>
    getDatePart(item.start)
  );

  return (
    <SectionScreen
      section="schedule"
      isEmpty={scheduleItems.length === 0}
      onAdd={() => openEventScreen(event.id, 'schedule/new')}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={GlobeIcon} color="muted-foreground" size={14} />
        <Text variant="caption" className="flex-1">
          {t('schedule.zoneHint', { zone: describeEventZone(event) })}
        </Text>
      </View>
      {[...entriesByDate].map(([date, entries]) => (
        <Fragment key={date}>
          <SectionHeader
            title={time.formatDate(date, 'longWeekdayMonthDay')}
            badge={date === today && <Badge label={t('common.today')} tone="primary" />}
          />
          <RowGroup>
            {entries.map((entry) => (
              <ScheduleRow key={entry.item.id} entry={entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </SectionScreen>
  );
}
