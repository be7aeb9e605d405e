import { splitItemTexts } from '@/lib/checklists/checklists';
import { t } from '@/lib/i18n';
import { addDays } from '@/lib/time/local-time';
import { toTimestamp } from '@/lib/time/timestamp';
import { toOffsetDateTime } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';

import {
  buildChecklist,
  buildContact,
  buildDocument,
  buildNote,
  buildScheduleItem,
  buildSegment,
  type EventRecords,
} from './builders';

/** Returns the offset date-time of `time` on the event's day `dayIndex`. */
export function getEventTime(
  event: Pick<Event, 'startDate' | 'timeZone'>,
  dayIndex: number,
  time: string
): string {
  return toOffsetDateTime(`${addDays(event.startDate, dayIndex)}T${time}`, event.timeZone);
}

const SCHEDULE = [
  [0, '08:00', '10:00', 'Load-in', 'Dock B'],
  [0, '13:00', '14:00', 'Making a first zine', 'Room 204'],
  [1, '14:00', '15:00', 'Inking live demo', 'Room 611'],
  [1, '16:30', '17:30', 'Signing', 'Table H-14'],
  [1, '17:15', '18:00', 'Portfolio reviews', 'Room 310'],
  [2, '11:00', '12:00', 'Sketch battle', 'Main stage'],
  [2, '17:00', undefined, 'Load-out', 'Dock B'],
] as const;

export function buildExhibitorPlan(event: Event): EventRecords {
  const getTimestamp = (dayIndex: number, time: string): string =>
    toTimestamp(Date.parse(getEventTime(event, dayIndex, time)));
  return {
    scheduleItems: SCHEDULE.map(([dayIndex, start, end, title, location]) =>
      buildScheduleItem({
        title,
        location,
        start: getEventTime(event, dayIndex, start),
        end: end && getEventTime(event, dayIndex, end),
      })
    ),
    contacts: [
      buildContact({
        role: 'Floor lead',
        phone: '(206) 555-0142',
        notes: 'Text first; the hall is loud.',
      }),
      buildContact({
        kind: 'organizer',
        name: 'Sam Whitlock',
        organization: 'Harbor Events',
        phone: '(206) 555-0177',
        email: 'sam@example.com',
      }),
      buildContact({
        kind: 'organizer',
        name: 'Priya Nair',
        organization: 'Harbor Events',
        email: 'exhibitors@example.com',
      }),
      buildContact({
        kind: 'met',
        name: 'Rae Moreno',
        role: 'Art director',
        organization: 'Lantern Press',
        email: 'rae@example.com',
        notes: 'Wants cover samples by April. Liked the lighthouse series.',
        metAt: getTimestamp(1, '11:20'),
        lat: 47.6117,
        lng: -122.3316,
      }),
      buildContact({
        kind: 'met',
        name: 'Jun Takeda',
        role: 'Shop owner',
        organization: 'Paper Crane',
        phone: '(503) 555-0119',
        email: 'jun@example.com',
        notes: 'Asked about wholesale prices for pins.',
        photoUris: ['attachments/bird.jpg'],
        metAt: getTimestamp(0, '15:45'),
        lat: 47.6117,
        lng: -122.3316,
      }),
      buildContact({
        kind: 'met',
        name: 'Ari Lindqvist',
        role: 'Table neighbor',
        email: 'ari@example.com',
        notes: 'Share a booth in Toronto?',
        metAt: getTimestamp(0, '09:10'),
      }),
    ],
    documents: [
      buildDocument({
        title: 'Exhibitor agreement',
        status: 'signed',
        addedAt: getTimestamp(-50, '12:00'),
      }),
      buildDocument({
        title: 'Table invoice',
        status: 'sent',
        fileUri: 'attachments/invoice.jpg',
        mimeType: 'image/jpeg',
        addedAt: getTimestamp(-12, '12:00'),
      }),
    ],
    notes: [
      buildNote({
        body: 'Load-in is at dock B\nBring the parking pass. Carts are free before 9.',
        updatedAt: getTimestamp(0, '07:30'),
      }),
      buildNote({
        body: 'For next time\nMore tote bags, and a taller print rack.',
        updatedAt: getTimestamp(-3, '19:10'),
      }),
    ],
    ...buildChecklist(
      'Booth packing',
      splitItemTexts(t('checklists.starters.exhibitor.items')).slice(1, 9),
      5
    ),
  };
}

export function buildExhibitorTravel(event: Event): EventRecords {
  const austin = { ...event, timeZone: 'America/Chicago' };
  const denver = { ...event, timeZone: 'America/Denver' };
  const flight = {
    type: 'flight',
    tripGroupId: 'outbound',
    carrier: 'United',
    confirmation: 'K7Q2LM',
  } as const;
  return {
    travelSegments: [
      buildSegment({
        ...flight,
        number: '1422',
        seat: '14A',
        originIata: 'AUS',
        originTerminal: 'Main terminal',
        startAt: getEventTime(austin, -1, '07:05'),
        startTimeZone: austin.timeZone,
        destIata: 'DEN',
        destTerminal: 'B',
        endAt: getEventTime(denver, -1, '08:30'),
        endTimeZone: denver.timeZone,
      }),
      buildSegment({
        ...flight,
        number: '583',
        seat: '22C',
        originIata: 'DEN',
        originTerminal: 'B',
        startAt: getEventTime(denver, -1, '09:10'),
        startTimeZone: denver.timeZone,
        destIata: 'SEA',
        destTerminal: 'A',
        endAt: getEventTime(event, -1, '11:15'),
        endTimeZone: event.timeZone,
      }),
      buildSegment({
        carrier: 'Pine Street Hotel',
        toText: '1400 6th Ave, Seattle, WA 98101',
        confirmation: '88213407',
        startAt: getEventTime(event, -1, '15:00'),
        endAt: getEventTime(event, 3, '11:00'),
      }),
      buildSegment({
        type: 'car',
        carrier: 'Cascade Van Rental',
        fromText: '1919 5th Ave, Seattle',
        confirmation: 'CV-55120',
        startAt: getEventTime(event, 0, '07:00'),
        endAt: getEventTime(event, 2, '19:30'),
      }),
      buildSegment({
        type: 'ground',
        carrier: 'Train',
        fromText: 'Westlake Station',
        toText: 'Sea-Tac Airport',
        notes: 'About 40 minutes.',
        startAt: getEventTime(event, 3, '11:30'),
      }),
    ],
  };
}
