import {createClient} from '@redis/client';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

function createRedisClient() {
  return createClient({url: REDIS_URL, socket: {reconnectStrategy: false}});
}

export async function pingRedis(): Promise<void> {
  const client = await createRedisClient().connect();
  await client.close();
}

export async function deleteRedisKeys(pattern: string): Promise<void> {
  const client = await createRedisClient().connect();
  for await (const keys of client.scanIterator({MATCH: pattern, COUNT: 1000})) {
    await Promise.all(keys.map(key => client.del(key)));
  }
  await client.close();
}
