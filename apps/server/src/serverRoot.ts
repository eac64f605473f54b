import { join } from 'node:path';

/** The same folder from `src/` and from the bundle in `dist/`. */
export const SERVER_ROOT = join(__dirname, '..');
