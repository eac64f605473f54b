/** `items` with or without `item`, which it holds once at most. */
export const withItem = <Item>(items: readonly Item[], item: Item, present: boolean): Item[] => [
  ...items.filter((other) => other !== item),
  ...(present ? [item] : []),
];

/** 0, 1, … up to `count` - 1. */
export const range = (count: number): number[] => [...Array(count).keys()];
