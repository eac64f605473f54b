import type { Bounds } from '@sorte-perto/domain/territory';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { centreOf } from '@/services/map/bounds';
import type { MapSurfaceProps } from '@/services/map/MapSurface';
import { useTheme } from '@/theme';

import { GoogleMarker } from './GoogleMarker';

const CAMERA_MS = 400;

function toRegion(bounds: Bounds): Region {
  const { lat: latitude, lng: longitude } = centreOf(bounds);
  const { south, north, west, east } = bounds;
  return { latitude, longitude, latitudeDelta: north - south, longitudeDelta: east - west };
}

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  // The delta is negative when the view spans the date line.
  west: longitude - Math.abs(longitudeDelta) / 2,
  east: longitude + Math.abs(longitudeDelta) / 2,
});

export function GoogleMap(props: MapSurfaceProps): ReactNode {
  // Google reads the colour scheme only when its map is made.
  return <ThemedMap key={useTheme().scheme} {...props} />;
}

function ThemedMap(props: MapSurfaceProps): ReactNode {
  const { focus, markers, labelOf, playerPosition, bottomInset = 0, handlers } = props;
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(focus));
  const [isReady, setReady] = useState(false);
  // Android refuses a duration of zero.
  const duration = useReducedMotion() ? 1 : CAMERA_MS;

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion(focus), duration);
  }, [focus, isReady, duration]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      pointerEvents={handlers ? 'auto' : 'none'}
      userInterfaceStyle={scheme}
      initialRegion={initialRegion}
      // Keeps Google's logo, and the camera's centre, clear of the sheet.
      mapPadding={isReady ? { top: 0, left: 0, right: 0, bottom: bottomInset } : undefined}
      showsUserLocation={Boolean(playerPosition)}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => handlers?.onViewChange(toBounds(region))}
    >
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.key}
          marker={marker}
          label={labelOf(marker)}
          handlers={handlers}
        />
      ))}
    </MapView>
  );
}
