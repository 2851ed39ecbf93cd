import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INTERESTS, MEMBERS, REGISTER_DATE } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const { database, getBody } = await startTestApi();

const getInterests = (member) => getBody(`/members/${member.id}/interests`);
const { items, registerDate } = await getInterests(MEMBERS.heldAcrossElection);

test('lists each of the member’s entries once', async () => {
  const where = { memberId: MEMBERS.heldAcrossElection.id };
  const rows = await database.models.Interest.findAll({ where });
  assert.deepEqual(items.map(({ id }) => id).sort(), rows.map(({ id }) => id).sort());
});

test('has the date of the register', () => {
  assert.equal(registerDate, REGISTER_DATE);
});

test('lists payments directly after their parent', () => {
  const parentIndex = items.findIndex((item) => item.id === INTERESTS.parent.id);
  assert.deepEqual(
    items.slice(parentIndex + 1, parentIndex + 3).map((item) => item.id),
    [INTERESTS.payment.id, INTERESTS.ongoingPayment.id],
  );
});

test('follows the register’s order of categories', () => {
  const numbers = items.filter((item) => !item.parentId).map((item) => Number(item.categoryNumber));
  const expectedNumbers = numbers.toSorted((first, second) => first - second);
  assert.deepEqual(numbers, expectedNumbers);
});

test('gives the published date where there is no registered date', () => {
  const { id, publishedDate } = INTERESTS.withoutRegisteredDate;
  const { registeredDate, isPublishedDate } = items.find((item) => item.id === id);
  assert.deepEqual([registeredDate, isPublishedDate], [publishedDate, true]);
});

test('says that a former member is not in the register', async () => {
  assert.equal((await getInterests(MEMBERS.capitalFormer)).emptyReason, 'former_member');
});

test('says that a sitting member has no entry', async () => {
  assert.equal((await getInterests(MEMBERS.noInterests)).emptyReason, 'none_listed');
});

test('does not say "no entry" of a member elected after the register’s date', async () => {
  const { Interest, Member } = database.models;
  const { id } = MEMBERS.partYear;
  await Interest.destroy({ where: { memberId: id } });
  const servicePeriods = [{ fromDate: '2027-01-07', toDate: null }];
  await Member.update({ servicePeriods }, { where: { id } });
  assert.equal((await getInterests(MEMBERS.partYear)).emptyReason, 'not_loaded');
});
