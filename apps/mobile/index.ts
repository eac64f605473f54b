import AsyncStorage from '@react-native-async-storage/async-storage';

import { startApp } from '@/startApp';

import { createApiClient } from './adapters/apiClient';
import { collectInBackground } from './adapters/backgroundTask';
import { readBuildSettings } from './adapters/buildSettings';
import { deviceEvents } from './adapters/deviceEvents';
import { readDeviceLanguage } from './adapters/deviceLanguage';
import { GoogleMap } from './adapters/GoogleMap';
import { createHttpSyncClient } from './adapters/httpSyncClient';
import { phoneLinks, phoneShareSheet } from './adapters/phoneLinks';
import { phoneLocation } from './adapters/phoneLocation';
import { phoneNotifier } from './adapters/phoneNotifier';
import { createServerPush } from './adapters/serverPush';

const { apiUrl, hasMapsKey } = readBuildSettings();
const api = createApiClient(apiUrl);
const push = createServerPush(api, phoneNotifier);

const runtime = startApp({
  deviceLanguage: readDeviceLanguage(),
  deviceEvents,
  storage: AsyncStorage,
  syncClient: createHttpSyncClient(api),
  push,
  notifier: phoneNotifier,
  location: phoneLocation,
  links: phoneLinks,
  shareSheet: phoneShareSheet,
  // Mounting Google's map without a key is a native crash.
  MapSurface: hasMapsKey ? GoogleMap : null,
});

collectInBackground(runtime, push);
