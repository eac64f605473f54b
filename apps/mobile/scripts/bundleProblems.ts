export interface Bundle {
  platform: string;
  /** Paths from the repository's root. */
  modules: string[];
  isBytecode: boolean;
  codeBytes: number;
  assetBytes: number;
}

const MB = 1_000_000;
/** A quarter more than the libraries take by themselves. */
const MOST_BYTECODE = 1.25 * 4.81 * MB;
const MOST_ASSETS = 5 * MB;

const ENTRY = '/apps/mobile/index.ts';
const DEV_OR_TEST = /^\/(dev|e2e|bench)\/|\/test\/|\.test\.|\/jest\./;
const TEST_LIBRARY = /\/node_modules\/(@testing-library|@?jest[^/]*)\//;

const isNotForPlayers = (path: string): boolean =>
  (path.includes('/node_modules/') ? TEST_LIBRARY : DEV_OR_TEST).test(path);

export const megabytes = (bytes: number): string => `${(bytes / MB).toFixed(2)} MB`;

const overLimit = (what: string, bytes: number, most: number): string[] =>
  bytes > most ? [`has ${megabytes(bytes)} of ${what}; the limit is ${megabytes(most)}`] : [];

export function bundleProblems(bundle: Bundle): string[] {
  const { platform, modules, isBytecode, codeBytes, assetBytes } = bundle;
  return [
    ...(modules.includes(ENTRY) ? [] : [`has no ${ENTRY} in its source map`]),
    ...modules.filter(isNotForPlayers).map((path) => `holds ${path}`),
    ...(isBytecode ? overLimit('bytecode', codeBytes, MOST_BYTECODE) : []),
    ...overLimit('assets', assetBytes, MOST_ASSETS),
  ].map((problem) => `The ${platform} bundle ${problem}.`);
}
