import { pushMessageSchema, subscriptionSchema, tagsSchema } from '@sorte-perto/domain/push';
import { z } from 'zod';

import { errorSchema } from '../api/errors';

const asSubscriber = {
  security: [{ subscriptionId: [] }],
  headers: z.object({
    authorization: z
      .string('is required')
      .regex(/^Bearer \S+$/i, 'must be "Bearer" and a subscription id'),
  }),
};

const done = { 204: z.undefined().describe('Done'), default: errorSchema };
const unknownId = { 404: errorSchema.describe('The subscription is unknown; make another') };

export const subscribeSchema = {
  operationId: 'subscribe',
  summary: 'Subscribe to the draws published from now on',
  body: tagsSchema,
  response: { 201: subscriptionSchema.describe('The secret id'), default: errorSchema },
};

export const retagSchema = {
  operationId: 'updateTags',
  summary: 'Replace the tags',
  ...asSubscriber,
  body: tagsSchema,
  response: { ...done, ...unknownId },
};

export const unsubscribeSchema = {
  operationId: 'unsubscribe',
  summary: 'Delete the subscription, if it still exists',
  ...asSubscriber,
  response: done,
};

export const collectSchema = {
  operationId: 'collectMessages',
  summary: 'The messages that have not been acknowledged',
  ...asSubscriber,
  response: {
    200: pushMessageSchema.array().describe('Oldest first'),
    ...unknownId,
    default: errorSchema,
  },
};

export const acknowledgeSchema = {
  operationId: 'acknowledgeMessages',
  summary: 'Acknowledge a message and all before it',
  ...asSubscriber,
  querystring: z.object({ upTo: z.coerce.number().int().positive().describe('A message id') }),
  response: { ...done, ...unknownId },
};
