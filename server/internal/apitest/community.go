package apitest

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/notification"
)

// MustPostAnnouncement posts an announcement as the owner or HR.
func (c *Client) MustPostAnnouncement(overrides ...JSON) api.Announcement {
	body := Merge(JSON{"title": "Diwali bonus", "body": "It is paid on Friday."}, overrides...)
	return Decode[api.Announcement](c.Post("/announcements", body))
}

// ListNotifications returns the member's inbox, newest first.
func (c *Client) ListNotifications() []api.Notification {
	return Decode[api.NotificationList](c.Get("/notifications")).Items
}

// PushRecorder is a PushGateway that records each push that it passes on to the sockets.
type PushRecorder struct {
	// Intercept, if set, can fail a push before it is sent. Calls never overlap.
	Intercept func(push notification.Push) error

	mutex  sync.Mutex
	pushes []notification.Push
}

// Install is the Option that routes the pushes of a server and its copies through the recorder.
func (r *PushRecorder) Install(dependencies *application.Dependencies) {
	dependencies.Jobs.WrapPushGateway = func(sockets notification.PushGateway) notification.PushGateway {
		return recordingGateway{recorder: r, sockets: sockets}
	}
}

// ListPushes returns the pushes that succeeded.
func (r *PushRecorder) ListPushes() []notification.Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.pushes)
}

// ListRecipientIDs returns each recipient once for each push that succeeded.
func (r *PushRecorder) ListRecipientIDs() (recipientIDs []uuid.UUID) {
	for _, push := range r.ListPushes() {
		recipientIDs = append(recipientIDs, push.MemberIDs...)
	}
	return recipientIDs
}

type recordingGateway struct {
	recorder *PushRecorder
	sockets  notification.PushGateway
}

func (g recordingGateway) Send(ctx context.Context, push notification.Push) error {
	g.recorder.mutex.Lock()
	defer g.recorder.mutex.Unlock()
	if g.recorder.Intercept != nil {
		if err := g.recorder.Intercept(push); err != nil {
			return err
		}
	}
	if err := g.sockets.Send(ctx, push); err != nil {
		return err
	}
	g.recorder.pushes = append(g.recorder.pushes, push)
	return nil
}

// WaitForPushes waits until every recorded notification has been pushed. It needs StartJobs.
func (s *Server) WaitForPushes() {
	WaitUntil(s.T, func() bool {
		ids, err := s.Services.Notifications.ListPendingIDs(s.T.Context())
		require.NoError(s.T, err)
		return len(ids) == 0
	})
}
