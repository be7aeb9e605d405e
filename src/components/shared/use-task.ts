import { useRef, useState } from 'react';

import { showErrorNotice } from '@/components/ui';
import { isDiskFullError } from '@/lib/errors';
import { t } from '@/lib/i18n';

type TaskRunner<Name> = {
  runningTask: Name | undefined;
  runTask: (name: Name, task: () => Promise<void>) => Promise<void>;
};

/**
 * Runs one asynchronous task at a time, because native pickers and share sheets reject concurrent
 * calls. A rejection shows `failureMessage`, or the cause when the disk is full.
 */
export function useTask<Name extends string>(failureMessage: string): TaskRunner<Name> {
  const [runningTask, setRunningTask] = useState<Name>();
  const isRunningRef = useRef(false);

  async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTask(name);
    try {
      await task();
    } catch (error) {
      showErrorNotice(isDiskFullError(error) ? t('common.errors.diskFull') : failureMessage);
    } finally {
      isRunningRef.current = false;
      setRunningTask(undefined);
    }
  }

  return { runningTask, runTask };
}
