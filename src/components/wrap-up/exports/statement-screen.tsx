import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useServices } from '@/api/app-provider';
import { shareStatementPdf } from '@/api/reports/actions';
import { useReportSource } from '@/api/reports/use-report-source';
import { useTask } from '@/components/shared/use-task';
import {
  Button,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { buildSettlementStatement } from '@/lib/reports/settlement-statement';

import { PaperPreview } from './paper-preview';

export function StatementScreen(): ReactNode {
  const services = useServices();
  const source = useReportSource();
  const { runningTask, runTask } = useTask(t('report.failed'));
  return (
    <Screen>
      <ScreenHeader title={t('statement.title')} />
      <ScreenScrollView>
        <Text color="muted-foreground">{t('statement.description')}</Text>
        <PaperPreview report={buildSettlementStatement(source)} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={ShareIcon}
          label={t('report.sharePdf')}
          isLoading={runningTask !== undefined}
          className="flex-1"
          onPress={() => runTask('share', () => shareStatementPdf(services, source))}
        />
      </ScreenFooter>
    </Screen>
  );
}
