import type { Point } from '@sorte-perto/domain/distance';

/** "-9.1393", "9,1393 W" or 9°8'21.5"O. */
const ANGLE =
  /^([NSEWO+-]?) ?([\d.]+) ?(?:[°º] ?(?:([\d.]+) ?['′’] ?(?:([\d.]+) ?(?:["″”]|'')?)?)?)? ?([NSEWO]?)$/i;

/** A spreadsheet's other ways to show -9.14: −9.14, (9.14) and 9.14-. */
const NEGATIVE = /^(?:[−–](.+)|\((.+)\)|(.+)-)$/;

function readDegrees(written: string): number {
  const text = written.trim().replace(',', '.').replace(NEGATIVE, '-$1$2$3');
  const decimal = Number(text);
  if (!Number.isNaN(decimal)) return decimal;
  const [, before = '', degrees, minutes = 0, seconds = 0, after = ''] = ANGLE.exec(text) ?? [];
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SWO-]/i.test(before + after) ? -size : size;
}

/** Nothing for blanks, zeros and text that is not a position on Earth. */
export function readPoint(latitude = '', longitude = ''): Point | undefined {
  const lat = readDegrees(latitude);
  const lng = readDegrees(longitude);
  return lat && lng && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** Splits "38.71,-9.14", "38,71; -9,14" or 38°42'N 9°8'W. */
export const splitCoordinates = (text: string): string[] =>
  text.split(/ ?; ?|, |[, ](?=[−–-])|(?<=.N) /i);
