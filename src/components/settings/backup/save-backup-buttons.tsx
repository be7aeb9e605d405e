import FolderDownIcon from 'lucide-react-native/icons/folder-down';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useApp } from '@/api/app-provider';
import type { Backup } from '@/api/backup/create-backup';
import { updateSettings } from '@/api/settings/actions';
import { deleteUnusedPath } from '@/api/storage/data-directory';
import { useTask } from '@/components/shared/use-task';
import { Button, showNotice, useConfirmation } from '@/components/ui';
import { t } from '@/lib/i18n';

export function SaveBackupButtons({
  backup,
  onSaved,
}: {
  backup: Backup;
  onSaved: () => void;
}): ReactNode {
  const app = useApp();
  const requestConfirmation = useConfirmation();
  const { runningTask, runTask } = useTask<'save' | 'share'>(t('backup.saveFailed'));
  const file = { path: backup.path, mimeType: 'application/zip' };

  async function recordBackup(): Promise<void> {
    await updateSettings(app, { lastBackupAt: backup.manifest.exportedAt });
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
      {' '}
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
    </>
  );
}
