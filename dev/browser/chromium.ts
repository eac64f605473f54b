import type { LaunchOptions } from '@playwright/test';
import { Refusal } from '@sorte-perto/server/Refusal';
import which from 'which';

export function chromiumOptions(): LaunchOptions {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Refusal('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
