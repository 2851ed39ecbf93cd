import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDefaultDraft } from '../../../common/graphic/draft.js';
import { MEMBERS, YEARS } from '../../dev/sample/scenarios.js';
import { setFlags } from '../../src/flags/queries.js';
import { loadGraphicInput } from '../../src/graphics/loadGraphicInput.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
after(drop);

const member = MEMBERS.heldAcrossElection;

function loadInput(overrides) {
  const defaultDraft = createDefaultDraft({ memberId: member.id, yearId: YEARS.current });
  return loadGraphicInput(database, { draft: { ...defaultDraft, ...overrides } });
}

async function findClaimId(conditions) {
  const where = { memberId: member.id, yearId: YEARS.current, isAggregate: false, ...conditions };
  return (await database.models.Claim.findOne({ where })).id;
}

test('figures come from the database, whatever the draft contains', async () => {
  const { altText } = await loadInput({ totalPence: 1, profile: { totalPence: 1 } });

  assert.match(altText, /Priya Hollingsby.*£327,655\.12/);
});

test('a graphic of the sample release says that it is sample data', async () => {
  assert.match((await loadInput()).altText, /Sample data/);
});

test('the chosen claims are loaded', async () => {
  const claimIds = [await findClaimId()];

  const { claims } = await loadInput({ layout: 'claim_list', claimIds });

  assert.deepEqual(
    claims.map(({ id }) => id),
    claimIds,
  );
});

test('the portrait flag reaches the layout', async (context) => {
  await setFlags(database, { graphicPortraitsEnabled: false });
  context.after(() => setFlags(database, { graphicPortraitsEnabled: true }));

  assert.equal((await loadInput()).config.graphicPortraitsEnabled, false);
});

const REFUSED_CLAIMS = {
  'a claim of another member': { memberId: MEMBERS.unusualClaims.id },
  'a claim of another year': { yearId: YEARS.election },
  'a yearly aggregate': { isAggregate: true },
};

for (const [description, conditions] of Object.entries(REFUSED_CLAIMS)) {
  test(`${description} is refused`, async () => {
    const claimIds = [await findClaimId(), await findClaimId(conditions)];

    await assert.rejects(loadInput({ layout: 'claim_list', claimIds }), {
      status: 422,
      code: 'claim_not_found',
    });
  });
}

const UNAVAILABLE_DRAFTS = {
  'a year in progress': { yearId: YEARS.inProgress },
  'a member who did not sit that year': { memberId: MEMBERS.capitalFormer.id },
  'a member without a published total': { memberId: MEMBERS.noIpsaRow.id },
};

for (const [description, overrides] of Object.entries(UNAVAILABLE_DRAFTS)) {
  test(`${description} has no graphic`, async () => {
    await assert.rejects(loadInput(overrides), { status: 422, code: 'graphic_unavailable' });
  });
}
