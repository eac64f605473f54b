import type { GameId } from '@sorte-perto/domain/games';

import { describeError } from '../describeError';
import type { PoliteClientOptions } from '../http/politeClient';
import { recordRun, type RunOutcome } from '../jobs/recordRun';
import { Refusal } from '../Refusal';
import type { CommandContext } from '../runCommand';

import { ingestGame } from './ingestGame';
import type { FeedItem } from './operator/readFeed';
import { SOURCES, type Source } from './operator/sources';
import { visitOperator } from './operator/visitOperator';
import { drawJobName, LIVE_GAMES, rememberFeed } from './standing';

export interface GameOutcome extends RunOutcome {
  game: GameId;
}

export interface IngestReport {
  ok: boolean;
  games: GameOutcome[];
}

function sourceOf(game: GameId): Source {
  const source = SOURCES.find((one) => one.game === game);
  if (source) return source;
  throw new Refusal(`The operator has no page for ${game}. Load its draws with "import draws".`);
}

/** One run of the results job. Each game's run is recorded, and fails or succeeds by itself. */
export async function ingestDraws(
  { db, settings }: CommandContext,
  games: readonly GameId[] = LIVE_GAMES,
  patience: PoliteClientOptions = {},
): Promise<IngestReport> {
  const sources = games.map(sourceOf);
  const operator = visitOperator(settings.RESULTS_URL, patience);

  let feedNote = '';
  const feed = await operator.feed().catch((error: unknown): FeedItem[] => {
    feedNote = `\nnot checked against the feed: ${describeError(error)}`;
    return [];
  });
  await rememberFeed(db, feed, new Date());

  const outcomes: GameOutcome[] = [];
  for (const source of sources) {
    const { game } = source;
    const outcome = await recordRun(db, drawJobName(game), async () => {
      const { ok, summary } = await ingestGame(db, operator, source, feed);
      return { ok, summary: summary + feedNote };
    }).catch((error: unknown) => ({ ok: false, summary: describeError(error) }));
    outcomes.push({ game, ...outcome });
  }
  return { ok: outcomes.every(({ ok }) => ok), games: outcomes };
}
