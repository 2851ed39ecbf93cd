import { readAnnualTotals } from '../parsers/annualTotals.js';
import { checkAnnualTotals } from './annualTotalChecks.js';

function compareTotals(storedRows, totals) {
  const totalsByMemberId = new Map(totals.map((entry) => [entry.memberId, entry]));
  const storedIds = new Set(storedRows.map(({ memberId }) => memberId));
  const revisedRows = storedRows.filter(({ memberId, measure, amountPence }) => {
    const entry = totalsByMemberId.get(memberId);
    return entry && entry.measures[measure].amountPence !== amountPence;
  });
  return {
    addedCount: totals.filter(({ memberId }) => !storedIds.has(memberId)).length,
    removedCount: [...storedIds].filter((id) => !totalsByMemberId.has(id)).length,
    revisedCount: new Set(revisedRows.map(({ memberId }) => memberId)).size,
  };
}

/** Replaces one year's totals, since IPSA revises closed years. The counts are of members. */
export async function loadAnnualTotals(writer, file) {
  const { Membership, MemberTotal } = writer.models;
  const totals = await readAnnualTotals(file.path);
  const missingMemberIds = checkAnnualTotals(file, totals, await writer.findAll(Membership));

  const where = { yearId: file.year.id };
  const counts = compareTotals(await writer.findAll(MemberTotal, { where }), totals);
  const rows = totals.flatMap(({ memberId, measures }) =>
    Object.entries(measures).map(([measure, columns]) => ({
      ...where,
      ...columns,
      memberId,
      measure,
      isInMedian: false,
    })),
  );
  await writer.replaceRows(MemberTotal, rows, { where });
  return { rowCount: totals.length, ...counts, missingMemberIds };
}
