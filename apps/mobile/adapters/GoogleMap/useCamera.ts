import type { Bounds } from '@sorte-perto/domain/territory';
import { useEffect, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { toRegion } from './regions';

const MOVE_MS = 400;

/** Takes the camera to `focus` once it `canMove`. Returns what to call when the camera stops. */
export function useCamera(
  map: RefObject<MapView | null>,
  { focus, canMove, bottomInset }: { focus: Bounds; canMove: boolean; bottomInset: number },
): () => void {
  const aimedAt = useRef<Bounds>(null);
  const reached = useRef<Bounds>(null);
  // Not zero: iOS drops such a move while the map is still gliding.
  const duration = useReducedMotion() ? 1 : MOVE_MS;

  // A new inset, as when the keyboard closes, stops Android's camera halfway. So it is sent again.
  useEffect(() => {
    if (!canMove || reached.current === focus) return;
    aimedAt.current = focus;
    reached.current = null;
    map.current?.animateToRegion(toRegion(focus), duration);
  }, [map, focus, canMove, bottomInset, duration]);

  return () => {
    reached.current = aimedAt.current;
  };
}
