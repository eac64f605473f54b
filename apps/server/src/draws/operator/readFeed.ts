import type { DrawnKey } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import { load, loadBuffer } from 'cheerio';

import type { Reply } from '../../http/politeClient';
import { Refusal } from '../../Refusal';
import { findDrawNumber } from '../drawNumber';
import { validateKey } from '../validation/validateKey';

import { encodingOf, textOf } from './markup';
import { SOURCES, type Source } from './sources';

/** What the feed says of a game's newest draw. */
export interface FeedItem {
  game: GameId;
  drawNumber: string;
  /** Null when it is not a possible key, and so no witness against a page. */
  key: DrawnKey | null;
}

function possibleKey({ game, readFeedKey }: Source, text: string): DrawnKey | null {
  try {
    return validateKey(game, readFeedKey(text));
  } catch {
    return null;
  }
}

export function readFeed(reply: Reply): FeedItem[] {
  // A key that lost its last digit would hold a good draw back.
  if (!reply.bytes.includes('</rss>')) throw new Refusal('the reply is not a whole feed');

  const feed = loadBuffer(reply.bytes, { encoding: encodingOf(reply), xml: true });
  const items = feed('item').toArray();
  return SOURCES.flatMap((source) => {
    const item = items.find((one) => source.feedTitle.test(textOf(feed(one).children('title'))));
    // `<b>Sorteio nº 083/2026</b>: 7 15 16 22 35 + 4 6`
    const description = textOf(load(feed(item).children('description').text())('body'));
    const [heading = '', keyText = ''] = description.split(':');
    const drawNumber = findDrawNumber(source.game, heading);
    return drawNumber ? { game: source.game, drawNumber, key: possibleKey(source, keyText) } : [];
  });
}
