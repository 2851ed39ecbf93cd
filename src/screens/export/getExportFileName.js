/** "sion-oneill-2025-26-category-bars.png". Only ASCII letters and digits of the name are kept. */
export function getExportFileName({ memberName, yearId, layout, format }) {
  const words = `${memberName} ${yearId} ${layout}`
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words.join('-')}.${format}`;
}
