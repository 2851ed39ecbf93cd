import {
  GIVEN_NAMES,
  ORGANISATION_TYPES,
  PLACE_PREFIXES,
  PLACE_QUALIFIERS,
  PLACE_SUFFIXES,
  SURNAME_PREFIXES,
  SURNAME_SUFFIXES,
} from './vocabulary.js';

export function generatePersonName(random) {
  const title = random.chance(0.05) ? 'Dr ' : '';
  const surname = random.pick(SURNAME_PREFIXES) + random.pick(SURNAME_SUFFIXES);
  return `${title}${random.pick(GIVEN_NAMES)} ${surname}`;
}

export function generatePlaceName(random) {
  return random.pick(PLACE_PREFIXES) + random.pick(PLACE_SUFFIXES);
}

export function generateSeatName(random) {
  const placeName = generatePlaceName(random);
  if (random.chance(0.3)) return `${placeName} and ${generatePlaceName(random)}`;
  return random.chance(0.4) ? `${placeName} ${random.pick(PLACE_QUALIFIERS)}` : placeName;
}

export function generateOrganisationName(random) {
  return `${generatePlaceName(random)} ${random.pick(ORGANISATION_TYPES)}`;
}

/** Wraps `generateName` so that it never returns the same name twice. */
export function createUniqueNameGenerator(generateName) {
  const usedNames = new Set();
  return (random) => {
    let name = generateName(random);
    while (usedNames.has(name)) name = generateName(random);
    usedNames.add(name);
    return name;
  };
}

/** "Dr Alice Fenby" → "Fenby, Dr Alice", the form that Parliament sorts by. */
export function formatListName(name) {
  const words = name.split(' ');
  return `${words.at(-1)}, ${words.slice(0, -1).join(' ')}`;
}
