import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/api/app-provider';
import { readCatalogText } from '@/api/catalog/import';
import { useEventMoneyFormat } from '@/api/use-formats';
import { useTemporaryFiles } from '@/api/use-temporary-files';
import { useTask } from '@/components/shared/use-task';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import type { ColumnIndexes } from '@/lib/catalog/import/columns';
import { CatalogImportError } from '@/lib/catalog/import/error';
import { parseCatalogCsv, type ParsedCatalog } from '@/lib/catalog/import/parse-catalog-csv';
import { t } from '@/lib/i18n';
import type { PickedFile } from '@/types/services/media';

import { ImportPreview } from './import-preview';

type ImportState =
  | { step: 'pick' }
  | { step: 'refused'; error: CatalogImportError }
  | { step: 'preview'; file: PickedFile; catalog: ParsedCatalog };

export function ImportScreen(): ReactNode {
  const { documentPicker, fileSystem } = useServices();
  const { currency, locale } = useEventMoneyFormat();
  const trackTemporaryFiles = useTemporaryFiles();
  const { runningTask, runTask } = useTask(t('common.errors.pickFailed'));
  const [state, setState] = useState<ImportState>({ step: 'pick' });

  function loadFile(file: PickedFile, columns?: ColumnIndexes): void {
    try {
      const catalog = parseCatalogCsv(readCatalogText(fileSystem, file), {
        currency,
        locale,
        columns,
      });
      setState({ step: 'preview', file, catalog });
    } catch (error) {
      if (!(error instanceof CatalogImportError)) throw error;
      setState({ step: 'refused', error });
    }
  }

  async function pickFile(): Promise<void> {
    const file = await documentPicker.pickFile();
    if (!file) return;
    trackTemporaryFiles([file.path]);
    loadFile(file);
  }

  const pickButton = (
    <Button
      label={t('catalogImport.pick')}
      isLoading={runningTask !== undefined}
      onPress={() => runTask('pick', pickFile)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('catalogImport.title')} navigation="close" />
      {state.step === 'pick' && (
        <EmptyState
          icon={FileSpreadsheetIcon}
          title={t('catalogImport.introTitle')}
          message={t('catalogImport.introMessage')}
        >
          {pickButton}
        </EmptyState>
      )}
      {state.step === 'refused' && (
        <EmptyState
          icon={FileXIcon}
          color="error"
          title={t('catalogImport.refused')}
          message={t(`catalogImport.errors.${state.error.code}`, {
            rowNumber: state.error.rowNumber,
          })}
        >
          {pickButton}
        </EmptyState>
      )}
      {state.step === 'preview' && (
        <ImportPreview
          fileName={state.file.name}
          catalog={state.catalog}
          onColumnsChange={(columns) => runTask('load', async () => loadFile(state.file, columns))}
          onPickFile={() => runTask('pick', pickFile)}
        />
      )}
    </Screen>
  );
}
