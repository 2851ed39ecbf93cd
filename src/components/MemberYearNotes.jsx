import { getClosingCostsNote } from '../../common/closingCosts';
import { formatPartYearLabel } from '../../common/wording';
import { Notice } from './Notice';

/** The part-year and closing-costs context that accompanies a member's amounts, if any applies. */
export function MemberYearNotes({
  member: { isPartYear, leftDuringYear, periods },
  measure = 'total',
  style,
}) {
  if (!isPartYear && !leftDuringYear) return null;
  return (
    <Notice
      variant="warning"
      icon="time-outline"
      title={isPartYear ? formatPartYearLabel(periods) : undefined}
      message={leftDuringYear ? getClosingCostsNote(measure) : 'Not comparable with a full year.'}
      style={style}
    />
  );
}
