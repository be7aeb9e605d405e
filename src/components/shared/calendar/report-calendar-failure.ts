import { showErrorNotice } from '@/components/ui';
import { t } from '@/lib/i18n';

/** Lets a calendar change finish after its record was saved, and shows a notice when it fails. */
export function reportCalendarFailure(calendarChange: Promise<unknown>): void {
  calendarChange.catch(() => showErrorNotice(t('calendar.syncFailed')));
}
