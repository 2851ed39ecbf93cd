import { SALARY_NOTE } from '../../../common/wording';
import { useMemberTrend, useTrendYearSelection } from '../../hooks/useMemberTrend';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { QueryState } from '../QueryState';
import { SectionTitle } from '../SectionTitle';
import { SkeletonBlocks } from '../Skeleton';
import { Text } from '../Text';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';
import { getTrendPoints } from './trendModel';

function TrendCard({ memberId, measure, points }) {
  const colour = useTheme().colours.measures[measure].bar;
  const { selectedYearId, selectYear } = useTrendYearSelection(memberId);
  const chartProps = { points, colour, selectedYearId };
  return (
    <Card>
      <TrendChart {...chartProps} onSelectYear={selectYear} />
      <TrendLegend {...chartProps} />
      <Text variant="caption" tone="secondary">
        Amounts are not adjusted for inflation.
        {measure === 'total' && ` ${SALARY_NOTE}`}
      </Text>
    </Card>
  );
}

/**
 * A member's `measure` in every year with annual totals, against the typical full year.
 * `emptyState` replaces the whole section when no year has an amount.
 */
export function TrendSection({ memberId, measure, hasTitle = true, emptyState = null }) {
  const query = useMemberTrend(memberId);
  const points = query.data && getTrendPoints(query.data.items, measure);
  if (points?.every((point) => point.amountPence === null)) return emptyState;

  return (
    <>
      {hasTitle && <SectionTitle title="Year by year" />}
      <QueryState query={query} skeleton={<SkeletonBlocks heights={[300]} />}>
        {() => <TrendCard memberId={memberId} measure={measure} points={points} />}
      </QueryState>
    </>
  );
}
