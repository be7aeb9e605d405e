import { buildEventData } from '@dev/sample-data/builders';

import { getMoneyFormat } from '@/lib/money/format';
import { getTimeFormat } from '@/lib/time/format';

export function buildReportSource(records = {}) {
  const { sales, ...data } = buildEventData(records);
  return {
    data,
    sales,
    money: getMoneyFormat(data.event.currency, 'en-US'),
    time: getTimeFormat({ languageTag: 'en-US', uses24HourClock: true }),
  };
}
