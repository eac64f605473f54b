import { z } from 'zod';

import { gameIdSchema } from './draw';

export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  notifyGames: z.array(gameIdSchema),
  onboardingDone: z.boolean(),
  pushSubscriptionId: z.string().nullable(),
  theme: z.enum(THEME_CHOICES),
  textSize: z.enum(TEXT_SIZES),
  drawNightReminder: z.boolean(),
  /** Android does not tell a refusal from a question that was never asked. */
  refusedPermissions: z.array(z.enum(['location', 'notifications'])),
  /** Games switched off since the server last heard; their waiting messages must be dropped. */
  unreportedOptOuts: z.array(gameIdSchema),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** In UTF-16 units, as text fields count. */
export const NOTE_LIMIT = 200;

/** Cuts at the limit without leaving half an emoji. */
export const limitNote = (text: string): string =>
  text.slice(0, NOTE_LIMIT).replace(/[\ud800-\udbff]$/, '');

export const favouriteSchema = z.object({
  retailerId: z.string(),
  note: z.string().max(NOTE_LIMIT),
  /** Kept so that a shop that is no longer listed can still be named. */
  name: z.string(),
  locality: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Favourite = z.infer<typeof favouriteSchema>;
