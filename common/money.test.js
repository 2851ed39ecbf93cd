import {
  formatCompactPounds,
  formatPence,
  formatShare,
  formatWholePounds,
  getShare,
} from './money';

test.each([
  [37734408, '£377,344.08'],
  [-248881, '-£2,488.81'],
  [5, '£0.05'],
  [0, '£0.00'],
  [20880584663, '£208,805,846.63'],
])('formatPence(%i) is %s', (amountPence, expected) => {
  expect(formatPence(amountPence)).toBe(expected);
});

test.each([
  [31491992, '£314,920'],
  [-250, '-£3'],
  [40, '£0.40'],
  [0, '£0'],
])('formatWholePounds(%i) is %s', (amountPence, expected) => {
  expect(formatWholePounds(amountPence)).toBe(expected);
});

test.each([
  [95000, '£950'],
  [961800, '£9.6k'],
  [37734408, '£377k'],
  [99960000, '£1m'],
  [-248881, '-£2.5k'],
])('formatCompactPounds(%i) is %s', (amountPence, expected) => {
  expect(formatCompactPounds(amountPence)).toBe(expected);
});

test.each([
  [0, 0],
  [-100, 500],
  [100, -500],
])('the share of %i in %i is undefined', (amountPence, totalPence) => {
  expect(getShare(amountPence, totalPence)).toBeNull();
});

test.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.678, '68%'],
  [0.999, '>99%'],
  [1, '100%'],
  [1.001, '>100%'],
])('formatShare(%f) is %s', (share, expected) => {
  expect(formatShare(share)).toBe(expected);
});
