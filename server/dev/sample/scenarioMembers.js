import { PARTIES } from './parties.js';
import { SEATS } from './scenarioSeats.js';

const SINCE_2015 = [{ fromDate: '2015-05-07', toDate: null }];
const SINCE_2024 = [{ fromDate: '2024-07-04', toDate: null }];
const UNTIL_2024 = [{ fromDate: '2015-05-07', toDate: '2024-05-30' }];

/**
 * Ids start at 90001 so that a source link never opens a real member's page. Without `seat`, a
 * generated seat is assigned. `spendPence` fixes a year's amounts, which are otherwise random.
 */
function defineMember(id, name, party, overrides) {
  return { id, name, party, periods: SINCE_2015, hasPortrait: true, ...overrides };
}

function defineSpend(staffing, office, accommodation, travel, other) {
  return { '2025-26': { staffing, office, accommodation, travel, other } };
}

const TIED_SPEND = defineSpend(24_100_000, 2_900_000, 2_500_000, 900_000, 0);

export const MEMBERS = {
  /** Holds the seat of SW1A 1AA since the 2024 election. Total in 2025-26: £291,468.35. */
  capitalCurrent: defineMember(90001, 'Imogen Thackwell', PARTIES.civic, {
    seat: SEATS.capital,
    periods: SINCE_2024,
    spendPence: defineSpend(25_841_260, 3_127_745, 0, 96_430, 81_400),
    claimsPerYear: 48,
  }),
  /** Held the seat of SW1A 1AA until the 2024 dissolution. */
  capitalFormer: defineMember(90002, 'Rupert Allingbourne', PARTIES.commonweal, {
    seat: SEATS.capital,
    periods: UNTIL_2024,
    claimsPerYear: 30,
  }),
  /**
   * Sat for every whole year, in a seat that was renamed in 2024. Has more than 100 office claims
   * a year, a vote in every division and interests. Total in 2025-26: £327,655.12.
   */
  heldAcrossElection: defineMember(90003, 'Priya Hollingsby', PARTIES.meridian, {
    seat: SEATS.heldAcrossElection,
    spendPence: defineSpend(25_012_875, 3_204_118, 2_871_960, 1_534_209, 142_350),
    claimsPerYear: 180,
  }),
  /** Represents POSTCODES.boundaryChange until the 2024 election, and still sits. */
  boundaryBefore: defineMember(90004, 'Callum Draycroft', PARTIES.commonweal, {
    seat: SEATS.boundaryBefore,
  }),
  /** Represents POSTCODES.boundaryChange since the 2024 election. */
  boundaryAfter: defineMember(90005, 'Nadia Ferrowby', PARTIES.greenway, {
    seat: SEATS.boundaryAfter,
    periods: SINCE_2024,
  }),
  byElectionLeaver: defineMember(90006, 'Gordon Maplethwaite', PARTIES.commonweal, {
    seat: SEATS.byElection,
    periods: [{ fromDate: '2015-05-07', toDate: '2023-06-12' }],
  }),
  /** Sat in 2023-24 (part-year) but not in 2022-23. */
  byElectionWinner: defineMember(90007, 'Yasmin Coldridge', PARTIES.civic, {
    seat: SEATS.byElection,
    periods: [{ fromDate: '2023-07-20', toDate: null }],
  }),
  leftDuringYear: defineMember(90008, 'Desmond Quarrendon', PARTIES.civic, {
    seat: SEATS.recentByElection,
    periods: [{ fromDate: '2015-05-07', toDate: '2025-10-14' }],
  }),
  partYear: defineMember(90009, 'Tamsin Okewood', PARTIES.meridian, {
    seat: SEATS.recentByElection,
    periods: [{ fromDate: '2025-12-04', toDate: null }],
  }),
  /** Resigned and won the resulting by-election, both in 2022-23. */
  heldSeatTwice: defineMember(90010, 'Fergus Windlesham', PARTIES.independent, {
    seat: SEATS.heldTwice,
    periods: [
      { fromDate: '2015-05-07', toDate: '2022-06-13' },
      { fromDate: '2022-07-14', toDate: null },
    ],
  }),
  /** Left in 2024, but has £1,840.25 published in 2025-26. */
  nonMemberWithCosts: defineMember(90011, 'Harriet Stowcroft', PARTIES.commonweal, {
    periods: UNTIL_2024,
    spendPence: defineSpend(0, 184_025, 0, 0, 0),
  }),
  /** Commonweal in 2022-23, Meridian from 2023-24. */
  partyChange: defineMember(90012, 'Owen Brackenhurst', PARTIES.commonweal, {
    laterParty: { fromDate: '2024-01-15', party: PARTIES.meridian },
  }),
  laterPeer: defineMember(90013, 'Dame Cecily Varnham', PARTIES.commonweal, {
    periods: UNTIL_2024,
    peerage: { fromDate: '2024-08-21', name: 'Baroness Varnham of Eastwold' },
  }),
  /** Two rows in the 2025-26 annual file, which sum to £290,000.00. */
  twoRows: defineMember(90014, 'Kwame Ashdowne', PARTIES.civic, {
    spendPence: defineSpend(23_000_000, 2_800_000, 2_400_000, 800_000, 0),
    splitRowYearId: '2025-26',
  }),
  tiedFirst: defineMember(90015, 'Beatrix Lindlow', PARTIES.civic, { spendPence: TIED_SPEND }),
  tiedSecond: defineMember(90016, 'Tobias Renshall', PARTIES.greenway, { spendPence: TIED_SPEND }),
  zeroTotal: defineMember(90017, 'Alaric Pennyfold', PARTIES.independent, {
    spendPence: defineSpend(0, 0, 0, 0, 0),
    hasClaimRows: false,
  }),
  /** Office costs of -£1,204.50 in 2025-26. */
  negativeAmount: defineMember(90018, 'Moira Kettleby', PARTIES.northernIsles, {
    spendPence: defineSpend(22_480_031, -120_450, 2_310_000, 2_644_018, 0),
  }),
  noAccommodationBudget: defineMember(90019, 'Idris Farrowdale', PARTIES.civic, {
    seat: SEATS.innerCity,
  }),
  /** Sat, but is in none of IPSA's files. */
  noIpsaRow: defineMember(90020, 'Lucinda Overbrook', PARTIES.meridian, {
    hasAnnualRows: false,
    hasClaimRows: false,
  }),
  /** In 2021-22: office spend with five decimals, a budget with a note, and an uncapped budget. */
  irregularCells: defineMember(90021, 'Hamish Tarrowick', PARTIES.northernIsles, {
    cellOverrides: {
      '2021-22': {
        office: { spend: '18250.41562' },
        staffing: { budget: '£204,300.00\n(raised during the year)' },
        accommodation: { budget: 'Uncapped' },
      },
    },
  }),
  noPortrait: defineMember(90022, 'Edwin Sallowby', PARTIES.commonweal, { hasPortrait: false }),
  longName: defineMember(
    90023,
    'Dame Alexandrina Featheringstone-Cholmondeley-Whitlock',
    PARTIES.coastAndCountry,
    { seat: SEATS.longName, claimsPerYear: 20 },
  ),
  accentedName: defineMember(90024, 'Siôn Glyndŵr-Prydderch', PARTIES.greenway, {
    seat: SEATS.accentedName,
  }),
  /** An apostrophe in the name; `'`, `&` and `<` in the seat's name. */
  apostropheName: defineMember(90025, "Niamh O'Harrowell", PARTIES.civic, {
    seat: SEATS.markupName,
  }),
  /** Has aggregate rows but no itemised claim. Nobody has itemised travel. */
  aggregatesOnly: defineMember(90026, 'Rowan Eastlake', PARTIES.civic, { claimsPerYear: 0 }),
  /** Has annual totals but no row in any claims file. */
  noClaimRows: defineMember(90027, 'Delphine Marchbank', PARTIES.meridian, { hasClaimRows: false }),
  /** The itemised claims are exactly UNUSUAL_CLAIMS. */
  unusualClaims: defineMember(90028, 'Jasper Nettlecombe', PARTIES.commonweal, {
    claimsPerYear: 0,
  }),
  speaker: defineMember(90029, 'Sir Aldous Greythorne', PARTIES.speaker),
  abstaining: defineMember(90030, 'Orlaith Kilbrennan', PARTIES.abstaining),
  /** A teller for the Ayes in DIVISIONS.withTeller. */
  teller: defineMember(90031, 'Marcus Whitlowe', PARTIES.civic),
  /** In both lobbies in DIVISIONS.withBothLobbies. */
  bothLobbies: defineMember(90032, 'Sunita Ravensworth', PARTIES.meridian),
  /** A current member with no entry in the register. */
  noInterests: defineMember(90033, 'Felix Amberley', PARTIES.greenway),
};
