import { hash } from 'node:crypto';
import { parseFinancialYear } from '../financialYears.js';
import { describeUnknownMember } from '../ReleaseError.js';
import { readCsvHeader } from './csvHeader.js';
import { readCsvRows } from './csvRows.js';
import {
  createEnumParser,
  isNotApplicable,
  parseDate,
  parseId,
  parsePence,
  ValueError,
} from './values.js';

const CATEGORIES_BY_SOURCE_CATEGORY = {
  Staffing: 'staffing',
  'Office Costs': 'office',
  'Office Costs Expenditure': 'office',
  Accommodation: 'accommodation',
  'MP Travel': 'travel',
  'Staff Travel': 'travel',
  'Dependant Travel': 'travel',
  Travel: 'travel',
  Miscellaneous: 'other',
  'Miscellaneous Expenses': 'other',
  'Other Costs': 'other',
  'Winding Up': 'other',
  'Start Up': 'other',
};

function createNameParser(names) {
  return createEnumParser(Object.fromEntries(names.map((name) => [name, name])));
}

const parseSourceCategory = createNameParser(Object.keys(CATEGORIES_BY_SOURCE_CATEGORY));
const parseStatus = createNameParser(['Paid', 'Repaid', 'Not Paid', 'Part Paid']);

/** For an amount that the row's status does not call for. */
function parseOptionalPence(text) {
  return text === '' || isNotApplicable(text) ? 0 : parsePence(text);
}

function createClaim(row, yearId) {
  const claimNumber = row.getText('Claim Number');
  const isAggregate = Number(claimNumber) === 1;
  const sourceCategory = row.parse('Category', parseSourceCategory);
  const shortDescription = row.getText('Short Description') || null;
  const status = row.parse('Status', parseStatus);
  const isPaid = status === 'Paid' || status === 'Part Paid';
  const isClaimed = status !== 'Repaid' && !isAggregate;
  const parseAmount = (columnName, isRequired) =>
    row.parse(columnName, isRequired ? parsePence : parseOptionalPence);
  const paidPence = parseAmount('Amount Paid', isPaid);
  const repaidPence = parseAmount('Amount Repaid', status === 'Repaid');
  return {
    memberId: row.parse('Parliamentary ID', parseId),
    yearId,
    date: row.parse('Date', parseDate),
    amountPence: paidPence - repaidPence,
    isAggregate,
    category: CATEGORIES_BY_SOURCE_CATEGORY[sourceCategory],
    status,
    costType: row.getText('Cost Type') || 'Not stated',
    sourceCategory,
    claimNumber: (!isAggregate && claimNumber) || null,
    description: row.getText('Details') || shortDescription,
    shortDescription,
    statusReason: row.getText('Reason If Not Paid') || null,
    claimedPence: parseAmount('Amount Claimed', isClaimed),
    paidPence,
    notPaidPence: parseAmount('Amount Not Paid', !isPaid && isClaimed),
    repaidPence,
  };
}

/**
 * Saved graphics refer to claims by an id made from this hash, so its input must not change.
 * It uses parsed values, which are the same however the file was saved.
 */
function hashClaim(claim) {
  const values = [
    [claim.memberId, claim.yearId, claim.date, claim.isAggregate, claim.claimNumber],
    [claim.sourceCategory, claim.costType.toLowerCase(), claim.description, claim.shortDescription],
    [claim.status, claim.statusReason],
    [claim.claimedPence, claim.paidPence, claim.notPaidPence, claim.repaidPence],
  ];
  return hash('sha256', JSON.stringify(values)).slice(0, 16);
}

/**
 * Streams individualBusinessCosts_<yy_yy>.csv as Claim attributes. `id` is the same for identical
 * rows; the loader numbers the repeats.
 */
export async function* readClaims(path, { yearId, memberIds }) {
  function assertYear(text) {
    if (parseFinancialYear(text)?.id === yearId) return;
    throw new ValueError(`expected ${yearId}, the year in the file name`);
  }

  for await (const row of readCsvRows(await readCsvHeader(path, 'Parliamentary ID'))) {
    row.parse('Year', assertYear);
    const claim = createClaim(row, yearId);
    if (!memberIds.has(claim.memberId))
      throw row.createError(describeUnknownMember(claim.memberId));
    yield { id: `C-${hashClaim(claim)}`, ...claim };
  }
}
