import path from 'node:path';
import { writeCsvFile } from './files.js';
import { POSTCODE_SEATS } from './scenarioSeats.js';
import { POSTCODES } from './scenarios.js';

const SEAT_COLUMNS = { 2010: 'pcon', 2024: 'pcon24cd' };
// Areas ZA to ZY are well formed, and unused once ZE (Shetland) is left out.
const AREA_LETTERS = 'ABCDFGHKLMNOPQRSTUVWXY';
const UNIT_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';
const UNITS_PER_SECTOR = UNIT_LETTERS.length ** 2;
const UNITS_PER_DISTRICT = UNITS_PER_SECTOR * 10;
const UNITS_PER_AREA = UNITS_PER_DISTRICT * 99;

const SEATLESS_ROWS = [
  [POSTCODES.outsideEverySeat, 'L99999999'],
  ['IM1 1AA', 'M99999999'],
  ['GIR 0AA', ''],
  ['NPT 0WA', ''],
];

/** Returns a distinct postcode for each `index` below 8,712,000: 0 → "ZA1 0AA". */
export function getGeneratedPostcode(index) {
  const area = `Z${AREA_LETTERS[Math.floor(index / UNITS_PER_AREA)]}`;
  const district = Math.floor((index % UNITS_PER_AREA) / UNITS_PER_DISTRICT) + 1;
  const sector = Math.floor((index % UNITS_PER_DISTRICT) / UNITS_PER_SECTOR);
  const firstLetter = UNIT_LETTERS[Math.floor((index % UNITS_PER_SECTOR) / UNIT_LETTERS.length)];
  return `${area}${district} ${sector}${firstLetter}${UNIT_LETTERS[index % UNIT_LETTERS.length]}`;
}

function listScenarioRows(constituenciesBySeat, boundarySet) {
  return Object.values(POSTCODE_SEATS).map(([postcode, seat2010, seat2024]) => {
    const seat = boundarySet === 2010 ? seat2010 : seat2024;
    return [postcode, constituenciesBySeat.get(seat)[boundarySet].code];
  });
}

function* generateRows(constituenciesBySeat, boundarySet, postcodeCount) {
  yield* SEATLESS_ROWS;
  yield* listScenarioRows(constituenciesBySeat, boundarySet);
  const codes = [...constituenciesBySeat.values()].map((sets) => sets[boundarySet].code);
  for (let index = 0; index < postcodeCount; index++) {
    yield [getGeneratedPostcode(index), codes[Math.floor((index * codes.length) / postcodeCount)]];
  }
}

export async function writePostcodeFiles(outputDirectory, constituenciesBySeat, postcodeCount) {
  for (const boundarySet of [2010, 2024]) {
    const directory = path.join(outputDirectory, 'postcodes', String(boundarySet));
    const header = ['pcds', SEAT_COLUMNS[boundarySet]];
    await writeCsvFile(path.join(directory, 'all_areas.csv.gz'), {
      header,
      rows: generateRows(constituenciesBySeat, boundarySet, postcodeCount),
      byteOrderMarkCount: 0,
    });
    // ONS's ZIP repeats the rows in one file per area.
    await writeCsvFile(path.join(directory, 'area_SW.csv'), {
      header,
      rows: listScenarioRows(constituenciesBySeat, boundarySet).filter(([postcode]) =>
        postcode.startsWith('SW'),
      ),
      byteOrderMarkCount: 0,
    });
  }
}
