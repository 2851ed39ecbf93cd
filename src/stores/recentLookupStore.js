import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_LOOKUP_COUNT = 8;

export function getLookupKey({ postcode, memberId, yearId }) {
  return `${postcode}/${memberId}/${yearId}`;
}

/** Newest first. Each lookup keeps the member's display fields, so the list renders offline. */
export const useRecentLookupStore = createPersistedStore(
  { name: 'recentLookups', version: 1 },
  (set) => ({
    lookups: [],
    addLookup: ({ postcode, yearId, member }) =>
      set(({ lookups }) => {
        const { memberId, name, constituency, initials, partyColour, portraitUrl } = member;
        const lookup = {
          postcode,
          yearId,
          memberId,
          name,
          constituency,
          initials,
          partyColour,
          portraitUrl,
          at: new Date().toISOString(),
        };
        const others = lookups.filter((other) => getLookupKey(other) !== getLookupKey(lookup));
        return { lookups: [lookup, ...others].slice(0, MAX_RECENT_LOOKUP_COUNT) };
      }),
    setLookups: (lookups) => set({ lookups }),
  }),
);
