import { createHistogram, getDistribution } from './distribution';

function createRow(memberId, office, isPartYear = false) {
  return { memberId, isPartYear, amountsPence: { office } };
}

function getOfficeDistribution(rows, amountPence) {
  return getDistribution(rows, { category: 'office', memberId: 1, amountPence });
}

test('an amount is counted in the bin of its nearest multiple', () => {
  const { bins } = createHistogram([-10_100, 4_900, 5_100, 14_000], 0);

  expect(bins).toEqual([
    { centrePence: -10_000, memberCount: 1 },
    { centrePence: 0, memberCount: 1 },
    { centrePence: 10_000, memberCount: 2 },
  ]);
});

test('the bin width is a round number', () => {
  expect(createHistogram([0, 5_413_630], 0).binWidthPence).toBe(200_000);
});

test('the bins extend to a marked amount outside the spread, without counting it', () => {
  const { bins, markedBinIndex } = createHistogram([50_000], 20_000);

  expect(bins[markedBinIndex]).toEqual({ centrePence: 20_000, memberCount: 0 });
});

test('identical amounts fill one bin', () => {
  expect(createHistogram([0, 0, 0], 0).bins).toEqual([{ centrePence: 0, memberCount: 3 }]);
});

test('part-year members and unpublished amounts are left out', () => {
  const rows = [createRow(1, 100), createRow(2, 200, true), createRow(3, null)];

  expect(getOfficeDistribution(rows, 100).memberCount).toBe(1);
});

test('the member is not compared with themself', () => {
  const rows = [createRow(1, 200), createRow(2, 100), createRow(3, 200), createRow(4, 300)];

  expect(getOfficeDistribution(rows, 200)).toMatchObject({
    lowerCount: 1,
    equalCount: 1,
    higherCount: 1,
  });
});

test('the quartiles use numeric order', () => {
  const rows = [1000, 90, 800, 70, 600, 50, 400].map((amount, index) => createRow(index, amount));

  expect(getOfficeDistribution(rows, 90)).toMatchObject({
    lowerQuartilePence: 70,
    upperQuartilePence: 800,
  });
});

test('there is no distribution without a full-year member', () => {
  expect(getOfficeDistribution([createRow(1, 100, true)], 100)).toBeNull();
});
