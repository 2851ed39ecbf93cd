// The edge cases that the sample release contains for every seed and scale. Tests refer to them
// by name. Unless a comment says otherwise, a case applies to YEARS.current.
import { MEMBERS } from './scenarioMembers.js';
import { POSTCODE_SEATS } from './scenarioSeats.js';

export { PARTIES } from './parties.js';
export { SEATS } from './scenarioSeats.js';
export { MEMBERS };

export const YEARS = {
  /** Claims, but no annual totals. */
  inProgress: '2026-27',
  /** The newest year with annual totals. 651 members sat. */
  current: '2025-26',
  election: '2024-25',
  byElection: '2023-24',
  /** Annual totals, but no claims file at the default scale. */
  withoutClaims: '2022-23',
};

export const POSTCODES = {
  capital: POSTCODE_SEATS.capital[0],
  heldAcrossElection: POSTCODE_SEATS.heldAcrossElection[0],
  boundaryChange: POSTCODE_SEATS.boundaryChange[0],
  byElection: POSTCODE_SEATS.byElection[0],
  recentByElection: POSTCODE_SEATS.recentByElection[0],
  heldTwice: POSTCODE_SEATS.heldTwice[0],
  longName: POSTCODE_SEATS.longName[0],
  accentedName: POSTCODE_SEATS.accentedName[0],
  /** Listed with ONS's code for the Channel Islands. */
  outsideEverySeat: 'JE2 4ST',
  /** Well formed, but in no postcode file. */
  unlisted: 'EC1A 9ZZ',
};

/** Appears in one division and one interest, but in no members file. */
export const UNKNOWN_MEMBER_ID = 99999;

export const PARLIAMENT_DOWNLOAD_DATE = '2026-12-08';
export const REGISTER_DATE = '2026-12-07';

/** The three newest divisions. They share one date. */
export const DIVISIONS = {
  withTeller: { id: 800001, date: '2026-12-01', title: 'Coastal Paths Bill: Third Reading' },
  withBothLobbies: { id: 800002, date: '2026-12-01', title: 'Coastal Paths Bill: New Clause 4' },
  /** Null teller arrays, a title padded with spaces, and a vote by UNKNOWN_MEMBER_ID. */
  irregular: { id: 800003, date: '2026-12-01', title: 'Draft Seed Libraries Regulations 2026' },
};

function defineClaim(details, claimedPence, overrides) {
  return {
    date: '2025-09-15',
    category: 'Office Costs',
    costType: 'Stationery & printing',
    details,
    claimedPence,
    paidPence: claimedPence,
    repaidPence: 0,
    status: 'Paid',
    ...overrides,
  };
}

/** The itemised claims of MEMBERS.unusualClaims. Most share a date, and several an amount. */
export const UNUSUAL_CLAIMS = {
  refused: defineClaim('Framed print for reception', 12_000, {
    paidPence: 0,
    status: 'Not Paid',
    reason: 'Outside the scheme',
  }),
  partPaid: defineClaim('Standing desk', 48_000, {
    costType: 'Equipment - purchase',
    paidPence: 30_000,
    status: 'Part Paid',
    reason: 'Receipt covers part of the amount',
  }),
  repaid: defineClaim('Duplicate toner order', 0, { repaidPence: 8_450, status: 'Repaid' }),
  refund: defineClaim('Electricity credit note', -6_215, { costType: 'Utilities' }),
  /** Written twice, with one claim number. */
  identical: defineClaim('Printer paper', 2_499, { rowCount: 2 }),
  tiedAmount: defineClaim('Envelopes', 2_499),
  undescribed: defineClaim('', 1_850),
  redacted: defineClaim('Lock repair at [***]', 9_500, {
    costType: 'Maintenance, Redecorations & Repairs',
  }),
  formula: defineClaim('=SUM(A1:A9) spreadsheet course', 15_000, { costType: 'Training - staff' }),
  markup: defineClaim('Pens & "A4" pads <boxed>, Tŷ Môn café', 3_120),
  longDescription: defineClaim(
    'Hire of the main hall, side room and kitchen for six accessible advice surgeries, including ' +
      'a hearing loop, a sign language interpreter, evening caretaking and printed directions',
    74_000,
    { costType: 'Venue hire, meetings & surgeries' },
  ),
  lowerCaseCostType: defineClaim('Ring binders', 1_299, { costType: 'stationery & printing' }),
  datedOutsideYear: defineClaim('Late invoice for leaflets', 21_600, { date: '2025-02-20' }),
};

/** Entries of MEMBERS.heldAcrossElection in the register. */
export const INTERESTS = {
  parent: { id: 700001, summary: 'Columnist - The Wexcombe Courier' },
  /** A child of `parent`. */
  payment: { id: 700002, summary: 'Payment received on 12 October 2026 - £350.00' },
  /** A child of `parent`. */
  ongoingPayment: { id: 700003, summary: 'Agreement starting 01 May 2026 - £1,200.00' },
  withoutRegisteredDate: {
    id: 700004,
    summary: 'Trustee of the Levels Wildlife Trust (unpaid)',
    publishedDate: '2026-03-09',
  },
};
