import { createTrendScale } from './trendModel';

const PLOT_HEIGHT = 100;

function createScale(amountPence, typicalPence) {
  return createTrendScale([{ amountPence, typicalPence }], PLOT_HEIGHT);
}

test('positive amounts are measured from zero', () => {
  const scale = createScale(400, 300);

  expect([0, 300, 400].map(scale)).toEqual([100, 25, 0]);
});

test('a typical amount above every bar stays inside the plot', () => {
  expect(createScale(100, 400)(400)).toBe(0);
});

test('a negative amount raises the baseline', () => {
  const scale = createScale(-100, 300);

  expect([-100, 0].map(scale)).toEqual([100, 75]);
});

test('the baseline is at the bottom when every amount is zero', () => {
  expect(createScale(0, 0)(0)).toBe(PLOT_HEIGHT);
});
