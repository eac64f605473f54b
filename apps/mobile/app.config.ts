import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { readBuildEnvironment } from './native/buildEnvironment';
import { PRIVACY_MANIFEST } from './native/privacyManifest';
import { usageTexts } from './native/usageTexts';
import { version } from './package.json';
import { COLORS } from './src/theme/colors';

/** Added by Expo's template or by a library. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const settings = readBuildEnvironment(process.env);
const isRelease = settings.APP_VARIANT === 'release';
// Only checked settings get the identifier that the stores accept.
const identifier = isRelease ? 'pt.sorteperto.app' : 'pt.sorteperto.app.dev';
const mapsKeys = {
  android: settings.ANDROID_GOOGLE_MAPS_API_KEY,
  ios: settings.IOS_GOOGLE_MAPS_API_KEY,
};
const platforms = ['android', 'ios'] satisfies ExpoConfig['platforms'];

const config: ExpoConfig = {
  name: isRelease ? 'Sorte Perto' : 'Sorte Perto Dev',
  slug: 'sorteperto',
  scheme: 'sorteperto',
  version,
  platforms,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.brand,
  icon: './assets/icon.png',
  locales: {
    'pt-PT': { ios: usageTexts('pt', isRelease) },
    en: { ios: usageTexts('en', isRelease) },
  },
  android: {
    package: identifier,
    versionCode: Number(settings.BUILD_NUMBER),
    allowBackup: true,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.light.brand,
    },
  },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: settings.BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...usageTexts('en', isRelease),
      NSAppTransportSecurity: { NSAllowsLocalNetworking: !isRelease },
      // Favourites, notes and keys exist nowhere else.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  plugins: [
    // The first plugin listed has the last word on a native file.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withLinkQueries.ts',
    './plugins/withStorageSize.ts',
    ['expo-router', { sitemap: false }],
    'expo-location',
    'expo-background-task',
    ['expo-localization', { supportsRTL: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: !isRelease } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.brand }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios },
    ],
  ],
  extra: {
    apiUrl: settings.EXPO_PUBLIC_API_URL,
    platformsWithMapsKey: platforms.filter((platform) => mapsKeys[platform]),
  },
};

export default config;
