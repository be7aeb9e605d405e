import { router } from 'expo-router';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp, useAppState } from '@/api/app-provider';
import { deleteEvent } from '@/api/events/actions';
import { updateSettings } from '@/api/settings/actions';
import { useNowMs } from '@/api/use-now';
import { Banner, LinkButton, showWriteError, useDeletion } from '@/components/ui';
import { findEventNeedingBackup } from '@/lib/backup/reminder';
import { getUnreadableEventName } from '@/lib/events/event-data';
import { t } from '@/lib/i18n';
import { toTimestamp } from '@/lib/time/timestamp';
import type { EventData, UnreadableEvent } from '@/types/event-data';

function UnreadableEventBanner({ event }: { event: UnreadableEvent }): ReactNode {
  const app = useApp();
  const runDeletion = useDeletion();
  const name = getUnreadableEventName(event);
  const deletion = {
    label: t('common.delete'),
    title: t('common.deleteNamed', { name }),
    message: t('events.unreadable.deleteMessage'),
    onDelete: () => deleteEvent(app, event.eventId),
  };
  return (
    <Banner
      icon={TriangleAlertIcon}
      tone="warning"
      title={t('events.unreadable.title', { name })}
      message={t(`events.unreadable.${event.reason}`)}
    >
      {event.reason === 'damaged' && (
        <>
          <LinkButton
            color="warning"
            label={t('restore.title')}
            onPress={() => router.navigate('/settings/restore')}
          />
          <LinkButton
            color="muted-foreground"
            label={deletion.label}
            onPress={() => runDeletion(deletion)}
          />
        </>
      )}
    </Banner>
  );
}

function BackupReminder({ eventName }: { eventName: string }): ReactNode {
  const app = useApp();

  function dismissReminder(): void {
    const backupReminderDismissedAt = toTimestamp(app.services.clock.getNowMs());
    updateSettings(app, { backupReminderDismissedAt }).catch(showWriteError);
  }

  return (
    <Banner icon={ShieldCheckIcon} tone="primary" title={t('backup.reminder', { name: eventName })}>
      <LinkButton label={t('backup.start')} onPress={() => router.navigate('/settings')} />
      <LinkButton color="muted-foreground" label={t('common.notNow')} onPress={dismissReminder} />
    </Banner>
  );
}

export function ListBanners({ events }: { events: EventData[] }): ReactNode {
  const unreadableEvents = useAppState((state) => state.unreadableEvents);
  const settings = useAppState((state) => state.settings);
  const endedEvent = findEventNeedingBackup(
    events.map(({ event }) => event),
    settings,
    useNowMs()
  );
  if (unreadableEvents.length === 0 && !endedEvent) return null;
  return (
    <View className="gap-3 pb-3">
      {unreadableEvents.map((event) => (
        <UnreadableEventBanner key={event.eventId} event={event} />
      ))}
      {endedEvent && <BackupReminder eventName={endedEvent.name} />}
    </View>
  );
}
