import { intersectPeriods, PARLIAMENTS } from './calendar.js';
import { createUniqueNameGenerator, generatePersonName, generateSeatName } from './names.js';
import { MEMBERS, PARTIES, SEATS } from './scenarios.js';

const SEAT_COUNT = 650;
const FIRST_GENERATED_MEMBER_ID = 91001;
/** As in the real data, a few ONS codes occur in both boundary sets. */
const SHARED_CODE_COUNT = 5;
const [FIRST_PARLIAMENT] = PARLIAMENTS;
const [PREVIOUS_PARLIAMENT, CURRENT_PARLIAMENT] = PARLIAMENTS.slice(-2);

function generateSeats(random) {
  const generateUniqueName = createUniqueNameGenerator(generateSeatName);
  const seats = Object.values(SEATS);
  while (seats.length < SEAT_COUNT) {
    const name = generateUniqueName(random);
    const names = { 2010: name, 2024: random.chance(0.35) ? generateUniqueName(random) : name };
    seats.push({ names, isLondon: random.chance(0.12) });
  }
  return seats;
}

/** Returns the seat as a constituency of each boundary set. */
function createConstituencies(seat, seatIndex) {
  const code2010 = `E${14_800_001 + seatIndex}`;
  const isCodeShared = seatIndex >= SEAT_COUNT - SHARED_CODE_COUNT;
  return {
    2010: { id: 10_001 + seatIndex, code: code2010, name: seat.names[2010] },
    2024: {
      id: 20_001 + seatIndex,
      code: isCodeShared ? code2010 : `E${14_900_001 + seatIndex}`,
      name: seat.names[2024],
    },
  };
}

/** Splits the member's periods at each dissolution, as Parliament's records do. */
function listMemberships(periods, constituencies) {
  return periods.flatMap((period) =>
    PARLIAMENTS.flatMap((parliament) => {
      const overlap = intersectPeriods(period, parliament);
      return overlap ? [{ ...overlap, constituency: constituencies[parliament.boundarySet] }] : [];
    }),
  );
}

/** Returns the periods of the generated members that keep a seat occupied from `startDate` on. */
function planGeneratedPeriods(random, scenarioMembers, startDate) {
  const scenarioPeriods = scenarioMembers.flatMap((member) => member.periods);
  const isOccupiedIn = (parliament) =>
    scenarioPeriods.some((period) => intersectPeriods(period, parliament));
  const periods = [];

  let isCurrentlyOccupied = isOccupiedIn(CURRENT_PARLIAMENT);
  if (!isOccupiedIn(PREVIOUS_PARLIAMENT)) {
    const parliamentIndex = random.integer(0, PARLIAMENTS.length - 2);
    const { fromDate } = PARLIAMENTS[parliamentIndex];
    if (fromDate > startDate) {
      const { toDate } = PARLIAMENTS[parliamentIndex - 1];
      periods.push({ fromDate: FIRST_PARLIAMENT.fromDate, toDate });
    }
    const isReelected = !isCurrentlyOccupied && random.chance(0.48);
    periods.push({ fromDate, toDate: isReelected ? null : PREVIOUS_PARLIAMENT.toDate });
    isCurrentlyOccupied ||= isReelected;
  }
  if (!isCurrentlyOccupied) periods.push({ fromDate: CURRENT_PARLIAMENT.fromDate, toDate: null });
  return periods;
}

/** Returns a map from each seat to its scenario members. */
function assignScenarioMembers(seats) {
  const freeSeats = seats.slice(Object.keys(SEATS).length).filter((seat) => !seat.isLondon);
  const membersBySeat = new Map(seats.map((seat) => [seat, []]));
  for (const member of Object.values(MEMBERS)) {
    membersBySeat.get(member.seat ?? freeSeats.shift()).push(member);
  }
  return membersBySeat;
}

/**
 * Generates 650 seats and everybody who held one from `startDate` on.
 * `constituenciesBySeat` maps a seat to its `{ id, code, name }` in each boundary set.
 */
export function generatePopulation(random, startDate) {
  const seats = generateSeats(random);
  const constituenciesBySeat = new Map(
    seats.map((seat, seatIndex) => [seat, createConstituencies(seat, seatIndex)]),
  );
  const generateUniqueName = createUniqueNameGenerator(generatePersonName);
  const members = [];
  let nextMemberId = FIRST_GENERATED_MEMBER_ID;

  for (const [seat, scenarioMembers] of assignScenarioMembers(seats)) {
    const generatedMembers = planGeneratedPeriods(random, scenarioMembers, startDate).map(
      (period) => ({
        id: nextMemberId++,
        name: generateUniqueName(random),
        party: random.pickWeighted(Object.values(PARTIES)),
        periods: [period],
        hasPortrait: period.toDate === null && random.chance(0.45),
      }),
    );
    for (const member of [...scenarioMembers, ...generatedMembers]) {
      members.push({
        hasAnnualRows: true,
        hasClaimRows: true,
        ...member,
        seat,
        memberships: listMemberships(member.periods, constituenciesBySeat.get(seat)),
        // Persists across years, so that a member's trend is plausible.
        budgetUsage: random.float(0.72, 0.97),
        travelPence: seat.isLondon
          ? random.integer(10_000, 150_000)
          : Math.round(random.float(550, 1900) ** 2),
      });
    }
  }
  return { constituenciesBySeat, members };
}

export function getPartyOn(member, date) {
  const { laterParty } = member;
  return laterParty && date >= laterParty.fromDate ? laterParty.party : member.party;
}
