import type { Point } from '@sorte-perto/domain/distance';
import type { Bounds } from '@sorte-perto/domain/territory';

import type { Row } from '../catalog/retailerColumns';

/** One retailer's pin, or a cluster of several. */
export interface MapMarker extends Point {
  /** Stays the same for as long as the marker looks the same. */
  key: string;
  rows: Row[];
}

/** A surface only draws and reports. What to draw, and what a tap means, is decided above it. */
export interface MapSurfaceProps {
  /** The camera goes here at first, and again whenever this is another object. */
  focus: Bounds;
  markers: MapMarker[];
  /** A pin's callout text, and what a screen reader says for any marker. */
  labelOf: (marker: MapMarker) => string;
  playerPosition?: Point | null;
  /** Points at the bottom that a sheet covers. */
  bottomInset?: number;
  /** Without these the map is a picture that takes no touches. */
  handlers?: {
    onViewChange: (view: Bounds) => void;
    onClusterPress: (cluster: MapMarker) => void;
    onCalloutPress: (pin: MapMarker) => void;
  };
}
