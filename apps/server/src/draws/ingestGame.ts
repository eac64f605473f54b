import type { Database } from '../database/connect';
import { countRunsSince, type RunOutcome } from '../jobs/recordRun';
import { Refusal } from '../Refusal';

import type { FeedItem } from './operator/readFeed';
import type { ResultPage } from './operator/readResultPage';
import type { Source } from './operator/sources';
import type { Operator } from './operator/visitOperator';
import { planPastDraws } from './planPastDraws';
import { publishDraws } from './publishing/publishDraws';
import { addToTally, describeTally, emptyTally } from './publishing/tally';
import { drawJobName, listStored } from './standing';
import type { ValidDraw } from './validation/validateDraw';
import { keysDisagree, keyText } from './validation/validateKey';

/** Thirty pages that hang would keep the next game's newest draw waiting for ten minutes. */
const PAST_DRAWS_MS = 2 * 60_000;

function requireFeedToAgree(draw: ValidDraw, feed: FeedItem[]): void {
  const item = feed.find(
    ({ game, drawNumber }) => game === draw.game && drawNumber === draw.drawNumber,
  );
  if (item?.key && keysDisagree(item.key, draw)) {
    throw new Refusal(
      `held back, as the page has ${keyText(draw)} and the feed ${keyText(item.key)}`,
    );
  }
}

/** Each draw is published as soon as it is read, and one that fails does not stop the next. */
export async function ingestGame(
  db: Database,
  operator: Operator,
  source: Source,
  feed: FeedItem[],
): Promise<RunOutcome> {
  const tally = emptyTally();

  /** Returns what went wrong, if anything. */
  async function take(name: string, page: ResultPage | Promise<ResultPage>): Promise<string[]> {
    try {
      const { draw, prizeProblem } = (await page).readDraw(new Date());
      requireFeedToAgree(draw, feed);
      addToTally(tally, await publishDraws(db, [draw], new Date()));
      return prizeProblem ? [`${name}: prizes not read, because ${prizeProblem}`] : [];
    } catch (error) {
      // Anything else is the database failing, and then more requests would be in vain.
      if (!(error instanceof Refusal)) throw error;
      return [`${name}: ${error.message}`];
    }
  }

  const newestPage = await operator.newestPage(source);
  const problems = await take(newestPage.drawNumber, newestPage);

  // Counted from the newest draw, so that the one it pushed off the front page goes first.
  const stored = await listStored(db, source.game);
  const since = stored[0]?.publishedAt ?? new Date();
  const turn = await countRunsSince(db, drawJobName(source.game), since);
  const { wanted, recheck } = planPastDraws(newestPage, stored, turn);

  const deadline = Date.now() + PAST_DRAWS_MS;
  for (const listed of wanted) {
    if (Date.now() > deadline) {
      problems.push(`${listed.drawNumber} and older: left for the next run, as the site is slow`);
      break;
    }
    problems.push(...(await take(listed.drawNumber, operator.listedPage(source, listed))));
  }

  // Players lack nothing when this fails, so it does not fail the run.
  const notes = recheck
    ? await take(`recheck of ${recheck.drawNumber}`, operator.listedPage(source, recheck))
    : [];
  const summary = [describeTally(tally), ...problems, ...notes].join('\n');
  return { ok: problems.length === 0, summary };
}
