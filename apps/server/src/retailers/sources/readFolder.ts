import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { readList } from '../reading/readList';

import { readDocument } from './readDocument';
import { addPart, emptyList, type SourceList } from './SourceList';

/** With the spreadsheet formats that we refuse: skipping one would deactivate its shops. */
const LIST_FILE = /\.(?:csv|tsv|txt|json|html?|xls[xmb]?|ods|numbers)$/i;
const HIDDEN_OR_LOCK_FILE = /^(?:\.|~\$)/;

/** One unreadable file stops the run, since nothing tells which shops it held. */
export async function readFolder(folder: string): Promise<SourceList> {
  const list = emptyList();
  const names = (await readdir(folder)).filter((name) => !HIDDEN_OR_LOCK_FILE.test(name));
  for (const name of names.sort()) {
    if (LIST_FILE.test(name)) {
      addPart(list, name, await readDocument(name, { location: join(folder, name) }, readList));
    } else {
      list.skippedFiles.push({ where: name, reason: 'skipped: not CSV, XLSX, JSON or HTML' });
    }
  }
  return list;
}
