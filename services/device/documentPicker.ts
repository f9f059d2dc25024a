import {File} from 'expo-file-system';

import {createTemporaryDirectory} from './temporaryFiles';
import type {DocumentPicker} from './types';

// Android's document providers label CSV files with any of these.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documentPicker: DocumentPicker = {
  async pickCsv() {
    const {result: original} = await File.pickFileAsync({
      mimeTypes: CSV_MIME_TYPES,
    });
    if (!original) {
      return null;
    }
    // Android returns the user's own file under an opaque content URI. A copy
    // has the display name, and can be deleted like any other temporary file.
    const directory = createTemporaryDirectory();
    await original.copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) {
      throw new Error(`Copying ${original.uri} produced no file`);
    }
    return {uri: copy.uri, name: copy.name, sizeBytes: copy.size};
  },
};
