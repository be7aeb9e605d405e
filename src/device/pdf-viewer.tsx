import { lazy, type ReactNode, Suspense } from 'react';

import type { PdfViewerProps } from '@/types/services/media';

const NativePdf = lazy(() => import('react-native-pdf'));

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  return (
    <Suspense>
      <NativePdf
        source={{ uri }}
        onError={onError}
        style={{ flex: 1, backgroundColor: 'transparent' }}
      />
    </Suspense>
  );
}
