import FileChartColumnIcon from 'lucide-react-native/icons/file-chart-column';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useServices } from '@/api/app-provider';
import { shareReportPdf, shareTransactionsCsv } from '@/api/reports/actions';
import { useReportSource } from '@/api/reports/use-report-source';
import { TotalsCard } from '@/components/shared/finances/totals-card';
import { useTask } from '@/components/shared/use-task';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { calculateTotals } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import { buildFinancialSummary } from '@/lib/reports/financial-summary';

export function ReportScreen(): ReactNode {
  const services = useServices();
  const source = useReportSource();
  const { runningTask, runTask } = useTask<'pdf' | 'csv'>(t('report.failed'));
  const { sales, data } = source;

  return (
    <Screen>
      <ScreenHeader title={t('report.title')} />
      <ScreenScrollView>
        <TotalsCard totals={calculateTotals(sales, data.expenses)} />
        <Card className="gap-0 pt-1">
          <ListRow
            title={t('report.pdfTitle')}
            subtitle={t('report.pdfDescription')}
            leading={<IconTile icon={FileChartColumnIcon} color="category-4" />}
          />
          <Button
            icon={ShareIcon}
            label={t('report.sharePdf')}
            isLoading={runningTask === 'pdf'}
            onPress={() =>
              runTask('pdf', () =>
                shareReportPdf(services, buildFinancialSummary(source), 'report')
              )
            }
          />
        </Card>
        <Card className="gap-0 pt-1">
          <ListRow
            title={t('report.csvTitle')}
            subtitle={t('report.csvDescription', { count: sales.length + data.expenses.length })}
            leading={<IconTile icon={FileSpreadsheetIcon} />}
          />
          <Button
            variant="secondary"
            icon={ShareIcon}
            label={t('report.shareCsv')}
            isLoading={runningTask === 'csv'}
            onPress={() => runTask('csv', () => shareTransactionsCsv(services, source))}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
