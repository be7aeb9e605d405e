import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { Button, EmptyState, Screen, ThemeView } from '@/components/ui';
import { isDiskFullError } from '@/lib/errors';
import { t } from '@/lib/i18n';

/** Replaces the root layout, so it cannot rely on the layout's providers or on loaded settings. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);
  const message = isDiskFullError(error) ? t('common.errors.diskFull') : t('common.crash.message');
  return (
    <ThemeView colorScheme="dark" className="flex-1">
      <Screen>
        <EmptyState
          icon={TriangleAlertIcon}
          color="warning"
          title={t('common.crash.title')}
          message={message}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Screen>
    </ThemeView>
  );
}
