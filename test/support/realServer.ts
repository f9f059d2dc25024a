import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {prepareBackend, startService} from '../../dev/stack/backend';
import type {BackendConfig, ServiceName} from '../../dev/stack/backend';
import {dropDatabase} from '../../dev/stack/postgres';
import {checkPrerequisites} from '../../dev/stack/prerequisites';
import type {RunningProcess} from '../../dev/stack/processes';
import {deleteRedisKeys} from '../../dev/stack/redis';

export {runPython} from '../../dev/stack/backend';
export {importSampleForecast} from '../../dev/stack/forecast';
export {waitForMail} from '../../dev/stack/mailbox';
export {executeSql} from '../../dev/stack/postgres';
export {waitUntil} from '../../dev/stack/waitUntil';

export interface RealServerOptions {
  services?: ServiceName[];
  environment?: Record<string, string>;
  onLine?: (line: string) => void;
}

export interface RealServer {
  config: BackendConfig;
  startService(name: ServiceName): Promise<void>;
  stopService(name: ServiceName, signal?: NodeJS.Signals): Promise<void>;
  /** Stops the processes and deletes the database, files and Redis keys. */
  stop(): Promise<void>;
}

/** A timeout for the hook that calls `startRealServer`. */
export const SERVER_STARTUP_TIMEOUT_MS = 180_000;

/** Starts the production server on free ports, sharing no state with another run. */
export async function startRealServer({
  services = ['mail', 'api'],
  environment,
  onLine,
}: RealServerOptions = {}): Promise<RealServer> {
  await checkPrerequisites();
  const name = `glassoff_test_${randomBytes(6).toString('hex')}`;
  const directory = await mkdtemp(path.join(tmpdir(), `${name}-`));
  const processes = new Map<ServiceName, RunningProcess>();

  async function stopServer() {
    await Promise.all([...processes.values()].map(service => service.stop()));
    await dropDatabase(name);
    await deleteRedisKeys(`*${name}*`);
    await rm(directory, {recursive: true});
  }

  try {
    const config = await prepareBackend({name, directory, environment});
    const server: RealServer = {
      config,
      stop: stopServer,
      async startService(service) {
        processes.set(service, await startService(config, service, onLine));
      },
      async stopService(service, signal) {
        await processes.get(service)?.stop(signal);
      },
    };
    for (const service of services) {
      await server.startService(service);
    }
    return server;
  } catch (error) {
    await stopServer();
    throw error;
  }
}
