package apitest

import (
	"errors"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/httpapi"
)

// Socket is a client of the WebSocket.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// DialSocket opens the WebSocket of the server at serverURL, which Listen returned.
func DialSocket(t testing.TB, serverURL string, header http.Header) (*Socket, error) {
	socketURL := strings.Replace(serverURL, "http", "ws", 1) + httpapi.BasePath + "/live"
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, header)
	if response != nil {
		require.NoError(t, response.Body.Close())
	}
	if err != nil {
		return nil, err
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{t: t, connection: connection}, connection.SetReadDeadline(time.Now().Add(waitTimeout))
}

// OpenSocket opens the WebSocket and sends the client's token.
func (c *Client) OpenSocket(serverURL string) *Socket {
	socket, err := DialSocket(c.Server.T, serverURL, nil)
	require.NoError(c.Server.T, err)
	require.NoError(c.Server.T, socket.connection.WriteJSON(api.LiveCredentials{AccessToken: c.Session.AccessToken}))
	return socket
}

// MustSubscribe is OpenSocket followed by the server's acceptance.
func (c *Client) MustSubscribe(serverURL string) *Socket {
	socket := c.OpenSocket(serverURL)
	socket.WaitForMessage(api.LiveMessageTypeReady)
	return socket
}

// WaitForMessage skips other messages and returns the next one of messageType.
func (s *Socket) WaitForMessage(messageType api.LiveMessageType) api.LiveMessage {
	for {
		var message api.LiveMessage
		require.NoError(s.t, s.connection.ReadJSON(&message))
		if message.Type == messageType {
			return message
		}
	}
}

// WaitForTopic returns every topic received up to and including the message that reports topic.
func (s *Socket) WaitForTopic(topic api.LiveTopic) (topics []api.LiveTopic) {
	for !slices.Contains(topics, topic) {
		topics = append(topics, s.WaitForMessage(api.LiveMessageTypeChanged).Topics...)
	}
	return topics
}

// WaitForClose skips messages and returns the server's close code.
func (s *Socket) WaitForClose() int {
	for {
		if _, _, err := s.connection.NextReader(); err != nil {
			closeError, isCloseError := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, isCloseError, "socket failed without a close frame: %v", err)
			return closeError.Code
		}
	}
}
