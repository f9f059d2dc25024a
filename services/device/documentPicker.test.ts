import {File, Paths} from 'expo-file-system';

import {documentPicker} from './documentPicker';
import {files} from './files';

const original = new File(Paths.document, 'logbook.csv');

beforeAll(async () => {
  original.create();
  await original.write('date,spot');
});

// `jest.spyOn` would take the type of the last, deprecated overload.
const pickFileAsync = jest.fn();
File.pickFileAsync = pickFileAsync;

it('returns the name and size of the picked file', async () => {
  pickFileAsync.mockResolvedValue({canceled: false, result: original});
  expect(await documentPicker.pickCsv()).toMatchObject({
    name: 'logbook.csv',
    sizeBytes: 9,
  });
  expect(pickFileAsync).toHaveBeenCalledWith({
    mimeTypes: expect.arrayContaining(['text/*']),
  });
});

it("keeps the user's file when the result is deleted", async () => {
  pickFileAsync.mockResolvedValue({canceled: false, result: original});
  const document = await documentPicker.pickCsv();
  await files.deleteTemporaryFile(document!.uri);
  expect(original.exists).toBe(true);
});

it('returns null when cancelled', async () => {
  pickFileAsync.mockResolvedValue({canceled: true, result: null});
  expect(await documentPicker.pickCsv()).toBeNull();
});
