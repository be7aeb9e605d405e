import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/types/services/media';

import { moveToTemporaryDirectory } from './file-system';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Android providers disagree on zip and CSV MIME types, so a filter would disable valid files.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    return asset && { path: moveToTemporaryDirectory(asset.uri, 'tmp'), name: asset.name };
  },
};
