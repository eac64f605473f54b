import { useState } from 'react';
import { useStore } from 'zustand';

import type { LocationProblem } from '@/services/location/locate';
import type { Fix } from '@/services/location/LocationService';
import { isFarFromPortugal } from '@/services/map/bounds';

import { useRuntime } from './useRuntime';

type LocatorProblem = LocationProblem | 'notAllowed' | 'farAway';

export interface Locator {
  isBusy: boolean;
  problem: LocatorProblem | null;
  /** Asks for permission if need be. Without a usable fix it gives null and sets `problem`. */
  locate: () => Promise<Fix | null>;
  dismiss: () => void;
}

/** Locates the player at their request. */
export function useLocator(): Locator {
  const { location } = useRuntime();
  const isDenied = useStore(location.permission.store) === 'denied';
  const [state, setState] = useState<LocatorProblem | 'idle' | 'busy' | 'dismissed'>('idle');

  async function locate(): Promise<Fix | null> {
    setState('busy');
    await location.permission.request();
    const found = await location.refresh();
    const result = typeof found !== 'string' && isFarFromPortugal(found) ? 'farAway' : found;
    setState(typeof result === 'string' ? result : 'idle');
    return typeof result === 'string' ? null : result;
  }

  function problem(): LocatorProblem | null {
    if (state === 'dismissed') return null;
    // Follows the permission, so the banner goes when the player allows it in the system settings.
    if (isDenied && state !== 'switchedOff') return 'notAllowed';
    return state === 'idle' || state === 'busy' || state === 'notAllowed' ? null : state;
  }

  return {
    isBusy: state === 'busy',
    problem: problem(),
    locate,
    dismiss: () => setState('dismissed'),
  };
}
