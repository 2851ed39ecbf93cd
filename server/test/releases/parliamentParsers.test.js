import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readDivision } from '../../src/releases/parsers/divisions.js';
import { readRegister } from '../../src/releases/parsers/interests.js';
import { readMembers } from '../../src/releases/parsers/members.js';
import { writeSourceFile } from './support/release.js';
import { createDivision, createHistory, createInterestRow, toCsv } from './support/sourceFiles.js';

describe('readMembers', () => {
  const writeHistory = (history) => writeSourceFile(JSON.stringify([history]), 'history.json');
  const peer = createHistory(
    101,
    [
      [1001, '2019-12-12', '2024-05-30'],
      [4, '2024-08-21', null, 2],
    ],
    {
      names: [
        ['Baroness Quill of Eastmere', '2024-08-21'],
        ['Dame Órla Quill', '2022-01-01'],
        ['Ms Órla Quill', '2019-12-12'],
      ],
    },
  );

  it('uses the latest Commons name, not a later peerage', async () => {
    const [{ name }] = await readMembers([await writeHistory(peer)]);
    assert.equal(name, 'Dame Órla Quill');
  });

  it('leaves the title out of initials and the sort name', async () => {
    const [{ initials, sortName }] = await readMembers([await writeHistory(peer)]);
    assert.deepEqual([initials, sortName], ['ÓQ', 'Quill, Órla']);
  });

  it('keeps only Commons memberships', async () => {
    const [{ memberships }] = await readMembers([await writeHistory(peer)]);
    assert.deepEqual(
      memberships.map(({ constituencyId }) => constituencyId),
      [1001],
    );
  });

  it('keeps a member whose party history is null', async () => {
    const path = await writeHistory({ value: { ...peer.value, partyHistory: null } });
    const [{ partyHistory }] = await readMembers([path]);
    assert.equal(partyHistory[0].name, 'No party recorded');
  });

  it('refuses two different histories of one member', async () => {
    const otherHistory = createHistory(101, [[1001, '2019-12-12', null]]);
    const paths = [await writeHistory(peer), await writeHistory(otherHistory)];
    await assert.rejects(readMembers(paths), /member 101 has a different history/);
  });

  it('names the field of an invalid value', async () => {
    const path = await writeHistory(createHistory(101, [[1001, '2019-12-12', '2024-13-01']]));
    await assert.rejects(readMembers([path]), /houseMembershipHistory\[0\]\.membershipEndDate/);
  });
});

describe('readDivision', () => {
  const readVoters = async (voters) =>
    readDivision(await writeSourceFile(createDivision(7, voters), '7.json'));

  it('keeps the announced counts and cleans the title', async () => {
    assert.deepEqual((await readVoters()).division, {
      id: 7,
      date: '2025-06-20',
      number: 7,
      title: 'Lighthouses Bill: Clause 7',
      ayeCount: 300,
      noCount: 200,
    });
  });

  it('counts a teller for their side', async () => {
    const { votes } = await readVoters({ ayeTellers: [103] });
    assert.deepEqual(votes.at(-1), { memberId: 103, vote: 'aye', isTeller: true });
  });

  it('gives a member in both lobbies one vote of "both"', async () => {
    const { votes } = await readVoters({ ayes: [101], noes: [101] });
    assert.deepEqual(votes, [{ memberId: 101, vote: 'both', isTeller: false }]);
  });

  it('refuses a search result, which has no voters', async () => {
    await assert.rejects(readVoters({ ayes: [], noes: [] }), /counts but no voters/);
  });

  it('refuses a file named after another division', async () => {
    const path = await writeSourceFile(createDivision(7), '8.json');
    await assert.rejects(readDivision(path), /contains division 7/);
  });
});

describe('readRegister', () => {
  const writeCategory = (number, row) =>
    writeSourceFile(toCsv([row]), `PublishedInterest-Category_Commons_${number}_Name.csv`);
  const readInterest = async (cells) =>
    (await readRegister([await writeCategory('4', createInterestRow(1, cells))])).interests[0];

  it('orders categories by number, not by text', async () => {
    const paths = await Promise.all(
      ['10', '2', '1.1'].map((number, index) =>
        writeCategory(number, createInterestRow(index + 1)),
      ),
    );
    const { interests } = await readRegister(paths);
    assert.deepEqual(
      interests.map(({ categoryNumber }) => categoryNumber),
      ['1.1', '2', '10'],
    );
  });

  it('reads no address column', async () => {
    const interest = await readInterest({
      'Version 1 DonorPublicAddress': '1 Secret Street',
      'Version 1 PublicAddress (.0.2)': '2 Secret Street',
      'Version 1 UltimatePayerAddress': '3 Secret Street',
    });
    assert.doesNotMatch(JSON.stringify(interest), /Secret/);
  });

  it('reads only the newest version', async () => {
    const { valuePence } = await readInterest({
      'Version 1 Value': '10.00',
      'Version 2 Value': '20.00',
      'Version 10 Value': '30.00',
    });
    assert.equal(valuePence, 1000);
  });

  it('combines the donors of a visit', async () => {
    const { payerName, valuePence } = await readInterest({
      'Version 1 Name (.0.0)': 'Tern Trust',
      'Version 1 Value (.0.5)': '100.50',
      'Version 1 Name (.1.0)': 'Puffin Forum',
      'Version 1 Value (.1.5)': '20.00',
    });
    assert.deepEqual([payerName, valuePence], ['Tern Trust; Puffin Forum', 12_050]);
  });

  it('keeps the published date of an entry without a registered date', async () => {
    const { registeredDate, publishedDate } = await readInterest({ 'Version 1 Registered': '' });
    assert.deepEqual([registeredDate, publishedDate], [null, '2025-12-02']);
  });
});
