import { t } from '@/lib/i18n';

const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MB)
    return t('common.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KB) });
  return t('common.megabytes', { size: Math.round(byteCount / BYTES_PER_MB) });
}
