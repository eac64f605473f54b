import { PUSH_PATHS } from '@sorte-perto/domain/push';
import type { FastifyReply } from 'fastify';

import type { App } from '../api/createApp';
import { sendPacked } from '../api/packedJson';
import type { CommandContext } from '../runCommand';

import { createCollector } from './createCollector';
import {
  acknowledgeSchema,
  collectSchema,
  retagSchema,
  subscribeSchema,
  unsubscribeSchema,
} from './routeSchemas';
import { bearerKey } from './subscriptionKey';
import {
  acknowledge,
  createSubscription,
  deleteSubscription,
  retagSubscription,
} from './subscriptions';

/** A phone subscribes once and its row stays a year, so this gets a part of the rate limit. */
const SUBSCRIBING_SHARE = 0.1;

const answerUnknown = (reply: FastifyReply): FastifyReply =>
  reply.code(404).send({ message: 'There is no such subscription.' });

export function addPushRoutes(app: App, { settings, db }: CommandContext): void {
  const collect = createCollector(db);
  const rateLimit = { max: Math.ceil(settings.RATE_LIMIT_PER_MINUTE * SUBSCRIBING_SHARE) };

  app.post(
    PUSH_PATHS.subscriptions,
    { schema: subscribeSchema, config: { rateLimit } },
    async ({ body }, reply) =>
      reply.code(201).send({ id: await createSubscription(db, body.tags) }),
  );

  app.put(PUSH_PATHS.subscription, { schema: retagSchema }, async ({ headers, body }, reply) => {
    const exists = await retagSubscription(db, bearerKey(headers), body.tags);
    return exists ? reply.code(204).send() : answerUnknown(reply);
  });

  app.delete(PUSH_PATHS.subscription, { schema: unsubscribeSchema }, async ({ headers }, reply) => {
    await deleteSubscription(db, bearerKey(headers));
    return reply.code(204).send();
  });

  app.get(PUSH_PATHS.messages, { schema: collectSchema }, async ({ headers }, reply) => {
    const messages = await collect(bearerKey(headers));
    return messages ? sendPacked(reply, messages) : answerUnknown(reply);
  });

  app.delete(PUSH_PATHS.messages, { schema: acknowledgeSchema }, async (request, reply) => {
    const exists = await acknowledge(db, bearerKey(request.headers), request.query.upTo);
    return exists ? reply.code(204).send() : answerUnknown(reply);
  });
}
