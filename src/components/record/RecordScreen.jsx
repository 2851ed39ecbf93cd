import { useMemberProfile } from '../../hooks/useMemberProfile';
import { Badge } from '../Badge';
import { Screen } from '../Screen';

const BADGE_STYLE = { alignSelf: 'center', paddingHorizontal: 12, paddingVertical: 6 };

/** A profile tab whose records belong to no financial year. */
export function RecordScreen({ memberId, query, children }) {
  const name = useMemberProfile(memberId).data?.name;
  return (
    <Screen
      title={name}
      hasBackButton
      action={<Badge text="All dates" style={BADGE_STYLE} />}
      query={query}
    >
      {children}
    </Screen>
  );
}
