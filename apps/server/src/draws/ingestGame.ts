import type { Database } from '../database/connect';
import type { RunOutcome } from '../jobs/recordRun';
import { Refusal } from '../Refusal';

import { highestNumberFirst } from './drawNumber';
import type { FeedItem } from './operator/readFeed';
import type { ListedDraw, ResultPage } from './operator/readResultPage';
import type { Source } from './operator/sources';
import type { Operator } from './operator/visitOperator';
import { publishDraws } from './publishing/publishDraws';
import { addToTally, describeTally, emptyTally } from './publishing/tally';
import { listStored, type StoredDraw } from './standing';
import type { ValidDraw } from './validation/validateDraw';
import { keysDisagree, keyText } from './validation/validateKey';

/** The page lists 30. Should it ever list thousands, they are fetched over many runs. */
const MOST_PAST_DRAWS = 120;

/** The listed draws that are worth a request, newest first. */
function pastDrawsToRead(newestPage: ResultPage, stored: StoredDraw[]): ListedDraw[] {
  const settled = new Set(stored.filter((draw) => draw.hasPrizes).map((draw) => draw.drawNumber));
  const past = newestPage.listed
    .filter(({ drawNumber }) => drawNumber !== newestPage.drawNumber)
    .sort((a, b) => highestNumberFirst(a.drawNumber, b.drawNumber));
  // A draw that has just left the front page is read once more, for a late correction.
  const isNewestNew = !stored.some(({ drawNumber }) => drawNumber === newestPage.drawNumber);
  return past
    .filter(({ drawNumber }, index) => !settled.has(drawNumber) || (isNewestNew && index === 0))
    .slice(0, MOST_PAST_DRAWS);
}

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
  const problems: string[] = [];

  async function take(drawNumber: string, page: ResultPage | Promise<ResultPage>): Promise<void> {
    try {
      const { draw, prizeProblem } = (await page).readDraw(new Date());
      requireFeedToAgree(draw, feed);
      addToTally(tally, await publishDraws(db, [draw], new Date()));
      if (prizeProblem) problems.push(`${drawNumber}: prizes not read, because ${prizeProblem}`);
    } catch (error) {
      // Anything else is the database failing, and then more requests would be in vain.
      if (!(error instanceof Refusal)) throw error;
      problems.push(`${drawNumber}: ${error.message}`);
    }
  }

  const stored = await listStored(db, source.game);
  const newestPage = await operator.newestPage(source);
  await take(newestPage.drawNumber, newestPage);
  for (const listed of pastDrawsToRead(newestPage, stored)) {
    await take(listed.drawNumber, operator.listedPage(source, listed));
  }
  return { ok: problems.length === 0, summary: [describeTally(tally), ...problems].join('\n') };
}
