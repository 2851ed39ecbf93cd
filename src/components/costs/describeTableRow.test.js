import { indexTable } from '../../../common/nationalTable';
import { createTable, createTableRow } from '../../../test/tableFactories';
import { describeTableRow } from './describeTableRow';

function describeAccommodation({ amountPence, rank = 1, tieCount = 1, hasBudget = true }) {
  const row = createTableRow({
    hasAccommodationBudget: hasBudget,
    amountsPence: { accommodation: amountPence },
    ranks: { accommodation: rank },
    tieCounts: { accommodation: tieCount },
  });
  return describeTableRow(row, 'accommodation', indexTable(createTable([row, createTableRow()])));
}

test('a shared rank is joint', () => {
  expect(describeAccommodation({ amountPence: 500, tieCount: 2 }).rank).toBe('Joint 1st of 2');
});

test('a zero amount says how many members share it', () => {
  expect(describeAccommodation({ amountPence: 0, tieCount: 2 })).toMatchObject({
    value: '£0',
    amountNotes: ['2 MPs had £0.00'],
  });
});

test('a zero amount without a budget says so', () => {
  const { amountNotes } = describeAccommodation({ amountPence: 0, hasBudget: false });

  expect(amountNotes).toEqual(['No accommodation budget']);
});

test('a null amount is not published and has no rank', () => {
  expect(describeAccommodation({ amountPence: null, rank: null, tieCount: null })).toMatchObject({
    value: 'Not published',
    rank: null,
  });
});
