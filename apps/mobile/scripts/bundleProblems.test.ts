import { bundleProblems } from './bundleProblems';

const LEAN = {
  platform: 'android',
  modules: ['/apps/mobile/index.ts', '/node_modules/some-library/dev/test/index.js'],
  isBytecode: true,
  codeBytes: 6_000_000,
  assetBytes: 4_900_000,
};

test('accepts a lean bundle', () => {
  expect(bundleProblems(LEAN)).toEqual([]);
});

test.each([
  '/dev/app/standIns/localPush.ts',
  '/apps/mobile/adapters/test/phone.ts',
  '/packages/domain/src/phone.test.ts',
  '/node_modules/@testing-library/react-native/build/index.js',
])('refuses a bundle that holds %s', (path) => {
  expect(bundleProblems({ ...LEAN, modules: [...LEAN.modules, path] })).toEqual([
    `The android bundle holds ${path}.`,
  ]);
});

test('refuses a source map whose paths it cannot judge', () => {
  expect(bundleProblems({ ...LEAN, modules: ['index.ts', '../../dev/app/index.ts'] })).toEqual([
    'The android bundle has no /apps/mobile/index.ts in its source map.',
  ]);
});

test('refuses too much bytecode and too many assets', () => {
  expect(bundleProblems({ ...LEAN, codeBytes: 6_100_000, assetBytes: 5_100_000 })).toEqual([
    'The android bundle has 6.10 MB of bytecode; the limit is 6.01 MB.',
    'The android bundle has 5.10 MB of assets; the limit is 5.00 MB.',
  ]);
});

test('does not hold plain JavaScript to the limit for bytecode', () => {
  expect(bundleProblems({ ...LEAN, isBytecode: false, codeBytes: 6_100_000 })).toEqual([]);
});
