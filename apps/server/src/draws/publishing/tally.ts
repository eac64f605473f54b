/** `corrected` draws have another key. `updated` ones gained or changed something else. */
const CHANGES = ['added', 'corrected', 'updated', 'unchanged'] as const;

export type Tally = Record<(typeof CHANGES)[number], number>;

export const emptyTally = (): Tally => ({ added: 0, corrected: 0, updated: 0, unchanged: 0 });

export function addToTally(total: Tally, more: Tally): void {
  for (const change of CHANGES) total[change] += more[change];
}

export function describeTally(tally: Tally): string {
  const counted = CHANGES.filter((change) => tally[change] > 0);
  return counted.map((change) => `${tally[change]} ${change}`).join(', ') || 'nothing stored';
}
