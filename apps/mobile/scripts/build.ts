import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { bundleProblems, megabytes } from './bundleProblems';
import { readBundles } from './readBundles';

const APP_ROOT = join(__dirname, '..');
const variant = process.env.APP_VARIANT || 'development';
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const command = ['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
  cwd: APP_ROOT,
  env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
if (status !== 0) process.exit(1);

const bundles = readBundles(join(APP_ROOT, 'dist'));
for (const { platform, modules, isBytecode, codeBytes, assetBytes } of bundles) {
  const code = `${megabytes(codeBytes)} of ${isBytecode ? 'bytecode' : 'JavaScript'}`;
  console.log(
    `${platform}: ${modules.length} modules, ${code}, ${megabytes(assetBytes)} of assets`,
  );
}
if (!hasHermesCompiler) console.log('Hermes has no compiler here, so bytecode was not measured.');
if (variant !== 'release') {
  console.log('These bundles are not a release. docs/phones.md says how to build for the stores.');
}

for (const problem of bundles.flatMap(bundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
