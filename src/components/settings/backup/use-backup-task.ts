import { useEffect, useRef, useState } from 'react';

import type { BackupProgress, BackupTask } from '@/api/backup/task';

import { describeBackupError } from './describe-backup-error';

type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress?: BackupProgress }
  | { status: 'done'; result: Result }
  | { status: 'failed'; message: string };

type TaskControls<Result> = {
  state: TaskState<Result>;
  startTask: (runTask: (task: BackupTask) => Promise<Result>) => Promise<void>;
  abortTask: () => void;
  resetTask: () => void;
  failTask: (error: unknown) => void;
};

/** Tracks a backup or a restore. Leaving the screen aborts it. */
export function useBackupTask<Result>(): TaskControls<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const resetTask = (): void => setState({ status: 'idle' });
  const failTask = (error: unknown): void =>
    setState({ status: 'failed', message: describeBackupError(error) });

  async function startTask(runTask: (task: BackupTask) => Promise<Result>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'running' });
    try {
      const result = await runTask({
        signal: controller.signal,
        onProgress: (progress) => setState({ status: 'running', progress }),
      });
      setState({ status: 'done', result });
    } catch (error) {
      if (controller.signal.aborted) resetTask();
      else failTask(error);
    } finally {
      controllerRef.current = undefined;
    }
  }

  return { state, startTask, resetTask, failTask, abortTask: () => controllerRef.current?.abort() };
}
