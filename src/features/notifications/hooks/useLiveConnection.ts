import { useEffect } from 'react';

import { useAdapters } from '@/adapters/useAdapters';
import { addTagTypes, api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { getAccessToken, refreshSession } from '@/store/sessionActions';

import { startLiveClient } from '../live/liveClient';

export function useLiveConnection(): void {
  const dispatch = useAppDispatch();
  const { liveSocket } = useAdapters();

  useEffect(() => {
    const refetchAll = () => dispatch(api.util.invalidateTags([...addTagTypes]));
    return startLiveClient({
      socket: liveSocket,
      async getAccessToken(forceRefresh) {
        if (forceRefresh) await dispatch(refreshSession());
        return dispatch(getAccessToken());
      },
      onReady: (isReconnection) => isReconnection && refetchAll(),
      onMessage: ({ type }) => type !== 'heartbeat' && refetchAll(),
    }).stop;
  }, [dispatch, liveSocket]);
}
