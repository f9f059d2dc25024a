import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';

import {deleteIfExists} from './temporaryFiles';
import type {ShareSheet} from './types';

/**
 * On Android the receiving app reads the file after the sheet has closed, and
 * only from the cache. The copy therefore stays there until the next share.
 */
async function copyForSharing(uri: string): Promise<string> {
  const directory = new Directory(Paths.cache, 'shared');
  deleteIfExists(directory);
  directory.create();
  const source = new File(uri);
  const copy = new File(directory, source.name);
  await source.copy(copy);
  return copy.uri;
}

export const shareSheet: ShareSheet = {
  async shareFile({uri, mimeType}) {
    await Share.open({
      url: await copyForSharing(uri),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
