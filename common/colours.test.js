import { getContrastRatio, getReadableTextColour } from './colours';

test('black on white has the maximum contrast', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(['#D50000', '#FFF685', '#0063BA', '#12B6CF', '#777777'])(
  'text on %s has a contrast of at least 4.5',
  (colour) => {
    expect(getContrastRatio(colour, getReadableTextColour(colour))).toBeGreaterThanOrEqual(4.5);
  },
);
