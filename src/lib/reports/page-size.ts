import type { PrintJob } from '@/types/services/output';

const LETTER_REGIONS = new Set([
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
]);
const MARGIN_POINTS = 42;

/** Returns US Letter or A4, in points. */
export function getPageSize(regionCode: string | undefined): PrintJob['page'] {
  return LETTER_REGIONS.has(regionCode ?? '')
    ? { width: 612, height: 792, margin: MARGIN_POINTS }
    : { width: 595, height: 842, margin: MARGIN_POINTS };
}
