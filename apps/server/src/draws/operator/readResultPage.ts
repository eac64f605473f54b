import type { Day } from '@sorte-perto/domain/days';
import { GAMES, type GameId } from '@sorte-perto/domain/games';
import { z } from 'zod';

import { describeError } from '../../describeError';
import type { Reply } from '../../http/politeClient';
import { Refusal } from '../../Refusal';
import { findDrawNumber } from '../drawNumber';
import { quoted } from '../quoted';
import { validateDraw, type ValidDraw } from '../validation/validateDraw';

import { isCutShort, isWhole, loadPage, textOf, type Page } from './markup';
import { readForecast, readPrizeTable } from './readPrizeTable';
import type { Source } from './sources';

export interface ListedDraw {
  drawNumber: string;
  /** What to post to get that draw. */
  value: string;
}

export interface Reading {
  draw: ValidDraw;
  /** Why the draw has no prizes although its page may have. */
  prizeProblem?: string;
}

export interface ResultPage {
  drawNumber: string;
  listed: ListedDraw[];
  /** Apart from the rest, so that a page whose own draw is refused still gives its list. */
  readDraw: (now: Date) => Reading;
}

function readDate(heading: string): Day {
  const [, written = ''] = /Data\D*(\S*)/i.exec(heading) ?? [];
  const day = written
    .split('/')
    .reverse()
    .map((part) => part.padStart(2, '0'))
    .join('-');
  if (z.iso.date().safeParse(day).success) return day;
  throw new Refusal(`${quoted(written)} is not a real date like 16/10/2026`);
}

function readListed(game: GameId, page: Page): ListedDraw[] {
  const options = page('select[name=selectContest] option').toArray();
  return options.flatMap((option) => {
    const drawNumber = findDrawNumber(game, textOf(page(option)));
    const { value } = option.attribs;
    return drawNumber && value ? { drawNumber, value } : [];
  });
}

export function readResultPage(source: Source, reply: Reply): ResultPage {
  const { game } = source;
  const page = loadPage(reply);
  const heading = page('span.dataInfo').first();
  const drawNumber = isWhole(heading) && findDrawNumber(game, textOf(heading));
  if (!drawNumber) throw new Refusal('the page has no result in it');

  function readDraw(now: Date): Reading {
    const drawDate = readDate(textOf(heading));
    const pending = validateDraw({ game, drawNumber, drawDate, ...source.readKey(page) }, now);
    try {
      const prizes = readPrizeTable(source, page, pending);
      const nextJackpot = readForecast(page);
      // A pending draw is read again, which also recovers a forecast that the cut took.
      const lacksSomething = prizes.length === 0 || (GAMES[game].rollsOver && !nextJackpot);
      if (lacksSomething && isCutShort(page)) throw new Refusal('the page is cut short');
      return { draw: validateDraw({ ...pending, prizes, nextJackpot }, now) };
    } catch (error) {
      return { draw: pending, prizeProblem: describeError(error) };
    }
  }

  return { drawNumber, listed: readListed(game, page), readDraw };
}
