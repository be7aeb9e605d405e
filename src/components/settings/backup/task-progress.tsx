import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/api/app-provider';
import type { BackupProgress } from '@/api/backup/task';
import { Button, IconTile, ListRow, ProgressBar } from '@/components/ui';
import { t } from '@/lib/i18n';

type TaskProgressProps = {
  title: string;
  progress: BackupProgress | undefined;
  onCancel: () => void;
};

/** Keeps the screen on, because a locked phone suspends the task. */
export function TaskProgress({ title, progress, onCancel }: TaskProgressProps): ReactNode {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
  return (
    <>
      <ListRow
        title={title}
        subtitle={progress ? t('backup.progress', progress) : t('backup.readingRecords')}
        leading={<IconTile icon={ShieldCheckIcon} />}
      />
      <ProgressBar
        fraction={progress ? progress.doneCount / progress.totalCount : 0}
        label={title}
      />
      <Button
        variant="secondary"
        size="compact"
        label={t('common.cancel')}
        className="mt-3"
        onPress={onCancel}
      />
    </>
  );
}
