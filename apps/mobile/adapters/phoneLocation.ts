import * as Location from 'expo-location';

import type { Fix, LocationService } from '@/services/location/LocationService';

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyMetres: coords.accuracy,
  takenAt: timestamp,
});

export const phoneLocation: LocationService = {
  readPermission: Location.getForegroundPermissionsAsync,
  requestPermission: Location.requestForegroundPermissionsAsync,
  isSwitchedOn: Location.hasServicesEnabledAsync,

  async recentFix(maxAge) {
    const position = await Location.getLastKnownPositionAsync({ maxAge });
    return position && toFix(position);
  },

  newFix: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's dialog would wait for an answer while the ten seconds run out.
      mayShowUserSettingsDialog: false,
    }).then(toFix),
};
