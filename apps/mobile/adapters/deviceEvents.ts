import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from '@/services/sync/DeviceEvents';

// Its reachability test would call a Google address. A failed sync tells us as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceEvents: DeviceEvents = {
  onConnectivity(listener) {
    const undos = [
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
      // iOS does not report a change that came while the app was in the background.
      deviceEvents.onForeground(() => void NetInfo.refresh()),
    ];
    return () => undos.forEach((undo) => undo());
  },

  onForeground(listener) {
    const listening = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => listening.remove();
  },
};
