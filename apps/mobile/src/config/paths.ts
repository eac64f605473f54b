const under =
  (folder: string, tail = '') =>
  (id: string): string =>
    `/${folder}/${encodeURIComponent(id)}${tail}`;

/** The app's screens. Links and scheduled reminders hold these, so they do not change. */
export const paths = {
  map: '/',
  areas: '/areas',
  results: '/results',
  about: '/about',
  keys: '/keys',
  newKey: '/keys/new',
  key: under('keys'),
  editKey: under('keys', '/edit'),
  district: under('district'),
  municipality: under('municipality'),
  retailer: under('retailer'),
  history: under('history'),
  draw: under('draw'),
} as const;
