import type { LinkOpener, ShareSheet } from '@/services/links/LinkOpener';

import { showSystemCard } from './systemCard';

let shown: HTMLElement | undefined;

async function show(title: string, text: string): Promise<void> {
  shown?.remove();
  shown = showSystemCard('hand-off', { title, text });
}

export const shownLinks: LinkOpener = {
  platform: navigator.userAgent.includes('iPhone') ? 'ios' : 'android',
  canOpen: async () => true,
  open: (url) => show(url.startsWith('tel:') ? 'Dialler' : 'Maps app', url),
  openInBrowser: (url) => show('Browser', url),
  openSettings: () => show('System settings', "Sorte Perto's permissions"),
};

export const shownShareSheet: ShareSheet = { share: (text) => show('Share sheet', text) };
