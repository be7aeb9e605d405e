import type { ReactNode } from 'react';

import { Badge, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

const LOW_STOCK_COUNT = 3;

export function formatStock(remainingCount: number | undefined): string | undefined {
  if (remainingCount === undefined) return undefined;
  return remainingCount <= 0
    ? t('products.out')
    : t('products.remaining', { count: remainingCount });
}

export function StockLabel({ remainingCount }: { remainingCount: number | undefined }): ReactNode {
  if (remainingCount === undefined) return null;
  if (remainingCount <= 0) return <Badge label={t('products.out')} tone="error" />;
  return (
    <Text
      variant="footnote"
      color={remainingCount <= LOW_STOCK_COUNT ? 'warning' : 'muted-foreground'}
    >
      {formatStock(remainingCount)}
    </Text>
  );
}
