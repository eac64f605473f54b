import type { Language } from '@sorte-perto/domain/player';
import type { ComponentType } from 'react';

import type { Notifier } from './alerts/Notifier';
import type { PushService } from './alerts/PushService';
import type { LinkOpener, ShareSheet } from './links/LinkOpener';
import type { LocationService } from './location/LocationService';
import type { MapSurfaceProps } from './map/MapSurface';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { DeviceEvents } from './sync/DeviceEvents';
import type { SyncClient } from './sync/SyncClient';

/** Everything outside the app. An entry point hands in one of each. */
export interface Services {
  deviceLanguage: Language;
  deviceEvents: DeviceEvents;
  storage: KeyValueStorage;
  syncClient: SyncClient;
  push: PushService;
  notifier: Notifier;
  location: LocationService;
  links: LinkOpener;
  shareSheet: ShareSheet;
  /** Null in a build without a Maps key. */
  MapSurface: ComponentType<MapSurfaceProps> | null;
}
