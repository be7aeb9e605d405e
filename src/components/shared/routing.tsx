import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/ui';

type RecordRouteProps<T> = { records: readonly T[]; children: (record: T) => ReactNode };

/** `screenPath` is relative to `src/app/events/[eventId]`. */
export function openEventScreen(eventId: string, screenPath: string): void {
  router.navigate(`/events/${eventId}/${screenPath}`);
}

/** Keeps a deleted record on its screen until the closing transition ends. */
export function useLastDefined<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

/** Renders the record that the route's `recordId` parameter names, or the not-found screen. */
export function RecordRoute<T extends { id: string }>({
  records,
  children,
}: RecordRouteProps<T>): ReactNode {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const record = useLastDefined(records.find(({ id }) => id === recordId));
  if (!record || record.id !== recordId) return <NotFoundScreen />;
  return <Fragment key={record.id}>{children(record)}</Fragment>;
}
