import type { Change, RefreshPlan } from '../refresh/planRefresh';
import type { RefusedRow, Remark, Shop } from '../shop';

import type { RetailerReport } from './RetailerReport';

/** One cause, such as swapped columns, can put the same warning on every row. */
const MOST_WARNINGS_SHOWN = 50;
const LONGEST_NAME_SHOWN = 60;

const describeShop = ({ id, name, address, postcode, locality }: Shop): string =>
  `${name}, ${address}, ${postcode} ${locality} (${id})`;

function describeChange({ before, after, fields }: Change): string {
  const differences = fields.map(
    (field) => `${field} ${JSON.stringify(before[field])} to ${JSON.stringify(after[field])}`,
  );
  return `${after.name} (${after.id}): ${differences.join('; ')}`;
}

const changeLines = ({ added, changed, deactivated }: RefreshPlan): string[] => [
  ...added.map((shop) => `Would add ${describeShop(shop)}`),
  ...changed.map((change) => `Would change ${describeChange(change)}`),
  ...deactivated.map((shop) => `Would deactivate ${describeShop(shop)}`),
];

function warningLines(warnings: Remark[], most: number): string[] {
  const lines = warnings.slice(0, most).map(({ where, reason }) => `Note on ${where}: ${reason}`);
  const hidden = warnings.length - lines.length;
  return hidden ? [...lines, `And ${hidden} more notes, which --dry-run lists.`] : lines;
}

function refusalLine({ where, reason, clues: { name } }: RefusedRow): string {
  return `Refused ${where}${name && ` (${name.slice(0, LONGEST_NAME_SHOWN)})`}: ${reason}`;
}

/** The summary comes last, where a long list leaves it in view. */
export const reportLines = (report: RetailerReport, dryRun = false): string[] => [
  ...(dryRun ? changeLines(report.plan) : []),
  ...warningLines(report.warnings, dryRun ? Infinity : MOST_WARNINGS_SHOWN),
  ...report.refused.map(refusalLine),
  ...new Set(report.failedPages.map(({ reason }) => reason)),
  report.summary,
  ...(dryRun ? ['This was a dry run: nothing was written.'] : []),
];
