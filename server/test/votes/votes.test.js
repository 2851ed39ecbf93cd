import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIVISIONS, MEMBERS } from '../../dev/sample/scenarios.js';
import { assertProblem, startTestApi } from '../support/api.js';

const { database, request, getBody, getAllItems } = await startTestApi();

const getPath = (member) => `/members/${member.id}/votes`;

async function findVote(member, division) {
  const { items } = await getBody(getPath(member));
  return items.find((vote) => vote.divisionId === division.id);
}

test('has 25 votes a page', async () => {
  assert.equal((await getBody(getPath(MEMBERS.heldAcrossElection))).items.length, 25);
});

test('returns each vote once, newest first, also where dates tie', async () => {
  const votes = await getAllItems(getPath(MEMBERS.heldAcrossElection));
  const divisions = await database.models.Division.findAll({ order: ['date', 'id'] });
  assert.deepEqual(
    votes.map((vote) => vote.divisionId),
    divisions.map((division) => division.id).reverse(),
  );
});

test('counts a teller for their side', async () => {
  const { vote, isTeller } = await findVote(MEMBERS.teller, DIVISIONS.withTeller);
  assert.deepEqual([vote, isTeller], ['aye', true]);
});

test('shows a vote in both lobbies', async () => {
  assert.equal((await findVote(MEMBERS.bothLobbies, DIVISIONS.withBothLobbies)).vote, 'both');
});

test('links to the official record', async () => {
  const { sourceUrl } = await findVote(MEMBERS.teller, DIVISIONS.withTeller);
  assert.equal(sourceUrl, 'https://votes.parliament.uk/votes/commons/division/800001');
});

for (const [member, expectedReason] of [
  [MEMBERS.speaker, 'speaker'],
  [MEMBERS.abstaining, 'sinn_fein'],
  [MEMBERS.byElectionLeaver, 'outside_coverage'],
]) {
  test(`explains an empty list with ${expectedReason}`, async () => {
    const { items, emptyReason } = await getBody(getPath(member));
    assert.deepEqual([items, emptyReason], [[], expectedReason]);
  });
}

test('explains the empty list of a member who was absent from every division', async () => {
  await database.models.Vote.destroy({ where: { memberId: MEMBERS.tiedFirst.id } });
  assert.equal((await getBody(getPath(MEMBERS.tiedFirst))).emptyReason, 'none_recorded');
});

test('refuses the cursor of another member', async () => {
  const { nextCursor: cursor } = await getBody(getPath(MEMBERS.heldAcrossElection));
  const response = await request.get(getPath(MEMBERS.teller)).query({ cursor });
  assertProblem(response, 400, 'invalid_cursor');
});
