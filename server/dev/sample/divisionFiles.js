import path from 'node:path';
import { getMembershipsWithin } from './calendar.js';
import { writeJsonFile } from './files.js';
import { formatListName } from './names.js';
import { getPartyOn } from './population.js';
import { DIVISIONS, MEMBERS, PARTIES, UNKNOWN_MEMBER_ID } from './scenarios.js';
import { BILL_STAGES, BILL_SUBJECTS } from './vocabulary.js';

const FIRST_GENERATED_DIVISION_ID = 810_001;
const SITTING_PERIODS = [
  { fromDate: '2023-09-04', toDate: '2024-05-23', weight: 1 },
  { fromDate: '2024-07-17', toDate: '2026-11-26', weight: 4 },
];
const NON_VOTING_PARTIES = [PARTIES.speaker, PARTIES.abstaining];
const ALWAYS_VOTING_MEMBER_IDS = [MEMBERS.heldAcrossElection.id, MEMBERS.capitalCurrent.id];
const TELLERS_PER_SIDE = 2;

function createVoter(member, membership) {
  const party = getPartyOn(member, membership.fromDate);
  return {
    MemberId: member.id,
    Name: member.name,
    Party: party.name,
    PartyColour: party.colour,
    MemberFrom: membership.constituency.name,
    ListAs: formatListName(member.name),
  };
}

/** Most members vote with their party, a few rebel, and a fifth are absent. */
function generateLobbies(random, members, date) {
  const ayeParties = [random.chance(0.5) ? PARTIES.civic : PARTIES.commonweal];
  const [, , ...smallerParties] = Object.values(PARTIES);
  ayeParties.push(...smallerParties.filter(() => random.chance(0.5)));

  const lobbies = { Ayes: [], Noes: [], NoVoteRecorded: [] };
  for (const member of members) {
    const [membership] = getMembershipsWithin(member, { fromDate: date, toDate: date });
    if (!membership) continue;
    const party = getPartyOn(member, date);
    const isAbsent = !ALWAYS_VOTING_MEMBER_IDS.includes(member.id) && random.chance(0.2);
    const isAye = ayeParties.includes(party) !== random.chance(0.02);
    const lobby = isAye ? lobbies.Ayes : lobbies.Noes;
    const hasVoted = !isAbsent && !NON_VOTING_PARTIES.includes(party);
    (hasVoted ? lobby : lobbies.NoVoteRecorded).push(createVoter(member, membership));
  }
  return lobbies;
}

/** Returns a response of `/data/division/{id}.json`. */
function generateDivision(random, members, { id, date, title }) {
  const lobbies = generateLobbies(random, members, date);
  const ayeTellers = lobbies.Ayes.splice(-TELLERS_PER_SIDE);
  const noTellers = lobbies.Noes.splice(-TELLERS_PER_SIDE);
  const hour = random.integer(13, 21);
  return {
    DivisionId: id,
    Date: `${date}T${hour}:00:00`,
    PublicationUpdated: `${date}T${hour}:30:00`,
    Number: id % 1000,
    IsDeferred: false,
    Title: title,
    AyeCount: lobbies.Ayes.length,
    NoCount: lobbies.Noes.length,
    AyeTellers: ayeTellers,
    NoTellers: noTellers,
    ...lobbies,
  };
}

/** Moves a member into exactly the arrays `arrayNames`. The counts stay, so they can disagree. */
function moveVoter(division, memberId, arrayNames) {
  const allArrayNames = ['Ayes', 'Noes', 'NoVoteRecorded', 'AyeTellers', 'NoTellers'];
  const voter = allArrayNames
    .flatMap((arrayName) => division[arrayName])
    .find(({ MemberId }) => MemberId === memberId);
  for (const arrayName of allArrayNames) {
    division[arrayName] = division[arrayName].filter((candidate) => candidate !== voter);
    if (arrayNames.includes(arrayName)) division[arrayName].push(voter);
  }
}

function* generateScenarioDivisions(random, members) {
  const withTeller = generateDivision(random, members, DIVISIONS.withTeller);
  moveVoter(withTeller, withTeller.AyeTellers[0].MemberId, ['Ayes']);
  moveVoter(withTeller, MEMBERS.teller.id, ['AyeTellers']);
  yield withTeller;

  const withBothLobbies = generateDivision(random, members, DIVISIONS.withBothLobbies);
  moveVoter(withBothLobbies, MEMBERS.bothLobbies.id, ['Ayes', 'Noes']);
  yield withBothLobbies;

  const irregular = generateDivision(random, members, DIVISIONS.irregular);
  const unknownVoter = { ...irregular.Ayes[0], MemberId: UNKNOWN_MEMBER_ID, Name: 'New Member' };
  yield {
    ...irregular,
    Title: ` ${irregular.Title}  `,
    AyeTellers: null,
    NoTellers: null,
    Ayes: [...irregular.Ayes, unknownVoter],
  };
}

function* generateDivisions(random, members, divisionCount) {
  yield* generateScenarioDivisions(random, members);
  const dates = Array.from({ length: divisionCount - Object.keys(DIVISIONS).length }, () =>
    random.date(random.pickWeighted(SITTING_PERIODS)),
  ).sort();
  for (const [index, date] of dates.entries()) {
    const title = `${random.pick(BILL_SUBJECTS)} Bill: ${random.pick(BILL_STAGES)}`;
    const id = FIRST_GENERATED_DIVISION_ID + index;
    yield generateDivision(random, members, { id, date, title });
  }
}

export async function writeDivisionFiles(outputDirectory, { random, members, divisionCount }) {
  for (const division of generateDivisions(random, members, divisionCount)) {
    const fileName = `${division.DivisionId}.json`;
    await writeJsonFile(path.join(outputDirectory, 'parliament/divisions', fileName), division);
  }
}
