import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { useServices } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import {
  ActionSheet,
  Badge,
  Button,
  EmptyState,
  IconTile,
  ReadableColumn,
  ScreenScrollView,
  SectionHeader,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { buildTimeline, type TimelineDay, type TimelineEntry } from '@/lib/travel/timeline';
import { SEGMENT_TYPES } from '@/types/travel';

import { SEGMENT_STYLES } from '../segment-styles';
import { FlightCard } from './flight-card';
import { StopCard } from './stop-card';

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { type } = entry.segment;
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center gap-1">
        <IconTile {...SEGMENT_STYLES[type]} />
        <View className="w-0.5 flex-1 rounded-full bg-border" />
      </View>
      <View className="flex-1">
        {type === 'flight' ? <FlightCard legs={entry.legs} /> : <StopCard entry={entry} />}
      </View>
    </View>
  );
}

/** Opens at the first day that has not passed where the traveler is. */
function Timeline({ days, addButton }: { days: TimelineDay[]; addButton: ReactNode }): ReactNode {
  const time = useTimeFormat();
  const today = useToday(useServices().clock.getTimeZone());
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const currentDayIndex = days.findIndex(({ date }) => date >= today);

  function scrollToCurrentDay({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolledRef.current)
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    hasScrolledRef.current = true;
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      {days.map(({ date, entries }, dayIndex) => (
        <View
          key={dayIndex}
          className="gap-3"
          onLayout={dayIndex === currentDayIndex ? scrollToCurrentDay : undefined}
        >
          <SectionHeader
            title={time.formatDate(date, 'longWeekdayMonthDay')}
            badge={date === today && <Badge label={t('common.today')} tone="primary" />}
            trailing={(dayIndex === 0 || dayIndex === currentDayIndex) && addButton}
          />
          {entries.map((entry) => (
            <TimelineRow key={entry.segment.id + entry.edge} entry={entry} />
          ))}
        </View>
      ))}
    </ScreenScrollView>
  );
}

export function TravelScreen(): ReactNode {
  const { event, travelSegments } = useEventData();
  const menu = useDisclosure();
  const days = buildTimeline(travelSegments);
  const addButton = (
    <Button
      icon={PlusIcon}
      variant="secondary"
      size="compact"
      label={t('common.add')}
      accessibilityLabel={t('travel.add')}
      onPress={menu.onOpen}
    />
  );
  const actions = SEGMENT_TYPES.map((type) => ({
    ...SEGMENT_STYLES[type],
    label: t(`travel.${type}.name`),
    onPress: () => openEventScreen(event.id, `segments/new/${type}`),
  }));

  return (
    <ReadableColumn>
      {days.length === 0 ? (
        <EmptyState
          {...SEGMENT_STYLES.flight}
          title={t('travel.empty.title')}
          message={t('travel.empty.message')}
        >
          <Button icon={PlusIcon} label={t('travel.add')} onPress={menu.onOpen} />
        </EmptyState>
      ) : (
        <Timeline days={days} addButton={addButton} />
      )}
      <ActionSheet {...menu} title={t('travel.add')} actions={actions} />
    </ReadableColumn>
  );
}
