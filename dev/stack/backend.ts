import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY} from './paths';
import {findFreePort, LOOPBACK_HOST, waitForPort} from './ports';
import {createDatabaseIfMissing, getDatabaseUrl} from './postgres';
import {runProcess, startProcess} from './processes';
import type {ProcessOptions, RunningProcess} from './processes';
import {REDIS_URL} from './redis';

export interface BackendOptions {
  /** Names the PostgreSQL database and prefixes the Redis keys. */
  name: string;
  /** Receives the media, the forecasts and the mailbox. */
  directory: string;
  apiPort?: number;
  /** Overrides the server's settings. */
  environment?: Record<string, string>;
}

/** Plain data, so that it can pass to another process. */
export interface BackendConfig {
  apiUrl: string;
  apiPort: number;
  smtpPort: number;
  databaseUrl: string;
  directory: string;
  mailboxFile: string;
  environment: Record<string, string>;
}

export type ServiceName = 'api' | 'mail' | 'worker' | 'scheduler';

type LineListener = ProcessOptions['onLine'];

function createPythonOptions(
  config: BackendConfig,
  args: string[],
  onLine?: LineListener,
): ProcessOptions {
  return {
    executable: PYTHON_PATH,
    args,
    cwd: SERVER_DIRECTORY,
    env: {...process.env, PYTHONUNBUFFERED: '1', ...config.environment},
    onLine,
  };
}

/** Runs the server's Python in server/, with the server's settings. */
export function runPython(
  config: BackendConfig,
  args: string[],
  onLine?: LineListener,
): Promise<string> {
  return runProcess(createPythonOptions(config, args, onLine));
}

/** Creates the directories and the database, and migrates it. */
export async function prepareBackend(
  options: BackendOptions,
): Promise<BackendConfig> {
  const {name, directory} = options;
  const apiPort = options.apiPort ?? (await findFreePort());
  const smtpPort = await findFreePort();
  const databaseUrl = getDatabaseUrl(name);
  const config: BackendConfig = {
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    apiPort,
    smtpPort,
    databaseUrl,
    directory,
    mailboxFile: path.join(directory, 'mailbox.jsonl'),
    environment: {
      DATABASE_URL: databaseUrl,
      REDIS_URL,
      REDIS_PREFIX: name,
      SECRET_KEY: `${name}-5f0c9d7e41b8a6329e4d1c70b3a8f625`,
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      MAIL_FROM: 'glassoff@example.com',
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      FORECAST_DIRECTORY: path.join(directory, 'forecasts'),
      // Every simulated device has the same client address.
      CODE_REQUEST_LIMIT_PER_CLIENT: '100000/hour',
      FAILED_SIGN_IN_LIMIT_PER_CLIENT: '100000/hour',
      ...options.environment,
    },
  };
  await mkdir(config.environment.MEDIA_DIRECTORY, {recursive: true});
  await mkdir(config.environment.FORECAST_DIRECTORY, {recursive: true});
  await writeFile(config.mailboxFile, '');
  await createDatabaseIfMissing(name);
  await runPython(config, ['-m', 'alembic', 'upgrade', 'head']);
  return config;
}

function getServiceCommand(
  {apiPort, smtpPort, mailboxFile, directory}: BackendConfig,
  name: ServiceName,
): {args: string[]; port?: number} {
  const celery = ['-m', 'celery', '--quiet', '--app=glassoff.worker'];
  switch (name) {
    case 'api':
      return {
        args: ['-m', 'uvicorn', 'glassoff.main:app', `--port=${apiPort}`],
        port: apiPort,
      };
    case 'mail':
      return {
        args: [`${DEV_DIRECTORY}/mail_sink.py`, `${smtpPort}`, mailboxFile],
        port: smtpPort,
      };
    case 'worker':
      return {args: [...celery, 'worker', '--pool=solo', '--without-mingle']};
    case 'scheduler':
      return {args: [...celery, 'beat', `--schedule=${directory}/schedule`]};
  }
}

/** Resolves once the service accepts connections, if it has a port. */
export async function startService(
  config: BackendConfig,
  name: ServiceName,
  onLine?: LineListener,
): Promise<RunningProcess> {
  const {args, port} = getServiceCommand(config, name);
  const service = startProcess(createPythonOptions(config, args, onLine));
  if (port !== undefined) {
    await waitForPort(port, service);
  }
  return service;
}
