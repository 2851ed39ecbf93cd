/** Nests each payment under the entry that it follows. One without a listed parent is an entry. */
function nestPayments(interests) {
  const interestIds = new Set(interests.map(({ id }) => id));
  const entries = [];
  for (const interest of interests) {
    if (interestIds.has(interest.parentId)) entries.at(-1).payments.push(interest);
    else entries.push({ type: 'entry', key: String(interest.id), interest, payments: [] });
  }
  return entries;
}

/** Converts the items of `InterestList` to list items: each category's heading, then its entries. */
export function groupInterests(interests) {
  const entries = nestPayments(interests);
  const categories = [...new Set(entries.map(({ interest }) => interest.category))];
  return categories.flatMap((category) => {
    const categoryEntries = entries.filter(({ interest }) => interest.category === category);
    return [
      { type: 'heading', key: category, category, entryCount: categoryEntries.length },
      ...categoryEntries,
    ];
  });
}
