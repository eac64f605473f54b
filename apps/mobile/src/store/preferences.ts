import { preferencesSchema, type Language, type Preferences } from '@sorte-perto/domain/player';

import { createSavedValue, type PlayerStorage, type SavedValue } from './savedValue';

export interface PreferencesStore extends SavedValue<Preferences> {
  set: (chosen: Partial<Preferences>) => Promise<boolean>;
}

export const firstPreferences = (language: Language): Preferences => ({
  language,
  notifyGames: [],
  onboardingDone: false,
  pushSubscriptionId: null,
  theme: 'system',
  textSize: 'normal',
  drawNightReminder: false,
  refusedPermissions: [],
  unreportedOptOuts: [],
});

export function createPreferences(storage: PlayerStorage, language: Language): PreferencesStore {
  const saved = createSavedValue(storage, {
    key: 'player/preferences',
    schema: preferencesSchema,
    // A full disk must not trap the player in onboarding, or keep a game alerting.
    keepUnsaved: true,
    initial: firstPreferences(language),
  });
  return { ...saved, set: (chosen) => saved.update((current) => ({ ...current, ...chosen })) };
}
