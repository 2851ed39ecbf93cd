/** Adds or updates the years of release.json. A stored year that it omits stays. */
export async function loadYears(writer, years) {
  for (const year of years) await writer.upsert(writer.models.FinancialYear, year);
  return { rowCount: years.length };
}
