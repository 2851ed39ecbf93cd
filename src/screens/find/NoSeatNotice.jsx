import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

const REASONS = {
  outside_seats:
    'It lies outside every UK constituency, as the Channel Islands and the Isle of Man do.',
  postcode_not_listed: 'It is missing from our postcode list. It may be new, or not loaded yet.',
  seat_vacant: 'We have no MP on record for its constituency in that year.',
};

export function NoSeatNotice({ lookup, onSearchByName }) {
  return (
    <Notice
      variant="warning"
      isAnnounced
      title={`No Commons seat found for this postcode in ${lookup.yearId}`}
      message={REASONS[lookup.noSeatReason]}
    >
      <Button variant="text" label="Search by name instead" onPress={onSearchByName} />
    </Notice>
  );
}
