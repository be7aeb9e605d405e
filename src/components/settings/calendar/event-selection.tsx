import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeFormat } from '@/api/use-formats';
import type { Selection } from '@/components/shared/use-selection';
import { CheckRow, Icon, LinkButton, RowGroup, SectionHeader } from '@/components/ui';
import { t } from '@/lib/i18n';
import { sortSchedule } from '@/lib/schedule/schedule';
import { joinDetails } from '@/lib/text';
import type { EventData } from '@/types/event-data';

export function EventSelection({
  data: { event, scheduleItems },
  selection,
}: {
  data: EventData;
  selection: Selection<string>;
}): ReactNode {
  const time = useTimeFormat();
  const rows = [
    {
      record: event,
      title: t('calendar.eventDates'),
      subtitle: joinDetails([time.formatDateRange(event), t('calendar.allDay')]),
    },
    ...sortSchedule(scheduleItems).map((item) => ({
      record: item,
      title: item.title,
      subtitle: joinDetails([
        time.formatDate(item.start, 'weekdayMonthDay'),
        time.formatTime(item.start),
      ]),
    })),
  ];
  const recordIds = rows.map(({ record }) => record.id);
  const isAllSelected = recordIds.every((id) => selection.values.includes(id));

  function toggleAll(): void {
    const otherIds = selection.values.filter((id) => !recordIds.includes(id));
    selection.setValues(isAllSelected ? otherIds : [...otherIds, ...recordIds]);
  }

  return (
    <View className="gap-3 pt-3">
      <SectionHeader
        title={event.name}
        trailing={
          <LinkButton
            label={isAllSelected ? t('common.clear') : t('common.selectAll')}
            onPress={toggleAll}
          />
        }
      />
      <RowGroup>
        {rows.map(({ record: { id, calendarEventId }, title, subtitle }) => (
          <CheckRow
            key={id}
            title={title}
            subtitle={subtitle}
            isChecked={selection.values.includes(id)}
            trailing={
              calendarEventId !== undefined && <Icon icon={CalendarCheckIcon} color="primary" />
            }
            onPress={() => selection.toggleValue(id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
