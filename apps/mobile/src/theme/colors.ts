import type { GameId } from '@sorte-perto/domain/games';

/** Material 3 roles, then the brand's own. */
const light = {
  primary: '#8F1A1C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE7E3',
  onPrimaryContainer: '#8F1A1C',
  background: '#FFF9F6',
  surface: '#FFFFFF',
  onSurface: '#2A1816',
  surfaceVariant: '#F2E7E4',
  onSurfaceVariant: '#5C4440',
  inverseSurface: '#2A1816',
  inverseOnSurface: '#FFF1ED',
  outline: '#8C706B',
  outlineVariant: '#E3C5BF',
  error: '#B3261E',
  warningContainer: '#FFEDC2',
  onWarningContainer: '#573B00',
  successContainer: '#DDF2DD',
  onSuccessContainer: '#17501D',
  scrim: 'rgba(26, 12, 10, 0.55)',
  shadow: 'rgba(92, 68, 64, 0.2)',

  brand: '#8F1A1C',
  onBrand: '#FFFFFF',
  brandVeil: '#A94446',
  /** Ornament only: it is too pale for text. */
  gold: '#D9A83C',
  star: '#F2C65F',
  onStar: '#2A1816',
  stub: '#FCEAC4',
  stubEdge: '#A87A18',
  mapGround: '#EFE8DD',
  playerDot: '#1A66D6',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  ...light,
  primary: '#FFB3AC',
  onPrimary: '#4F0609',
  primaryContainer: '#4A2321',
  onPrimaryContainer: '#FFDAD6',
  background: '#1A1110',
  surface: '#271B19',
  onSurface: '#F6E4E0',
  surfaceVariant: '#3B2C29',
  onSurfaceVariant: '#D8C2BD',
  inverseSurface: '#F6E4E0',
  inverseOnSurface: '#2A1816',
  outline: '#A68A85',
  outlineVariant: '#53403C',
  error: '#FFB4AB',
  warningContainer: '#46330A',
  onWarningContainer: '#FFDF9E',
  successContainer: '#1C3D20',
  onSuccessContainer: '#BCEBBD',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.55)',
  mapGround: '#2B2624',
};

export const COLORS = { light, dark };
export type Scheme = keyof typeof COLORS;

/** Each carries `onBrand` text at 4.5:1 or better. */
export const GAME_COLORS: Record<Scheme, Record<GameId, string>> = {
  light: {
    euromillions: '#1F4690',
    totoloto: '#0B6B6B',
    milhao: '#7D5A0C',
    joker: '#6B2A63',
    totobola: '#2B6A30',
  },
  dark: {
    euromillions: '#3A68C2',
    totoloto: '#0F7F7F',
    milhao: '#8F6810',
    joker: '#96458C',
    totobola: '#357F3B',
  },
};
