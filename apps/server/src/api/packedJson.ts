import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** A reply's body, ready to send any number of times. */
export interface PackedJson {
  plain: Buffer;
  gzipped: Buffer;
}

const compress = promisify(gzip);

export async function packJson(value: unknown): Promise<PackedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  return { plain, gzipped: await compress(plain) };
}

export function sendPacked(reply: FastifyReply, { plain, gzipped }: PackedJson): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'Origin, Accept-Encoding');
  return negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}
