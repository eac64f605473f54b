import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { Favourite, Preferences } from '@sorte-perto/domain/player';
import type { SavedKey } from '@sorte-perto/domain/savedKey';

import { encodeStored } from '@/services/storage/versioned';
import { firstPreferences } from '@/store/preferences';

export const ROSSIO = { lat: 38.7139, lng: -9.1394 };

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  permissions: ['geolocation'],
  geolocation: { latitude: ROSSIO.lat, longitude: ROSSIO.lng },
};

export interface PlayerData {
  preferences?: Partial<Preferences>;
  favourites?: Favourite[];
  keys?: SavedKey[];
}

/** Points the dev entry at `apiUrl`. With `player`, the app opens as after onboarding. */
export async function preparePhone(
  context: BrowserContext,
  apiUrl: string,
  player?: PlayerData,
): Promise<void> {
  const preferences = { ...firstPreferences('en'), onboardingDone: true, ...player?.preferences };
  const saved = Object.entries(player ? { ...player, preferences } : {});
  const entries = Object.fromEntries(
    saved.map(([name, value]) => [`player/${name}`, encodeStored(value)]),
  );
  await context.addInitScript(
    (stored) =>
      location.host && !localStorage.getItem('dev/api') && Object.assign(localStorage, stored),
    { ...entries, 'dev/api': apiUrl },
  );
}
