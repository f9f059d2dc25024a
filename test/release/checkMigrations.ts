// Migrates a temporary database, and fails if it differs from the server's models.
import {runPython, startRealServer} from '../support/realServer';

async function main(): Promise<void> {
  const server = await startRealServer({services: []});
  try {
    await runPython(server.config, ['-m', 'alembic', 'check'], console.log);
  } finally {
    await server.stop();
  }
}

main();
