import {
  buildContact,
  buildSale,
  buildScheduleItem,
  buildSegment,
} from '@dev/sample-data/builders';
import { buildReportSource } from '@test/support/report-source';

import { buildEventSheet } from './event-sheet';
import { renderHtml } from './render-html';
import { renderText } from './render-text';

const TEXT_BY_OPTION = {
  venue: '800 Pike St',
  schedule: 'Signing',
  contacts: 'Dana Okafor',
  travel: 'Pine Street Hotel',
  confirmationCodes: 'K7Q2LM',
  finances: '$77.00',
};
const ALL_OPTIONS = Object.keys(TEXT_BY_OPTION);

const source = buildReportSource({
  scheduleItems: [buildScheduleItem({ end: '2027-03-06T15:00:00-08:00', location: 'Table H-14' })],
  contacts: [
    buildContact({ notes: 'Often late' }),
    buildContact({ kind: 'met', name: 'Rae Moreno' }),
  ],
  travelSegments: [buildSegment({ carrier: 'Pine Street Hotel', confirmation: 'K7Q2LM' })],
  sales: [buildSale({ totalMinor: 7700 })],
});

describe.each([
  ['HTML', renderHtml],
  ['text', renderText],
])('as %s', (_format, renderSheet) => {
  it.each(Object.entries(TEXT_BY_OPTION))('includes %s only when selected', (option, text) => {
    const otherOptions = ALL_OPTIONS.filter((other) => other !== option);

    expect(renderSheet(buildEventSheet(source, ALL_OPTIONS))).toContain(text);
    expect(renderSheet(buildEventSheet(source, otherOptions))).not.toContain(text);
  });

  it('never includes people met or contact notes', () => {
    expect(renderSheet(buildEventSheet(source, ALL_OPTIONS))).not.toMatch(/Rae Moreno|Often late/);
  });
});

it('renders a schedule as a chat message', () => {
  expect(renderText(buildEventSheet(source, ['schedule']))).toBe(`Harbor City Comic Con
Mar 5 – 7, 2027 · Seattle · Los Angeles time (PST)

SCHEDULE
Sat, Mar 6
• 14:00 – 15:00 · Signing · Table H-14`);
});
