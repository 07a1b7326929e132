import type { Notifications } from '@/adapters/notifications';
import type { PushGateway } from '@/adapters/pushGateway';

interface SentMessage {
  memberIds: string[];
  title: string;
  body: string;
}

/** Records messages in memory and shows each as a local notification. */
export class FakePushGateway implements PushGateway {
  readonly tokens: string[] = [];
  readonly messages: SentMessage[] = [];

  constructor(private readonly notifications: Notifications) {}

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(memberIds: string[], title: string, body: string): Promise<void> {
    this.messages.push({ memberIds, title, body });
    if ((await this.notifications.getPermission()) !== 'granted') return;
    const id = `fake-push-${this.messages.length}`;
    await this.notifications.display({ id: 'updates', name: 'Updates' }, { id, title, body });
  }
}
