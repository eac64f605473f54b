import { z } from 'zod';

/** Reaches `npm run dev` from the iOS simulator, or from Android through `adb reverse`. */
const LOCAL_API_URL = 'http://localhost:3000';

const developmentSchema = z.object({
  APP_VARIANT: z.literal('development'),
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .default(LOCAL_API_URL),
  ANDROID_GOOGLE_MAPS_API_KEY: z.string().optional(),
  IOS_GOOGLE_MAPS_API_KEY: z.string().optional(),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above zero')
    .default('1'),
});

const releaseSchema = developmentSchema.extend({
  APP_VARIANT: z.literal('release'),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'must be an https address' }),
  ANDROID_GOOGLE_MAPS_API_KEY: z.string('is not set'),
  IOS_GOOGLE_MAPS_API_KEY: z.string('is not set'),
});

const environmentSchema = z.discriminatedUnion('APP_VARIANT', [developmentSchema, releaseSchema], {
  error: 'must be development or release',
});

export function readBuildEnvironment(
  environment: Record<string, string | undefined>,
): z.infer<typeof environmentSchema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  // Gradle and Xcode bundle a release in production mode, so it is checked even when not named.
  given.APP_VARIANT ??= given.NODE_ENV === 'production' ? 'release' : 'development';
  const { data, error } = environmentSchema.safeParse(given);
  if (data) return data;
  throw new Error(
    [
      `The settings do not allow a ${given.APP_VARIANT} build:`,
      ...error.issues.map(({ path, message }) => `- ${path.join()} ${message}`),
      'Set them in apps/mobile/.env (see .env.example). APP_VARIANT=development needs none.',
    ].join('\n'),
  );
}
