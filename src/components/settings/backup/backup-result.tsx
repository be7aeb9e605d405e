import FolderDownIcon from 'lucide-react-native/icons/folder-down';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/api/app-provider';
import type { Backup } from '@/api/backup/create-backup';
import { updateSettings } from '@/api/settings/actions';
import { deleteUnusedPath } from '@/api/storage/data-directory';
import { useTask } from '@/components/shared/use-task';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  showNotice,
  Text,
  useConfirmation,
} from '@/components/ui';
import { getUnreadableEventName } from '@/lib/events/event-data';
import { formatFileSize } from '@/lib/files/file-size';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';

export function BackupResult({
  backup,
  onSaved,
}: {
  backup: Backup;
  onSaved: () => void;
}): ReactNode {
  const app = useApp();
  const requestConfirmation = useConfirmation();
  const { runningTask, runTask } = useTask<'save' | 'share'>(t('backup.saveFailed'));
  const { manifest, unreadableEvents } = backup;
  const file = { path: backup.path, mimeType: 'application/zip' };
  const missingCount = manifest.missingAttachments.length;

  async function recordBackup(): Promise<void> {
    await updateSettings(app, { lastBackupAt: manifest.exportedAt });
    showNotice(t('backup.saved'));
    onSaved();
  }

  async function saveToDirectory(): Promise<void> {
    if ((await app.services.directoryExport.saveFile(file)) === 'cancelled') return;
    await recordBackup();
    deleteUnusedPath(app.services.fileSystem, file.path);
  }

  /** The share sheet reports a cancellation as success, so only the user knows the outcome. */
  async function shareBackup(): Promise<void> {
    await app.services.sharing.shareFile(file);
    const isSaved = await requestConfirmation({
      title: t('backup.confirmShare.title'),
      message: t('backup.confirmShare.message'),
      confirmLabel: t('backup.confirmShare.confirm'),
      cancelLabel: t('backup.confirmShare.cancel'),
    });
    if (isSaved) await recordBackup();
  }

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
        <Button
          size="compact"
          icon={FolderDownIcon}
          label={t('backup.saveToDirectory')}
          isLoading={runningTask === 'save'}
          onPress={() => runTask('save', saveToDirectory)}
        />
        <Button
          size="compact"
          variant="secondary"
          icon={ShareIcon}
          label={t('backup.share')}
          isLoading={runningTask === 'share'}
          onPress={() => runTask('share', shareBackup)}
        />
      </View>
    </>
  );
}
