import type { Preferences } from '@sorte-perto/domain/player';

export const FONTS = {
  serif: 'NotoSerif_700Bold',
  regular: 'PlusJakartaSans_500Medium',
  strong: 'PlusJakartaSans_700Bold',
} as const;

export const TYPE_SCALE = {
  display: { font: FONTS.serif, size: 32, leading: 1.25 },
  title: { font: FONTS.serif, size: 24, leading: 1.3 },
  heading: { font: FONTS.serif, size: 20, leading: 1.35 },
  lead: { font: FONTS.regular, size: 18, leading: 1.4 },
  body: { font: FONTS.regular, size: 16, leading: 1.4 },
  small: { font: FONTS.regular, size: 14, leading: 1.4 },
  caps: { font: FONTS.strong, size: 12, leading: 1.4 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const LARGEST_TEXT_SCALE = 2;

export const TEXT_SIZE_SCALES: Record<Preferences['textSize'], number> = {
  normal: 1,
  large: 1.35,
  largest: LARGEST_TEXT_SCALE,
};
