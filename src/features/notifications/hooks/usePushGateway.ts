import { useMemo } from 'react';

import type { PushGateway } from '@/adapters/pushGateway';
import { useAdapters } from '@/adapters/useAdapters';
import { useRegisterPushTokenMutation, useSendNotificationMutation } from '@/store/api';

/** Returns the entry point's gateway, or else the one that goes through the server. */
export function usePushGateway(): PushGateway {
  const { pushGateway } = useAdapters();
  const [registerToken] = useRegisterPushTokenMutation();
  const [sendNotification] = useSendNotificationMutation();

  return useMemo(
    () =>
      pushGateway ?? {
        async register(token) {
          await registerToken({ pushRegistration: { token } }).unwrap();
        },
        async send(memberIds, title, body) {
          await sendNotification({ notificationInput: { memberIds, title, body } }).unwrap();
        },
      },
    [pushGateway, registerToken, sendNotification],
  );
}
