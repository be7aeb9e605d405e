import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp, useAppState } from '@/api/app-provider';
import { type Backup, createBackup } from '@/api/backup/create-backup';
import { Banner, Button, IconTile, ListRow, SummaryCard, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

import { BackupResult } from './backup-result';
import { TaskProgress } from './task-progress';
import { useBackupTask } from './use-backup-task';
import { useTimestampFormatter } from './use-timestamp-formatter';

function BackupPrompt({
  errorMessage,
  onStart,
}: {
  errorMessage: string | undefined;
  onStart: () => void;
}): ReactNode {
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const formatTimestamp = useTimestampFormatter();
  return (
    <>
      <ListRow
        title={t('backup.title')}
        subtitle={
          lastBackupAt
            ? t('backup.last', { time: formatTimestamp(lastBackupAt) })
            : t('backup.never')
        }
        leading={<IconTile icon={ShieldCheckIcon} />}
      />
      <View className="gap-3">
        <Text variant="caption">{t('backup.description')}</Text>
        {errorMessage !== undefined && (
          <Banner
            icon={CircleAlertIcon}
            tone="error"
            title={t('backup.failed')}
            message={errorMessage}
          />
        )}
        <Button size="compact" label={t('backup.start')} onPress={onStart} />
      </View>
    </>
  );
}

export function BackupCard(): ReactNode {
  const app = useApp();
  const { state, startTask, abortTask, resetTask } = useBackupTask<Backup>();

  function renderContent(): ReactNode {
    if (state.status === 'running')
      return (
        <TaskProgress title={t('backup.running')} progress={state.progress} onCancel={abortTask} />
      );
    if (state.status === 'done') return <BackupResult backup={state.result} onSaved={resetTask} />;
    return (
      <BackupPrompt
        errorMessage={state.status === 'failed' ? state.message : undefined}
        onStart={() => startTask((task) => createBackup(app, task))}
      />
    );
  }

  return <SummaryCard className="gap-0 pt-1">{renderContent()}</SummaryCard>;
}
