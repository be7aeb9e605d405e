import { useEffect, useState } from 'react';

import { useServices } from '@/api/app-provider';
import { usePermission } from '@/api/use-permission';
import type { WritableCalendar } from '@/types/services/calendar';

type CalendarListing = {
  status: 'loading' | 'failed' | 'no_calendar' | 'ready';
  calendars: WritableCalendar[];
};

export type CalendarAccess = {
  status: CalendarListing['status'] | 'undetermined' | 'denied';
  calendars: WritableCalendar[];
  requestAccess: () => Promise<unknown>;
};

/** Never prompts by itself. Lists the calendars again on return from another app. */
export function useCalendarAccess(): CalendarAccess {
  const { calendar, appLifecycle } = useServices();
  const { status, requestAccess } = usePermission('calendar');
  const [listing, setListing] = useState<CalendarListing>({ status: 'loading', calendars: [] });

  useEffect(() => {
    if (status !== 'granted') return undefined;

    function loadCalendars(): void {
      calendar.listWritableCalendars().then(
        (calendars) =>
          setListing({ status: calendars.length > 0 ? 'ready' : 'no_calendar', calendars }),
        () => setListing({ status: 'failed', calendars: [] })
      );
    }

    loadCalendars();
    return appLifecycle.addListener(loadCalendars);
  }, [calendar, appLifecycle, status]);

  if (status === 'denied' || status === 'undetermined')
    return { status, calendars: [], requestAccess };
  return { ...listing, requestAccess };
}
