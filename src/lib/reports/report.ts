import type { MoneyFormat } from '@/lib/money/format';
import { joinDetails } from '@/lib/text';
import type { TimeFormat } from '@/lib/time/format';
import type { EventData } from '@/types/event-data';
import type { Sale } from '@/types/sale';

export type Column = {
  widthPercent: number;
  header?: string;
  /** A `group` cell is filled only in the first row of its group. An `end` cell is right-aligned. */
  style?: 'group' | 'strong' | 'end';
};

export type TableSection = {
  kind: 'table';
  title: string;
  columns: Column[];
  rows: string[][];
  totalRow?: string[];
};
export type FiguresSection = { kind: 'figures'; figures: { label: string; value: string }[] };
export type ChartSection = {
  kind: 'chart';
  title: string;
  bars: { label: string; detail: string; value: string; fraction: number }[];
};
export type ImagesSection = {
  kind: 'images';
  title: string;
  images: { caption: string; jpegBase64: string }[];
};
export type ReportSection = TableSection | FiguresSection | ChartSection | ImagesSection;

/** Plain text that the preview, the HTML and the chat message all render. */
export type Report<Section = ReportSection> = {
  label?: string;
  title: string;
  subtitle: string;
  sections: Section[];
};

export type ReportSource = {
  data: EventData;
  /** Ascending by `at`. */
  sales: readonly Sale[];
  money: MoneyFormat;
  time: TimeFormat;
};

export function formatEventSubtitle(
  { data: { event }, time }: ReportSource,
  suffix: string | false
): string {
  return joinDetails([time.formatDateRange(event), event.city, suffix]);
}

export function hasRows({ rows }: TableSection): boolean {
  return rows.length > 0;
}
