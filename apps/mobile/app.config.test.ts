import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { readBuildEnvironment } from './native/buildEnvironment';
import { version } from './package.json';

const RELEASE = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  ANDROID_GOOGLE_MAPS_API_KEY: 'android-key',
  IOS_GOOGLE_MAPS_API_KEY: 'ios-key',
  BUILD_NUMBER: '42',
};

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...settings,
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  return { ...ios, ...android, config, manifest, application };
}

const attributes = (name, elements) => elements.map(({ $ }) => $[`android:${name}`]);
const schemesOf = (intents) => intents.flatMap(({ data = [] }) => attributes('scheme', data));
const androidMapsKey = ({ application }) =>
  application['meta-data'].find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'))?.$;

describe('a release', () => {
  let app;
  beforeAll(async () => (app = await introspect(RELEASE)));

  test('has its name, identifiers, version and scheme', () => {
    expect(app.config).toMatchObject({
      name: 'Sorte Perto',
      android: { package: 'pt.sorteperto.app', versionCode: 42 },
      ios: { bundleIdentifier: 'pt.sorteperto.app' },
    });
    expect(app.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Sorte Perto',
      CFBundleShortVersionString: version,
      CFBundleVersion: '42',
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['sorteperto']) }],
    });
    expect(schemesOf(app.application.activity[0]['intent-filter'])).toEqual(['sorteperto']);
  });

  test('knows its API and has both Maps keys', () => {
    expect(app.config.extra).toMatchObject({
      apiUrl: 'https://api.example.org',
      platformsWithMapsKey: ['android', 'ios'],
    });
    expect(androidMapsKey(app)).toMatchObject({ 'android:value': 'android-key' });
    expect(app.infoPlist.GMSApiKey).toBe('ios-key');
  });

  test('refuses plain http', () => {
    expect(app.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(app.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  });

  test('has every icon at the size that its system asks for', () => {
    const { icon, android, plugins } = app.config;
    const options = Object.fromEntries(plugins.filter(Array.isArray));
    const { foregroundImage, monochromeImage } = android.adaptiveIcon;
    const splash = options['expo-splash-screen'];
    const sizeOf = (path) => {
      const png = readFileSync(join(__dirname, path));
      return [png.readUInt32BE(16), png.readUInt32BE(20)];
    };
    for (const path of [icon, foregroundImage, monochromeImage, splash.image, splash.dark.image]) {
      expect(sizeOf(path)).toEqual([1024, 1024]);
    }
    expect(sizeOf(options['expo-notifications'].icon)).toEqual([96, 96]);
  });

  test("follows the system's dark mode", () => {
    expect(app.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(app.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'automatic',
    });
  });

  test('may ask Android whether maps and the dialler will open', () => {
    const intents = app.manifest.queries.flatMap(({ intent }) => intent);
    expect(schemesOf(intents)).toEqual(['https', 'geo', 'tel']);
  });

  test('has room for its data, and backs it up', () => {
    expect(app.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
    expect(app.application.$['android:allowBackup']).toBe('true');
    expect(app.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('runs one task in the background and takes no remote push', () => {
    expect(app.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
    expect(app.entitlements).toEqual({});
  });

  test('asks Android only for what it uses', () => {
    const asked = app.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(attributes('name', asked).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('explains each iOS permission in both languages', () => {
    const { en, 'pt-PT': pt } = app.config.locales;
    const keys = Object.keys(app.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual(
      expect.arrayContaining(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']),
    );
    // An ios/ folder left by a development build is introspected too, and holds this one.
    for (const key of keys.filter((name) => name !== 'NSLocalNetworkUsageDescription')) {
      expect(en.ios[key]).toBe(app.infoPlist[key]);
      expect(pt.ios[key]).toMatch(/localização|movimento/);
    }
  });

  test("gives Apple's privacy manifest its reasons, and tracks nobody", () => {
    const { NSPrivacyTracking, NSPrivacyAccessedAPITypes } = app.config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual(
      expect.arrayContaining(['CA92.1', 'C617.1', '35F9.1', 'E174.1']),
    );
  });
});

describe('a build with no settings', () => {
  let app;
  beforeAll(async () => (app = await introspect({})));

  test('has a name and identifiers that cannot pass for the release', () => {
    expect(app.config).toMatchObject({
      name: 'Sorte Perto Dev',
      android: { package: 'pt.sorteperto.app.dev' },
      ios: { bundleIdentifier: 'pt.sorteperto.app.dev' },
    });
  });

  test('may talk to http on the local network', () => {
    expect(app.config.extra.apiUrl).toBe('http://localhost:3000');
    expect(app.application.$['android:usesCleartextTraffic']).toBe('true');
    expect(app.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('knows that it has no Maps key', () => {
    expect(app.config.extra.platformsWithMapsKey).toEqual([]);
    expect(androidMapsKey(app)).toBeUndefined();
  });
});

describe('wrong settings', () => {
  test('stop Expo, which names each of them', async () => {
    await expect(introspect({ APP_VARIANT: 'release' })).rejects.toThrow(
      /API_URL must be an https address\s+- ANDROID_\w+ is not set\s+- IOS_\w+ is not set/,
    );
  });

  test.each([
    ['EXPO_PUBLIC_API_URL', 'http://api.example.org', 'must be an https address'],
    ['ANDROID_GOOGLE_MAPS_API_KEY', '', 'is not set'],
    ['IOS_GOOGLE_MAPS_API_KEY', ' ', 'is not set'],
    ['BUILD_NUMBER', '1.2', 'must be a whole number above zero'],
    ['APP_VARIANT', 'production', 'must be development or release'],
  ])('%s="%s" is refused: it %s', (name, text, reason) => {
    expect(() => readBuildEnvironment({ ...RELEASE, [name]: text })).toThrow(`${name} ${reason}`);
  });

  test('stop a production bundle that names no variant', () => {
    expect(() => readBuildEnvironment({ NODE_ENV: 'production' })).toThrow('a release build');
  });
});
