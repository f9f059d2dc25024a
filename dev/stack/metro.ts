import {ROOT_DIRECTORY} from './paths';
import {findFreePort, waitForPort} from './ports';
import {startProcess} from './processes';
import type {RunningProcess} from './processes';

export interface Metro extends RunningProcess {
  url: string;
}

// Metro gives the SQLite worker its own bundle only when lazy is true.
export const PREVIEW_BUNDLE_PATH = '/dev/index.bundle?platform=web&lazy=true';

export async function startMetro(
  onLine?: (line: string) => void,
): Promise<Metro> {
  const port = await findFreePort();
  const metro = startProcess({
    executable: process.execPath,
    args: ['node_modules/.bin/expo', 'start', '--localhost', `--port=${port}`],
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    onLine,
  });
  await waitForPort(port, metro);
  return {...metro, url: `http://localhost:${port}`};
}
