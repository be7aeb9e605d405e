import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { ScheduleEntry } from '@/lib/schedule/schedule';
import { joinDetails, joinLabel } from '@/lib/text';
import { formatEndTime } from '@/lib/time/format';

export function ScheduleRow({
  entry,
  showsDate,
}: {
  entry: ScheduleEntry;
  showsDate?: boolean;
}): ReactNode {
  const { item, timeRemaining, isOverlapping } = entry;
  const time = useTimeFormat();
  const startTime = time.formatTime(item.start);
  const endTime = item.end && formatEndTime(item.start, item.end, time);
  const details = joinDetails([
    showsDate && time.formatDate(item.start, 'weekdayMonthDay'),
    item.location,
  ]);
  const label = joinLabel([
    item.title,
    startTime,
    endTime,
    details,
    timeRemaining,
    isOverlapping && t('schedule.overlaps'),
    item.exported && t('calendar.exported'),
  ]);

  return (
    <Touchable
      label={label}
      onPress={() => openEventScreen(item.eventId, `schedule/${item.id}`)}
      className="min-h-16 flex-row items-center gap-2.5 py-3"
    >
      <View className="min-w-[74px] gap-px">
        <Text variant="caption-strong">{startTime}</Text>
        {endTime !== undefined && <Text variant="caption">{endTime}</Text>}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="min-w-28 flex-1">
          <Text variant="body-strong">{item.title}</Text>
          {details !== '' && <Text variant="caption">{details}</Text>}
        </View>
        {timeRemaining !== undefined && <Badge label={timeRemaining} tone="solid" />}
        {isOverlapping && <Badge label={t('schedule.overlaps')} tone="warning" />}
      </View>
      {item.exported && <Icon icon={CalendarCheckIcon} color="primary" />}
    </Touchable>
  );
}
