import { createLiveSocket } from './liveSocket';

function connectSocket() {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const WebSocketMock = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: WebSocketMock });
  const listeners = { onMessage: jest.fn(), onClose: jest.fn() };
  const disconnect = createLiveSocket('https://hr.example.com').connect('access-token', listeners);
  return { socket, WebSocketMock, listeners, disconnect };
}

test('sends the token in the first message and not in the URL', () => {
  const { socket, WebSocketMock } = connectSocket();
  socket.onopen?.({} as Event);

  expect(WebSocketMock).toHaveBeenCalledWith('wss://hr.example.com/api/v1/live');
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"access-token"}');
});

test('passes on messages and the close code', () => {
  const { socket, listeners } = connectSocket();
  socket.onmessage?.({ data: 'text' } as MessageEvent);
  socket.onclose?.({ code: 4001 } as CloseEvent);

  expect(listeners.onMessage).toHaveBeenCalledWith('text');
  expect(listeners.onClose).toHaveBeenCalledWith(4001);
});

test('does not report a close that the caller asked for', () => {
  const { socket, listeners, disconnect } = connectSocket();
  disconnect();
  socket.onclose?.({ code: 1000 } as CloseEvent);

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(listeners.onClose).not.toHaveBeenCalled();
});
