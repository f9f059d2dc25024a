import {existsSync} from 'node:fs';
import {PYTHON_PATH} from './paths';
import {executeSql, POSTGRES_URL} from './postgres';
import {pingRedis, REDIS_URL} from './redis';

function throwConnectionError(
  service: string,
  url: string,
  variable: string,
  cause: Error,
): never {
  throw new Error(
    `Cannot connect to ${service} at ${new URL(url).host} (${cause.message}). Start it, or set ${variable}.`,
  );
}

/** Throws a one-line error that names the first missing prerequisite. */
export async function checkPrerequisites(): Promise<void> {
  if (parseInt(process.versions.node, 10) < 24) {
    throw new Error(`Node 24 is required, found ${process.versions.node}.`);
  }
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  await executeSql(POSTGRES_URL, 'SELECT 1').catch(error =>
    throwConnectionError('PostgreSQL', POSTGRES_URL, 'POSTGRES_URL', error),
  );
  await pingRedis().catch(error =>
    throwConnectionError('Redis', REDIS_URL, 'REDIS_URL', error),
  );
}
