import { limitNote } from '@sorte-perto/domain/player';
import type { Retailer } from '@sorte-perto/domain/retailer';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRemoveFavourite } from './useRemoveFavourite';
import { useRuntime } from './useRuntime';
import { useFavourites } from './useStored';
import { useWording } from './useWording';

const TYPING_PAUSE_MS = 800;

export interface FavouriteEditor {
  isFavourite: boolean;
  note: string;
  isEditing: boolean;
  toggle: () => void;
  typeNote: (text: string) => void;
  finishNote: () => void;
}

/** A note is also saved at each pause in typing and on leaving, so it cannot be lost. */
export function useFavouriteEditor(retailer: Retailer): FavouriteEditor {
  const { favourites, toasts } = useRuntime();
  const { t } = useWording();
  const remove = useRemoveFavourite();
  const favourite = useFavourites().find(({ retailerId }) => retailerId === retailer.id);
  const [draft, setDraft] = useState<string | null>(null);
  /** So that tapping Favourite off and on again keeps the note. */
  const [removedNote, setRemovedNote] = useState('');
  const savedNote = favourite?.note ?? '';
  const note = draft ?? savedNote;

  const save = async (): Promise<boolean> =>
    note.trim() === savedNote || favourites.keep(retailer, note);
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => void saveLatest(), []);

  return {
    isFavourite: favourite !== undefined,
    note,
    isEditing: draft !== null,
    typeNote: (text) => setDraft(limitNote(text)),

    async finishNote() {
      if (!(await save())) return;
      setDraft(null);
      toasts.show({ message: t('retailer.noteSaved') });
    },

    async toggle() {
      if (favourite) {
        setDraft(null);
        setRemovedNote(note);
        await remove({ ...favourite, note: note.trim() });
      } else if (await favourites.keep(retailer, note || removedNote)) {
        toasts.show({ message: t('favourites.added') });
      }
    },
  };
}
