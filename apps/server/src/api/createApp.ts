import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { DATASET_HEADER, TOTAL_COUNT_HEADER } from '@sorte-perto/domain/sync';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';

import type { Settings } from '../settings';

import { answerError } from './errors';
import { trustedProxies } from './trustedProxies';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The largest body is a list of every game. */
const BODY_LIMIT_BYTES = 1024;
/** A phone has given up by then. */
const RECEIVE_TIMEOUT_MS = 15_000;
const PREFLIGHT_LIFE_SECONDS = 7200;

/** Made once: Fastify's plugin does it for each request, at a tenth of a cached reply's cost. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  // These concern only HTML pages, and most replies are little more than their headers.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Fastify with what every route shares. Its logger stays off, as it records players' addresses. */
export async function createApp(settings: Settings): Promise<App> {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies(settings),
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('preClose', async () => {
    // Or a connection that is busy now would idle for a minute after its reply, and delay the stop.
    app.server.keepAliveTimeout = 1;
  });

  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['date', 'link', 'retry-after', DATASET_HEADER, TOTAL_COUNT_HEADER],
    maxAge: PREFLIGHT_LIFE_SECONDS,
  });
  await app.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });

  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (_request, reply) =>
    reply.code(404).send({ message: 'There is no such route.' }),
  );
  return app;
}
