import '@expo/metro-runtime';
import './phone.css';

import { startApp } from '@/startApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '@sorte-perto/mobile/adapters/apiClient';
import { deviceEvents } from '@sorte-perto/mobile/adapters/deviceEvents';
import { readDeviceLanguage } from '@sorte-perto/mobile/adapters/deviceLanguage';
import { createHttpSyncClient } from '@sorte-perto/mobile/adapters/httpSyncClient';
import { createServerPush } from '@sorte-perto/mobile/adapters/serverPush';
import { enableScreens } from 'react-native-screens';

import { PaperMap } from './map/PaperMap';
import { pretendedPlace, showRibbon } from './ribbon';
import { createBrowserLocation } from './standIns/browserLocation';
import { createLocalPush } from './standIns/localPush';
import { shownLinks, shownShareSheet } from './standIns/shownLinks';
import { shownNotifier } from './standIns/shownNotifier';

// As on phones, a tab that is not in front is taken off the screen.
enableScreens();

// Journeys share one build, and each names a server of its own.
const api = createApiClient(
  localStorage.getItem('dev/api') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
);
const basics = {
  storage: AsyncStorage,
  notifier: shownNotifier,
  syncClient: createHttpSyncClient(api),
};

const { location, preferences } = startApp({
  ...basics,
  ...(localStorage.getItem('dev/push') === 'local'
    ? createLocalPush(basics)
    : { push: createServerPush(api, shownNotifier) }),
  deviceLanguage: readDeviceLanguage(),
  deviceEvents,
  location: createBrowserLocation(pretendedPlace),
  links: shownLinks,
  shareSheet: shownShareSheet,
  MapSurface: PaperMap,
});

showRibbon(() => {
  location.store.setState({ fix: null });
  void location.permission.refresh().then(location.refresh);
});

const tellLanguage = (): string => (document.documentElement.lang = preferences.get().language);
preferences.store.subscribe(tellLanguage);
tellLanguage();
