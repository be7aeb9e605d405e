import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';

import type { IconStyle } from '@/components/ui';
import { t } from '@/lib/i18n';
import { DOCUMENT_STATUSES } from '@/types/plan';

export const STATUS_OPTIONS = DOCUMENT_STATUSES.map((status) => ({
  value: status,
  label: t(`documents.statuses.${status}`),
}));

export function isPdf(mimeType: string): boolean {
  return mimeType === 'application/pdf';
}

export function getFileTypeStyle(mimeType: string): IconStyle & { label: string } {
  return isPdf(mimeType)
    ? { icon: FileTextIcon, color: 'category-4', label: t('common.pdf') }
    : { icon: ImageIcon, color: 'category-2', label: t('documents.image') };
}
