import type { Bounds } from '@sorte-perto/domain/territory';
import Supercluster from 'supercluster';

import type { RetailerColumns, Row } from '../catalog/retailerColumns';

import { widen } from './bounds';
import type { MapMarker } from './MapSurface';

/** More than this makes the native map stutter. */
const MOST_MARKERS = 150;
const TILE_POINTS = 256;
/** Clusters stay as they are until the zoom has changed by this much. */
const ZOOM_STEP = 0.25;
const CLUSTER_RADIUS_POINTS = 64;
const CELL_POINTS = 20;
/** A degree of longitude is this much of a degree of latitude in Portugal. */
const LONGITUDE_SHRINK = 0.77;
/** Markers just off screen are ready when a pan begins. */
const OVERSCAN = 0.15;

interface Cell {
  rows: Row[];
  latSum: number;
  lngSum: number;
}

/**
 * Retailers that would be drawn on top of each other, gathered in one pass. Supercluster then gets
 * a few hundred cells, however many retailers there are.
 */
function gatherCells(columns: RetailerColumns, rows: Row[], area: Bounds, zoom: number): Cell[] {
  const { south, north, west, east } = area;
  const { lat: lats, lng: lngs } = columns;
  const cellsPerLng = (TILE_POINTS * 2 ** zoom) / (360 * CELL_POINTS);
  const cellsPerLat = cellsPerLng / LONGITUDE_SHRINK;
  // The grid is fixed to the globe, so that a pan does not regroup what stays in view.
  const left = Math.floor(west * cellsPerLng);
  const bottom = Math.floor(south * cellsPerLat);
  const across = Math.ceil(east * cellsPerLng) - left + 1;
  const grid: Cell[] = Array(across * (Math.ceil(north * cellsPerLat) - bottom + 1));
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]!;
    const lat = lats[row]!;
    const lng = lngs[row]!;
    if (lat < south || lat > north || lng < west || lng > east) continue;
    const slot = ((lat * cellsPerLat - bottom) | 0) * across + ((lng * cellsPerLng - left) | 0);
    const cell = (grid[slot] ??= { rows: [], latSum: 0, lngSum: 0 });
    cell.rows.push(row);
    cell.latSum += lat;
    cell.lngSum += lng;
  }
  // Supercluster grows clusters from the first points, which should be the towns.
  return Object.values(grid).sort((a, b) => b.rows.length - a.rows.length);
}

/** It stands on its fullest cell: those are a radius apart, where averages would overlap. */
function markerOf(cells: Cell[], columns: RetailerColumns): MapMarker {
  const rows = ([] as Row[]).concat(...cells.map((cell) => cell.rows));
  const anchor = cells[0]!;
  return {
    key: `${columns.id[rows[0]!]}:${rows.length}`,
    lat: anchor.latSum / anchor.rows.length,
    lng: anchor.lngSum / anchor.rows.length,
    rows,
  };
}

function clusterAt(columns: RetailerColumns, rows: Row[], area: Bounds, zoom: number): MapMarker[] {
  const cells = gatherCells(columns, rows, area, zoom);
  const index = new Supercluster<{ cell: number }, object>({
    minZoom: 0,
    maxZoom: 0,
    radius: CLUSTER_RADIUS_POINTS,
    // One level, as wide as the world is now: Supercluster's own levels are whole numbers.
    extent: TILE_POINTS * 2 ** zoom,
    nodeSize: 16,
  }).load(
    cells.map(({ rows: { length }, latSum, lngSum }, cell) => ({
      type: 'Feature',
      properties: { cell },
      geometry: { type: 'Point', coordinates: [lngSum / length, latSum / length] },
    })),
  );
  const clusters = index.getClusters([-180, -90, 180, 90], 0);
  if (clusters.length > MOST_MARKERS) return clusterAt(columns, rows, area, zoom - ZOOM_STEP);
  return clusters.map(({ properties }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.cell)
        : [properties.cell];
    const fullestFirst = members.sort((a, b) => a - b).map((cell) => cells[cell]!);
    return markerOf(fullestFirst, columns);
  });
}

/** The pins and clusters for `rows` on a map `width` points wide that shows `view`. */
export function markersInView(
  columns: RetailerColumns,
  rows: Row[],
  view: Bounds,
  width: number,
): MapMarker[] {
  const exactZoom = Math.log2((360 * width) / (TILE_POINTS * (view.east - view.west)));
  const zoom = Math.round(exactZoom / ZOOM_STEP) * ZOOM_STEP;
  return clusterAt(columns, rows, widen(view, OVERSCAN), Math.min(22, Math.max(0, zoom)));
}
