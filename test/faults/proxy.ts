import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import type {AddressInfo, Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../../dev/stack/ports';

/** Cuts one API process off from a service that other tests keep using. */
export interface Proxy {
  /** The target's URL, with the proxy's address. */
  url: string;
  /** Drops the open connections, and each new one until `reconnect`. */
  disconnect(): void;
  reconnect(): void;
  stop(): Promise<void>;
}

export async function startProxy(
  targetUrl: string,
  defaultPort: number,
): Promise<Proxy> {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();
  let isConnected = true;

  const server = createServer(client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    clients.add(client);
    const upstream = connect(
      Number(target.port) || defaultPort,
      target.hostname,
    );
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const url = new URL(target);
  url.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  function disconnect(): void {
    isConnected = false;
    clients.forEach(client => client.destroy());
  }

  return {
    url: url.href,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
