import { MarkerArt, markerBox, PinCallout } from '@/components/business/MarkerArt';
import type { MapMarker, MapSurfaceProps } from '@/services/map/MapSurface';
import { useTheme } from '@/theme';
import type { Point } from '@sorte-perto/domain/distance';
import { circleMarker, divIcon, marker as createMarker, type Map } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal, flushSync } from 'react-dom';

interface PaperMarkerProps extends Pick<MapSurfaceProps, 'handlers'> {
  map: Map;
  marker: MapMarker;
  label: string;
}

export function PaperMarker({ map, marker, label, handlers }: PaperMarkerProps): ReactNode {
  const { lat, lng } = marker;
  const count = marker.rows.length;
  const interactive = handlers !== undefined;
  const [art] = useState(() => document.createElement('div'));
  const [callout, setCallout] = useState<HTMLElement>();
  const pressCluster = useEffectEvent(() => handlers?.onClusterPress(marker));

  useEffect(() => {
    const { size, anchor } = markerBox(count);
    const icon = divIcon({
      html: art,
      className: '',
      iconSize: [size, size],
      iconAnchor: [size * anchor.x, size * anchor.y],
      popupAnchor: [0, 10 - size],
    });
    const openCallout = (): HTMLElement => {
      const content = document.createElement('div');
      // Leaflet measures the content as soon as it has it.
      flushSync(() => setCallout(content));
      return content;
    };
    const layer = createMarker([lat, lng], {
      icon,
      interactive,
      keyboard: interactive,
      title: label,
    });
    if (count > 1) layer.on('click', () => pressCluster());
    else layer.bindPopup(openCallout, { className: 'callout', closeButton: false, autoPan: false });
    // Out of the tab order: with a keyboard, the lists reach the same shops sooner.
    Object.assign(layer.addTo(map).getElement() ?? {}, { ariaLabel: label, tabIndex: -1 });
    return () => void layer.remove();
  }, [map, art, lat, lng, count, label, interactive]);

  return (
    <>
      {createPortal(<MarkerArt count={count} />, art)}
      {callout &&
        createPortal(
          <button data-testid="callout" onClick={() => handlers?.onCalloutPress(marker)}>
            <PinCallout name={label} />
          </button>,
          callout,
        )}
    </>
  );
}

export function PlayerDot({ map, position }: { map: Map; position: Point }): ReactNode {
  const { playerDot: color } = useTheme().colors;
  useEffect(() => {
    const dot = circleMarker(position, {
      radius: 8,
      // The halo shows around a cluster that stands on the dot.
      weight: 52,
      opacity: 0.2,
      fillOpacity: 1,
      color,
      interactive: false,
    });
    dot.addTo(map);
    return () => void dot.remove();
  }, [map, position, color]);
  return null;
}
