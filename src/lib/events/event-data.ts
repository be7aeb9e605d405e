import { t } from '@/lib/i18n';
import { findSupportedTimeZone } from '@/lib/time/time-zones';
import type { Event } from '@/types/event';
import type { EventData, UnreadableEvent } from '@/types/event-data';

export function createEmptyEventData(event: Event): EventData {
  return {
    event,
    scheduleItems: [],
    contacts: [],
    documents: [],
    notes: [],
    checklists: [],
    checklistItems: [],
    travelSegments: [],
    products: [],
    bundles: [],
    expenses: [],
  };
}

/** Returns each attachment path that a record references, once. */
export function listAttachmentPaths(data: EventData): string[] {
  const paths = [
    ...data.documents.map(({ fileUri }) => fileUri),
    ...data.contacts.flatMap(({ photoUris }) => photoUris),
    ...data.products.map(({ photoUri }) => photoUri),
    ...data.expenses.map(({ receiptUri }) => receiptUri),
  ];
  return [...new Set(paths.filter((path) => path !== undefined))];
}

/** False when this device cannot convert times in a zone that `data` names. */
export function hasSupportedTimeZones({ event, travelSegments }: EventData): boolean {
  const segmentZones = travelSegments.flatMap((segment) => [
    segment.startTimeZone,
    segment.endTimeZone,
  ]);
  return [event.timeZone, ...segmentZones].every(
    (timeZone) => timeZone === undefined || findSupportedTimeZone(timeZone) !== undefined
  );
}

export function getUnreadableEventName({ name }: UnreadableEvent): string {
  return name ?? t('events.unreadable.unknownName');
}
