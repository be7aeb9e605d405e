import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/api/app-provider';
import { copyRecords } from '@/api/events/copy-records';
import { useEventData } from '@/api/events/current-event';
import { useCopySources } from '@/api/events/use-copy-sources';
import { useSelection } from '@/components/shared/use-selection';
import {
  Button,
  navigateBack,
  NotFoundScreen,
  Screen,
  ScreenFooter,
  ScreenHeader,
  showNotice,
  useDisclosure,
  useSingleWrite,
} from '@/components/ui';
import {
  COPY_PARTS,
  findRecordsToCopy,
  replacePrices,
  type ReusableRecords,
  selectParts,
} from '@/lib/events/reusable-records';
import { t } from '@/lib/i18n';

import { CopyOptions } from './copy-options';
import { PriceReview } from './price-review';

export function CopyScreen(): ReactNode {
  const app = useApp();
  const target = useEventData();
  const sources = useCopySources();
  const [sourceId, setSourceId] = useState(useLocalSearchParams<{ sourceId?: string }>().sourceId);
  const parts = useSelection(COPY_PARTS);
  const priceReview = useDisclosure();
  const writeOnce = useSingleWrite();

  const source =
    sources.find(({ event }) => event.id === sourceId) ??
    sources.find(({ products }) => products.length > 0) ??
    sources[0];
  if (!source) return <NotFoundScreen />;

  const sourceEvent = source.event;
  const availableRecords = findRecordsToCopy(source, target);
  const records = selectParts(availableRecords, parts.values);
  const needsPriceReview =
    sourceEvent.currency !== target.event.currency &&
    records.products.length + records.bundles.length > 0;

  function saveRecords(pricedRecords: ReusableRecords): boolean {
    const isSaved = writeOnce(() =>
      copyRecords(app, {
        sourceEventId: sourceEvent.id,
        targetEventId: target.event.id,
        records: pricedRecords,
      })
    );
    if (isSaved) showNotice(t('copy.done'));
    return isSaved;
  }

  function submitOptions(): void {
    if (needsPriceReview) priceReview.onOpen();
    else if (saveRecords(records)) navigateBack();
  }

  if (priceReview.isOpen) {
    return (
      <PriceReview
        records={records}
        sourceCurrency={sourceEvent.currency}
        onSave={(pricesById) => saveRecords(replacePrices(records, pricesById))}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('copy.title')} navigation="close" />
      <CopyOptions
        sources={sources}
        sourceEvent={sourceEvent}
        onSourceChange={setSourceId}
        records={availableRecords}
        parts={parts}
        needsPriceReview={needsPriceReview}
      />
      <ScreenFooter>
        <Button
          label={needsPriceReview ? t('copy.reviewPrices') : t('copy.confirm')}
          isDisabled={COPY_PARTS.every((part) => records[part].length === 0)}
          className="flex-1"
          onPress={submitOptions}
        />
      </ScreenFooter>
    </Screen>
  );
}
