import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppState } from '@/api/app-provider';
import { useNowMs } from '@/api/use-now';
import {
  Button,
  EmptyState,
  IconButton,
  LanyardBadge,
  Screen,
  SectionHeader,
  Text,
  VirtualList,
} from '@/components/ui';
import { type EventStatus, groupEventsByStatus } from '@/lib/events/status';
import { t } from '@/lib/i18n';
import type { EventData } from '@/types/event-data';

import { EventCard } from './event-card';
import { ListBanners } from './list-banners';
import { LiveEventCard } from './live-event-card';

type EventRow = { data: EventData; status: EventStatus; isFirst: boolean };

const STATUS_ORDER = ['live', 'upcoming', 'past'] as const;

function openNewEvent(): void {
  router.navigate('/events/new');
}

function renderEventRow({ item: { data, status, isFirst } }: { item: EventRow }): ReactElement {
  return (
    <View className="gap-3 pb-3">
      {isFirst && status !== 'live' && <SectionHeader title={t(`events.status.${status}`)} />}
      {status === 'live' ? (
        <LiveEventCard data={data} />
      ) : (
        <EventCard data={data} status={status} />
      )}
    </View>
  );
}

function EventList({ events }: { events: EventData[] }): ReactNode {
  const groups = groupEventsByStatus(events, useNowMs());
  const rows = STATUS_ORDER.flatMap((status) =>
    groups[status].map((data, index) => ({ data, status, isFirst: index === 0 }))
  );
  return (
    <VirtualList
      data={rows}
      renderItem={renderEventRow}
      keyExtractor={({ data }) => data.event.id}
      getItemType={({ status }) => status}
      ListHeaderComponent={<ListBanners events={events} />}
    />
  );
}

function NoEventsState(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={<LanyardBadge height={Math.min(216, height / 4)} />}
      title={t('events.empty.title')}
      message={t('events.empty.message')}
    >
      <Button icon={PlusIcon} label={t('events.empty.action')} onPress={openNewEvent} />
      <Button
        variant="text"
        size="compact"
        label={t('restore.title')}
        onPress={() => router.navigate('/settings/restore')}
      />
    </EmptyState>
  );
}

export function EventsScreen(): ReactNode {
  const events = Object.values(useAppState((state) => state.eventsById));
  const hasUnreadableEvents = useAppState((state) => state.unreadableEvents.length > 0);
  return (
    <Screen>
      <View className="min-h-[72px] flex-row items-center gap-2 px-4 py-3">
        <Text variant="large-title" role="heading" className="flex-1">
          {t('events.title')}
        </Text>
        <IconButton
          icon={SettingsIcon}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
        <IconButton
          icon={PlusIcon}
          variant="primary"
          label={t('events.form.newTitle')}
          onPress={openNewEvent}
        />
      </View>
      {events.length > 0 || hasUnreadableEvents ? <EventList events={events} /> : <NoEventsState />}
    </Screen>
  );
}
