import { useServices } from '../services/ServicesContext';
import { toClaimParams } from './useClaims';
import { useYear } from './useYears';

const BYTE_ORDER_MARK = '\uFEFF';

/** A year of all members' claims is about 100,000 rows. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Returns a function that downloads every row of a claim list as `{ fileName, content }`.
 *
 * @param {import('./useClaims').ClaimFilters} filters
 */
export function useClaimsCsv({ memberId, ...filters }) {
  const { apiClient } = useServices();
  const { yearId } = useYear();

  return async function downloadCsv() {
    const { data: text } = await apiClient.get('/claims/csv', {
      params: { memberId, ...toClaimParams({ yearId, ...filters }) },
      responseType: 'text',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    return {
      fileName: `claims-${memberId ?? 'all-mps'}-${yearId}.csv`,
      // Decoding a response can drop its byte-order mark, which Excel needs to read UTF-8.
      content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
    };
  };
}
