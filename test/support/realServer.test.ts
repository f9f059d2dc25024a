import {
  executeSql,
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from './realServer';

it(
  'leaves no process or database behind',
  async () => {
    const server = await startRealServer();
    const {apiUrl, databaseUrl} = server.config;
    const response = await fetch(`${apiUrl}/health`).finally(server.stop);

    expect(response.status).toBe(200);
    await expect(fetch(`${apiUrl}/health`)).rejects.toThrow('fetch failed');
    await expect(executeSql(databaseUrl, 'SELECT 1')).rejects.toThrow(
      'does not exist',
    );
  },
  SERVER_STARTUP_TIMEOUT_MS,
);
