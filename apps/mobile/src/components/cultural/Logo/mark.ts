/** The geometry that the logo, the map's pins and the app icons share. */
export const MARK = {
  viewBox: '0 0 100 100',
  pin: 'M50 97C38 82 15 61 15 38a35 35 0 0 1 70 0c0 23-23 44-35 59z',
  ball: { cx: 50, cy: 38, r: 22 },
  seven: { d: 'M42 28h17L47 50', strokeWidth: 5.5 },
} as const;
