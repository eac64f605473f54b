import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { SERVER_ROOT } from '../src/serverRoot';

export const CLI = join(SERVER_ROOT, 'src/cli.ts');

export interface RunningProcess {
  /** The address in its first line, if it serves. */
  url: string;
  output: () => string;
  /** Asks it to stop, and gives its exit code. */
  stop: () => Promise<number | null>;
}

/** Runs a TypeScript entry in a process of its own, and waits until it prints that it is ready. */
export function startProcess(
  entryAndArguments: string[],
  environment: Record<string, string>,
): Promise<RunningProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryAndArguments], {
    cwd: SERVER_ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  async function stop(): Promise<number | null> {
    if (!child.killed) child.kill();
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stdout.once('data', (text) => {
      resolve({ url: String(text).match(/http:\S+/)?.[0] ?? '', output: () => output, stop });
    });
    child.once('close', () => reject(new Error(`It ended before it was ready: ${output}`)));
  });
}
