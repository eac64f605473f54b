import type { Draw } from '@sorte-perto/domain/draw';
import type { Favourite, Preferences } from '@sorte-perto/domain/player';
import type { SavedKey } from '@sorte-perto/domain/savedKey';
import { useStore } from 'zustand';

import type { Catalog } from '@/services/catalog/Catalog';
import type { SyncedState } from '@/store/synced';

import { useRuntime } from './useRuntime';

export const usePreference = <Name extends keyof Preferences>(name: Name): Preferences[Name] =>
  useStore(useRuntime().preferences.store, ({ value }) => value[name]);

export const useSynced = <Name extends keyof SyncedState>(name: Name): SyncedState[Name] =>
  useStore(useRuntime().synced.store, (state) => state[name]);

export const useCatalog = (): Catalog | null => useSynced('catalog');

export const useDraws = (): Draw[] => useSynced('draws');

export const useFavourites = (): Favourite[] =>
  useStore(useRuntime().favourites.store, ({ value }) => value);

export const useKeys = (): SavedKey[] => useStore(useRuntime().keys.store, ({ value }) => value);

export const useUnreadable = (name: 'preferences' | 'favourites' | 'keys'): boolean =>
  useStore(useRuntime()[name].store, ({ unreadable }) => unreadable);
