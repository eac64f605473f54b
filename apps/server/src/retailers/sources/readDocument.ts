import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { describeError } from '../../describeError';
import { createPoliteClient } from '../../http/politeClient';
import { Refusal } from '../../Refusal';
import { checkSize, MAX_FILE_BYTES } from '../reading/limits';

const http = createPoliteClient({ maxBytes: MAX_FILE_BYTES, timeoutMs: 60_000 });

export interface DocumentAddress {
  /** A path or a URL. */
  location: string;
  /** A body to POST to the URL. */
  form?: string;
}

export const isUrl = (location: string): boolean => /^https?:\/\//i.test(location);

async function loadBytes({ location, form }: DocumentAddress): Promise<Buffer> {
  if (isUrl(location)) {
    return (await (form ? http.post(location, form) : http.get(location))).bytes;
  }
  checkSize((await stat(location)).size, MAX_FILE_BYTES);
  return readFile(location);
}

/** Hands a file or a URL's reply to `read`. Any failure is a `Refusal` that names `label`. */
export async function readDocument<Content>(
  label: string,
  address: DocumentAddress,
  read: (bytes: Buffer) => Promise<Content>,
): Promise<Content> {
  try {
    const bytes = await loadBytes(address);
    if (!bytes.length) throw new Refusal('it is empty.');
    return await read(bytes);
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    const reason = isMissing
      ? `${resolve(address.location)} does not exist.`
      : describeError(error);
    throw new Refusal(`Cannot read ${label}: ${reason}`, { cause: error });
  }
}
