import { BackupError } from '@/lib/backup/error';
import { isDiskFullError } from '@/lib/errors';
import { t } from '@/lib/i18n';

export function describeBackupError(error: unknown): string {
  if (error instanceof BackupError)
    return t(`backup.errors.${error.code}`, { eventNames: error.eventNames.join(', ') });
  return isDiskFullError(error)
    ? t('backup.errors.insufficient_space')
    : t('backup.errors.unknown');
}
