import type { Command } from 'commander';

import { runService } from '../runService';

const serve = (): Promise<void> =>
  runService({
    // A phone waits no longer for an answer.
    stallMs: 15_000,
    async start(context) {
      const { startApi } = await import('./startApi');
      const { url, close } = await startApi(context);
      return { greeting: `The API is at ${url}`, stop: close };
    },
  });

export function addApiCommands(program: Command): void {
  program.command('serve').description('Serve the API until stopped').action(serve);
}
