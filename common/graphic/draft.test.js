import { createDefaultDraft, normaliseDraft } from './draft.js';

function serialise(overrides) {
  const draft = { ...createDefaultDraft({ memberId: 1, yearId: '2025-26' }), ...overrides };
  return JSON.stringify(normaliseDraft(draft));
}

test('the order of categories does not matter', () => {
  expect(serialise({ categories: ['travel', 'office'] })).toBe(
    serialise({ categories: ['office', 'travel'] }),
  );
});

test('the order of claims does not matter', () => {
  expect(serialise({ layout: 'claim_list', claimIds: ['b', 'a'] })).toBe(
    serialise({ layout: 'claim_list', claimIds: ['a', 'b'] }),
  );
});

test('claims matter only in the claim list', () => {
  expect(serialise({ claimIds: ['a'] })).toBe(serialise());
  expect(serialise({ layout: 'claim_list', claimIds: ['a'] })).not.toBe(
    serialise({ layout: 'claim_list' }),
  );
});

test('fields that stay on the phone are dropped', () => {
  expect(serialise({ id: 'draft-1', updatedAt: '2027-01-01T00:00:00Z' })).toBe(serialise());
});
