import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

export interface ProcessOptions {
  executable: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  onLine?: (line: string) => void;
}

export interface RunningProcess {
  /** Resolves to the exit code, which is null after a signal. */
  exitCode: Promise<number | null>;
  /** Throws an error with the latest output if the process has exited. */
  assertRunning(): void;
  getOutput(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const STOP_TIMEOUT_MS = 5000;
const RETAINED_LINE_COUNT = 60;

export function startProcess(options: ProcessOptions): RunningProcess {
  const {executable, args, cwd, env, onLine} = options;
  const child = spawn(executable, args, {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const lines: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', line => {
      lines.push(line);
      lines.splice(0, lines.length - RETAINED_LINE_COUNT);
      onLine?.(line);
    });
  }
  const terminateChild = () => child.kill();
  process.on('exit', terminateChild);
  const exitCode = once(child, 'close')
    .then(() => child.exitCode)
    .finally(() => process.off('exit', terminateChild));
  const getOutput = () => lines.join('\n');

  return {
    exitCode,
    getOutput,
    assertRunning() {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`${args.join(' ')} exited:\n${getOutput()}`);
      }
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exitCode;
      clearTimeout(timer);
    },
  };
}

/** Runs a process and returns its last line. Throws its output if it fails. */
export async function runProcess(options: ProcessOptions): Promise<string> {
  const child = startProcess(options);
  if ((await child.exitCode) !== 0) {
    throw new Error(`${options.args.join(' ')} failed:\n${child.getOutput()}`);
  }
  return child.getOutput().split('\n').at(-1) ?? '';
}
