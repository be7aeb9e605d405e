import { describeWriteError } from '@/lib/errors';

import { showErrorNotice } from './notice';

export function showWriteError(error: unknown): void {
  showErrorNotice(describeWriteError(error));
}

/** Runs a synchronous write. Returns false, after showing the cause, when it throws. */
export function attemptWrite(writeChange: () => void): boolean {
  try {
    writeChange();
    return true;
  } catch (error) {
    showWriteError(error);
    return false;
  }
}
