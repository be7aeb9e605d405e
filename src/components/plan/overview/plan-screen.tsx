import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useNowMs } from '@/api/use-now';
import { CopyFromEventButton } from '@/components/shared/copy-from-event-button';
import { openEventScreen } from '@/components/shared/routing';
import {
  Button,
  Card,
  DividedRows,
  LinkButton,
  ReadableColumn,
  ScreenScrollView,
  SectionHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { COPY_PARTS } from '@/lib/events/reusable-records';
import { t } from '@/lib/i18n';
import { buildScheduleEntries, selectOverviewEntries } from '@/lib/schedule/schedule';
import { getDatePart } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';

import { ScheduleRow } from '../schedule/schedule-row';
import { SectionTiles } from './section-tiles';
import { VenueCard } from './venue-card';

function ScheduleSummary(): ReactNode {
  const { event, scheduleItems } = useEventData();
  const nowMs = useNowMs();
  const today = toLocalDate(nowMs, event.timeZone);
  const entries = selectOverviewEntries(buildScheduleEntries(scheduleItems, nowMs));

  if (scheduleItems.length === 0) {
    return (
      <Button
        variant="dashed"
        icon={PlusIcon}
        label={t('schedule.add')}
        className="min-h-20 rounded-2xl"
        onPress={() => openEventScreen(event.id, 'schedule/new')}
      />
    );
  }
  if (entries.length === 0) {
    return (
      <Card>
        <Text color="muted-foreground">{t('schedule.finished')}</Text>
      </Card>
    );
  }
  return (
    <SummaryCard className="gap-0 py-0">
      <DividedRows>
        {entries.map((entry) => (
          <ScheduleRow
            key={entry.item.id}
            entry={entry}
            showsDate={getDatePart(entry.item.start) !== today}
          />
        ))}
      </DividedRows>
    </SummaryCard>
  );
}

export function PlanScreen(): ReactNode {
  const data = useEventData();
  const itemCount = data.scheduleItems.length;
  const isNewEvent = COPY_PARTS.every((part) => data[part].length === 0);
  return (
    <ReadableColumn>
      <ScreenScrollView>
        {isNewEvent && <CopyFromEventButton />}
        <SectionHeader
          title={t('schedule.title')}
          trailing={
            itemCount > 0 && (
              <LinkButton
                label={t('schedule.seeAll', { count: itemCount })}
                onPress={() => openEventScreen(data.event.id, 'schedule')}
              />
            )
          }
        />
        <ScheduleSummary />
        <SectionTiles />
        <VenueCard />
      </ScreenScrollView>
    </ReadableColumn>
  );
}
