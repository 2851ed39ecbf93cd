import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { ReleaseError } from '../ReleaseError.js';
import {
  countSchema,
  idSchema,
  readJsonFile,
  requiredTextSchema,
  textSchema,
  timestampDateSchema,
} from './json.js';
import { getInitials, getSortName } from './memberNames.js';

const COMMONS = 1;
const UNKNOWN_PARTY = {
  fromDate: '1000-01-01',
  name: 'No party recorded',
  abbreviation: null,
  colour: null,
};

const partyEntrySchema = z
  .object({
    startDate: timestampDateSchema,
    party: z.object({
      name: requiredTextSchema,
      abbreviation: textSchema.nullish(),
      backgroundColour: textSchema.nullish(),
    }),
  })
  .transform(({ startDate, party }) => ({
    fromDate: startDate,
    name: party.name,
    abbreviation: party.abbreviation || null,
    colour: parseColour(party.backgroundColour),
  }));

const nameEntrySchema = z
  .object({
    startDate: timestampDateSchema,
    nameDisplayAs: requiredTextSchema,
    nameListAs: textSchema.nullish(),
  })
  .transform(({ startDate, nameDisplayAs, nameListAs }) => ({
    fromDate: startDate,
    name: nameDisplayAs,
    sortName: nameListAs || getSortName(nameDisplayAs),
  }));

const membershipSchema = z
  .object({
    house: z.literal(COMMONS),
    membershipFrom: requiredTextSchema,
    membershipFromId: countSchema,
    membershipStartDate: timestampDateSchema,
    membershipEndDate: timestampDateSchema.nullish(),
  })
  .transform((entry) => ({
    fromDate: entry.membershipStartDate,
    toDate: entry.membershipEndDate ?? null,
    constituencyId: entry.membershipFromId,
    constituencyName: entry.membershipFrom,
  }))
  .refine(({ fromDate, toDate }) => !toDate || toDate >= fromDate, 'it ends before it starts');

/** Parliament's contract allows a null list, and a null `key` in any entry. Such entries say nothing. */
function createListSchema(key, isRelevant = (value) => value !== null && value !== undefined) {
  return z
    .array(z.looseObject({}))
    .nullable()
    .transform((entries) => (entries ?? []).filter((entry) => isRelevant(entry[key])));
}

const historySchema = z.object({
  id: idSchema,
  partyHistory: createListSchema('party').pipe(z.array(partyEntrySchema)),
  nameHistory: createListSchema('nameDisplayAs').pipe(z.array(nameEntrySchema).min(1)),
  houseMembershipHistory: createListSchema('house', (house) => house === COMMONS)
    .pipe(z.array(membershipSchema))
    .refine(
      (entries) => new Set(entries.map(({ fromDate }) => fromDate)).size === entries.length,
      'two Commons memberships start on the same day',
    ),
});

const responseSchema = z.array(z.object({ value: historySchema })).min(1);

function parseColour(text) {
  const hexDigits = /^#?([0-9a-f]{6})$/i.exec(text ?? '')?.[1];
  return hexDigits ? `#${hexDigits.toUpperCase()}` : null;
}

function sortByFromDate(entries) {
  return entries.toSorted((first, second) => first.fromDate.localeCompare(second.fromDate));
}

function createMember({ id, partyHistory, nameHistory, houseMembershipHistory }) {
  const memberships = sortByFromDate(houseMembershipHistory);
  const names = sortByFromDate(nameHistory);
  const leavingDate = memberships.at(-1).toDate;
  // A name that starts on the leaving date or later is a peerage or a later honour.
  const { name, sortName } =
    names.findLast(({ fromDate }) => leavingDate === null || fromDate < leavingDate) ?? names[0];
  return {
    id,
    name,
    sortName,
    initials: getInitials(name),
    partyHistory: partyHistory.length > 0 ? sortByFromDate(partyHistory) : [UNKNOWN_PARTY],
    memberships,
  };
}

/** Reads /api/Members/History responses. People without a Commons membership are left out. */
export async function readMembers(paths) {
  const entriesById = new Map();
  for (const path of paths) {
    for (const { value: history } of await readJsonFile(path, responseSchema)) {
      if (history.houseMembershipHistory.length === 0) continue;
      const member = createMember(history);
      const earlierEntry = entriesById.get(member.id);
      if (earlierEntry && !isDeepStrictEqual(earlierEntry.member, member)) {
        throw new ReleaseError(
          `member ${member.id} has a different history in ${earlierEntry.path}. Remove the older file.`,
          { path },
        );
      }
      entriesById.set(member.id, { member, path });
    }
  }
  return [...entriesById.values()].map(({ member }) => member);
}
