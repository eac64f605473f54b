import type { Precision } from '@sorte-perto/domain/retailer';

import type { PreparedList } from '../prepareList';
import type { RefreshPlan } from '../refresh/planRefresh';
import type { Refresh } from '../refresh/refreshShops';
import type { RefusedRow, Remark } from '../shop';
import type { FailedPage } from '../sources/SourceList';

export interface RetailerReport {
  /** False when the refresh was refused or a page failed. Refused rows leave it true. */
  ok: boolean;
  summary: string;
  counts: Record<'added' | 'changed' | 'deactivated' | 'unchanged', number>;
  precisions: Record<Precision, number>;
  refused: RefusedRow[];
  warnings: Remark[];
  failedPages: FailedPage[];
  plan: RefreshPlan;
}

const listCounts = (counts: Record<string, number>): string =>
  Object.entries(counts)
    .map(([label, count]) => `${count} ${label}`)
    .join(', ');

export function buildReport(
  { rowCount, repeatCount, failedPages, ...list }: PreparedList,
  { plan, objection }: Refresh,
): RetailerReport {
  const counts = {
    added: plan.added.length,
    changed: plan.changed.length,
    deactivated: plan.deactivated.length,
    unchanged: plan.unchanged.length,
  };
  const precisions = { exact: 0, postcode: 0, area: 0 };
  for (const { precision } of plan.shops) precisions[precision]++;
  const refused = [...list.refused, ...plan.idClashes];
  const rows = { read: rowCount, 'merged as repeats': repeatCount, refused: refused.length };

  const sentences = [
    objection
      ? `Refused, and nothing changed: ${objection}. Look with --dry-run; if it is right, give --allow-removals.`
      : `Shops: ${listCounts(counts)}. Positions: ${listCounts(precisions)}.`,
    `Rows: ${listCounts(rows)}.`,
  ];
  if (failedPages.length) {
    sentences.push(`Pages: ${failedPages.length} failed; their municipalities keep their shops.`);
  }
  return {
    ok: !objection && !failedPages.length,
    summary: sentences.join(' '),
    counts,
    precisions,
    refused,
    warnings: [...list.warnings, ...plan.renumbered],
    failedPages,
    plan,
  };
}
