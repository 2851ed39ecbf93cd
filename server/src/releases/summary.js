import { formatCount, formatPence } from '../../../common/money.js';

const YEAR_SUMMARIES_SQL = `
  SELECT id AS "yearId",
         sitting_member_count AS "sittingMemberCount",
         published_member_count AS "publishedMemberCount",
         published_sum_pence AS "publishedSumPence",
         median_pence AS "medianPence",
         coalesce(row_count, 0) AS "claimRowCount"
  FROM financial_years
  LEFT JOIN year_statistics ON year_id = id AND measure = 'total'
  LEFT JOIN release_parts ON name = 'claims/' || id
  ORDER BY id`;

const COUNT_LABELS = {
  addedCount: 'added',
  removedCount: 'removed',
  revisedCount: 'revised',
  unknownMemberRowCount: 'skipped (unknown member)',
};

/** The figures of every stored year, for the operator to compare with IPSA's own. */
export function getYearSummaries(writer) {
  return writer.query(YEAR_SUMMARIES_SQL);
}

function formatPartChange(part) {
  if (!part.isChanged) return 'unchanged, skipped';
  const changes = Object.entries(COUNT_LABELS)
    .filter(([key]) => part[key] > 0)
    .map(([key, label]) => `${formatCount(part[key])} ${label}`);
  if (part.missingMemberIds?.length > 0) {
    changes.push(`no row for sitting members ${part.missingMemberIds.join(' ')}`);
  }
  return changes.join(', ') || 'replaced';
}

/** Pads cells into columns. Columns from 1 to `lastNumericIndex` are right-aligned. */
function formatTable(rows, lastNumericIndex) {
  const widths = rows[0].map((_, index) => Math.max(...rows.map((row) => row[index].length)));
  const padCell = (cell, index) =>
    index > 0 && index <= lastNumericIndex
      ? cell.padStart(widths[index])
      : cell.padEnd(widths[index]);
  return rows.map((row) => row.map(padCell).join('  ').trimEnd()).join('\n');
}

function formatOutcome({ isChanged, isDryRun }) {
  if (!isChanged) return 'Nothing changed: these files are already loaded.';
  return isDryRun ? 'Dry run: nothing was changed.' : 'The release is loaded.';
}

/** Formats the result of `importRelease` for a terminal. */
export function formatImportSummary(summary) {
  const partRows = summary.parts.map((part) => [
    part.name,
    formatCount(part.rowCount),
    formatPartChange(part),
  ]);
  const yearRows = summary.years.map((year) => [
    year.yearId,
    formatCount(year.sittingMemberCount),
    formatCount(year.publishedMemberCount ?? 0),
    year.publishedSumPence === null ? 'in progress' : formatPence(year.publishedSumPence),
    year.medianPence === null ? '-' : formatPence(year.medianPence),
    formatCount(year.claimRowCount),
  ]);
  const yearHeader = [
    'Year',
    'Sat',
    'With totals',
    'Sum of totals',
    'Typical full year',
    'Claim rows',
  ];
  return [
    formatTable([['Part', 'Rows', 'Change'], ...partRows], 1),
    formatTable([yearHeader, ...yearRows], yearHeader.length),
    summary.ignoredPaths.map((path) => `Ignored, not a release file: ${path}`).join('\n'),
    formatOutcome(summary),
  ]
    .filter(Boolean)
    .join('\n\n');
}
