import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { decodeStored, encodeStored } from '@/services/storage/versioned';
import { createQueue } from '@/utils/inTurn';

type SaveProblem = 'unreadable' | 'diskFull';

export interface PlayerStorage {
  storage: KeyValueStorage;
  onProblem: (problem: SaveProblem) => void;
}

type Change<Value> = (value: Value) => Value;

interface Definition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
  /** A change that could not be saved stays in effect, and is tried again with the next one. */
  keepUnsaved?: boolean;
}

export interface SavedValue<Value> {
  store: StoreApi<{ value: Value; unreadable: boolean }>;
  get: () => Value;
  load: () => Promise<void>;
  /** Shows at once. Resolves to whether it was saved; the player is told when it was not. */
  update: (change: Change<Value>) => Promise<boolean>;
  erase: () => Promise<void>;
}

/**
 * Something of the player's own, which cannot be downloaded again. Every write reads first, so it
 * never replaces what could not be read or what the background task wrote meanwhile.
 */
export function createSavedValue<Value>(
  { storage, onProblem }: PlayerStorage,
  { key, schema, initial, keepUnsaved }: Definition<Value>,
): SavedValue<Value> {
  const store = createStore(() => ({ value: initial, unreadable: false }));
  const inTurn = createQueue();
  let saved: { text: string | null; value: Value } = { text: null, value: initial };
  let unreadable = false;
  let unsaved: Change<Value>[] = [];

  const applied = (changes: Change<Value>[]): Value =>
    changes.reduce((value, change) => change(value), saved.value);

  function publish(): void {
    const value = applied(unsaved);
    const shown = store.getState();
    // An equal value keeps its identity, so a finished save draws nothing again.
    if (JSON.stringify(value) !== JSON.stringify(shown.value)) store.setState({ value });
    if (unreadable !== shown.unreadable) store.setState({ unreadable });
  }

  async function read(): Promise<void> {
    try {
      const text = await storage.getItem(key);
      if (text !== saved.text) {
        saved = { text, value: text === null ? initial : decodeStored(text, schema) };
      }
      unreadable = false;
    } catch {
      unreadable = true;
    }
  }

  async function write(changes: Change<Value>[]): Promise<SaveProblem | null> {
    await read();
    if (unreadable) return 'unreadable';
    const value = applied(changes);
    const text = encodeStored(value);
    try {
      if (text !== saved.text) await storage.setItem(key, text);
    } catch {
      return 'diskFull';
    }
    saved = { text, value };
    return null;
  }

  return {
    store,
    get: () => store.getState().value,
    load: () => inTurn(read).then(publish),

    update(change) {
      unsaved.push(change);
      publish();
      return inTurn(async () => {
        const due = unsaved.slice(0, unsaved.indexOf(change) + 1);
        const problem = await write(due);
        if (!problem || !keepUnsaved) unsaved = unsaved.slice(due.length);
        publish();
        if (problem) onProblem(problem);
        return !problem;
      });
    },

    erase() {
      const superseded = new Set(unsaved);
      return inTurn(async () => {
        await storage.multiRemove([key]);
        unsaved = unsaved.filter((change) => !superseded.has(change));
        await read();
        publish();
      });
    },
  };
}
