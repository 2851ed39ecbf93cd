export const FLAG_NAMES = ['purchasesEnabled', 'graphicPortraitsEnabled'];

/** Never cached, so a change applies to every instance at once. */
export function getFlags(database, { transaction } = {}) {
  return database.models.Flags.findOne({ attributes: FLAG_NAMES, raw: true, transaction });
}

export async function setFlags(database, flags) {
  await database.models.Flags.update(flags, { where: {}, fields: FLAG_NAMES });
}
