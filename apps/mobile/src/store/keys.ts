import { savedKeySchema, type SavedKey } from '@sorte-perto/domain/savedKey';

import { withItem } from '@/utils/lists';

import { createSavedValue, type PlayerStorage, type SavedValue } from './savedValue';

export interface KeysStore extends SavedValue<SavedKey[]> {
  add: (key: SavedKey) => Promise<boolean>;
  edit: (id: string, change: (key: SavedKey) => SavedKey) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  setCollected: (id: string, drawNumber: string, collected: boolean) => Promise<boolean>;
}

export function createKeys(storage: PlayerStorage): KeysStore {
  const saved = createSavedValue(storage, {
    key: 'player/keys',
    schema: savedKeySchema.array(),
    initial: [],
  });
  const edit: KeysStore['edit'] = (id, change) =>
    saved.update((keys) => keys.map((key) => (key.id === id ? change(key) : key)));
  return {
    ...saved,
    edit,
    add: (key) => saved.update((keys) => [key, ...keys]),
    remove: (id) => saved.update((keys) => keys.filter((key) => key.id !== id)),
    setCollected: (id, drawNumber, collected) =>
      edit(id, (key) => ({ ...key, collected: withItem(key.collected, drawNumber, collected) })),
  };
}
