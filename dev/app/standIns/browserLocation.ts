import type { Fix, LocationService } from '@/services/location/LocationService';
import type { PermissionReading } from '@/services/Permission';
import type { Point } from '@sorte-perto/domain/distance';

const askBrowser = (options?: PositionOptions): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

/** The browser's position, unless `pretended` gives one. expo-location's web fixes go stale. */
export function createBrowserLocation(pretended: () => Point | undefined): LocationService {
  async function readPermission(): Promise<PermissionReading> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return {
      granted: state === 'granted' || Boolean(pretended()),
      canAskAgain: state !== 'denied',
    };
  }

  return {
    readPermission,
    // Only asking for a position brings up the browser's prompt.
    requestPermission: () =>
      pretended()
        ? readPermission()
        : askBrowser({ timeout: 1 }).then(readPermission, readPermission),
    isSwitchedOn: async () => true,
    recentFix: async () => null,

    async newFix(): Promise<Fix> {
      const place = pretended();
      if (place) return { ...place, accuracyMetres: 10, takenAt: Date.now() };
      const { latitude: lat, longitude: lng, accuracy } = (await askBrowser()).coords;
      return { lat, lng, accuracyMetres: accuracy, takenAt: Date.now() };
    },
  };
}
