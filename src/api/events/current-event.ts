import { createContext, useContext } from 'react';

import type { EventData } from '@/types/event-data';

const EventDataContext = createContext<EventData | undefined>(undefined);

export const EventDataProvider = EventDataContext.Provider;

/** Returns the event of the enclosing `/events/[eventId]` route. */
export function useEventData(): EventData {
  const data = useContext(EventDataContext);
  if (!data) throw new Error('useEventData requires an EventDataProvider ancestor');
  return data;
}
