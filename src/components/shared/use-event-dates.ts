import { useTimeFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import type { Event } from '@/types/event';

/** `Mar 5 – 7`, with the year outside the current one. */
export function useEventDates(event: Event): string {
  return useTimeFormat().formatDateRange(event, useToday(event.timeZone));
}
