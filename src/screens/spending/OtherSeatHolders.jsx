import { useNavigation } from '@react-navigation/native';
import { formatMembership } from '../../../common/wording';
import { MemberCard } from '../../components/MemberCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useLookup } from '../../hooks/useLookup';

/**
 * Links to who holds the seat today and, after a postcode lookup, to who held it in a year that
 * this member did not sit. The postcode follows boundary changes, which the member's seat cannot.
 */
export function OtherSeatHolders({ profile, postcode }) {
  const navigation = useNavigation();
  const lookup = useLookup(postcode).data;
  const currentMember = lookup ? lookup.currentMember : profile.currentMember;
  const yearHolders = profile.isMember ? [] : (lookup?.items ?? []);

  function renderMember(member, detail) {
    return (
      <MemberCard
        key={`${member.memberId}/${detail}`}
        member={member}
        details={[member.constituency, detail]}
        onPress={() => navigation.push('Member', { memberId: member.memberId, postcode })}
      />
    );
  }

  return (
    <>
      {yearHolders.length > 0 && <SectionTitle title={`MP for ${postcode} in ${profile.yearId}`} />}
      {yearHolders.map((holder) => renderMember(holder, formatMembership(holder)))}
      {currentMember && currentMember.memberId !== profile.id && (
        <>
          <SectionTitle title="Current MP" />
          {renderMember(currentMember, currentMember.party)}
        </>
      )}
    </>
  );
}
