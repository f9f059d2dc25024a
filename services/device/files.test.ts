import {Directory, File, Paths} from 'expo-file-system';

import {files} from './files';

// These run on the in-memory file system that expo-file-system ships for Jest.

async function storeText(path: string, text: string): Promise<void> {
  await files.moveToDocuments(
    await files.writeTemporaryText('source.txt', text),
    path,
  );
}

async function readText(path: string): Promise<string> {
  return Buffer.from(await files.readBytes(files.resolveUri(path))).toString();
}

afterEach(() => files.deleteDirectory('account'));

it('resolves a path against the current documents directory', () => {
  expect(files.resolveUri('account/a.jpg')).toBe(
    `${Paths.document.uri}account/a.jpg`,
  );
});

it('moves a file into new directories', async () => {
  await storeText('account/media/a.txt', 'swell');
  expect(await readText('account/media/a.txt')).toBe('swell');
});

it('leaves nothing in the cache after a move', async () => {
  await storeText('account/a.txt', 'swell');
  expect(new Directory(Paths.cache, 'temporary').list()).toEqual([]);
});

it('replaces the file at the destination', async () => {
  await storeText('account/a.txt', 'old');
  await storeText('account/a.txt', 'new');
  expect(await readText('account/a.txt')).toBe('new');
});

it('deletes a file, and accepts a second delete', async () => {
  await storeText('account/a.txt', '');
  expect(await files.exists('account/a.txt')).toBe(true);
  await files.deleteFile('account/a.txt');
  await files.deleteFile('account/a.txt');
  expect(await files.exists('account/a.txt')).toBe(false);
});

it('deletes a directory recursively', async () => {
  await storeText('account/media/a.txt', '');
  await files.deleteDirectory('account');
  expect(await files.exists('account/media/a.txt')).toBe(false);
});

it('measures a file in bytes', async () => {
  await storeText('account/a.txt', 'é');
  expect(await files.getSizeBytes(files.resolveUri('account/a.txt'))).toBe(2);
});

it('rejects the size of a missing file', async () => {
  await expect(
    files.getSizeBytes(files.resolveUri('missing.txt')),
  ).rejects.toThrow('No file exists');
});

it("deletes a picker's temporary file without its siblings", async () => {
  const [picked, sibling] = [
    new File(Paths.cache, 'a.jpg'),
    new File(Paths.cache, 'b.jpg'),
  ];
  picked.create();
  sibling.create();
  await files.deleteTemporaryFile(picked.uri);
  expect([picked.exists, sibling.exists]).toEqual([false, true]);
});
