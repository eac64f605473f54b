import closeWithGrace from 'close-with-grace';
import type { Command } from 'commander';

import { endStalledConnections } from '../database/endStalledConnections';
import { describeError } from '../describeError';
import { runCommand } from '../runCommand';

/** A phone waits 15 seconds for an answer, so no request is worth more. */
const REQUEST_LIFE_MS = 15_000;

function serve(): Promise<void> {
  const served = runCommand(async (context) => {
    const { startApi } = await import('./startApi');
    endStalledConnections(context.db, REQUEST_LIFE_MS);
    const api = await startApi(context);
    await new Promise<void>((stop) => {
      closeWithGrace({ delay: REQUEST_LIFE_MS }, async ({ err }) => {
        if (err) console.error(describeError(err));
        stop();
        await served;
      });
      console.log(`The API is at ${api.url}`);
    });
    await api.close();
  });
  return served;
}

export function addApiCommands(program: Command): void {
  program.command('serve').description('Serve the API until stopped').action(serve);
}
