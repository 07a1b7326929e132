export interface LiveSocketListeners {
  onMessage(text: string): void;
  /** Also reports a connection that never opened. */
  onClose(code: number): void;
}

export interface LiveSocket {
  /** Opens the server's WebSocket and authenticates. Returns a function that closes it without calling `onClose`. */
  connect(accessToken: string, listeners: LiveSocketListeners): () => void;
}

/** For phones and browsers alike. `serverUrl` is absolute. */
export function createLiveSocket(serverUrl: string): LiveSocket {
  return {
    connect(accessToken, { onMessage, onClose }) {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/v1/live`);
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onmessage = ({ data }) => onMessage(data);
      socket.onclose = ({ code }) => onClose(code);
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
