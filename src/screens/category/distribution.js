const MAX_BIN_COUNT = 30;
const MIN_BIN_WIDTH_PENCE = 10_000;

/** The smallest of 1, 2 or 5 times a power of ten that divides `rangePence` into few enough bins. */
function getBinWidth(rangePence) {
  const minWidth = Math.max(rangePence / MAX_BIN_COUNT, MIN_BIN_WIDTH_PENCE);
  const magnitude = 10 ** Math.floor(Math.log10(minWidth));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((width) => width >= minWidth);
}

/** Nearest-rank quantile of ascending `amounts`. */
function getQuantile(amounts, fraction) {
  return amounts[Math.ceil(amounts.length * fraction) - 1];
}

/**
 * Counts `amounts` by their nearest multiple of the bin width, so an axis label names the centre
 * of its bar. The bins extend to `markedPence`, which need not be one of `amounts`.
 */
export function createHistogram(amounts, markedPence) {
  const minPence = Math.min(markedPence, ...amounts);
  const maxPence = Math.max(markedPence, ...amounts);
  const binWidthPence = getBinWidth(maxPence - minPence);
  const firstMultiple = Math.round(minPence / binWidthPence);
  const getBinIndex = (amountPence) => Math.round(amountPence / binWidthPence) - firstMultiple;

  const bins = Array.from({ length: getBinIndex(maxPence) + 1 }, (_, index) => ({
    centrePence: (firstMultiple + index) * binWidthPence,
    memberCount: 0,
  }));
  for (const amountPence of amounts) bins[getBinIndex(amountPence)].memberCount += 1;
  return { bins, binWidthPence, markedBinIndex: getBinIndex(markedPence) };
}

/**
 * The spread of the full-year members of the national table's `rows` in `category`, and the
 * position of `amountPence` among the members other than `memberId`. Null if there are none.
 */
export function getDistribution(rows, { category, memberId, amountPence }) {
  const fullYearRows = rows.filter((row) => !row.isPartYear && row.amountsPence[category] !== null);
  if (fullYearRows.length === 0) return null;
  const getAmount = (row) => row.amountsPence[category];
  const amounts = fullYearRows.map(getAmount).sort((first, second) => first - second);
  const otherAmounts = fullYearRows.filter((row) => row.memberId !== memberId).map(getAmount);

  return {
    ...createHistogram(amounts, amountPence),
    memberCount: amounts.length,
    lowerQuartilePence: getQuantile(amounts, 0.25),
    upperQuartilePence: getQuantile(amounts, 0.75),
    lowerCount: otherAmounts.filter((amount) => amount < amountPence).length,
    equalCount: otherAmounts.filter((amount) => amount === amountPence).length,
    higherCount: otherAmounts.filter((amount) => amount > amountPence).length,
  };
}
