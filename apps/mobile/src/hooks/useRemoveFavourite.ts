import type { Favourite } from '@sorte-perto/domain/player';

import { isSecondTap } from '@/utils/isSecondTap';

import { useRuntime } from './useRuntime';
import { useWording } from './useWording';

/** Removes at once, and offers to put the favourite back with its note. */
export function useRemoveFavourite(): (favourite: Favourite) => Promise<void> {
  const { favourites, toasts } = useRuntime();
  const { t } = useWording();
  return async (favourite) => {
    if (isSecondTap() || !(await favourites.remove(favourite.retailerId))) return;
    toasts.show({ message: t('favourites.removed'), undo: () => favourites.restore(favourite) });
  };
}
