import type { LiveSocket, LiveSocketListeners } from '@/adapters/liveSocket';
import type { LiveMessage } from '@/features/notifications/live/messages';

/** A socket whose server side is the test. It stays silent until the test sends a message. */
export class FakeLiveSocket implements LiveSocket {
  /** The token of each connection attempt. */
  accessTokens: string[] = [];
  private listeners: LiveSocketListeners | null = null;

  get isOpen(): boolean {
    return this.listeners !== null;
  }

  connect(accessToken: string, listeners: LiveSocketListeners): () => void {
    this.accessTokens.push(accessToken);
    this.listeners = listeners;
    return () => {
      if (this.listeners === listeners) this.listeners = null;
    };
  }

  sendFromServer(message: LiveMessage): void {
    this.listeners?.onMessage(JSON.stringify(message));
  }

  closeFromServer(code: number): void {
    const { listeners } = this;
    this.listeners = null;
    listeners?.onClose(code);
  }
}
