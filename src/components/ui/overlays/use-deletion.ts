import { t } from '@/lib/i18n';

import { attemptWrite } from './attempt-write';
import { useConfirmation } from './confirmation-dialog';
import { showNotice } from './notice';

export type Deletion = {
  /** The text of the button that starts the deletion. */
  label: string;
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel?: string;
  notice?: string;
  onDelete: () => void;
};

/** Returns a function that confirms and runs a deletion, and resolves true when it succeeded. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const requestConfirmation = useConfirmation();

  return async function runDeletion({
    title,
    message,
    confirmLabel = t('common.delete'),
    notice = t('common.deleted'),
    onDelete,
  }) {
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true })))
      return false;
    const isDeleted = attemptWrite(onDelete);
    if (isDeleted) showNotice(notice);
    return isDeleted;
  };
}
