import { readConstituencies } from '../parsers/constituencies.js';

export async function loadConstituencies(writer, path) {
  const constituencies = await readConstituencies(path);
  return { rowCount: await writer.replaceRows(writer.models.Constituency, constituencies) };
}
