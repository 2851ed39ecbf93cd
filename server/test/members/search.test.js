import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS, SEATS } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const { database, getBody } = await startTestApi();

const search = async (q) => (await getBody('/members/search', { q })).items;

for (const [description, q, expectedMember] of [
  ['a full name', 'Imogen Thackwell', MEMBERS.capitalCurrent],
  ['any letter case', 'iMOGEN THACKWELL', MEMBERS.capitalCurrent],
  ['the start of a surname', 'thackw', MEMBERS.capitalCurrent],
  ['words in another order', 'Thackwell, Imogen', MEMBERS.capitalCurrent],
  ['a missing letter', 'thakwell', MEMBERS.capitalCurrent],
  ['two swapped letters', 'imogen thackewll', MEMBERS.capitalCurrent],
  ['two swapped letters in a short name', 'imgoen', MEMBERS.capitalCurrent],
  ['a name without its accents', 'sion glyndwr', MEMBERS.accentedName],
  ['a name without its apostrophe', 'oharrowell', MEMBERS.apostropheName],
  ['a typographic apostrophe', 'O’Harrowell', MEMBERS.apostropheName],
  ['a constituency, sitting member first', SEATS.capital.names[2024], MEMBERS.capitalCurrent],
]) {
  test(`finds a member by ${description}`, async () => {
    assert.equal((await search(q))[0].memberId, expectedMember.id);
  });
}

for (const q of ['brumer', 'brumler']) {
  test(`ranks Brulmer above a seat that starts like the typo "${q}"`, async () => {
    const updateMember = ({ id }, values) =>
      database.models.MemberYear.update(values, { where: { memberId: id } });
    await updateMember(MEMBERS.tiedFirst, { name: 'Ada Brulmer' });
    await updateMember(MEMBERS.tiedSecond, { constituency: 'Brumfordshire' });
    assert.equal((await search(q))[0].memberId, MEMBERS.tiedFirst.id);
  });
}

test('omits near matches when there is an exact one', async () => {
  assert.equal((await search('Imogen Thackwell')).length, 1);
});

test('marks a member of another year', async () => {
  const [{ memberId, isMember }] = await search(MEMBERS.capitalFormer.name);
  assert.deepEqual([memberId, isMember], [MEMBERS.capitalFormer.id, false]);
});

test('returns at most 20 members', async () => {
  assert.equal((await search('s')).length, 20);
});

for (const q of ['%', '_', ' ', 'zzqqxx']) {
  test(`finds nobody for ${JSON.stringify(q)}`, async () => {
    assert.deepEqual(await search(q), []);
  });
}
