import CalendarIcon from 'lucide-react-native/icons/calendar';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import type { Selection } from '@/components/shared/use-selection';
import {
  Banner,
  CheckRow,
  Chevron,
  IconTile,
  ListRow,
  RowGroup,
  ScreenScrollView,
  SectionHeader,
  SelectSheet,
  Text,
  useDisclosure,
} from '@/components/ui';
import { COPY_PARTS, type CopyPart, type ReusableRecords } from '@/lib/events/reusable-records';
import { t } from '@/lib/i18n';
import type { Event } from '@/types/event';
import type { EventData } from '@/types/event-data';

type SourcePickerProps = {
  sources: EventData[];
  sourceEvent: Event;
  onSourceChange: (eventId: string) => void;
};
type CopyOptionsProps = SourcePickerProps & {
  records: ReusableRecords;
  parts: Selection<CopyPart>;
  needsPriceReview: boolean;
};

function SourcePicker({ sources, sourceEvent, onSourceChange }: SourcePickerProps): ReactNode {
  const time = useTimeFormat();
  const sheet = useDisclosure();
  const selectSource = {
    title: t('copy.source'),
    searchLabel: t('copy.searchEvents'),
    listOptions: () =>
      sources.map(({ event }) => ({
        value: event.id,
        label: event.name,
        description: time.formatDateRange(event),
      })),
  };
  return (
    <>
      <RowGroup>
        <ListRow
          title={sourceEvent.name}
          subtitle={time.formatDateRange(sourceEvent)}
          leading={<IconTile icon={CalendarIcon} />}
          trailing={<Chevron />}
          onPress={sheet.onOpen}
        />
      </RowGroup>
      <SelectSheet
        {...sheet}
        source={selectSource}
        value={sourceEvent.id}
        onChange={onSourceChange}
      />
    </>
  );
}

export function CopyOptions({
  records,
  parts,
  needsPriceReview,
  ...sourceProps
}: CopyOptionsProps): ReactNode {
  const currencies = {
    sourceCurrency: sourceProps.sourceEvent.currency,
    currency: useEventData().event.currency,
  };
  const availableParts = COPY_PARTS.filter((part) => records[part].length > 0);
  return (
    <ScreenScrollView>
      <SectionHeader title={t('copy.source')} />
      <SourcePicker {...sourceProps} />
      <SectionHeader title={t('copy.contents')} />
      {availableParts.length === 0 && <Text color="muted-foreground">{t('copy.nothingNew')}</Text>}
      <RowGroup>
        {availableParts.map((part) => (
          <CheckRow
            key={part}
            title={t(`copy.parts.${part}`, { count: records[part].length })}
            subtitle={t(`copy.hints.${part}`)}
            isChecked={parts.values.includes(part)}
            onPress={() => parts.toggleValue(part)}
          />
        ))}
      </RowGroup>
      {needsPriceReview && (
        <Banner
          icon={TriangleAlertIcon}
          tone="warning"
          title={t('copy.otherCurrency', currencies)}
          message={t('copy.otherCurrencyHint')}
        />
      )}
    </ScreenScrollView>
  );
}
