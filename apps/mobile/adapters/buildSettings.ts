import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraSchema = z.object({ apiUrl: z.string(), platformsWithMapsKey: z.array(z.string()) });

/** What `app.config.ts` recorded when this app was built. */
export function readBuildSettings(): { apiUrl: string; hasMapsKey: boolean } {
  const { apiUrl, platformsWithMapsKey } = extraSchema.parse(Constants.expoConfig?.extra);
  return { apiUrl, hasMapsKey: platformsWithMapsKey.includes(Platform.OS) };
}
