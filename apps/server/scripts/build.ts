import { buildSync } from 'esbuild';

import manifest from '../package.json';
import { SERVER_ROOT } from '../src/serverRoot';

buildSync({
  absWorkingDir: SERVER_ROOT,
  entryPoints: ['src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // Our own packages are TypeScript, so they go into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@sorte-perto/')),
  logLevel: 'info',
});
