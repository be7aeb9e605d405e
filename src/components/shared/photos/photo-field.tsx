import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { type FieldValues, useController, useFormContext } from 'react-hook-form';

import { PermissionBanner } from '@/components/shared/permission-banner';
import { Button, type ControlledFieldProps, Field, FieldRow } from '@/components/ui';
import { t } from '@/lib/i18n';

import { PhotoGrid } from './photo-grid';
import { usePhotoPicker } from './use-photo-picker';

type PhotoFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, string[]> & {
  maxCount: number;
  maxSidePixels?: number;
};

/** Holds stored attachment paths and picked files. The save action imports the picked files. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  maxSidePixels,
  ...layout
}: PhotoFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const { getValues } = useFormContext<Record<string, string[]>>();
  const paths: string[] = field.value;
  const remainingCount = maxCount - paths.length;
  const picker = usePhotoPicker(
    (pickedPaths) =>
      field.onChange([...getValues<string>(name), ...pickedPaths].slice(0, maxCount)),
    maxSidePixels
  );

  return (
    <Field {...layout}>
      {paths.length > 0 && (
        <PhotoGrid
          title={layout.label}
          paths={paths}
          onRemove={(removedPath) => field.onChange(paths.filter((path) => path !== removedPath))}
        />
      )}
      {remainingCount > 0 && (
        <FieldRow>
          <Button
            variant="dashed"
            icon={CameraIcon}
            label={t('photos.camera')}
            isLoading={picker.runningSource === 'camera'}
            onPress={() => picker.openPicker('camera', remainingCount)}
          />
          <Button
            variant="dashed"
            icon={ImageIcon}
            label={t('photos.library')}
            isLoading={picker.runningSource === 'library'}
            onPress={() => picker.openPicker('library', remainingCount)}
          />
        </FieldRow>
      )}
      {picker.isDenied && <PermissionBanner message={t('photos.denied')} />}
    </Field>
  );
}
