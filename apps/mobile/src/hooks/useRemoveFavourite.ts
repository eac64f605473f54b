import type { Favourite } from '@sorte-perto/domain/player';

import { useRuntime } from './useRuntime';
import { useWording } from './useWording';

/** Removes at once, and offers to put the favourite back with its note. */
export function useRemoveFavourite(): (favourite: Favourite) => Promise<void> {
  const { favourites, toasts } = useRuntime();
  const { t } = useWording();
  return async (favourite) => {
    if (!(await favourites.remove(favourite.retailerId))) return;
    toasts.show({ message: t('favourites.removed'), undo: () => favourites.restore(favourite) });
  };
}
