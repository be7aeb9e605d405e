import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import type { TravelSegment } from '@/types/travel';

export function saveSegment(app: AppContext, segment: TravelSegment): void {
  updateEventData(app, segment.eventId, (data) => ({
    ...data,
    travelSegments: upsertById(data.travelSegments, segment),
  }));
}

export function deleteSegment(app: AppContext, { eventId, id }: TravelSegment): void {
  updateEventData(app, eventId, (data) => ({
    ...data,
    travelSegments: removeById(data.travelSegments, id),
  }));
}
