import type { Point } from '@sorte-perto/domain/distance';
import type { SoldGameId } from '@sorte-perto/domain/games';
import type { Municipality } from '@sorte-perto/domain/retailer';
import type { Bounds } from '@sorte-perto/domain/territory';
import { useMemo, useState } from 'react';

import type { Catalog } from '@/services/catalog/Catalog';
import type { Row } from '@/services/catalog/retailerColumns';
import type { Fix } from '@/services/location/LocationService';
import { pointsAt, viewAround, viewOf, viewOfTerritory } from '@/services/map/bounds';

const NEAREST_COUNT = 20;
/** How many of the nearest the camera takes in; all twenty would be specks in a village. */
const NEAREST_IN_VIEW = 5;
const MUNICIPALITIES_OFFERED = 2;

export type Listing = { rows: Row[]; game: SoldGameId | null } & (
  { kind: 'nearest'; origin: Point | Fix } | { kind: 'search'; municipalities: Municipality[] }
);

export interface Finder {
  /** The retailers that the search and the game filter leave. */
  rows: Row[];
  /** What the sheet shows; null when it is closed. */
  listing: Listing | null;
  game: SoldGameId | null;
  focus: Bounds;
  setGame: (game: SoldGameId | null) => void;
  setFocus: (focus: Bounds) => void;
  showNearest: (origin: Point | null) => void;
  /** Takes the text itself, because `query` may still be a keystroke behind. */
  frameMatches: (typed: string) => void;
}

export function useFinder(catalog: Catalog, query: string): Finder {
  const [game, setGame] = useState<SoldGameId | null>(null);
  const [origin, setOrigin] = useState<Point | null>(null);
  const [focus, setFocus] = useState(() => viewOfTerritory('mainland'));

  const selling = useMemo(() => (game ? catalog.selling(game) : catalog.rows), [catalog, game]);
  const listing = useMemo((): Listing | null => {
    if (query.trim()) {
      const municipalities = catalog.search.municipalities(query).slice(0, MUNICIPALITIES_OFFERED);
      return {
        kind: 'search',
        game,
        rows: catalog.search.retailers(query, selling),
        municipalities,
      };
    }
    return (
      origin && {
        kind: 'nearest',
        game,
        rows: catalog.nearest(origin, NEAREST_COUNT, selling),
        origin,
      }
    );
  }, [catalog, query, origin, game, selling]);
  const rows = listing?.kind === 'search' ? listing.rows : selling;

  return {
    rows,
    listing,
    game,
    focus,
    setGame,
    setFocus,

    showNearest(point) {
      setOrigin(point);
      if (!point) return;
      const closest = catalog.nearest(point, NEAREST_IN_VIEW, selling);
      setFocus(viewAround(point, pointsAt(catalog.columns, closest)));
    },

    frameMatches(typed) {
      const matches = catalog.search.retailers(typed, selling);
      if (typed.trim() && matches.length > 0) setFocus(viewOf(pointsAt(catalog.columns, matches)));
    },
  };
}
