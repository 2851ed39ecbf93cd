import { formatBudget, formatService } from './wording';

test('formatService lists each separate period', () => {
  const periods = [
    { fromDate: '2015-05-07', toDate: '2019-11-06' },
    { fromDate: '2024-07-04', toDate: null },
  ];
  expect(formatService(periods)).toBe('MP 7 May 2015 to 6 Nov 2019 and since 4 Jul 2024');
});

test.each([
  ['capped', 'budget £35,930'],
  ['uncapped', 'no fixed budget'],
  ['none', 'no budget'],
  ['not_published', 'budget not published'],
])('a budget in state %s reads "%s"', (budgetState, expected) => {
  expect(formatBudget({ budgetState, budgetPence: 3593000 })).toBe(expected);
});
