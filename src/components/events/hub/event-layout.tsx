import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';

import { useApp, useAppState } from '@/api/app-provider';
import { EventDataProvider } from '@/api/events/current-event';
import { loadLedger } from '@/api/sales/ledger';
import { useLastDefined } from '@/components/shared/routing';
import { NotFoundScreen, OverlayHost, useHasOverlay } from '@/components/ui';

/** An overlay lies outside this stack, so a back swipe on it would close the whole event. */
function EventStack(): ReactNode {
  const navigation = useNavigation();
  const hasOverlay = useHasOverlay();
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !hasOverlay }),
    [navigation, hasOverlay]
  );
  return <Stack screenOptions={{ headerShown: false }} />;
}

function EventScope({ eventId }: { eventId: string }): ReactNode {
  const app = useApp();
  const data = useLastDefined(
    useAppState((state) => state.ledgersByEventId[eventId] && state.eventsById[eventId])
  );
  const isKnownEvent = useAppState((state) => eventId in state.eventsById);
  useLayoutEffect(() => loadLedger(app, eventId), [app, eventId]);

  if (!data) return isKnownEvent ? null : <NotFoundScreen />;
  return (
    <EventDataProvider value={data}>
      <OverlayHost>
        <EventStack />
      </OverlayHost>
    </EventDataProvider>
  );
}

/** Reads `eventId` once for all child routes, which lose the parameter on a tab switch. */
export function EventLayout(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventScope key={eventId} eventId={eventId} />;
}
