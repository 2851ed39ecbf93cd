import { stringify } from 'csv-stringify/sync';

// Builders of files in the publishers' formats. All people, parties and places are invented.

export const LANTERN_PARTY = { name: 'Lantern', abbreviation: 'Lan', backgroundColour: 'aa5500' };
export const HARBOUR_PARTY = { name: 'Harbour', abbreviation: null, backgroundColour: null };

const toTimestamp = (date) => date && `${date}T00:00:00`;

/** `seats` are `[constituencyId, fromDate, toDate, house]`; `names` and `parties` are `[value, fromDate]`. */
export function createHistory(id, seats, { names, parties } = {}) {
  const firstDate = seats[0][1];
  return {
    value: {
      id,
      houseMembershipHistory: seats.map(([constituencyId, fromDate, toDate, house = 1]) => ({
        house,
        membershipFrom: `Seat ${constituencyId}`,
        membershipFromId: constituencyId,
        membershipStartDate: toTimestamp(fromDate),
        membershipEndDate: toTimestamp(toDate),
      })),
      nameHistory: (names ?? [[`Member ${id}`, firstDate]]).map(([name, fromDate]) => ({
        startDate: toTimestamp(fromDate),
        nameDisplayAs: name,
        nameListAs: null,
      })),
      partyHistory: (parties ?? [[LANTERN_PARTY, firstDate]]).map(([party, fromDate]) => ({
        startDate: toTimestamp(fromDate),
        party,
      })),
    },
  };
}

/** Writes objects as CSV. A "#" in a key ends the column name, so that names can repeat. */
export function toCsv(rows) {
  const keys = [...new Set(rows.flatMap(Object.keys))];
  const header = keys.map((key) => key.split('#')[0]);
  return stringify([header, ...rows.map((row) => keys.map((key) => row[key]))]);
}

export function createTotalsRow(memberId, cells) {
  return {
    "MP's name": `Member ${memberId}`,
    Constituency: 'Stale Name CC',
    'Office budget': '£30,000.00',
    'Reason for budget set#office': 'Office reason',
    'Office spend': '£1,000.00',
    'Remaining office budget': '£29,000.00',
    'Staffing budget': '£200,000.00',
    'Reason for budget set#staffing': 'Staffing reason',
    'Staffing spend': '£100,000.00',
    'Winding-up budget': 'N/A',
    'Reason for budget set#winding': 'N/A',
    'Winding-up spend': 'N/A',
    'Accommodation budget': '£20,000.00',
    'Reason for budget set#accommodation': 'Accommodation reason',
    'Accommodation spend': '£500.00',
    'Travel and subsistence (uncapped)': '£20.00',
    'Other costs (uncapped)': '£0.00',
    ...cells,
    pID: memberId,
  };
}

export function createClaimRow(cells) {
  return {
    'Parliamentary ID': 101,
    Year: '24_25',
    Date: '14/06/2024',
    'Claim Number': '6001',
    Category: 'Office Costs',
    'Cost Type': 'Stationery & printing',
    'Short Description': '',
    Details: 'Envelopes',
    From: 'Origin Halt',
    'Amount Claimed': '46.2',
    'Amount Paid': '46.2',
    'Amount Not Paid': '0',
    'Amount Repaid': '0',
    Status: 'Paid',
    'Reason If Not Paid': '',
    'Supply Period': '0',
    ...cells,
  };
}

export function createDivision(id, { ayes = [101], noes = [102], ayeTellers = null } = {}) {
  const toVoters = (memberIds) => memberIds && memberIds.map((MemberId) => ({ MemberId }));
  return JSON.stringify({
    DivisionId: id,
    Date: '2025-06-20T23:45:00',
    Number: id,
    Title: ` Lighthouses  Bill: Clause ${id} `,
    AyeCount: 300,
    NoCount: 200,
    Ayes: toVoters(ayes),
    Noes: toVoters(noes),
    AyeTellers: toVoters(ayeTellers),
    NoTellers: null,
    NoVoteRecorded: toVoters([110]),
  });
}

export function createInterestRow(id, cells) {
  return {
    Id: id,
    'Parent Interest ID': '',
    Category: 'Employment and earnings',
    'Mnis Id': 101,
    'Version 1 Register Date': '07/12/2025',
    'Version 1 Summary': `Interest ${id}`,
    'Version 1 Registered': '01/12/2025',
    'Version 1 Published': '02/12/2025',
    ...cells,
  };
}
