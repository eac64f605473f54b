import type { CommonSpawnOptions } from 'node:child_process';
import { join } from 'node:path';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** For running Expo on the dev entry, with only its errors shown. */
export const expoOptions = (settings: Record<string, string> = {}): CommonSpawnOptions => ({
  cwd: join(__dirname, 'app'),
  env: { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
