import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import type {RunningProcess} from './processes';
import {waitUntil} from './waitUntil';

export const LOOPBACK_HOST = '127.0.0.1';

const STARTUP_TIMEOUT_MS = 120_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, 'localhost', () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

/** Waits until `server` listens on `port`, and throws if it exits first. */
export async function waitForPort(
  port: number,
  server: RunningProcess,
): Promise<void> {
  await waitUntil(
    `port ${port} to open`,
    () => {
      server.assertRunning();
      return isPortOpen(port);
    },
    STARTUP_TIMEOUT_MS,
  );
}
