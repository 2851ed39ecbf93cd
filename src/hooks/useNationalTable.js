import { indexTable } from '../../common/nationalTable';
import { useYearQuery } from './useYears';

/** Every member of the global year: `Schemas['NationalTable']` with the fields of `indexTable`. */
export function useNationalTable() {
  // Structural sharing would compare every row of one year with a row of the previous year.
  return useYearQuery('/members', {}, { select: indexTable, structuralSharing: false });
}
