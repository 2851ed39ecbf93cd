import path from 'node:path';
import { getMembershipsWithin } from './calendar.js';
import { formatApiDate, writeCsvFile, writeJsonFile } from './files.js';
import { formatListName } from './names.js';

const MEMBERS_PER_FILE = 20;
const HOUSE_OF_COMMONS = 1;
const HOUSE_OF_LORDS = 2;
const EARLIEST_DATE = '1970-01-01';

function createPartyHistory(member) {
  const { laterParty } = member;
  const affiliations = [
    { party: member.party, fromDate: EARLIEST_DATE, toDate: laterParty?.fromDate ?? null },
    ...(laterParty ? [{ ...laterParty, toDate: null }] : []),
  ];
  return affiliations.flatMap(({ party, ...period }) =>
    getMembershipsWithin(member, period).map(({ fromDate, toDate }) => ({
      startDate: formatApiDate(fromDate),
      endDate: formatApiDate(toDate),
      party: {
        id: party.id,
        name: party.name,
        abbreviation: party.abbreviation,
        backgroundColour: party.colour,
        foregroundColour: party.colour && 'ffffff',
      },
    })),
  );
}

function createHouseMembershipHistory({ memberships, peerage }) {
  const createEntry = (house, { constituency, fromDate, toDate = null }) => ({
    membershipFrom: constituency.name,
    membershipFromId: constituency.id,
    house,
    membershipStartDate: formatApiDate(fromDate),
    membershipEndDate: formatApiDate(toDate),
  });
  const history = memberships.map((membership) => createEntry(HOUSE_OF_COMMONS, membership));
  if (peerage) {
    const constituency = { id: 4, name: 'Life peer' };
    history.push(createEntry(HOUSE_OF_LORDS, { constituency, fromDate: peerage.fromDate }));
  }
  return history;
}

function createNameHistory({ name, peerage }) {
  const createEntry = (displayName, fromDate, toDate) => ({
    startDate: formatApiDate(fromDate),
    endDate: formatApiDate(toDate),
    nameListAs: formatListName(displayName),
    nameDisplayAs: displayName,
  });
  return [
    createEntry(name, EARLIEST_DATE, peerage?.fromDate ?? null),
    ...(peerage ? [createEntry(peerage.name, peerage.fromDate, null)] : []),
  ];
}

/** Returns the member as an element of a `/api/Members/History` response. */
function createHistoryItem(member) {
  return {
    value: {
      id: member.id,
      thumbnailUrl: `https://members.example/api/Members/${member.id}/Thumbnail`,
      partyHistory: createPartyHistory(member),
      houseMembershipHistory: createHouseMembershipHistory(member),
      nameHistory: createNameHistory(member),
    },
    links: [],
  };
}

export async function writeMemberFiles(outputDirectory, members) {
  for (let offset = 0; offset < members.length; offset += MEMBERS_PER_FILE) {
    const fileName = `history_${String(offset).padStart(4, '0')}.json`;
    await writeJsonFile(
      path.join(outputDirectory, 'parliament/members', fileName),
      members.slice(offset, offset + MEMBERS_PER_FILE).map(createHistoryItem),
    );
  }
}

export async function writeConstituencyFile(outputDirectory, constituenciesBySeat) {
  const listRows = (boundarySet, startDate, endDate) =>
    [...constituenciesBySeat.values()].map((constituencies) => {
      const { name, code, id } = constituencies[boundarySet];
      return [name, code, id, startDate, endDate];
    });
  await writeCsvFile(path.join(outputDirectory, 'parliament/constituencies.csv'), {
    header: ['Name', 'ONSCode', 'Constituency_Id', 'StartDate', 'EndDate'],
    rows: [
      // The real file also lists older seats, some without a code.
      ['Old Wexcombe', '', 9001, '09/04/1997 00:00', '12/04/2010 00:00'],
      ...listRows(2010, '13/04/2010 00:00', '30/05/2024 00:00'),
      ...listRows(2024, '31/05/2024 00:00', ''),
    ],
  });
}
