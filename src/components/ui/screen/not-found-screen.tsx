import CompassIcon from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={CompassIcon}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.goBack')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
