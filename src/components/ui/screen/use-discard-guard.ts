import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { t } from '@/lib/i18n';

import { useConfirmation } from '../overlays/confirmation-dialog';

/**
 * While `isEnabled`, intercepts every way of leaving the screen, and asks before discarding
 * unless `canLeave` returns true.
 */
export function useDiscardGuard(isEnabled: boolean, canLeave: () => boolean): void {
  // The screen's own dispatch adds its route key, which makes a parent stack ignore the action.
  const navigation = useNavigationContainerRef();
  const requestConfirmation = useConfirmation();

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isEnabled, async ({ data }) => {
    if (canLeave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
