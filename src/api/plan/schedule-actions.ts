import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import type { ScheduleItem } from '@/types/plan';

export function saveScheduleItem(app: AppContext, item: ScheduleItem): void {
  updateEventData(app, item.eventId, (data) => ({
    ...data,
    scheduleItems: upsertById(data.scheduleItems, item),
  }));
}

export function deleteScheduleItem(app: AppContext, { eventId, id }: ScheduleItem): void {
  updateEventData(app, eventId, (data) => ({
    ...data,
    scheduleItems: removeById(data.scheduleItems, id),
  }));
}
