/** Returns the Release row that describes the data being served, or null before the first import. */
export function getCurrentRelease(database, { transaction } = {}) {
  return database.models.Release.findOne({ order: [['id', 'DESC']], raw: true, transaction });
}
