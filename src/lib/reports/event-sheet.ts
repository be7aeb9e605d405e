import { listKeyContacts } from '@/lib/contacts/contacts';
import { describeEventZone } from '@/lib/events/zone-label';
import { calculateTotals } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import { sortSchedule } from '@/lib/schedule/schedule';
import { joinDetails } from '@/lib/text';
import { formatEndTime, type TimeFormat } from '@/lib/time/format';
import { getDatePart } from '@/lib/time/local-time';

import {
  formatEventSubtitle,
  hasRows,
  type Report,
  type ReportSource,
  type TableSection,
} from './report';
import { listTravelRows } from './travel-rows';

export const SHEET_SECTIONS = ['venue', 'schedule', 'contacts', 'travel', 'finances'] as const;

export type SheetOption = (typeof SHEET_SECTIONS)[number] | 'confirmationCodes';

type SectionContent = Pick<TableSection, 'columns' | 'rows'>;

/** Prefixes each row with its day, which only the first row of a day shows. */
function addDayCells(rows: { at: string; cells: string[] }[], time: TimeFormat): string[][] {
  return rows.map(({ at, cells }, index) => {
    const startsDay = getDatePart(at) !== getDatePart(rows[index - 1]?.at ?? '');
    return [startsDay ? time.formatDate(at, 'weekdayMonthDay') : '', ...cells];
  });
}

function buildVenue({ data: { event } }: ReportSource): SectionContent {
  const row = [event.venueName, event.venueAddress];
  return {
    columns: [
      { widthPercent: 42, style: 'strong' },
      { widthPercent: 58, style: 'end' },
    ],
    rows: row.some(Boolean) ? [row] : [],
  };
}

function buildSchedule({ data, time }: ReportSource): SectionContent {
  const rows = sortSchedule(data.scheduleItems).map(({ start, end, title, location = '' }) => {
    const times = [time.formatTime(start), end && formatEndTime(start, end, time)];
    return { at: start, cells: [times.filter(Boolean).join(' – '), title, location] };
  });
  return {
    columns: [
      { widthPercent: 16, style: 'group' },
      { widthPercent: 29 },
      { widthPercent: 35, style: 'strong' },
      { widthPercent: 20, style: 'end' },
    ],
    rows: addDayCells(rows, time),
  };
}

/** People met and contact notes are never shared. */
function buildContacts({ data }: ReportSource): SectionContent {
  return {
    columns: [
      { widthPercent: 27, style: 'strong' },
      { widthPercent: 35 },
      { widthPercent: 38, style: 'end' },
    ],
    rows: listKeyContacts(data.contacts).map(({ name, kind, role, organization, phone, email }) => [
      name,
      joinDetails([kind === 'other' ? role : t(`contacts.kinds.${kind}`), organization]),
      [phone, email].filter(Boolean).join('\n'),
    ]),
  };
}

function buildTravel(
  { data, time }: ReportSource,
  options: readonly SheetOption[]
): SectionContent {
  const rows = listTravelRows(data.travelSegments, time).map(
    ({ at, title, details, confirmation }) => {
      const code =
        options.includes('confirmationCodes') &&
        confirmation &&
        `${t('travel.confirmation')} ${confirmation}`;
      return { at, cells: [time.formatTime(at), title, joinDetails([details, code])] };
    }
  );
  return {
    columns: [
      { widthPercent: 16, style: 'group' },
      { widthPercent: 14 },
      { widthPercent: 24, style: 'strong' },
      { widthPercent: 46 },
    ],
    rows: addDayCells(rows, time),
  };
}

function buildFinances({ data, sales, money }: ReportSource): SectionContent {
  const { grossMinor, expensesMinor, netMinor } = calculateTotals(sales, data.expenses);
  return {
    columns: [
      { widthPercent: 60, style: 'strong' },
      { widthPercent: 40, style: 'end' },
    ],
    rows: [
      [t('finances.gross'), money.formatAmount(grossMinor)],
      [t('finances.expenses'), money.formatAmount(expensesMinor)],
      [t('finances.net'), money.formatAmount(netMinor)],
    ],
  };
}

const SECTION_BUILDERS = {
  venue: buildVenue,
  schedule: buildSchedule,
  contacts: buildContacts,
  travel: buildTravel,
  finances: buildFinances,
};

/** The only place that decides what a one-sheet or a shared message contains. */
export function buildEventSheet(
  source: ReportSource,
  options: readonly SheetOption[]
): Report<TableSection> {
  const { event, scheduleItems } = source.data;
  const hasSchedule = options.includes('schedule') && scheduleItems.length > 0;
  const sections = SHEET_SECTIONS.filter((section) => options.includes(section)).map(
    (section): TableSection => ({
      kind: 'table',
      title: t(`sheet.headings.${section}`),
      ...SECTION_BUILDERS[section](source, options),
    })
  );
  return {
    title: event.name,
    subtitle: formatEventSubtitle(source, hasSchedule && describeEventZone(event)),
    sections: sections.filter(hasRows),
  };
}
