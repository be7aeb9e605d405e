import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/api/app-provider';
import { shareReportPdf } from '@/api/reports/actions';
import { useReportSource } from '@/api/reports/use-report-source';
import { useSelection } from '@/components/shared/use-selection';
import { useTask } from '@/components/shared/use-task';
import {
  Button,
  Card,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Segments,
  Text,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { buildEventSheet, type SheetOption } from '@/lib/reports/event-sheet';
import { renderText } from '@/lib/reports/render-text';

import { PaperPreview } from './paper-preview';
import { SectionChips } from './section-chips';

const SECTIONS = ['schedule', 'travel', 'contacts'] as const;

const FORMAT_OPTIONS = [
  { value: 'text', label: t('share.text') },
  { value: 'pdf', label: t('common.pdf') },
] as const;

export function ShareScreen(): ReactNode {
  const services = useServices();
  const selection = useSelection<SheetOption>(['schedule']);
  const [format, setFormat] = useState<'text' | 'pdf'>('text');
  const { runningTask, runTask } = useTask(t('report.failed'));
  const sheet = buildEventSheet(useReportSource(), selection.values);
  const isEmpty = sheet.sections.length === 0;

  function shareSelection(): Promise<void> {
    return format === 'pdf'
      ? shareReportPdf(services, sheet, 'details')
      : services.sharing.shareText(renderText(sheet));
  }

  return (
    <Screen>
      <ScreenHeader title={t('share.title')} />
      <ScreenScrollView>
        <SectionChips sections={SECTIONS} selection={selection} isSheetEmpty={isEmpty} />
        <Segments options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        {format === 'pdf' ? (
          <PaperPreview report={sheet} />
        ) : (
          <Card>
            <Text variant="caption" color="foreground" className="leading-5">
              {renderText(sheet)}
            </Text>
          </Card>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={ShareIcon}
          label={format === 'pdf' ? t('report.sharePdf') : t('share.shareText')}
          isDisabled={isEmpty}
          isLoading={runningTask !== undefined}
          className="flex-1"
          onPress={() => runTask('share', shareSelection)}
        />
      </ScreenFooter>
    </Screen>
  );
}
