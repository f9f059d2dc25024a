import {randomUUID} from 'node:crypto';
import {createReadStream, mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type {Locator, Page} from '@playwright/test';

import {runPython} from '../../dev/stack/backend';
import {expect, test as baseTest, type TestAccount} from './harness';
import type {Stack} from './harness/globalSetup';
import {getButton} from './pageSteps';

/** Written by server/tests/support/media_files.py. Each picture is red on the left and blue on the right. */
type SampleName =
  'photo.jpg' | 'camera.jpg' | 'photo.webp' | 'video.mp4' | 'long.mp4';

let sampleDirectory: string | undefined;

/** Adds the fixture `getSample`, which returns a generated file's path. */
export const test = baseTest.extend<{getSample(name: SampleName): string}>({
  async getSample({stack}, provide) {
    const directory =
      sampleDirectory ?? path.join(stack.directory, `samples-${randomUUID()}`);
    if (sampleDirectory === undefined) {
      mkdirSync(directory);
      await runPython(stack, ['-m', 'tests.support.media_files', directory]);
      sampleDirectory = directory;
    }
    await provide(name => path.join(directory, name));
  },
});

/** Uploads through the API, as another device would. Returns the id. */
export async function postMedia(
  account: TestAccount,
  filePath: string,
  fields: {sessionId: string} & Record<string, string>,
): Promise<string> {
  const id = randomUUID();
  const file = createReadStream(filePath);
  await account.api.postForm('/media', {id, ...fields, file});
  return id;
}

/** Picks files in the open session form, and waits until they are imported. */
export async function attachFiles(
  page: Page,
  filePaths: string[],
  source = 'Choose from library',
): Promise<void> {
  await getButton(page, /^Add photos or videos/).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, source).click();
  await (await chooser).setFiles(filePaths);
  await expect(getButton(page, 'Save session')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
}

export function getGalleryTiles(page: Page): Locator {
  return getButton(page, /^(Photo|Video), /);
}

export function listDevicePaths(page: Page): Promise<string[]> {
  return page.evaluate(() => window.deviceControls.listStoredPaths());
}

export async function readDeviceFile(
  page: Page,
  storedPath: string,
): Promise<Buffer> {
  const {base64} = await page.evaluate(
    value => window.deviceControls.readStoredFile(value),
    storedPath,
  );
  return Buffer.from(base64, 'base64');
}

export function listServerFiles(stack: Stack, account: TestAccount): string[] {
  return readdirSync(stack.environment.MEDIA_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter(filePath => path.dirname(filePath) === account.user.id);
}

export async function downloadServerFile(
  account: TestAccount,
  mediaId: string,
): Promise<Buffer> {
  const {data} = await account.api.get(`/media/${mediaId}/file`, {
    responseType: 'arraybuffer',
  });
  return Buffer.from(data);
}
