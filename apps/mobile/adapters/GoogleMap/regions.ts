import type { Bounds } from '@sorte-perto/domain/territory';
import type { Region } from 'react-native-maps';

import { centreOf } from '@/services/map/bounds';

export function toRegion(bounds: Bounds): Region {
  const { lat: latitude, lng: longitude } = centreOf(bounds);
  const { south, north, west, east } = bounds;
  return { latitude, longitude, latitudeDelta: north - south, longitudeDelta: east - west };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android's delta is a full turn short when the view spans the date line.
  const across = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - across / 2,
    east: longitude + across / 2,
  };
}
