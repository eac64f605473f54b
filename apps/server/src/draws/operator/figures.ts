import { Refusal } from '../../Refusal';
import { quoted } from '../quoted';

const WHOLE_NUMBER = String.raw`(?:\d{1,3}(?:[. ]\d{3})+|\d+)`;
const COUNT = new RegExp(`^${WHOLE_NUMBER}$`);
const EUROS = new RegExp(`^${WHOLE_NUMBER}(?:,\\d\\d)?$`);

/** `(1)`, `(2)` and `*` point to notes and have no fixed meaning. */
export const withoutMarks = (cell: string): string => cell.replace(/\(\w\)|\*/g, '').trim();

export const hasFigure = (cell: string): boolean => /\d/.test(withoutMarks(cell));

const toNumber = (figure: string): number => Number(figure.replace(/[. ]/g, '').replace(',', '.'));

/** `1.084.418` */
export function readCount(cell: string): number {
  const figure = withoutMarks(cell);
  if (!COUNT.test(figure)) throw new Refusal(`${quoted(cell)} is not a number of winners`);
  return toNumber(figure);
}

/** `€ 154.533,08` */
export function readEuros(cell: string): number {
  const figure = withoutMarks(cell).replace(/^€ ?| ?€$/, '');
  if (!EUROS.test(figure)) throw new Refusal(`${quoted(cell)} is not an amount`);
  return toNumber(figure);
}
