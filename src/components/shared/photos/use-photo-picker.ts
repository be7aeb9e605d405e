import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { pickPhotos } from '@/api/photos/pick-photos';
import { useTemporaryFiles } from '@/api/use-temporary-files';
import { useTask } from '@/components/shared/use-task';
import { showErrorNotice } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { PhotoRequest } from '@/types/services/media';

type PhotoPicker = {
  isDenied: boolean;
  runningSource: PhotoRequest['source'] | undefined;
  openPicker: (source: PhotoRequest['source'], maxCount: number) => Promise<void>;
};

const DEFAULT_MAX_SIDE_PIXELS = 1600;

/** Picks photos for the enclosing form, and restores that form after an interrupted capture. */
export function usePhotoPicker(
  onPicked: (paths: string[]) => void,
  maxSidePixels = DEFAULT_MAX_SIDE_PIXELS
): PhotoPicker {
  const { services, store } = useApp();
  const form = useFormContext();
  const pathname = usePathname();
  const trackTemporaryFiles = useTemporaryFiles();
  const { runningTask, runTask } = useTask<PhotoRequest['source']>(t('photos.failed'));
  const [isDenied, setIsDenied] = useState(false);

  function addPhotos(paths: string[]): void {
    trackTemporaryFiles(paths);
    if (paths.length > 0) onPicked(paths);
  }

  const restoreDraft = useEffectEvent(async () => {
    const { formDraft } = store.getState();
    if (formDraft?.pathname !== pathname) return;
    store.setState({ formDraft: undefined });
    form.reset(formDraft.values, { keepDefaultValues: true });
    addPhotos(await services.photos.takePendingPhotos(maxSidePixels));
  });

  useEffect(() => {
    restoreDraft().catch(() => showErrorNotice(t('photos.failed')));
  }, [pathname]);

  function openPicker(source: PhotoRequest['source'], maxCount: number): Promise<void> {
    return runTask(source, async () => {
      const draft = { pathname, values: form.getValues() };
      const result = await pickPhotos(services, { source, maxCount, maxSidePixels }, draft);
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') addPhotos(result.paths);
    });
  }

  return { isDenied, runningSource: runningTask, openPicker };
}
