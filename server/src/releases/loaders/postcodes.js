import { ReleaseError } from '../ReleaseError.js';
import { readPostcodeGroups } from './postcodeFile.js';

/**
 * Merges the groups of one sector into a list of units per seat. ONS's download has every postcode
 * twice, so repeats are dropped; a repeat in a different seat means that editions were mixed.
 */
function mergeSectorGroups(sector, groups) {
  const groupsByUnit = new Map();
  const unitsByOnsCode = new Map(groups.map(({ onsCode }) => [onsCode, []]));
  for (const group of groups) {
    for (const unit of group.unitList.split(',')) {
      const earlierGroup = groupsByUnit.get(unit);
      if (!earlierGroup) {
        groupsByUnit.set(unit, group);
        unitsByOnsCode.get(group.onsCode).push(unit);
      } else if (earlierGroup.onsCode !== group.onsCode) {
        throw new ReleaseError(
          `postcode ${sector}${unit} is in ${group.onsCode ?? 'no seat'} here, but in ` +
            `${earlierGroup.onsCode ?? 'no seat'} in ${earlierGroup.path}. ` +
            'Keep one ONS edition per directory.',
          { path: group.path },
        );
      }
    }
  }
  return unitsByOnsCode;
}

/** Replaces one boundary set's postcodes. `rowCount` counts distinct postcodes. */
export async function loadPostcodes(writer, { boundarySet, paths }) {
  const { Constituency, PostcodeGroup } = writer.models;
  const seats = await writer.findAll(Constituency, { where: { boundarySet } });
  const seatCodes = new Set(seats.map(({ onsCode }) => onsCode));
  if (seatCodes.size === 0) {
    throw new ReleaseError(
      `no ${boundarySet} seats are loaded. Add parliament/constituencies.csv to the release.`,
      { path: paths[0] },
    );
  }

  const groupsBySector = new Map();
  for (const path of paths) {
    for (const group of await readPostcodeGroups(writer, path, { boundarySet, seatCodes })) {
      if (!groupsBySector.has(group.sector)) groupsBySector.set(group.sector, []);
      groupsBySector.get(group.sector).push({ ...group, path });
    }
  }

  let rowCount = 0;
  function* createRows() {
    for (const [sector, groups] of groupsBySector) {
      for (const [onsCode, units] of mergeSectorGroups(sector, groups)) {
        rowCount += units.length;
        yield { sector, boundarySet, onsCode, units: `{${units.sort().join(',')}}` };
      }
    }
  }
  await writer.replaceRows(PostcodeGroup, createRows(), { where: { boundarySet } });
  return { rowCount };
}
