import { isConnectionError, isRefusal } from '../api/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useYears } from '../hooks/useYears';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonBlocks } from './Skeleton';

const FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Needs a connection',
    message: 'This hasn’t been saved on your phone. It will load when you’re back online.',
  },
  notFound: {
    icon: 'help-circle-outline',
    title: 'We couldn’t find that',
    message: 'It isn’t in the published data. Go back and try a search.',
  },
  refused: {
    icon: 'alert-circle-outline',
    title: 'That request wasn’t accepted',
    message: 'Check what you entered, or try again in a minute.',
  },
  server: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'The problem is on our side. Please try again.',
  },
  noRelease: {
    icon: 'hourglass-outline',
    title: 'No figures yet',
    message: 'No published year has been loaded. Please try again later.',
  },
};

/** Returns the key in FAILURES for a query without data, or null while it is loading. */
function getFailureKind({ error, isPaused, isFetching, isSuccess }) {
  if (isPaused || isConnectionError(error)) return 'offline';
  if (isSuccess) return 'noRelease';
  if (isFetching || !error) return null;
  if (error.status === 404) return 'notFound';
  return isRefusal(error) ? 'refused' : 'server';
}

/**
 * Calls `children(data)` once `query` has data. Until then it renders the skeleton, or the
 * failure with Retry. `failures` replaces the wording of a kind, for example `{ notFound }`.
 */
export function QueryState({ query, skeleton = <SkeletonBlocks />, failures, children }) {
  const yearsQuery = useYears();
  // A query is disabled while the year is unknown, so it reports the state of the year list.
  const blockingQuery = query.isEnabled ? query : yearsQuery;
  const hasData = query.data !== undefined;
  const failureKind = hasData ? null : getFailureKind(blockingQuery);
  const failure = failureKind && { ...FAILURES[failureKind], ...failures?.[failureKind] };
  useAnnouncement(failure?.title);

  if (hasData) return children?.(query.data);
  if (!failure) return skeleton;
  const canRetry = failureKind !== 'notFound' && !blockingQuery.isPaused;
  return (
    <EmptyState role="alert" {...failure}>
      {failure.children ??
        (canRetry && <Button label="Retry" onPress={() => blockingQuery.refetch()} />)}
    </EmptyState>
  );
}
