import { formatPeriod } from '../../../common/dates';
import { formatQuantity } from '../../../common/wording';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RecordIntroduction } from '../../components/record/RecordIntroduction';
import { RecordScreen } from '../../components/record/RecordScreen';
import { ScreenList } from '../../components/ScreenList';
import { SkeletonBlocks } from '../../components/Skeleton';
import { useMemberVotes } from '../../hooks/useMemberVotes';
import { VoteCard } from './VoteCard';

const EMPTY_STATES = {
  speaker: {
    title: 'The Speaker does not vote',
    message: 'The Speaker chairs the House impartially, and votes only to break a tie.',
  },
  sinn_fein: {
    title: 'Sinn Féin MPs do not vote',
    message: 'They do not take their seats in the Commons, so they take no part in divisions.',
  },
  not_loaded: {
    title: 'No votes loaded yet',
    message: 'Seat Ledger holds no divisions at the moment. The official record has them all.',
  },
  outside_coverage: {
    title: 'No votes from their time as an MP',
    message: 'None of the divisions held here took place while they sat. Try the official record.',
  },
  none_recorded: {
    title: 'No votes in these divisions',
    message:
      'MPs miss votes for many reasons, and Deputy Speakers do not vote. The official record may have others.',
  },
};

function describeCoverage(coverage) {
  const description = 'Recorded divisions in the House of Commons, newest first.';
  if (!coverage?.divisionCount) return description;
  const divisions = formatQuantity(coverage.divisionCount, 'division');
  return `${description} Covers ${divisions} from ${formatPeriod(coverage)}, which may not be every vote.`;
}

export function VotesScreen({ memberId }) {
  const query = useMemberVotes(memberId);
  const votes = query.data;
  const isListComplete = votes?.items.length > 0 && !query.hasNextPage;

  return (
    <RecordScreen memberId={memberId} query={query}>
      <ScreenList
        pagedQuery={query}
        data={votes?.items}
        keyExtractor={({ divisionId }) => String(divisionId)}
        renderItem={({ item }) => <VoteCard division={item} />}
        ListHeaderComponent={
          <RecordIntroduction
            title="Votes"
            description={describeCoverage(votes?.coverage)}
            sourceLabel="Official voting record"
            sourceUrl={votes?.sourceUrl}
          />
        }
        ListEmptyComponent={
          <QueryState query={query} skeleton={<SkeletonBlocks heights={[96, 96, 96, 96, 96]} />}>
            {({ emptyReason }) => (
              <EmptyState icon="checkbox-outline" {...EMPTY_STATES[emptyReason]} />
            )}
          </QueryState>
        }
        ListFooterComponent={
          isListComplete && (
            <Notice message="Divisions in which this MP did not vote are not shown. A teller counts the votes, and is listed with their side." />
          )
        }
      />
    </RecordScreen>
  );
}
