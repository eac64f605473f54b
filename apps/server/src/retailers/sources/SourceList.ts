import { checkRowCount, MAX_LIST_ROWS } from '../reading/limits';
import type { ListRow } from '../reading/listLayout';
import type { Remark } from '../shop';

export interface FailedPage {
  municipalityCode: string;
  reason: string;
}

export interface SourceList {
  rows: ListRow[];
  failedPages: FailedPage[];
  skippedFiles: Remark[];
}

export const emptyList = (): SourceList => ({ rows: [], failedPages: [], skippedFiles: [] });

/** Adds the rows of one file or page of several. */
export function addPart(list: SourceList, partName: string, rows: ListRow[]): void {
  checkRowCount(list.rows.length + rows.length, MAX_LIST_ROWS, 'RETAILERS_SOURCE');
  for (const row of rows) list.rows.push({ ...row, where: `${partName}, ${row.where}` });
}
