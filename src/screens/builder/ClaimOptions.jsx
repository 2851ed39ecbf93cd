import { View } from 'react-native';
import { formatDate } from '../../../common/dates';
import { MAX_CLAIM_COUNT } from '../../../common/graphic/draft';
import { ELLIPSIS } from '../../../common/graphic/text';
import { formatPence } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { Button } from '../../components/Button';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';

export function WithdrawnClaimsNotice({ claims, onDismiss }) {
  const descriptions = claims.map(
    ({ costType, amountPence, date }) =>
      `${costType}, ${formatPence(amountPence)}, ${formatDate(date)}`,
  );
  return (
    <Notice
      isAnnounced
      variant="warning"
      title={`${formatQuantity(claims.length, 'claim is', 'claims are')} no longer published`}
      message={`IPSA has revised its figures, so the graphic leaves out: ${descriptions.join('; ')}.`}
    >
      <Button variant="text" label="OK" onPress={onDismiss} />
    </Notice>
  );
}

function NoClaimsNotice({ profile }) {
  return (
    <Notice
      title={profile.hasClaimRows ? 'No itemised claims published' : 'No claims loaded'}
      message={`There are none to list for ${profile.name} in ${profile.yearId}. Choose another layout or year.`}
    />
  );
}

export function ClaimOptions({ profile, claims, graphic, onChange, onOpenPicker }) {
  if (profile.itemisedClaimCount === 0) return <NoClaimsNotice profile={profile} />;
  const isTruncated = graphic.primitives.some(({ text }) => text?.endsWith(ELLIPSIS));
  return (
    <View>
      <SectionTitle
        title={`Claims (${claims.length} of ${MAX_CLAIM_COUNT})`}
        action={<Button variant="text" label="Choose claims" onPress={onOpenPicker} />}
      />
      {isTruncated && (
        <Notice
          variant="warning"
          title="Long descriptions are cut short"
          message="Choose fewer claims to show each one in full."
        />
      )}
      {claims.map((claim) => (
        <ClaimRow
          key={claim.id}
          claim={claim}
          isSelected
          onPress={() => onChange({ claims: claims.filter((other) => other !== claim) })}
        />
      ))}
    </View>
  );
}
