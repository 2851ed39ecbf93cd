import { ReleaseError } from '../ReleaseError.js';
import { withReleaseWriter } from '../releaseWriter.js';
import { readPostcodeGroups } from './postcodeFile.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const UNITS = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
const CODE_OF_A = 'A'.charCodeAt(0);

/** The index in UNITS of the two letters at `offset`. It runs once per postcode, so it allocates nothing. */
function getUnitIndex(unitList, offset) {
  const first = unitList.charCodeAt(offset) - CODE_OF_A;
  return first * LETTERS.length + unitList.charCodeAt(offset + 1) - CODE_OF_A;
}

function createConflictError(postcode, group, earlierGroup) {
  return new ReleaseError(
    `postcode ${postcode} is in ${group.onsCode ?? 'no seat'} here, but in ` +
      `${earlierGroup.onsCode ?? 'no seat'} in ${earlierGroup.path}. ` +
      'Keep one ONS edition per directory.',
    { path: group.path },
  );
}

/**
 * Merges the groups of one sector into a list of units per seat. ONS's download has every postcode
 * twice, so repeats are dropped; a repeat in a different seat means that editions were mixed.
 */
function mergeSectorGroups(sector, groups) {
  const groupsByUnitIndex = new Array(UNITS.length);
  for (const group of groups) {
    for (let offset = 0; offset < group.unitList.length; offset += 'AA,'.length) {
      const unitIndex = getUnitIndex(group.unitList, offset);
      const earlierGroup = (groupsByUnitIndex[unitIndex] ??= group);
      if (earlierGroup.onsCode !== group.onsCode) {
        throw createConflictError(sector + UNITS[unitIndex], group, earlierGroup);
      }
    }
  }

  const unitsByOnsCode = new Map(groups.map(({ onsCode }) => [onsCode, []]));
  groupsByUnitIndex.forEach((group, unitIndex) => {
    unitsByOnsCode.get(group.onsCode).push(UNITS[unitIndex]);
  });
  return unitsByOnsCode;
}

/**
 * Reads one boundary set's files into groups by sector. It stores nothing and uses its own
 * connection, so it can run beside the rest of the import. `signal` stops it early.
 */
export async function readPostcodeSet(database, { boundarySet, paths }, { seats, signal }) {
  const setSeats = seats.filter((seat) => seat.boundarySet === boundarySet);
  const seatCodes = new Set(setSeats.map(({ onsCode }) => onsCode));
  if (seatCodes.size === 0) {
    throw new ReleaseError(
      `no ${boundarySet} seats are loaded. Add parliament/constituencies.csv to the release.`,
      { path: paths[0] },
    );
  }

  const groupsBySector = new Map();
  for (const path of paths) {
    const groups = await withReleaseWriter(database, (writer) =>
      readPostcodeGroups(writer, path, { boundarySet, seatCodes, signal }),
    );
    for (const group of groups) {
      if (!groupsBySector.has(group.sector)) groupsBySector.set(group.sector, []);
      groupsBySector.get(group.sector).push(group);
    }
  }
  return groupsBySector;
}

/** Replaces one boundary set's postcodes. `rowCount` counts distinct postcodes. */
export async function loadPostcodes(writer, boundarySet, groupsBySector) {
  let rowCount = 0;
  function* createRows() {
    for (const [sector, groups] of groupsBySector) {
      for (const [onsCode, units] of mergeSectorGroups(sector, groups)) {
        rowCount += units.length;
        yield { sector, boundarySet, onsCode, units: `{${units.join(',')}}` };
      }
    }
  }
  await writer.replaceRows(writer.models.PostcodeGroup, createRows(), { where: { boundarySet } });
  return { rowCount };
}
