const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** WCAG relative luminance of a "#RRGGBB" colour. */
function getLuminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(colour.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast ratio of two "#RRGGBB" colours, from 1 to 21. */
export function getContrastRatio(firstColour, secondColour) {
  const luminances = [getLuminance(firstColour), getLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Black or white, whichever contrasts more with `backgroundColour`. The ratio is at least 4.58. */
export function getReadableTextColour(backgroundColour) {
  return getContrastRatio(backgroundColour, WHITE) >= getContrastRatio(backgroundColour, BLACK)
    ? WHITE
    : BLACK;
}
