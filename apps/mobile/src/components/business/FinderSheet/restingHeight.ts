import type { Listing } from '@/hooks/useFinder';

const USUAL_SHARE = 0.45;
const LARGEST_SHARE = 0.8;
/** A title and about three rows. */
const USEFUL_POINTS = 270;

/** The sheet's height until it is dragged up. Above a keyboard, the list matters more than the map. */
export function restingHeight(
  listing: Listing | null,
  mapHeight: number,
  textScale: number,
): number {
  if (!listing) return 0;
  const wanted = Math.max(mapHeight * USUAL_SHARE, USEFUL_POINTS * textScale);
  return Math.round(Math.min(wanted, mapHeight * LARGEST_SHARE));
}
