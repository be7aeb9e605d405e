import PackageCheckIcon from 'lucide-react-native/icons/package-check';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat } from '@/api/use-formats';
import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { listPeopleMet } from '@/lib/contacts/contacts';
import { calculateAverageSale, type SalesTotal } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import { listSoldOutProducts } from '@/lib/sales/stock';

export function HighlightsCard({ totals }: { totals: SalesTotal }): ReactNode {
  const { products, contacts } = useEventData();
  const money = useEventMoneyFormat();
  const soldOutNames = listSoldOutProducts(products, useLedger().soldCounts).map(
    ({ name }) => name
  );
  return (
    <RowGroup>
      {totals.saleCount > 0 && (
        <ListRow
          title={t('results.averageSale')}
          leading={<IconTile icon={ReceiptTextIcon} />}
          value={money.formatAmount(calculateAverageSale(totals))}
        />
      )}
      {soldOutNames.length > 0 && (
        <ListRow
          title={t('results.soldOut')}
          subtitle={soldOutNames.join(', ')}
          leading={<IconTile icon={PackageCheckIcon} color="category-3" />}
          value={String(soldOutNames.length)}
        />
      )}
      <ListRow
        title={t('results.peopleMet')}
        leading={<IconTile icon={UsersIcon} color="category-5" />}
        value={String(listPeopleMet(contacts).length)}
      />
    </RowGroup>
  );
}
