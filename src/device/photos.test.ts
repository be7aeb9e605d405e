import { createCacheFile } from '@test/mocks/expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { fileSystem } from './file-system';
import { photos } from './photos';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expo-file-system'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const REQUEST = { source: 'camera', maxCount: 1, maxSidePixels: 1600 };

function mockCapture(width = 4000, height = 3000) {
  const original = createCacheFile('original.heic');
  const image = {
    saveAsync: async ({ format }) => createCacheFile('encoded', format),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  const result = { canceled: false, assets: [{ uri: original.uri, width, height }] };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.getPendingResultAsync.mockResolvedValue(Platform.OS === 'android' ? result : null);
  return { original, image, context };
}

it('re-encodes a capture as JPEG', async () => {
  mockCapture();

  const { paths } = await photos.pickPhotos(REQUEST);

  expect(paths.map(fileSystem.readText)).toEqual(['jpeg']);
});

it('deletes the original, which holds location metadata', async () => {
  const { original } = mockCapture();

  await photos.pickPhotos(REQUEST);

  expect(original.exists).toBe(false);
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits only the longer side of a %i × %i image', async (width, height, expectedCalls) => {
  const { context } = mockCapture(width, height);

  await photos.pickPhotos(REQUEST);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('releases the native bitmaps', async () => {
  const { context, image } = mockCapture();

  await photos.pickPhotos(REQUEST);

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

it('returns no path after a cancellation', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhotos(REQUEST)).toEqual({ status: 'picked', paths: [] });
});

it('reports a permission rejection as a denial', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({
    code: Platform.select({
      ios: 'ERR_MISSING_CAMERA_PERMISSION',
      android: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  });

  expect(await photos.pickPhotos(REQUEST)).toEqual({ status: 'denied' });
});

it('recovers a pending capture on Android only', async () => {
  mockCapture();

  expect(await photos.takePendingPhotos(1600)).toHaveLength(
    Platform.select({ ios: 0, android: 1 })
  );
});
