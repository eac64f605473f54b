import { describeError } from '@sorte-perto/server/describeError';

/** Ends a dev command with one plain line. */
export function fail(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
