import { z } from 'zod';

import { Refusal } from './Refusal';

const commaList = (text: string): string[] =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const TRUST_PROXY_RULE = "must be true, false or the proxies' addresses, such as 10.0.0.0/8";
const namedRange = z.enum(['loopback', 'linklocal', 'uniquelocal']);
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), namedRange]);
const proxyListSchema = z.string().transform(commaList).pipe(proxySchema.array());

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgres://user:password@localhost/sorte_perto')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  RESULTS_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .default('https://www.jogossantacasa.pt'),
  RETAILERS_SOURCE: z.string().optional(),
  RETAILERS_FORM: z.string().optional(),
  POSTCODES_SOURCE: z.string().optional(),
  // Mobile carriers put many players behind one address.
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(6000),
  MAX_SOCKETS: z.coerce.number('must be a number').int().positive().default(20_000),
  TRUST_PROXY: z
    .union(
      [z.stringbool({ truthy: ['true'], falsy: ['false'] }), proxyListSchema],
      TRUST_PROXY_RULE,
    )
    .default(false),
  CORS_ORIGINS: z.string().transform(commaList).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Refusal(`Check the settings. ${problems.join('; ')}`);
}
