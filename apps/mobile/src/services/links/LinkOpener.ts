export type MapsPlatform = 'android' | 'ios';

export interface LinkOpener {
  platform: MapsPlatform;
  canOpen: (url: string) => Promise<boolean>;
  open: (url: string) => Promise<unknown>;
  openInBrowser: (url: string) => Promise<unknown>;
  openSettings: () => Promise<unknown>;
}

export interface ShareSheet {
  share: (text: string) => Promise<unknown>;
}
