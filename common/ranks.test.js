import { formatNationalRank, formatOrdinal } from './ranks';

test.each([
  [1, '1st'],
  [22, '22nd'],
  [103, '103rd'],
  [111, '111th'],
  [1000, '1,000th'],
])('formatOrdinal(%i) is %s', (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});

test('a shared rank is joint', () => {
  expect(formatNationalRank(104, 548, 651)).toBe('Joint 104th of 651');
});
