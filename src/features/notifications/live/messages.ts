import type { Notification } from '@/store/api';

import type { LiveTopic } from './topicTags';

/** The contract's LiveMessage. The generator omits it, because no HTTP operation returns it. */
export interface LiveMessage {
  type: 'ready' | 'changed' | 'notification' | 'resync' | 'heartbeat';
  topics?: LiveTopic[];
  notification?: Notification;
}
