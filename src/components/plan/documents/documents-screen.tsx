import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { Badge, IconTile, ListRow, RowGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import { toLocalDate } from '@/lib/time/zoned-time';
import type { Document } from '@/types/plan';

import { SectionScreen } from '../section-screen';
import { getFileTypeStyle } from './document-display';

const STATUS_TONES = { draft: 'neutral', sent: 'warning', signed: 'primary' } as const;

function DocumentRow({ document }: { document: Document }): ReactNode {
  const { event } = useEventData();
  const date = useTimeFormat().formatDate(
    toLocalDate(Date.parse(document.addedAt), event.timeZone),
    'monthDay'
  );
  const fileType = getFileTypeStyle(document.mimeType);
  const status = t(`documents.statuses.${document.status}`);
  return (
    <ListRow
      title={document.title}
      subtitle={joinDetails([fileType.label, t('documents.added', { date })])}
      leading={<IconTile {...fileType} />}
      trailing={<Badge label={status} tone={STATUS_TONES[document.status]} />}
      trailingLabel={status}
      onPress={() => openEventScreen(event.id, `documents/${document.id}`)}
    />
  );
}

export function DocumentsScreen(): ReactNode {
  const { event, documents } = useEventData();
  return (
    <SectionScreen
      section="documents"
      isEmpty={documents.length === 0}
      onAdd={() => openEventScreen(event.id, 'documents/new')}
    >
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </SectionScreen>
  );
}
