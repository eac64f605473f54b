/** Random choices that a seed repeats. */
export interface Chance {
  /** From 0 up to, but not including, 1. */
  fraction: () => number;
  /** Both ends included. */
  between: (lowest: number, highest: number) => number;
  oneOf: <Item>(items: readonly Item[]) => Item;
}

export function seededChance(seed: number): Chance {
  let state = seed;
  // SplitMix32.
  const fraction = (): number => {
    state = (state + 0x9e3779b9) | 0;
    const stirred = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const mixed = Math.imul(stirred ^ (stirred >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const between = (lowest: number, highest: number): number =>
    lowest + Math.floor(fraction() * (highest - lowest + 1));
  return { fraction, between, oneOf: (items) => items[between(0, items.length - 1)]! };
}
