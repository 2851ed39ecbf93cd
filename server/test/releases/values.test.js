import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { formatPence } from '../../../common/money.js';
import { parseDate, parseId, parsePence, ValueError } from '../../src/releases/parsers/values.js';

describe('parsePence', () => {
  for (const [text, expectedPence] of [
    ['£1,234.56', 123456],
    ['604.2', 60420],
    ['-£2,488.81', -248881],
    ['£-2,488.81', -248881],
    ['(£2,488.81)', -248881],
    ['£ -', 0],
    ['19396.72647', 1939673],
    ['1.005', 101],
    ['-1.005', -101],
    ['-0.001', 0],
    ['.5', 50],
  ]) {
    it(`reads ${text} as ${expectedPence}`, () => assert.equal(parsePence(text), expectedPence));
  }

  for (const text of ['604,2', '1.234,56', '12,34,567', '1e5', '$5', '-', '--5', '10000000.01']) {
    it(`rejects ${text}`, () => assert.throws(() => parsePence(text), ValueError));
  }

  it('inverts formatPence', () => {
    const pence = fc.integer({ min: -1e9, max: 1e9 });
    const property = fc.property(pence, (value) => parsePence(formatPence(value)) === value);
    fc.assert(property, { seed: 1 });
  });
});

describe('parseDate', () => {
  for (const text of [
    '04/06/2024',
    '4/6/2024',
    '04/06/2024 00:00',
    '2024-06-04',
    '2024-06-04T23:30:00',
    '4 June 2024',
    '04-Jun-2024',
  ]) {
    it(`reads ${text} as 4 June`, () => assert.equal(parseDate(text), '2024-06-04'));
  }

  for (const text of ['06/14/2024', '04/06/24', '30/02/2024', '45447', '']) {
    it(`rejects "${text}"`, () => assert.throws(() => parseDate(text), ValueError));
  }
});

describe('parseId', () => {
  for (const text of ['4837', '4837.0', '4,837']) {
    it(`reads ${text}`, () => assert.equal(parseId(text), 4837));
  }

  for (const text of ['', '0', '-1', '4.837', '2147483648']) {
    it(`rejects "${text}"`, () => assert.throws(() => parseId(text), ValueError));
  }
});
