import { z } from 'zod';

import { range } from '@/utils/lists';
import { uniqueId } from '@/utils/uniqueId';

import type { KeyValueStorage } from './KeyValueStorage';
import { decodeStored, encodeStored } from './versioned';

/** Under 256 KB even at three bytes a unit. Android cannot read back a value of about 2 MB. */
const CHUNK_UNITS = 85_000;
/** Chunks that nothing points to may belong to a write in progress until they are this old. */
const ABANDONED_AFTER_MS = 10 * 60_000;

const pointerSchema = z.object({ generation: z.string(), chunks: z.int(), length: z.int() });
type Pointer = z.infer<typeof pointerSchema>;

export class StorageWriteError extends Error {}

export interface ChunkedValue<Value> {
  /** Null when nothing whole is stored. */
  read: () => Promise<Value | null>;
  /** Stopped at any point, it leaves the old value or the new one. */
  write: (value: Value) => Promise<void>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsEmoji = (text.codePointAt(start + CHUNK_UNITS - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_UNITS + (splitsEmoji ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** A large value that can be downloaded again: new chunks first, then one small pointer. */
export function chunkedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): ChunkedValue<Value> {
  const prefix = `${key}/`;
  const chunkKey = (generation: string, index: number): string => `${prefix}${generation}/${index}`;
  const chunkKeys = ({ generation, chunks }: Pointer): string[] =>
    range(chunks).map((index) => chunkKey(generation, index));
  const readPointer = async (): Promise<Pointer> =>
    decodeStored((await storage.getItem(key)) ?? '', pointerSchema);

  async function sweep(keep: Pointer, drop: Pointer | null): Promise<void> {
    const isWaste = (stored: string): boolean => {
      const [generation = ''] = stored.slice(prefix.length).split('/');
      if (!stored.startsWith(prefix) || generation === keep.generation) return false;
      const age = Math.abs(Date.now() - parseInt(generation, 10));
      return generation === drop?.generation || age > ABANDONED_AFTER_MS;
    };
    try {
      await storage.multiRemove((await storage.getAllKeys()).filter(isWaste));
    } catch {
      // A later write sweeps again.
    }
  }

  return {
    async read() {
      try {
        const pointer = await readPointer();
        const chunks = await Promise.all(chunkKeys(pointer).map((name) => storage.getItem(name)));
        const text = chunks.join('');
        return text.length === pointer.length ? decodeStored(text, schema) : null;
      } catch {
        return null;
      }
    },

    async write(value) {
      const text = encodeStored(value);
      const chunks = splitIntoChunks(text);
      const next = { generation: uniqueId(), chunks: chunks.length, length: text.length };
      const previous = await readPointer().catch(() => null);
      try {
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(chunkKey(next.generation, index), chunk);
        }
        await storage.setItem(key, encodeStored(next));
      } catch (cause) {
        await storage.multiRemove(chunkKeys(next)).catch(() => {});
        throw new StorageWriteError(`Could not save ${key}`, { cause });
      }
      await sweep(next, previous);
    },
  };
}
