import { router } from 'expo-router';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp, useAppState } from '@/api/app-provider';
import { type ExportCounts, exportRecords } from '@/api/calendar/actions';
import { useCalendarAccess } from '@/api/calendar/use-calendar-access';
import { useNowMs } from '@/api/use-now';
import { CalendarTarget } from '@/components/shared/calendar/calendar-target';
import { useSelection } from '@/components/shared/use-selection';
import { useTask } from '@/components/shared/use-task';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenHeader,
  VirtualList,
} from '@/components/ui';
import { groupEventsByStatus } from '@/lib/events/status';
import { t } from '@/lib/i18n';
import type { EventData } from '@/types/event-data';

import { EventSelection } from './event-selection';

function ExportForm({ events }: { events: EventData[] }): ReactNode {
  const app = useApp();
  const access = useCalendarAccess();
  const selection = useSelection<string>([]);
  const { runningTask, runTask } = useTask(t('calendar.exportFailed'));
  const [counts, setCounts] = useState<ExportCounts>();
  const records = events
    .flatMap(({ event, scheduleItems }) => [event, ...scheduleItems])
    .filter(({ id }) => selection.values.includes(id));

  async function exportSelection(): Promise<void> {
    setCounts(undefined);
    setCounts(await exportRecords(app, records));
  }

  return (
    <>
      <VirtualList
        data={events}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <EventSelection data={item} selection={selection} />}
        ListHeaderComponent={<CalendarTarget access={access} />}
      />
      <ScreenFooter>
        <View className="flex-1 gap-2">
          {counts && (
            <Banner icon={CalendarCheckIcon} tone="primary" title={t('calendar.result', counts)} />
          )}
          <Button
            label={t('calendar.export', { count: records.length })}
            isDisabled={access.status !== 'ready' || records.length === 0}
            isLoading={runningTask !== undefined}
            onPress={() => runTask('export', exportSelection)}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

export function CalendarExportScreen(): ReactNode {
  const { live, upcoming, past } = groupEventsByStatus(
    Object.values(useAppState((state) => state.eventsById)),
    useNowMs()
  );
  const events = [...live, ...upcoming, ...past];
  return (
    <Screen>
      <ScreenHeader title={t('calendar.title')} />
      {events.length > 0 ? (
        <ExportForm events={events} />
      ) : (
        <EmptyState
          icon={CalendarPlusIcon}
          color="category-2"
          title={t('calendar.empty.title')}
          message={t('calendar.empty.message')}
        >
          <Button
            icon={PlusIcon}
            label={t('events.empty.action')}
            onPress={() => router.navigate('/events/new')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
