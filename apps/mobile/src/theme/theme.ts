import type { GameId } from '@sorte-perto/domain/games';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, GAME_COLORS, type Colors, type Scheme } from './colors';
import { LARGEST_TEXT_SCALE } from './type';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  gameColors: Record<GameId, string>;
  /** The larger of the system's text size and the one chosen in Settings. */
  textScale: number;
  /** Text so large that things side by side should stack. */
  isTextLarge: boolean;
}

export const makeTheme = (scheme: Scheme, textScale: number): Theme => ({
  scheme,
  colors: COLORS[scheme],
  gameColors: GAME_COLORS[scheme],
  textScale: Math.min(textScale, LARGEST_TEXT_SCALE),
  isTextLarge: textScale > 1.3,
});

export const CurrentTheme = createContext(makeTheme('light', 1));

export const useTheme = (): Theme => use(CurrentTheme);

/** Makes a hook whose style sheet is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
