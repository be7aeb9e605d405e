import { useServices } from '@/api/app-provider';
import { useTimeFormat } from '@/api/use-formats';
import { toLocalDateTime } from '@/lib/time/zoned-time';

/** A backup belongs to no event, so its time is shown in the device zone. */
export function useTimestampFormatter(): (timestamp: string) => string {
  const { clock } = useServices();
  const time = useTimeFormat();
  return (timestamp) => {
    const localDateTime = toLocalDateTime(Date.parse(timestamp), clock.getTimeZone());
    return `${time.formatDate(localDateTime, 'monthDayYear')}, ${time.formatTime(localDateTime)}`;
  };
}
