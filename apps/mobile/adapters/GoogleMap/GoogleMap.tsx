import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { useSize } from '@/hooks/useSize';
import type { MapSurfaceProps } from '@/services/map/MapSurface';
import { useTheme } from '@/theme';

import { GoogleMarker } from './GoogleMarker';
import { toBounds, toRegion } from './regions';
import { useCamera } from './useCamera';

export function GoogleMap(props: MapSurfaceProps): ReactNode {
  const { scheme } = useTheme();
  // Android reads the colour scheme only when its map is made.
  return <ThemedMap key={Platform.select({ android: scheme })} {...props} />;
}

function ThemedMap(props: MapSurfaceProps): ReactNode {
  const { focus, markers, labelOf, playerPosition, bottomInset = 0, handlers } = props;
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(focus));
  const [isReady, setReady] = useState(false);
  const [{ height }, onLayout] = useSize();
  // Android's map can be ready before it has a size, and fitting a region into none is a crash.
  const canMove = isReady && height > bottomInset;
  const onCameraStop = useCamera(map, { focus, canMove, bottomInset });

  return (
    <View
      style={[StyleSheet.absoluteFill, { pointerEvents: handlers ? 'auto' : 'none' }]}
      onLayout={onLayout}
    >
      <MapView
        ref={map}
        testID="map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        initialRegion={initialRegion}
        // Keeps Google's logo, and the camera's centre, clear of the sheet.
        mapPadding={{ top: 0, left: 0, right: 0, bottom: canMove ? bottomInset : 0 }}
        showsUserLocation={Boolean(playerPosition)}
        showsMyLocationButton={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region) => {
          onCameraStop();
          handlers?.onViewChange(toBounds(region));
        }}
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
    </View>
  );
}
