import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useServices } from '@/api/app-provider';
import { Banner, LinkButton } from '@/components/ui';
import { t } from '@/lib/i18n';

export function PermissionBanner({ message }: { message: string }): ReactNode {
  const { permissions } = useServices();
  return (
    <Banner
      icon={LockIcon}
      tone="warning"
      title={t('permissions.allowInSettings')}
      message={message}
    >
      <LinkButton
        label={t('permissions.openSettings')}
        color="warning"
        onPress={permissions.openSettings}
      />
    </Banner>
  );
}
