export type { ColorRole } from './colors';
export { radius, space, TOUCH_TARGET } from './metrics';
export { CurrentTheme, makeTheme, themedStyles, useTheme } from './theme';
export { FONTS, TEXT_SIZE_SCALES, TYPE_SCALE, type TextVariant } from './type';
