import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';

import { usePreference } from '@/hooks/useStored';
import { i18n, LOCALE_TAGS } from '@/i18n/i18n';
import { CurrentTheme, makeTheme, TEXT_SIZE_SCALES } from '@/theme';

/** Puts the chosen language, theme and text size into effect. */
export function PlayerChoices({ children }: PropsWithChildren): ReactNode {
  const language = usePreference('language');
  const themeChoice = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeChoice === 'system' ? systemScheme : themeChoice;
  const { fontScale } = useWindowDimensions();
  const textScale = Math.max(fontScale, TEXT_SIZE_SCALES[usePreference('textSize')]);
  const theme = useMemo(() => makeTheme(scheme, textScale), [scheme, textScale]);
  const translator = useMemo(() => i18n.cloneInstance({ lng: LOCALE_TAGS[language] }), [language]);

  // For the system's bars and share sheet. Browsers have no such call.
  useEffect(() => {
    Appearance.setColorScheme?.(themeChoice === 'system' ? 'unspecified' : themeChoice);
  }, [themeChoice]);

  return (
    <I18nextProvider i18n={translator}>
      <CurrentTheme value={theme}>{children}</CurrentTheme>
    </I18nextProvider>
  );
}
