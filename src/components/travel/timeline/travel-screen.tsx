import PlusIcon from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconTile,
  ReadableColumn,
  ScreenScrollView,
  SectionHeader,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { buildTimeline, type TimelineEntry } from '@/lib/travel/timeline';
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

export function TravelScreen(): ReactNode {
  const { event, travelSegments } = useEventData();
  const time = useTimeFormat();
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
        <ScreenScrollView>
          {days.map(({ date, entries }, dayIndex) => (
            <Fragment key={dayIndex}>
              <SectionHeader
                title={time.formatDate(date, 'longWeekdayMonthDay')}
                trailing={dayIndex === 0 && addButton}
              />
              {entries.map((entry) => (
                <TimelineRow key={entry.segment.id + entry.edge} entry={entry} />
              ))}
            </Fragment>
          ))}
        </ScreenScrollView>
      )}
      <ActionSheet {...menu} title={t('travel.add')} actions={actions} />
    </ReadableColumn>
  );
}
