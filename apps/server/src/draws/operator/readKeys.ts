import type { DrawnKey } from '@sorte-perto/domain/draw';

import { Refusal } from '../../Refusal';

import { isWhole, textOf, type Page } from './markup';

export type PageKey = DrawnKey & { matches?: string[] };

const words = (text: string): string[] => text.match(/\S+/g) ?? [];

/** `7 15 16 22 35 + 4 6` */
export function ballsFromText(text: string): DrawnKey {
  const [numbers = '', ...extras] = text.split('+');
  return { numbers: words(numbers), extras: words(extras.join('+')) };
}

/** `PTM 09893` */
export const codeFromText = (text: string): DrawnKey => ({ numbers: [text], extras: [] });

/** `12211122X12X1 2` */
export const signsFromText = (text: string): DrawnKey => ({
  numbers: [...words(text).join('')],
  extras: [],
});

function keyCell(page: Page, selector: string): string {
  const cell = page.root().find(selector).first();
  if (cell.length === 0) throw new Refusal('the page has no key');
  if (!isWhole(cell)) throw new Refusal('the page is cut short in its key');
  return textOf(cell);
}

/** The first cell has the balls in rising order, the second as they were drawn. */
export const readBalls = (page: Page): PageKey =>
  ballsFromText(keyCell(page, 'div.betMiddle.twocol.regPad li'));

export const readCode = (page: Page): PageKey => codeFromText(keyCell(page, '#code_m1'));
