import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat, useTimeFormat } from '@/api/use-formats';
import type { ReportSource } from '@/lib/reports/report';

export function useReportSource(): ReportSource {
  return {
    data: useEventData(),
    sales: useLedger().sales,
    money: useEventMoneyFormat(),
    time: useTimeFormat(),
  };
}
