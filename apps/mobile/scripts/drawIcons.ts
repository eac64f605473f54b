import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { MARK } from '../src/components/cultural/Logo/mark';
import { COLORS } from '../src/theme/colors';

interface Icon {
  art: string;
  /** Of the image's side that the mark takes. */
  share: number;
  pixels?: number;
  background?: string;
}

const { pin, ball, seven, viewBox } = MARK;
const { brand, onBrand, gold } = COLORS.light;

const drawMark = (inks: Record<'pin' | 'edge' | 'ring' | 'ball' | 'seven', string>): string => `
  <path d="${pin}" fill="${inks.pin}" stroke="${inks.edge}" stroke-width="1.5"/>
  <circle cx="${ball.cx}" cy="${ball.cy}" r="${ball.r}" fill="${inks.ball}"
    stroke="${inks.ring}" stroke-width="4"/>
  <path d="${seven.d}" fill="none" stroke="${inks.seven}" stroke-width="${seven.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const ON_LIGHT = drawMark({ pin: brand, edge: gold, ring: gold, ball: onBrand, seven: brand });
const ON_DARK = drawMark({ pin: gold, edge: gold, ring: brand, ball: onBrand, seven: brand });
/** Android keeps only the transparency of such an icon, so the ball is a hole. */
const SILHOUETTE = `
  <mask id="mark">
    ${drawMark({ pin: 'white', edge: 'none', ring: 'none', ball: 'black', seven: 'white' })}
  </mask>
  <path d="${pin}" fill="white" mask="url(#mark)"/>`;

/** A launcher may crop an adaptive icon to a circle of 66 of its 108 points. */
const ADAPTIVE_SHARE = 0.5;

const ICONS: Record<string, Icon> = {
  icon: { art: ON_DARK, share: 0.74, background: brand },
  'adaptive-icon': { art: ON_DARK, share: ADAPTIVE_SHARE },
  'monochrome-icon': { art: SILHOUETTE, share: ADAPTIVE_SHARE },
  'notification-icon': { art: SILHOUETTE, share: 0.96, pixels: 96 },
  splash: { art: ON_LIGHT, share: 0.9 },
  'splash-dark': { art: ON_DARK, share: 0.9 },
};

function toPng({ art, share, pixels = 1024, background }: Icon): Buffer {
  const side = pixels * share;
  const margin = (pixels - side) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
      <svg x="${margin}" y="${margin}" width="${side}" height="${side}" viewBox="${viewBox}">
        ${art}
      </svg>
    </svg>`;
  return new Resvg(svg, { background }).render().asPng();
}

for (const [name, icon] of Object.entries(ICONS)) {
  writeFileSync(join(__dirname, `../assets/${name}.png`), toPng(icon));
}
