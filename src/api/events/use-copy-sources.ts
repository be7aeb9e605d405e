import { useAppState } from '@/api/app-provider';
import { sortBy } from '@/lib/collections';
import { COPY_PARTS, type CopyPart, getReusableRecords } from '@/lib/events/reusable-records';
import type { EventData } from '@/types/event-data';

import { useEventData } from './current-event';

/**
 * Returns the other events that have records of `part`, or of any part. The latest earlier event
 * comes first, because its leftover stock is what the seller still holds.
 */
export function useCopySources(part?: CopyPart): EventData[] {
  const { event } = useEventData();
  const parts = part ? [part] : COPY_PARTS;
  const sources = Object.values(useAppState((state) => state.eventsById)).filter(
    (data) =>
      data.event.id !== event.id && parts.some((name) => getReusableRecords(data)[name].length > 0)
  );
  const latestFirst = sortBy(sources, (data) => data.event.startDate).reverse();
  return sortBy(latestFirst, (data) => (data.event.startDate <= event.startDate ? 0 : 1));
}
