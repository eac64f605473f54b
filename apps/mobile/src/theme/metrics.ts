export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, page: 20 } as const;

export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;
