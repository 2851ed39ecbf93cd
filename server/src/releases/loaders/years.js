import { ReleaseError } from '../ReleaseError.js';

/** Adds or updates the years of release.json. A stored year that it omits stays. */
export async function loadYears(writer, years) {
  for (const year of years) await writer.upsert(writer.models.FinancialYear, year);
  return { rowCount: years.length };
}

/** An IPSA file can only be loaded for a stored year, which holds its release date. */
export async function assertYearsListed(writer, ipsaFiles) {
  const years = await writer.findAll(writer.models.FinancialYear);
  const file = ipsaFiles.find(({ year }) => !years.some(({ id }) => id === year.id));
  if (!file) return;
  throw new ReleaseError(
    `year ${file.year.id} is not in release.json. Add it to "years" with its "releaseDate".`,
    file,
  );
}
