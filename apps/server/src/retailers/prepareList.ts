import type { Settings } from '../settings';

import { cleanRows, type CleanedRows } from './cleaning/cleanRows';
import { mergeRepeats } from './cleaning/mergeRepeats';
import { readPostcodeTable } from './sources/readPostcodeTable';
import { readSource } from './sources/readSource';
import type { FailedPage } from './sources/SourceList';

export interface PreparedList extends CleanedRows {
  rowCount: number;
  repeatCount: number;
  failedPages: FailedPage[];
}

/** Reads, cleans and places the source's shops. It is the slow part, and needs no database. */
export async function prepareList(
  settings: Settings,
  onProgress: (step: string) => void = () => {},
): Promise<PreparedList> {
  // First, so that a wrong path does not waste 308 requests.
  const postcodes = await readPostcodeTable(settings.POSTCODES_SOURCE);
  onProgress('Reading the list');
  const { rows, failedPages, skippedFiles } = await readSource(settings, onProgress);
  onProgress(`Cleaning and placing ${rows.length} rows`);
  const { listed, refused, warnings } = cleanRows(rows, postcodes);
  const distinct = mergeRepeats(listed);
  return {
    listed: distinct,
    refused,
    warnings: [...skippedFiles, ...warnings],
    rowCount: rows.length,
    repeatCount: listed.length - distinct.length,
    failedPages,
  };
}
