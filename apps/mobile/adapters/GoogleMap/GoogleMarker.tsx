import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Callout, Marker } from 'react-native-maps';

import { MarkerArt, markerBox, PinCallout } from '@/components/business/MarkerArt';
import type { MapMarker, MapSurfaceProps } from '@/services/map/MapSurface';

/** Tracking redraws a marker every frame, but stopping before it is drawn leaves it blank. */
const DRAWN_AFTER_MS = 400;

interface GoogleMarkerProps extends Pick<MapSurfaceProps, 'handlers'> {
  marker: MapMarker;
  label: string;
}

export function GoogleMarker({ marker, label, handlers }: GoogleMarkerProps): ReactNode {
  const count = marker.rows.length;
  const [stage, setStage] = useState<'new' | 'laidOut' | 'drawn'>('new');

  useEffect(() => {
    if (stage !== 'laidOut') return;
    const timer = setTimeout(() => setStage('drawn'), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={markerBox(count).anchor}
      tracksViewChanges={stage !== 'drawn'}
      accessibilityLabel={label}
      // Google gives screen readers a marker's title. On a cluster it would also open as a callout.
      title={count === 1 ? label : undefined}
      onPress={count > 1 ? () => handlers?.onClusterPress(marker) : undefined}
    >
      <View collapsable={false} onLayout={() => setStage('laidOut')}>
        <MarkerArt count={count} />
      </View>
      {count === 1 && handlers && (
        // The only press handler that fires exactly once on both systems.
        <Callout tooltip onPress={() => handlers.onCalloutPress(marker)}>
          <PinCallout name={label} />
        </Callout>
      )}
    </Marker>
  );
}
