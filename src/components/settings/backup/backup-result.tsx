import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Backup } from '@/api/backup/create-backup';
import { Banner, IconTile, ListRow, Text } from '@/components/ui';
import { getUnreadableEventName } from '@/lib/events/event-data';
import { formatFileSize } from '@/lib/files/file-size';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';

import { SaveBackupButtons } from './save-backup-buttons';

export function BackupResult({
  backup,
  onSaved,
}: {
  backup: Backup;
  onSaved: () => void;
}): ReactNode {
  const { manifest, unreadableEvents } = backup;
  const missingCount = manifest.missingAttachments.length;

  return (
    <>
      <ListRow
        title={t('backup.ready')}
        subtitle={joinDetails([
          t('events.count', { count: manifest.counts.events ?? 0 }),
          formatFileSize(backup.byteCount),
        ])}
        leading={<IconTile icon={ShieldCheckIcon} />}
      />
      <View className="gap-2">
        <Text variant="caption" className="pb-1">
          {t('backup.description')}
        </Text>
        {missingCount > 0 && (
          <Banner
            icon={TriangleAlertIcon}
            tone="warning"
            title={t('backup.missingFiles', { count: missingCount })}
          />
        )}
        {unreadableEvents.length > 0 && (
          <Banner
            icon={TriangleAlertIcon}
            tone="warning"
            title={t('backup.unreadableEvents', {
              names: unreadableEvents.map(getUnreadableEventName).join(', '),
            })}
          />
        )}
        <SaveBackupButtons backup={backup} onSaved={onSaved} />
      </View>
    </>
  );
}
