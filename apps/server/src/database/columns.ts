/** Milliseconds, like JavaScript: with microseconds a cursor would send its last rows again. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;
