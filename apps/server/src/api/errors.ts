import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { describeError } from '../describeError';

export const errorSchema = z.object({ message: z.string() }).describe('What went wrong');

/** Tells the caller of its own mistakes, and only the log of ours. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  console.error(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
  return reply.code(500).send({ message: 'The server could not answer. Try again later.' });
}
