// `npm run dev`: starts the server, its jobs, a mail sink, Metro and the preview.
import path from 'node:path';
import {seedDemoAccount} from './demo';
import {prepareBackend, startService} from './stack/backend';
import {importSampleForecast} from './stack/forecast';
import {startMetro} from './stack/metro';
import {DEV_DIRECTORY} from './stack/paths';
import {isPortOpen} from './stack/ports';
import {checkPrerequisites} from './stack/prerequisites';
import {startPreviewServer} from './stack/previewServer';
import type {RunningProcess} from './stack/processes';

const API_PORT = Number(process.env.API_PORT ?? 8000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const SERVICE_NAMES = ['mail', 'api', 'worker', 'scheduler'] as const;

function createLogger(name: string): (line: string) => void {
  return line => console.log(`${name.padEnd(9)} | ${line}`);
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function exitWithProcess(name: string, child: RunningProcess): void {
  child.exitCode.then(code => exitWithError(`${name} exited (code ${code}).`));
}

async function checkPortIsFree(port: number, variable: string): Promise<void> {
  if (await isPortOpen(port)) {
    throw new Error(`Port ${port} is in use. Free it, or set ${variable}.`);
  }
}

async function main(): Promise<void> {
  await checkPrerequisites();
  await checkPortIsFree(API_PORT, 'API_PORT');
  await checkPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');

  const config = await prepareBackend({
    name: 'glassoff_dev',
    directory: path.join(DEV_DIRECTORY, '.state'),
    apiPort: API_PORT,
  });
  for (const name of SERVICE_NAMES) {
    exitWithProcess(name, await startService(config, name, createLogger(name)));
  }

  // Metro passes this address to the phone's bundle (index.js).
  process.env.EXPO_PUBLIC_API_URL ??= config.apiUrl;
  const metro = await startMetro(createLogger('metro'));
  exitWithProcess('metro', metro);
  const preview = await startPreviewServer({
    apiUrl: config.apiUrl,
    metroUrl: metro.url,
    port: PREVIEW_PORT,
  });
  await importSampleForecast(config);
  const demoLogin = await seedDemoAccount(config);
  console.log(
    `\nPreview  ${preview.pageUrl}\nAPI      ${config.apiUrl}\nSign in  ${demoLogin}\n`,
  );
}

// Exiting ends the child processes too (see stack/processes.ts).
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}
main().catch(error => exitWithError(error.message));
