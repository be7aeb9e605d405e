import { createCacheFile } from '@test/mocks/expo-file-system';
import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './document-picker';
import { fileSystem } from './file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns a readable copy of a file without size or MIME type', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: createCacheFile('copy', 'Name,Price').uri, name: 'stock.csv' }],
  });

  const { path } = await documentPicker.pickFile();

  expect(fileSystem.readText(path)).toBe('Name,Price');
});

it('returns undefined after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeUndefined();
});
