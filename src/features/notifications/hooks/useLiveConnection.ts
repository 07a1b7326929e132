import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/useAdapters';
import { addTagTypes, api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { getAccessToken, refreshSession } from '@/store/sessionActions';

import { showMissedNotifications, showPushedNotification } from '../live/alerts';
import { startLiveClient } from '../live/liveClient';
import type { LiveMessage } from '../live/messages';
import { TAGS_BY_TOPIC } from '../live/topicTags';

/** Refetches what the server reports as changed, and shows the notifications that it pushes. */
export function useLiveConnection(onConnected: () => void): void {
  const dispatch = useAppDispatch();
  const { liveSocket, deviceStatus } = useAdapters();
  const notifyConnected = useEffectEvent(onConnected);

  useEffect(() => {
    function catchUp(mayHaveMissedEvents: boolean) {
      if (mayHaveMissedEvents) dispatch(api.util.invalidateTags([...addTagTypes]));
      void dispatch(showMissedNotifications());
    }

    function handleMessage({ type, topics, notification }: LiveMessage) {
      if (type === 'resync') catchUp(true);
      if (topics) dispatch(api.util.invalidateTags(topics.flatMap((topic) => TAGS_BY_TOPIC[topic] ?? [])));
      if (notification) void dispatch(showPushedNotification(notification));
    }

    const client = startLiveClient({
      socket: liveSocket,
      async getAccessToken(forceRefresh) {
        if (forceRefresh) await dispatch(refreshSession());
        return dispatch(getAccessToken());
      },
      onReady(isReconnection) {
        catchUp(isReconnection);
        notifyConnected();
      },
      onMessage: handleMessage,
    });
    const retryWhenTrue = (isAvailable: boolean) => isAvailable && client.retryNow();
    const unsubscribeFromConnection = deviceStatus.subscribeToConnection(retryWhenTrue);
    const unsubscribeFromForeground = deviceStatus.subscribeToForeground(retryWhenTrue);

    return () => {
      unsubscribeFromConnection();
      unsubscribeFromForeground();
      client.stop();
    };
  }, [deviceStatus, dispatch, liveSocket]);
}
