import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '@/adapters/useAdapters';

import { useOpenNotification } from './useOpenNotification';

type TapData = Record<string, unknown>;

/** Opens the screen of a notification that the user taps outside the app. A reminder opens Home, to punch. */
export function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  // The container dispatches to the focused tab's stack, which no screen's navigation object can reach from here.
  const container = use(NavigationContainerRefContext);
  const openNotification = useOpenNotification(container);
  // The tap that launches the app arrives before the navigators have mounted, so it waits for the next render.
  const [lastTap, setLastTap] = useState<TapData>();

  const openTap = useEffectEvent(({ link, isSummary }: TapData) => {
    if (typeof link === 'string') openNotification(JSON.parse(link));
    else container?.navigate(isSummary ? 'Notifications' : 'Home');
  });

  useEffect(() => notifications.subscribeToTaps((data) => setLastTap({ ...data })), [notifications]);
  useEffect(() => {
    if (lastTap) openTap(lastTap);
  }, [lastTap]);
}
