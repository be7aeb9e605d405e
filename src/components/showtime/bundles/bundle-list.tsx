import PlusIcon from 'lucide-react-native/icons/plus';
import TagsIcon from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import {
  Button,
  Chevron,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  ScreenScrollView,
  Text,
} from '@/components/ui';
import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { describeBundle } from '@/lib/pricing/descriptions';

export function BundleList(): ReactNode {
  const { event, products, bundles } = useEventData();
  const money = useEventMoneyFormat();

  if (bundles.length === 0) {
    return (
      <EmptyState
        icon={TagsIcon}
        title={t('bundles.empty.title')}
        message={t('bundles.empty.message')}
      >
        <Button
          icon={PlusIcon}
          label={t('bundles.add')}
          onPress={() => openEventScreen(event.id, 'bundles/new')}
        />
      </EmptyState>
    );
  }

  const bundlesByQuantity = sortBy(bundles, ({ qty }) => qty);
  return (
    <ScreenScrollView>
      <RowGroup>
        {sortBy(bundlesByQuantity, ({ category }) => category).map((bundle) => (
          <ListRow
            key={bundle.id}
            title={describeBundle(bundle, money)}
            subtitle={t('bundles.productCount', {
              count: products.filter(({ category }) => category === bundle.category).length,
            })}
            leading={<IconTile icon={TagsIcon} />}
            trailing={<Chevron />}
            onPress={() => openEventScreen(event.id, `bundles/${bundle.id}`)}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('bundles.hint')}</Text>
    </ScreenScrollView>
  );
}
