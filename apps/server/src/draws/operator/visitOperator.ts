import { createPoliteClient, type PoliteClientOptions } from '../../http/politeClient';
import { Refusal } from '../../Refusal';

import { readFeed, type FeedItem } from './readFeed';
import { readResultPage, type ListedDraw, type ResultPage } from './readResultPage';
import type { Source } from './sources';

/** A real page has 37 kB. */
const MAX_REPLY_BYTES = 512 * 1024;
/** Results wait for the feed, which is only a second witness. */
const FEED_TIMEOUT_MS = 5000;

export interface Operator {
  feed: () => Promise<FeedItem[]>;
  newestPage: (source: Source) => Promise<ResultPage>;
  listedPage: (source: Source, listed: ListedDraw) => Promise<ResultPage>;
}

export function visitOperator(resultsUrl: string, patience: PoliteClientOptions): Operator {
  const limits = { maxBytes: MAX_REPLY_BYTES, ...patience };
  const pages = createPoliteClient(limits);
  const feeds = createPoliteClient({ timeoutMs: FEED_TIMEOUT_MS, ...limits });
  const origin = resultsUrl.replace(/\/$/, '');
  const pageUrl = ({ pageName }: Source): string => `${origin}/web/SCCartazResult/${pageName}`;

  return {
    feed: async () => readFeed(await feeds.get(`${origin}/web/SCRss/rssFeedCartRes`)),
    newestPage: async (source) => readResultPage(source, await pages.get(pageUrl(source))),
    async listedPage(source, { drawNumber, value }) {
      const reply = await pages.post(pageUrl(source), { selectContest: value });
      const page = readResultPage(source, reply);
      if (page.drawNumber === drawNumber) return page;
      throw new Refusal(`the site answered with draw ${page.drawNumber} instead`);
    },
  };
}
