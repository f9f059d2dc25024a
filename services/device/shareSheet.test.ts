import {File} from 'expo-file-system';
import Share from 'react-native-share';

import {files} from './files';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

/** Shares a new file and deletes it, and returns the file that the sheet received. */
async function shareText(fileName: string): Promise<File> {
  const uri = await files.writeTemporaryText(fileName, 'date,spot');
  await shareSheet.shareFile({uri, mimeType: 'text/csv'});
  await files.deleteTemporaryFile(uri);
  return new File(jest.mocked(Share.open).mock.lastCall![0].url!);
}

it('shares the file under its name, and treats a dismissal as success', async () => {
  await shareText('journal.csv');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/^file:.*\/journal\.csv$/),
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('keeps the shared file readable after the caller deletes its own', async () => {
  expect(await (await shareText('journal.csv')).text()).toBe('date,spot');
});

it('deletes the previous shared file', async () => {
  const previousFile = await shareText('first.csv');
  await shareText('second.csv');
  expect(previousFile.exists).toBe(false);
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));
  await expect(shareText('journal.csv')).rejects.toThrow('not_available');
});
