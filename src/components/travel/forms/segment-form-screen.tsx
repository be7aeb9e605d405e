import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { deleteSegment, saveSegment } from '@/api/travel/actions';
import { useRecordId } from '@/api/use-record-id';
import { RecordRoute } from '@/components/shared/routing';
import { FormScreen, NotFoundScreen } from '@/components/ui';
import { t } from '@/lib/i18n';
import {
  createSegmentFormSchema,
  type SegmentType,
  toSegmentFormValues,
} from '@/lib/travel/segment-form';
import { buildConnection, suggestTimes } from '@/lib/travel/suggestions';
import { SEGMENT_TYPES, type TravelSegment } from '@/types/travel';

import { FlightFields } from './flight-fields';
import { CarFields, GroundFields, HotelFields } from './stop-fields';

type SegmentFormProps = {
  type: SegmentType;
  /** The segment being edited. */
  segment?: TravelSegment;
  /** The initial fields of a new segment. */
  prefill?: Partial<TravelSegment>;
};

const FIELDS_BY_TYPE = {
  flight: FlightFields,
  hotel: HotelFields,
  car: CarFields,
  ground: GroundFields,
};

function SegmentForm({ type, segment, prefill = {} }: SegmentFormProps): ReactNode {
  const app = useApp();
  const id = useRecordId(segment);
  const { event } = useEventData();
  const initialFields = segment ?? prefill;
  const form = useForm({
    resolver: zodResolver(createSegmentFormSchema(type)),
    defaultValues: toSegmentFormValues(initialFields, event.timeZone),
  });
  // Every flight has a trip group from the start, so adding a connection changes no other leg.
  const tripGroupId = type === 'flight' ? (initialFields.tripGroupId ?? id) : undefined;
  const Fields = FIELDS_BY_TYPE[type];

  return (
    <FormScreen
      title={t(`travel.${type}.name`)}
      form={form}
      saveLabel={t(`travel.${type}.save`)}
      onSave={(fields) => saveSegment(app, { ...fields, id, eventId: event.id, type, tripGroupId })}
      deletion={
        segment && {
          label: t(`travel.${type}.delete`),
          title: `${t(`travel.${type}.delete`)}?`,
          message: t('travel.form.deleteMessage'),
          onDelete: () => deleteSegment(app, segment),
        }
      }
    >
      <Fields />
    </FormScreen>
  );
}

export function NewSegmentScreen(): ReactNode {
  const { event } = useEventData();
  const params = useLocalSearchParams<{ type: string }>();
  const type = SEGMENT_TYPES.find((name) => name === params.type);
  if (!type) return <NotFoundScreen />;
  return <SegmentForm type={type} prefill={suggestTimes(type, event)} />;
}

export function EditSegmentScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().travelSegments}>
      {(segment) => <SegmentForm type={segment.type} segment={segment} />}
    </RecordRoute>
  );
}

export function NewConnectionScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().travelSegments}>
      {(previousLeg) => <SegmentForm type="flight" prefill={buildConnection(previousLeg)} />}
    </RecordRoute>
  );
}
