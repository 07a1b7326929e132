package notification

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/live"
)

// Push is one rendered notification for recipients who share its language and target.
type Push struct {
	CompanyID    uuid.UUID
	MemberIDs    []uuid.UUID
	Notification api.Notification
	// Tokens holds the tokens of the devices on which the recipients are signed in.
	Tokens []string
}

// PushGateway carries a push to devices. A returned error makes the job retry that push.
type PushGateway interface {
	Send(ctx context.Context, push Push) error
}

// SocketGateway is the PushGateway that needs no vendor. It reaches apps that are connected to any server copy.
type SocketGateway struct {
	hub *live.Hub
}

// NewSocketGateway returns the gateway that sends through hub.
func NewSocketGateway(hub *live.Hub) *SocketGateway { return &SocketGateway{hub: hub} }

// Send implements PushGateway.
func (g *SocketGateway) Send(ctx context.Context, push Push) error {
	return g.hub.SendNotification(ctx, push.CompanyID, push.MemberIDs, push.Notification)
}
