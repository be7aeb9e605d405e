import { router } from 'expo-router';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect } from 'react';

import { useApp } from '@/api/app-provider';
import { commitRestore } from '@/api/backup/commit-restore';
import { prepareRestore, type RestorePlan } from '@/api/backup/prepare-restore';
import { deleteUnusedPath } from '@/api/storage/data-directory';
import { STAGING_DIRECTORY } from '@/api/storage/paths';
import { useTask } from '@/components/shared/use-task';
import { Button, EmptyState, Screen, ScreenHeader, showNotice, SummaryCard } from '@/components/ui';
import { t } from '@/lib/i18n';

import { RestoreReview } from './restore-review';
import { TaskProgress } from './task-progress';
import { useBackupTask } from './use-backup-task';

export function RestoreScreen(): ReactNode {
  const app = useApp();
  const { documentPicker, fileSystem } = app.services;
  const { state, startTask, abortTask, failTask } = useBackupTask<RestorePlan>();
  const { runningTask, runTask } = useTask(t('common.errors.pickFailed'));
  useEffect(() => () => deleteUnusedPath(fileSystem, STAGING_DIRECTORY), [fileSystem]);

  async function pickArchive(): Promise<void> {
    const file = await documentPicker.pickFile();
    if (!file) return;
    await startTask((task) => prepareRestore(fileSystem, file.path, task));
    deleteUnusedPath(fileSystem, file.path);
  }

  function finishRestore(): void {
    showNotice(t('restore.done'));
    router.dismissTo('/');
  }

  const pickButton = (
    <Button
      label={t('restore.pick')}
      isLoading={runningTask !== undefined}
      onPress={() => runTask('pick', pickArchive)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('restore.title')} />
      {state.status === 'idle' && (
        <EmptyState
          icon={ArchiveRestoreIcon}
          color="category-3"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        >
          {pickButton}
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon={FileXIcon}
          color="error"
          title={t('restore.failed')}
          message={`${state.message} ${t('restore.unchanged')}`}
        >
          {pickButton}
        </EmptyState>
      )}
      {state.status === 'running' && (
        <SummaryCard className="mx-4 gap-0 pt-1">
          <TaskProgress
            title={t('restore.checking')}
            progress={state.progress}
            onCancel={abortTask}
          />
        </SummaryCard>
      )}
      {state.status === 'done' && (
        <RestoreReview
          plan={state.result}
          onConfirm={() => commitRestore(app, state.result).then(finishRestore, failTask)}
        />
      )}
    </Screen>
  );
}
