import { parse } from 'postcode';
import { BadRequestError } from '../http/errors.js';
import { getSeatIndex, listPostcodeGroups } from './queries.js';

function getNoSeatReason(groups, seatIndex) {
  const seatGroups = groups.filter((group) => group.seatKey);
  if (seatGroups.some((group) => seatIndex.boundarySets.includes(group.boundarySet))) {
    return 'seat_vacant';
  }
  return groups.length > 0 && seatGroups.length === 0 ? 'outside_seats' : 'postcode_not_listed';
}

/**
 * Returns the body of GET /lookup. There are 2.7 million postcodes but only 3,000 districts, so
 * the cache holds districts and most lookups need no query of their own.
 */
export async function lookUpPostcode({ database, releaseCache }, { postcodeText, yearId }) {
  const { valid, postcode, outcode, sector, unit } = parse(postcodeText.replace(/\s/g, ''));
  if (!valid) throw new BadRequestError('invalid_postcode', 'postcode is not a whole UK postcode.');

  const [seatIndex, districtGroups] = await releaseCache.readRelease(async (getCached) => [
    await getCached(`seats ${yearId}`, () => getSeatIndex(database, { yearId })),
    await getCached(`district ${outcode}`, () => listPostcodeGroups(database, { outcode })),
  ]);

  const groups = districtGroups.filter(
    (group) => group.sector === sector && group.units.includes(unit),
  );
  const items = groups.flatMap((group) => seatIndex.memberships[group.seatKey] ?? []);
  const holder = groups.map((group) => seatIndex.holders[group.seatKey]).find(Boolean);
  const isHolderListed = items.some((item) => item.memberId === holder?.memberId);

  return {
    postcode,
    yearId: seatIndex.yearId,
    items,
    noSeatReason: items.length > 0 ? null : getNoSeatReason(groups, seatIndex),
    currentMember: holder && !isHolderListed ? holder : null,
  };
}
