import type { Services } from '@/types/services';
import type { FileSystem } from '@/types/services/file-system';

import { writeTemporaryFile } from '../fakes/files';

function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function encodeJpeg(source: Blob, maxSidePixels: number): Promise<Uint8Array> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(source) });
  await image.decode();
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const response = await fetch(canvas.toDataURL('image/jpeg'));
  return new Uint8Array(await response.arrayBuffer());
}

/** The browser's file chooser stands in for the camera, the photo library and the document picker. */
export function createPickers(fileSystem: FileSystem): Pick<Services, 'photos' | 'documentPicker'> {
  return {
    photos: {
      async pickPhotos({ maxCount, maxSidePixels }) {
        const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
        const images = await Promise.all(files.map((file) => encodeJpeg(file, maxSidePixels)));
        return {
          status: 'picked',
          paths: images.map((bytes) => writeTemporaryFile(fileSystem, bytes, 'jpg')),
        };
      },
      takePendingPhotos: async () => [],
    },
    documentPicker: {
      async pickFile() {
        const [file] = await chooseFiles({});
        return (
          file && {
            name: file.name,
            path: writeTemporaryFile(fileSystem, new Uint8Array(await file.arrayBuffer())),
          }
        );
      },
    },
  };
}
