import { t } from './i18n';

// Native file errors have no portable code. These match the Android, POSIX and Cocoa messages.
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|Code=640/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}

/** Returns the user-facing cause of a failed write. */
export function describeWriteError(error: unknown): string {
  return isDiskFullError(error) ? t('common.errors.diskFull') : t('common.errors.writeFailed');
}
