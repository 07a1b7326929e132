import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkNotificationsReadMutation } from '@/store/api';
import { useIsOnline } from '@/store/useIsOnline';
import { useCurrentMember } from '@/store/useSession';

import { getDestination, type NotificationLink } from '../destination';

/** Returns a function that marks a notification as read and opens its screen through `navigator`. */
export function useOpenNotification(navigator: { dispatch(action: NavigationAction): void } | undefined) {
  const member = useCurrentMember();
  const isOnline = useIsOnline();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    (link: NotificationLink & { read?: boolean }) => {
      if (!link.read && isOnline) void markRead({ notificationSelection: { ids: [link.id] } });
      const { name, params } = getDestination(link, member);
      navigator?.dispatch(CommonActions.navigate(name, params));
    },
    [isOnline, markRead, member, navigator],
  );
}
