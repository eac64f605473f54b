import type { Retailer } from '@sorte-perto/domain/retailer';

import { linksToAddress, linksToPin, openDirections } from '@/services/links/mapLinks';

import { useRuntime } from './useRuntime';
import { useWording } from './useWording';

interface HandOff {
  call: (phone: string) => void;
  directionsToPin: (retailer: Retailer) => void;
  directionsToAddress: (retailer: Retailer) => void;
  share: (text: string) => void;
  openSettings: () => void;
}

/** Passes the player to another app, and says so when none will open. */
export function useHandOff(): HandOff {
  const { services, toasts } = useRuntime();
  const { links, shareSheet } = services;
  const { t } = useWording();
  const attempt = (opening: Promise<unknown>): void =>
    void opening.catch(() => toasts.show({ message: t('common.couldNotOpen'), isError: true }));
  return {
    call: (phone) => attempt(links.open(`tel:${phone}`)),
    directionsToPin: (retailer) => attempt(openDirections(links, linksToPin(retailer))),
    directionsToAddress: (retailer) => attempt(openDirections(links, linksToAddress(retailer))),
    share: (text) => attempt(shareSheet.share(text)),
    openSettings: () => attempt(links.openSettings()),
  };
}
