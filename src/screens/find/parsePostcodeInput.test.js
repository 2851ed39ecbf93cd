import { parsePostcodeInput } from './parsePostcodeInput';

test.each(['sw1a 1aa', 'SW1A1AA', '  sw1a   1aa ', 'S W1A 1 AA', 'SW1A\u00a01AA'])(
  '%j is normalised',
  (text) => expect(parsePostcodeInput(text)).toEqual({ status: 'valid', postcode: 'SW1A 1AA' }),
);

test.each(['S', 'SW1A', 'sw1a 1', 'M1 1A'])('%j is a part of a postcode', (text) =>
  expect(parsePostcodeInput(text).status).toBe('partial'),
);

test.each(['ABC', '12345', 'SW1A 1AAA', 'SW1A-1AA'])('%j is invalid', (text) =>
  expect(parsePostcodeInput(text).status).toBe('invalid'),
);
