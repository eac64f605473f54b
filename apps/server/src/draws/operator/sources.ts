import type { DrawnKey } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';

import type { Page } from './markup';
import {
  ballsFromText,
  codeFromText,
  readBalls,
  readCode,
  signsFromText,
  type PageKey,
} from './readKeys';
import { readMatches } from './readMatches';

/** How the operator publishes one game. */
export interface Source {
  game: GameId;
  /** The last part of the page's address. */
  pageName: string;
  readKey: (page: Page) => PageKey;
  /** Whether prize rows count Portugal's winners before the total. */
  countsPortugal?: true;
  /** Loose where an accent may be damaged. It must not match Totobola Extra. */
  feedTitle: RegExp;
  readFeedKey: (text: string) => DrawnKey;
}

export const SOURCES: readonly Source[] = [
  {
    game: 'euromillions',
    pageName: 'euroMilhoes',
    readKey: readBalls,
    countsPortugal: true,
    feedTitle: /^Euromilh\S{1,3}es$/i,
    readFeedKey: ballsFromText,
  },
  {
    game: 'totoloto',
    pageName: 'totolotoNew',
    readKey: readBalls,
    feedTitle: /^Totoloto$/i,
    readFeedKey: ballsFromText,
  },
  {
    game: 'milhao',
    pageName: 'm1lhao',
    readKey: readCode,
    feedTitle: /^M1lh\S{1,3}o$/i,
    readFeedKey: codeFromText,
  },
  {
    game: 'totobola',
    pageName: 'bolaNormal',
    readKey: readMatches,
    feedTitle: /^Totobola$/i,
    readFeedKey: signsFromText,
  },
];
