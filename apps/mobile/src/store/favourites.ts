import { comparePlain } from '@sorte-perto/domain/fold';
import { favouriteSchema, limitNote, type Favourite } from '@sorte-perto/domain/player';
import type { Retailer } from '@sorte-perto/domain/retailer';

import type { Catalog } from '@/services/catalog/Catalog';

import { createSavedValue, type PlayerStorage, type SavedValue } from './savedValue';

export interface FavouritesStore extends SavedValue<Favourite[]> {
  /** Makes the retailer a favourite if it is not one. Without `note`, any note stays. */
  keep: (retailer: Retailer, note?: string) => Promise<boolean>;
  remove: (retailerId: string) => Promise<boolean>;
  restore: (favourite: Favourite) => Promise<boolean>;
  /** Follows renamed shops, so that "No longer listed" shows the name last seen. */
  rememberNames: (catalog: Catalog) => Promise<void>;
}

const without = (all: Favourite[], retailerId: string): Favourite[] =>
  all.filter((favourite) => favourite.retailerId !== retailerId);

const including = (all: Favourite[], favourite: Favourite): Favourite[] =>
  [favourite, ...without(all, favourite.retailerId)].sort((a, b) =>
    comparePlain(b.createdAt, a.createdAt),
  );

export function createFavourites(storage: PlayerStorage): FavouritesStore {
  const saved = createSavedValue(storage, {
    key: 'player/favourites',
    schema: favouriteSchema.array(),
    initial: [],
  });
  return {
    ...saved,
    remove: (retailerId) => saved.update((all) => without(all, retailerId)),
    restore: (favourite) => saved.update((all) => including(all, favourite)),

    keep({ id: retailerId, name, locality }, typedNote) {
      const updatedAt = new Date().toISOString();
      return saved.update((all) => {
        const known = all.find((favourite) => favourite.retailerId === retailerId);
        const note = limitNote((typedNote ?? known?.note ?? '').trim()).trim();
        const createdAt = known?.createdAt ?? updatedAt;
        return including(all, { retailerId, note, name, locality, createdAt, updatedAt });
      });
    },

    async rememberNames(catalog) {
      const renamed = (favourite: Favourite): Favourite => {
        const { name, locality } = catalog.retailer(favourite.retailerId) ?? favourite;
        const same = name === favourite.name && locality === favourite.locality;
        return same ? favourite : { ...favourite, name, locality };
      };
      if (saved.get().some((favourite) => renamed(favourite) !== favourite)) {
        await saved.update((all) => all.map(renamed));
      }
    },
  };
}
