import CameraIcon from 'lucide-react-native/icons/camera';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useServices } from '@/api/app-provider';
import { prepareDocumentFile } from '@/api/plan/document-actions';
import { useTemporaryFiles } from '@/api/use-temporary-files';
import { PermissionBanner } from '@/components/shared/permission-banner';
import { PhotoGrid } from '@/components/shared/photos/photo-grid';
import { usePhotoPicker } from '@/components/shared/photos/use-photo-picker';
import { useTask } from '@/components/shared/use-task';
import { Button, Field, FieldRow, Icon, IconTile, ListRow, RowGroup } from '@/components/ui';
import type { DocumentFormValues } from '@/lib/documents/document-form';
import { t } from '@/lib/i18n';

import { getFileTypeStyle, isPdf } from './document-display';

type DocumentFile = Pick<DocumentFormValues, 'fileUri' | 'mimeType'>;

function AttachedFile({ fileUri, mimeType }: DocumentFile): ReactNode {
  if (!isPdf(mimeType)) return <PhotoGrid title={t('documents.form.file')} paths={[fileUri]} />;
  return (
    <RowGroup>
      <ListRow
        title={t('documents.form.pdfAttached')}
        leading={<IconTile {...getFileTypeStyle(mimeType)} />}
        trailing={<Icon icon={CircleCheckIcon} color="primary" />}
      />
    </RowGroup>
  );
}

export function DocumentFileField(): ReactNode {
  const { documentPicker, fileSystem } = useServices();
  const { control, getValues, setValue, setError, clearErrors } =
    useFormContext<DocumentFormValues>();
  const { field, fieldState } = useController({ control, name: 'fileUri' });
  const trackTemporaryFiles = useTemporaryFiles();
  const { runningTask, runTask } = useTask(t('common.errors.pickFailed'));

  function attachFile({ fileUri, mimeType }: DocumentFile): void {
    trackTemporaryFiles([fileUri]);
    clearErrors('fileUri');
    setValue('mimeType', mimeType);
    field.onChange(fileUri);
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await documentPicker.pickFile();
    if (!pickedFile) return;
    trackTemporaryFiles([pickedFile.path]);
    const file = prepareDocumentFile(fileSystem, pickedFile.path);
    if ('refusal' in file) {
      setError('fileUri', {
        message: t(`documents.form.${file.refusal}`, { name: pickedFile.name }),
      });
      return;
    }
    attachFile(file);
    if (getValues('title') === '')
      setValue('title', pickedFile.name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  const camera = usePhotoPicker(([fileUri = '']) =>
    attachFile({ fileUri, mimeType: 'image/jpeg' })
  );

  return (
    <Field
      label={t('documents.form.file')}
      hint={t('documents.form.fileHint')}
      error={fieldState.error?.message}
    >
      {field.value !== '' && (
        <AttachedFile fileUri={field.value} mimeType={getValues('mimeType')} />
      )}
      <FieldRow>
        <Button
          variant="dashed"
          icon={FolderOpenIcon}
          label={t('documents.form.chooseFile')}
          isLoading={runningTask !== undefined}
          onPress={() => runTask('pick', pickFile)}
        />
        <Button
          variant="dashed"
          icon={CameraIcon}
          label={t('photos.camera')}
          isLoading={camera.runningSource !== undefined}
          onPress={() => camera.openPicker('camera', 1)}
        />
      </FieldRow>
      {camera.isDenied && <PermissionBanner message={t('documents.form.cameraDenied')} />}
    </Field>
  );
}
