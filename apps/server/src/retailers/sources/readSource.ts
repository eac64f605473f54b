import { statSync } from 'node:fs';

import { Refusal } from '../../Refusal';
import type { Settings } from '../../settings';
import { readList } from '../reading/readList';

import { isUrl, readDocument } from './readDocument';
import { readFolder } from './readFolder';
import { hasPlaceholders, readMunicipalityPages } from './readMunicipalityPages';
import { emptyList, type SourceList } from './SourceList';

export async function readSource(
  { RETAILERS_SOURCE: location, RETAILERS_FORM: form }: Settings,
  onProgress: (step: string) => void,
): Promise<SourceList> {
  if (!location) {
    throw new Refusal(
      'RETAILERS_SOURCE is not set, so no retailers were loaded. Set it to a file, a folder or a URL.',
    );
  }
  const address = { location, form };
  if (isUrl(location)) {
    if (hasPlaceholders(address)) return readMunicipalityPages(address, onProgress);
  } else if (statSync(location, { throwIfNoEntry: false })?.isDirectory()) {
    return readFolder(location);
  }
  return { ...emptyList(), rows: await readDocument('RETAILERS_SOURCE', address, readList) };
}
