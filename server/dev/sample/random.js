import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { addDays, countDays } from './calendar.js';

const FLOAT_RESOLUTION = 2 ** 30;

/** Returns random value generators whose sequence depends only on the integer `seed`. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  /** Both bounds are inclusive. */
  const integer = (minimum, maximum) => uniformInt(generator, minimum, maximum);
  const float = (minimum, maximum) =>
    minimum + ((maximum - minimum) * integer(0, FLOAT_RESOLUTION - 1)) / FLOAT_RESOLUTION;

  /** Picks an item with a probability proportional to its integer `weight`. */
  function pickWeighted(items) {
    const totalWeight = items.reduce((sum, item) => sum + item.weight, 0);
    let remainingWeight = integer(1, totalWeight);
    return items.find((item) => {
      remainingWeight -= item.weight;
      return remainingWeight <= 0;
    });
  }

  return {
    integer,
    float,
    chance: (probability) => float(0, 1) < probability,
    date: (period) => addDays(period.fromDate, integer(0, countDays(period) - 1)),
    pick: (items) => items[integer(0, items.length - 1)],
    pickWeighted,
  };
}
