import { PUSH_PATHS } from '@sorte-perto/domain/push';
import { DATASET_HEADER, TOTAL_COUNT_HEADER } from '@sorte-perto/domain/sync';

import { AREAS, CAFE, OLD_DRAW } from './records';

/** The server, as an axios adapter. */
export function createApi() {
  const draws = [OLD_DRAW];
  let messages = [];

  const changes = (records, since, toBody = (changed) => changed) => {
    const changed = records.filter(({ updatedAt }) => updatedAt > (since ?? ''));
    const headers = {
      date: new Date().toUTCString(),
      [DATASET_HEADER]: 'first',
      [TOTAL_COUNT_HEADER]: changed.length,
    };
    return { data: toBody(changed), headers };
  };
  const routes = {
    'get /sync/draws': ({ since }) => changes(draws, since),
    'get /sync/retailers': ({ since }) =>
      changes([CAFE], since, (retailers) => ({ retailers, ...AREAS })),
    [`post ${PUSH_PATHS.subscriptions}`]: () => ({ status: 201, data: { id: 'secret' } }),
    [`put ${PUSH_PATHS.subscription}`]: () => ({ status: 204 }),
    [`get ${PUSH_PATHS.messages}`]: () => ({ data: messages }),
    [`delete ${PUSH_PATHS.messages}`]({ upTo }) {
      messages = messages.filter(({ id }) => id > upTo);
      return { status: 204 };
    },
  };

  const api = {
    /** Matches the requests that get lost, as `method path`. */
    failing: null,
    publish(draw) {
      messages.push({ id: draws.push(draw), draw });
    },
    async adapter({ method, url, params }) {
      const request = `${method} ${url}`;
      if (api.failing?.test(request)) throw new Error('Network Error');
      return { status: 200, ...routes[request](params) };
    },
  };
  return api;
}
