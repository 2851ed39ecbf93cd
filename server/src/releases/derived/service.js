import { overlapsYear } from '../financialYears.js';

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * The House counts as dissolved while it has under this share of its members. Zero would do for
 * perfect data, but one record that runs through an election would make everybody else part-year.
 */
const DISSOLVED_MEMBER_SHARE = 0.1;

/** Days since 1970. Date.parse reads "YYYY-MM-DD" as UTC, so no time zone applies. */
function toDayNumber(isoDate) {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

/** Returns the inclusive ranges `{ firstDay, lastDay }` of day numbers on which the House had no members. */
export function findDissolutions(memberships) {
  const changesByDay = new Map();
  const addChange = (day, change) => changesByDay.set(day, (changesByDay.get(day) ?? 0) + change);
  for (const { fromDate, toDate } of memberships) {
    addChange(toDayNumber(fromDate), 1);
    if (toDate !== null) addChange(toDayNumber(toDate) + 1, -1);
  }

  const dissolutions = [{ firstDay: -Infinity, lastDay: Infinity }];
  let memberCount = 0;
  let quorum = 0;
  for (const [day, change] of [...changesByDay].sort(([first], [second]) => first - second)) {
    const wasDissolved = dissolutions.at(-1).lastDay === Infinity;
    if (!wasDissolved) quorum = memberCount * DISSOLVED_MEMBER_SHARE;
    memberCount += change;
    if (wasDissolved && memberCount > quorum) dissolutions.at(-1).lastDay = day - 1;
    if (!wasDissolved && memberCount <= quorum)
      dissolutions.push({ firstDay: day, lastDay: Infinity });
  }
  return dissolutions;
}

function hasSittingDay(firstDay, lastDay, dissolutions) {
  if (firstDay > lastDay) return false;
  return !dissolutions.some((range) => range.firstDay <= firstDay && lastDay <= range.lastDay);
}

/** Joins one member's memberships, oldest first, wherever no sitting day lies between them. */
export function mergeServicePeriods(memberships, dissolutions) {
  const periods = [];
  for (const { fromDate, toDate } of memberships) {
    const previous = periods.at(-1);
    if (previous?.toDate === null) break;
    const isContinuous =
      previous &&
      !hasSittingDay(toDayNumber(previous.toDate) + 1, toDayNumber(fromDate) - 1, dissolutions);
    if (!isContinuous) periods.push({ fromDate, toDate });
    else if (toDate === null || toDate > previous.toDate) previous.toDate = toDate;
  }
  return periods;
}

/** Describes merged `servicePeriods` within `year`, as the MemberYear attributes of the same names. */
export function describeYearService(servicePeriods, year, dissolutions) {
  const periods = servicePeriods.filter((period) => overlapsYear(period, year));
  if (periods.length === 0) {
    return { isMember: false, isPartYear: false, leftDuringYear: false, periods };
  }

  const leavingDate = periods.at(-1).toDate;
  const joinedLate = hasSittingDay(
    toDayNumber(year.startDate),
    toDayNumber(periods[0].fromDate) - 1,
    dissolutions,
  );
  // A member who sat to the year's last sitting day closes their office in the next year.
  const leftDuringYear =
    leavingDate !== null &&
    hasSittingDay(toDayNumber(leavingDate) + 1, toDayNumber(year.endDate), dissolutions);

  function clipToDate(toDate) {
    if (toDate === null) return year.hasAnnualTotals ? year.endDate : null;
    return toDate < year.endDate ? toDate : year.endDate;
  }

  return {
    isMember: true,
    isPartYear: joinedLate || leftDuringYear || periods.length > 1,
    leftDuringYear,
    periods: periods.map(({ fromDate, toDate }) => ({
      fromDate: fromDate > year.startDate ? fromDate : year.startDate,
      toDate: clipToDate(toDate),
    })),
  };
}
