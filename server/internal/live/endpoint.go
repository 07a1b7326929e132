package live

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
)

// The application's close codes are 4000 plus the matching HTTP status.
const (
	CloseUnauthenticated = 4401
	CloseForbidden       = 4403
)

const (
	credentialsTimeout  = 10 * time.Second
	maxCredentialsBytes = 4096
	writeTimeout        = 10 * time.Second
	heartbeatInterval   = 25 * time.Second
	pongTimeout         = 2*heartbeatInterval + writeTimeout
	// minSendInterval merges a burst of events, such as the morning's punches, into few refetches.
	minSendInterval = 400 * time.Millisecond
)

var errHubStopped = errors.New("hub stopped")

// Authenticator applies the checks of an HTTP request to accessToken.
type Authenticator func(ctx context.Context, accessToken string) (access.Actor, error)

// Endpoint serves the WebSocket. The client's only message holds its token, which keeps tokens out of URLs and logs.
type Endpoint struct {
	hub          *Hub
	authenticate Authenticator
	upgrader     websocket.Upgrader
}

// NewEndpoint returns the handler. It accepts clients without an Origin header, pages of its own host,
// and pages from origins that isOriginAllowed accepts.
func NewEndpoint(hub *Hub, authenticate Authenticator, isOriginAllowed func(origin string) bool) *Endpoint {
	checkOrigin := func(request *http.Request) bool {
		origin := request.Header.Get("Origin")
		parsed, err := url.Parse(origin)
		return origin == "" || (err == nil && parsed.Host == request.Host) || isOriginAllowed(origin)
	}
	return &Endpoint{hub: hub, authenticate: authenticate, upgrader: websocket.Upgrader{CheckOrigin: checkOrigin}}
}

func (e *Endpoint) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := e.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has already answered with an HTTP error.
		return
	}
	defer func() { _ = connection.Close() }()

	// The socket outlives any deadline of the request.
	err = e.serveConnection(context.WithoutCancel(request.Context()), connection)
	closeMessage := websocket.FormatCloseMessage(getCloseCode(err), "")
	_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

func getCloseCode(err error) int {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case isRefusal && refusal.Code == api.ErrorCodeUnauthenticated:
		return CloseUnauthenticated
	case isRefusal && slices.Contains([]api.ErrorCode{api.ErrorCodeForbidden, api.ErrorCodeMemberDeactivated}, refusal.Code):
		return CloseForbidden
	default:
		return websocket.CloseTryAgainLater
	}
}

// serveConnection returns the reason for closing connection.
func (e *Endpoint) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	accessToken, err := readAccessToken(connection)
	if err != nil {
		return err
	}
	actor, err := e.authenticateMember(ctx, accessToken)
	if err != nil {
		return err
	}
	subscriber, unsubscribe := e.hub.subscribe(actor)
	defer unsubscribe()

	recheckAccess := func() error {
		current, err := e.authenticateMember(ctx, accessToken)
		if err == nil && current != actor {
			// The app refreshes its session, and so learns the new role.
			return apperror.New(api.ErrorCodeUnauthenticated, "the role of the member changed")
		}
		return err
	}
	return e.sendMessages(connection, subscriber, recheckAccess)
}

func (e *Endpoint) authenticateMember(ctx context.Context, accessToken string) (access.Actor, error) {
	ctx, cancel := context.WithTimeout(ctx, credentialsTimeout)
	defer cancel()
	actor, err := e.authenticate(ctx, accessToken)
	if err == nil && actor.MemberID == uuid.Nil {
		return actor, apperror.Forbidden("the session has no selected company")
	}
	return actor, err
}

func (e *Endpoint) sendMessages(connection *websocket.Conn, subscriber *subscription, recheckAccess func() error) error {
	readFailure := make(chan error, 1)
	go func() { readFailure <- readUntilClosed(connection) }()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	signal := subscriber.signal
	var throttle <-chan time.Time
	err := writeMessages(connection, api.LiveMessage{Type: api.LiveMessageTypeReady})
	for err == nil {
		select {
		case err = <-readFailure:
		case <-e.hub.stopped:
			err = errHubStopped
		case <-heartbeat.C:
			if err = recheckAccess(); err == nil {
				err = writeHeartbeat(connection)
			}
		case <-throttle:
			signal = subscriber.signal
		case <-signal:
			signal, throttle = nil, time.After(minSendInterval)
			messages, needsRecheck := subscriber.takeMessages()
			if needsRecheck {
				err = recheckAccess()
			}
			if err == nil {
				err = writeMessages(connection, messages...)
			}
		}
	}
	return err
}

func readAccessToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxCredentialsBytes)
	if err := connection.SetReadDeadline(time.Now().Add(credentialsTimeout)); err != nil {
		return "", err
	}
	var credentials api.LiveCredentials
	if err := connection.ReadJSON(&credentials); err != nil {
		return "", apperror.New(api.ErrorCodeUnauthenticated, "the first message must hold accessToken")
	}
	return credentials.AccessToken, nil
}

// readUntilClosed processes pongs and close frames, and discards other messages.
func readUntilClosed(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

// writeHeartbeat sends a ping for the server's own timeout, and a message because apps cannot observe pings.
func writeHeartbeat(connection *websocket.Conn) error {
	if err := connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return writeMessages(connection, api.LiveMessage{Type: api.LiveMessageTypeHeartbeat})
}

func writeMessages(connection *websocket.Conn, messages ...api.LiveMessage) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range messages {
		if err := connection.WriteJSON(message); err != nil {
			return err
		}
	}
	return nil
}
