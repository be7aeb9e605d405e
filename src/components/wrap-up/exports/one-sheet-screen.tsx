import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useServices } from '@/api/app-provider';
import { printReport, shareReportPdf } from '@/api/reports/actions';
import { useReportSource } from '@/api/reports/use-report-source';
import { useSelection } from '@/components/shared/use-selection';
import { useTask } from '@/components/shared/use-task';
import { Button, Screen, ScreenFooter, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { t } from '@/lib/i18n';
import { buildEventSheet, SHEET_SECTIONS, type SheetOption } from '@/lib/reports/event-sheet';

import { PaperPreview } from './paper-preview';
import { SectionChips } from './section-chips';

export function OneSheetScreen(): ReactNode {
  const services = useServices();
  const selection = useSelection<SheetOption>(['venue', 'schedule', 'contacts']);
  const { runningTask, runTask } = useTask<'print' | 'share'>(t('report.failed'));
  const sheet = buildEventSheet(useReportSource(), selection.values);
  const isEmpty = sheet.sections.length === 0;

  return (
    <Screen>
      <ScreenHeader title={t('oneSheet.title')} />
      <ScreenScrollView>
        <SectionChips sections={SHEET_SECTIONS} selection={selection} isSheetEmpty={isEmpty} />
        <PaperPreview report={sheet} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={PrinterIcon}
          label={t('oneSheet.print')}
          isDisabled={isEmpty}
          isLoading={runningTask === 'print'}
          className="flex-1"
          onPress={() => runTask('print', () => printReport(services, sheet))}
        />
        <Button
          icon={ShareIcon}
          label={t('report.sharePdf')}
          isDisabled={isEmpty}
          isLoading={runningTask === 'share'}
          className="flex-1"
          onPress={() => runTask('share', () => shareReportPdf(services, sheet, 'one-sheet'))}
        />
      </ScreenFooter>
    </Screen>
  );
}
