import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoRequest, Photos } from '@/types/services/media';

import { hasErrorCode } from './error-code';
import { moveToTemporaryDirectory } from './file-system';

const JPEG_QUALITY = 0.8;

const DENIAL_CODES = [
  'ERR_MISSING_CAMERA_PERMISSION',
  'ERR_MISSING_PHOTO_LIBRARY_PERMISSION',
  'ERR_USER_REJECTED_PERMISSIONS',
];

/** Re-encoding converts HEIC and drops the EXIF data, GPS tags included. */
async function encodeJpeg(
  asset: ImagePicker.ImagePickerAsset,
  maxSidePixels: number
): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    // The module upscales, and distorts the image when it receives both dimensions.
    if (Math.max(asset.width, asset.height) > maxSidePixels) {
      context.resize(
        asset.width >= asset.height ? { width: maxSidePixels } : { height: maxSidePixels }
      );
    }
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return moveToTemporaryDirectory(uri, 'jpg');
  } finally {
    context.release();
  }
}

/** Sequential, because each image is decoded into a full bitmap. */
async function encodeAssets(
  result: ImagePicker.ImagePickerResult,
  maxSidePixels: number
): Promise<string[]> {
  const paths: string[] = [];
  for (const asset of result.assets ?? []) {
    paths.push(await encodeJpeg(asset, maxSidePixels));
    // The picker's cache copy still holds the location metadata.
    new File(asset.uri).delete();
  }
  return paths;
}

function launchPicker({ source, maxCount }: PhotoRequest): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const photos: Photos = {
  async pickPhotos(request) {
    try {
      const paths = await encodeAssets(await launchPicker(request), request.maxSidePixels);
      return { status: 'picked', paths };
    } catch (error) {
      if (hasErrorCode(error, DENIAL_CODES)) return { status: 'denied' };
      throw error;
    }
  },

  async takePendingPhotos(maxSidePixels) {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodeAssets(result, maxSidePixels) : [];
  },
};
