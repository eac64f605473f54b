export const balls = (text) => {
  const [numbers, extras = []] = text.split(' + ').map((part) => part.split(' '));
  return { numbers, extras };
};

/** The example draw: 04 11 23 37 45 + 03 09 on Friday 3 May 2024. */
export const draw = (fields = {}) => ({
  id: 'em-2024-118',
  game: 'euromillions',
  drawDate: '2024-05-03',
  drawNumber: '036/2024',
  ...balls('04 11 23 37 45 + 03 09'),
  jackpot: 32_000_000,
  nextJackpot: null,
  prizes: [{ tier: '5+2', winners: 0, amount: 0 }],
  matches: [],
  publishedAt: '2024-05-03T21:40:00.000Z',
  correctedAt: null,
  updatedAt: '2024-05-03T21:40:00.000Z',
  ...fields,
});

export const MORNING_AFTER = new Date('2024-05-04T09:00:00Z');

export const prizes = (amounts) =>
  Object.entries(amounts).map(([tier, amount]) => ({ tier, winners: 10, amount }));

/** A key for the example draw alone, unless `play` says otherwise. */
export const key = (text, { id = 'key', game = 'euromillions', ...play } = {}) => ({
  id,
  game,
  name: '',
  play: {
    ...balls(text),
    from: '2024-05-03',
    until: '2024-05-03',
    weekdays: null,
    groupSize: 1,
    ...play,
  },
  earlierPlays: [],
  collected: [],
});
