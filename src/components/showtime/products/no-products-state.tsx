import PackageIcon from 'lucide-react-native/icons/package';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { CopyFromEventButton } from '@/components/shared/copy-from-event-button';
import { openEventScreen } from '@/components/shared/routing';
import { Button, EmptyState } from '@/components/ui';
import { t } from '@/lib/i18n';

export function NoProductsState(): ReactNode {
  const { event, products } = useEventData();
  const state = products.length === 0 ? 'empty' : 'allHidden';
  return (
    <EmptyState
      icon={PackageIcon}
      title={t(`products.${state}.title`)}
      message={t(`products.${state}.message`)}
    >
      <Button
        icon={PlusIcon}
        label={t('products.add')}
        onPress={() => openEventScreen(event.id, 'products/new')}
      />
      <CopyFromEventButton part="products" />
      <Button
        variant="text"
        size="compact"
        label={t('catalogImport.action')}
        onPress={() => openEventScreen(event.id, 'products/import')}
      />
    </EmptyState>
  );
}
