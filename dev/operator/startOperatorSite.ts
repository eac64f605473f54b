import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { newestFirst } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';

import { madeUpDraws, type MadeUpDraw } from './madeUpDraws';
import { contestValue, resultPage } from './resultPage';
import { resultsFeed } from './resultsFeed';
import { SITE_GAMES } from './wording';

const LISTED_DRAWS = 30;

interface SiteRequest {
  subject: GameId | 'feed';
  /** Only when a listed draw was asked for. */
  drawNumber?: string;
}

/** Gives the text to serve in place of `body`, or a status to fail with. */
type Fault = (body: string, request: SiteRequest) => string | number | Promise<string | number>;

export interface OperatorSite {
  url: string;
  /** What the site shows. While it is unset: the made-up draws up to the present moment. */
  draws?: MadeUpDraw[];
  fault?: Fault;
  requests: SiteRequest[];
  close: () => Promise<void>;
}

let madeUp = { hour: '', draws: [] as MadeUpDraw[] };

/** Draws appear on the hour, so a year of them need not be made up for every request. */
function drawsUpToNow(): MadeUpDraw[] {
  const now = new Date();
  const hour = now.toISOString().slice(0, 13);
  if (madeUp.hour !== hour) madeUp = { hour, draws: madeUpDraws(now) };
  return madeUp.draws;
}

function route(path: string, form: string, draws: MadeUpDraw[]): [SiteRequest, string] {
  if (path === '/web/SCRss/rssFeedCartRes') return [{ subject: 'feed' }, resultsFeed(draws)];

  const subject = SITE_GAMES.find(({ page }) => path === `/web/SCCartazResult/${page}`)?.game;
  if (!subject) throw new Error(`No page at ${path}`);
  const listed = draws
    .filter(({ game }) => game === subject)
    .sort(newestFirst)
    .slice(0, LISTED_DRAWS);
  const contest = new URLSearchParams(form).get('selectContest');
  const asked = listed.find((draw) => contestValue(draw) === contest);
  // Like the real site, it answers a value that it does not list with another draw.
  const shown = asked ?? listed[0];
  const body = shown ? resultPage(shown, listed) : '<html><body>Sem resultados</body></html>';
  return [{ subject, drawNumber: asked?.drawNumber }, body];
}

/** A stand-in for the operator's four result pages and its feed, on this machine only. */
export async function startOperatorSite({
  port = 0,
  draws,
}: { port?: number; draws?: MadeUpDraw[] } = {}): Promise<OperatorSite> {
  async function answer(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const form = await text(incoming);
    const [request, body] = route(incoming.url ?? '', form, site.draws ?? drawsUpToNow());
    site.requests.push(request);
    const reply = (await site.fault?.(body, request)) ?? body;
    if (typeof reply === 'number') return void response.writeHead(reply).end();
    const type = request.subject === 'feed' ? 'text/xml' : 'text/html';
    response.setHeader('Content-Type', `${type}; charset=ISO-8859-1`).end(reply, 'latin1');
  }

  const server = createServer((incoming, response) => {
    // The real site answers a wrong path with 500 too.
    answer(incoming, response).catch((error) => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const site: OperatorSite = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    draws,
    requests: [],
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return site;
}
