import FileXIcon from 'lucide-react-native/icons/file-x';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp, useServices } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { saveDocument, shareDocument } from '@/api/plan/document-actions';
import { resolveAttachmentPath } from '@/api/storage/attachments';
import { openEventScreen, RecordRoute } from '@/components/shared/routing';
import { useTask } from '@/components/shared/use-task';
import {
  attemptWrite,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Segments,
  ZoomableImage,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Document } from '@/types/plan';

import { isPdf, STATUS_OPTIONS } from './document-display';

type DocumentPreviewProps = { document: Document; onEdit: () => void; onShare: () => void };

function DocumentPreview({ document, onEdit, onShare }: DocumentPreviewProps): ReactNode {
  const { fileSystem, PdfViewer } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const path = resolveAttachmentPath(document.eventId, document.fileUri);

  if (!fileSystem.hasPath(path)) {
    return (
      <EmptyState
        icon={FileXIcon}
        color="warning"
        title={t('documents.missing.title')}
        message={t('documents.missing.message')}
      >
        <Button label={t('documents.missing.action')} onPress={onEdit} />
      </EmptyState>
    );
  }
  if (isUnreadable) {
    return (
      <EmptyState
        icon={FileXIcon}
        color="warning"
        title={t('documents.unreadable.title')}
        message={t('documents.unreadable.message')}
      >
        <Button label={t('documents.unreadable.action')} onPress={onShare} />
      </EmptyState>
    );
  }
  const viewerProps = { uri: fileSystem.getUri(path), onError: () => setIsUnreadable(true) };
  return (
    <View className="mx-4 flex-1 overflow-hidden rounded-2xl bg-surface">
      {isPdf(document.mimeType) ? (
        <PdfViewer {...viewerProps} />
      ) : (
        <ZoomableImage label={document.title} {...viewerProps} />
      )}
    </View>
  );
}

function DocumentDetails({ document }: { document: Document }): ReactNode {
  const app = useApp();
  const { runTask } = useTask(t('documents.shareFailed'));
  const editDocument = (): void =>
    openEventScreen(document.eventId, `documents/${document.id}/edit`);
  const shareFile = (): Promise<void> =>
    runTask('share', () => shareDocument(app.services, document));

  return (
    <Screen>
      <ScreenHeader
        title={document.title}
        action={
          <IconButton
            icon={PencilIcon}
            label={t('documents.form.editTitle')}
            onPress={editDocument}
          />
        }
      />
      <DocumentPreview
        key={document.fileUri}
        document={document}
        onEdit={editDocument}
        onShare={shareFile}
      />
      <ScreenFooter>
        <View className="flex-1">
          <Segments
            options={STATUS_OPTIONS}
            value={document.status}
            onChange={(status) => attemptWrite(() => saveDocument(app, { ...document, status }))}
          />
        </View>
        <IconButton
          icon={ShareIcon}
          variant="primary"
          label={t('documents.share')}
          onPress={shareFile}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().documents}>
      {(document) => <DocumentDetails document={document} />}
    </RecordRoute>
  );
}
