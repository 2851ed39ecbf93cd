import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../stores/toastStore';
import { useIsOnline } from './useIsOnline';

/** `{ refreshing, onRefresh }` for a list or RefreshControl. It refetches every mounted query. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    if (!isOnline) showToast('Needs a connection');
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
