import {appendFileSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {FullConfig} from '@playwright/test';
import type {BackendConfig} from '../../../dev/stack/backend';
import {PREVIEW_BUNDLE_PATH, startMetro} from '../../../dev/stack/metro';
import {startRealServer} from '../../support/realServer';

export interface Stack extends BackendConfig {
  metroUrl: string;
  bundleFile: string;
}

/** One production-mode bundle serves the whole run, so no edit reloads a page. */
async function downloadBundle(metroUrl: string): Promise<string> {
  const response = await fetch(
    `${metroUrl}${PREVIEW_BUNDLE_PATH}&dev=false&minify=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling the preview failed: ${JSON.parse(body).message}`);
  }
  return body;
}

export default async function startStack({projects}: FullConfig) {
  const {outputDir} = projects[0];
  mkdirSync(outputDir, {recursive: true});
  const sharedMetroUrl = process.env.PREVIEW_URL;
  const metro = sharedMetroUrl ? undefined : await startMetro();
  const metroUrl = sharedMetroUrl ?? metro!.url;

  try {
    const bundle = await downloadBundle(metroUrl);
    const server = await startRealServer({
      services: ['worker', 'mail', 'api'],
      onLine: line =>
        appendFileSync(path.join(outputDir, 'server.log'), `${line}\n`),
    });
    const bundleFile = path.join(server.config.directory, 'preview.js');
    writeFileSync(bundleFile, bundle);
    const stack: Stack = {...server.config, metroUrl, bundleFile};
    process.env.E2E_STACK = JSON.stringify(stack);
    return () => Promise.all([server.stop(), metro?.stop()]);
  } catch (error) {
    await metro?.stop();
    throw error;
  }
}
