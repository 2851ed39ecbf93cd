import { useMemo } from 'react';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { getAltText } from '../../common/graphic/altText';
import { layOutGraphic } from '../../common/graphic/layOutGraphic';
import { useAbsoluteUrl, useApiQuery } from './useApiQuery';
import { useFileUri } from './useFileUri';

/** Splits a draft's saved claims by whether the current release still has them. */
function useCurrentClaims(savedClaims) {
  const ids = savedClaims.map(({ id }) => id).join(',');
  const { data } = useApiQuery(
    '/claims/batch',
    { ids },
    { ...TRANSIENT_QUERY, staleTime: 0, enabled: ids !== '' },
  );
  return useMemo(() => {
    if (!data) return { claims: savedClaims, withdrawnClaims: [] };
    const isWithdrawn = (claim) => !data.items.some(({ id }) => id === claim.id);
    return { claims: data.items, withdrawnClaims: savedClaims.filter(isWithdrawn) };
  }, [data, savedClaims]);
}

/**
 * Lays out a stored draft on the phone. `graphic` is the prop of `<GraphicView>`. `claims` are the
 * chosen claims that are still published, and `withdrawnClaims` the others.
 */
export function useDraftGraphic({ draft, profile, config }) {
  const { claims, withdrawnClaims } = useCurrentClaims(draft.claims);
  const portraitUri = useAbsoluteUrl(profile.portraitUrl);
  const logoUri = useFileUri(draft.logo?.path);
  // A logo whose file is missing is left out of both the preview and the export.
  const logo = logoUri === null ? null : draft.logo;

  const graphic = useMemo(() => {
    const input = { draft, profile, claims, config, logoSize: logo };
    return {
      primitives: layOutGraphic(input),
      altText: getAltText(input),
      imageUris: { portrait: portraitUri, logo: logoUri },
      avatar: { initials: profile.initials, partyColour: profile.partyColour },
    };
  }, [draft, profile, claims, config, logo, portraitUri, logoUri]);

  return { graphic, claims, withdrawnClaims, logo };
}
