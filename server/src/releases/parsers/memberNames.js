const TITLE_PATTERN =
  /^((the|rt|right|hon|mr|mrs|ms|miss|mx|dr|sir|dame|lord|lady|rev|revd|reverend|prof|professor)\.? )+/i;

function splitName(displayName) {
  const words = displayName.replace(TITLE_PATTERN, '').split(' ');
  return { givenNames: words.slice(0, -1), surname: words.at(-1) };
}

/** "Dame Ada de Vere" → "AV". */
export function getInitials(displayName) {
  const { givenNames, surname } = splitName(displayName);
  return [givenNames[0] ?? '', surname]
    .map((word) => /\p{L}/u.exec(word)?.[0].toUpperCase() ?? '')
    .join('');
}

/** "Dame Ada Vere" → "Vere, Ada". For records without Parliament's own `nameListAs`. */
export function getSortName(displayName) {
  const { givenNames, surname } = splitName(displayName);
  return givenNames.length > 0 ? `${surname}, ${givenNames.join(' ')}` : surname;
}
