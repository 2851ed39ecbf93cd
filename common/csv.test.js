import { createMoneyCell, formatCsv, formatCsvRows } from './csv.js';

test('starts with a byte-order mark and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['Name', 'Rank'],
      ['Siôn', 6],
    ]),
  ).toBe('\uFEFFName,Rank\r\nSiôn,6\r\n');
});

test.each([
  ['Pens, pads', '"Pens, pads"'],
  ['A "4" pad', '"A ""4"" pad"'],
  ['Two\nlines', '"Two\nlines"'],
  ['Desk;=1+1', '"Desk;=1+1"'],
])('quotes %j', (text, expectedCell) => {
  expect(formatCsvRows([[text]])).toBe(`${expectedCell}\r\n`);
});

test.each(['=1+1', '+44', '-5', '@SUM(A1)', ' =1+1'])('keeps %j as text', (text) => {
  expect(formatCsvRows([[text]])).toBe(`'${text}\r\n`);
});

test('writes pence as a number of pounds, also when negative', () => {
  expect(formatCsvRows([[-248881, 5, 0].map(createMoneyCell)])).toBe('-2488.81,0.05,0.00\r\n');
});

test('leaves an unpublished amount empty', () => {
  expect(formatCsvRows([[createMoneyCell(null), null, 1]])).toBe(',,1\r\n');
});
