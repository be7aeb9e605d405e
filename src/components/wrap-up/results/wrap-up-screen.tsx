import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useSettlement } from '@/api/sales/use-sales';
import { SettlementCards } from '@/components/shared/finances/settlement-cards';
import { TotalsCard } from '@/components/shared/finances/totals-card';
import { openEventScreen } from '@/components/shared/routing';
import {
  Chevron,
  Figure,
  IconTile,
  ListRow,
  ProgressRing,
  ReadableColumn,
  RowGroup,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components/ui';
import { calculateProgress } from '@/lib/checklists/checklists';
import { t } from '@/lib/i18n';

import { BestSellersCard } from './best-sellers-card';
import { HighlightsCard } from './highlights-card';

const EXPORTS = [
  {
    screenPath: 'report',
    title: t('report.title'),
    subtitle: t('report.summary'),
    icon: FileSpreadsheetIcon,
    color: 'category-1',
  },
  {
    screenPath: 'one-sheet',
    title: t('oneSheet.title'),
    subtitle: t('oneSheet.summary'),
    icon: PrinterIcon,
    color: 'category-2',
  },
  {
    screenPath: 'share',
    title: t('share.title'),
    subtitle: t('share.summary'),
    icon: ShareIcon,
    color: 'category-4',
  },
] as const;

function ChecklistRing(): ReactNode {
  const { checklistItems } = useEventData();
  if (checklistItems.length === 0) return null;
  const progress = calculateProgress(checklistItems);
  return (
    <View className="items-center">
      <ProgressRing size={58} {...progress}>
        <Text variant="caption-strong" allowFontScaling={false}>
          {progress.percentText}
        </Text>
      </ProgressRing>
      <Text variant="footnote">{t('checklists.title')}</Text>
    </View>
  );
}

export function WrapUpScreen(): ReactNode {
  const eventId = useEventData().event.id;
  const settlement = useSettlement();
  return (
    <ReadableColumn>
      <ScreenScrollView>
        <TotalsCard totals={settlement} aside={<ChecklistRing />}>
          <Figure
            label={t('finances.saleCount')}
            value={String(settlement.saleCount)}
            className="min-w-14 narrow:min-w-0"
          />
        </TotalsCard>
        <SettlementCards settlement={settlement} />
        <BestSellersCard />
        <HighlightsCard totals={settlement} />
        <SectionHeader title={t('results.exports')} />
        <RowGroup>
          {EXPORTS.map(({ screenPath, title, subtitle, ...iconStyle }) => (
            <ListRow
              key={screenPath}
              title={title}
              subtitle={subtitle}
              leading={<IconTile {...iconStyle} />}
              trailing={<Chevron />}
              onPress={() => openEventScreen(eventId, screenPath)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ReadableColumn>
  );
}
