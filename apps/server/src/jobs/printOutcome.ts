import type { RunOutcome } from './recordRun';

/** A summary's first line is the result, and any others are its details. */
export const describeOutcome = ({ ok, summary }: RunOutcome): string =>
  `${ok ? 'ok' : 'FAILED'}, ${summary.replaceAll('\n', '\n    ')}`;

export function printOutcome(subject: string, outcome: RunOutcome): void {
  const print = outcome.ok ? console.log : console.error;
  print(`${subject}: ${describeOutcome(outcome)}`);
}
