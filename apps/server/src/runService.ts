import closeWithGrace from 'close-with-grace';

import { endStalledConnections } from './database/endStalledConnections';
import { describeError } from './describeError';
import { runCommand, type CommandContext } from './runCommand';

/** As long as a phone waits for an answer, and longer than the worker waits for a job. */
const EXIT_WAIT_MS = 15_000;

interface Service {
  /** How long one user may hold a database connection before it is ended. */
  stallMs: number;
  /** Process events that the service handles itself. */
  survives?: closeWithGrace.AllEvents[];
  start: (context: CommandContext) => Promise<{ greeting: string; stop: () => Promise<void> }>;
}

/** Runs a command until a signal or a crash, then stops it and disconnects before exiting. */
export function runService({ stallMs, survives = [], start }: Service): Promise<void> {
  const ended = runCommand(async (context) => {
    endStalledConnections(context.db, stallMs);
    const { greeting, stop } = await start(context);
    const crash = await new Promise<Error | undefined>((resolve) => {
      closeWithGrace({ delay: EXIT_WAIT_MS, skip: survives }, async ({ err }) => {
        resolve(err);
        await ended;
      });
      console.log(greeting);
    });
    if (crash) console.error(describeError(crash));
    await stop();
  });
  return ended;
}
