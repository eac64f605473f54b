import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import type { LinkOpener, ShareSheet } from '@/services/links/LinkOpener';

export const phoneLinks: LinkOpener = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  canOpen: (url) => Linking.canOpenURL(url),
  open: (url) => Linking.openURL(url),
  openInBrowser: (url) => openBrowserAsync(url),
  openSettings: () => Linking.openSettings(),
};

export const phoneShareSheet: ShareSheet = {
  // Android drops `url`, so links go in the message.
  share: (message) => Share.share({ message }),
};
