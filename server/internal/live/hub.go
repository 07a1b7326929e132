package live

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/database"
)

const outboundQueueSize = 4096

// envelope is the unit of delivery, within a server copy and between copies.
type envelope struct {
	Event
	// OriginID identifies the hub that has already delivered the envelope to its own sockets.
	OriginID     uuid.UUID
	Notification *api.Notification `json:",omitempty"`
	// Resync addresses every socket of every company.
	Resync bool `json:",omitempty"`
	// Recheck makes the sockets of the audience authenticate again.
	Recheck bool `json:",omitempty"`
}

// Hub delivers events to the sockets of this server copy, and through Redis to those of other copies.
type Hub struct {
	id       uuid.UUID
	redis    *redis.Client
	logger   *slog.Logger
	outbound chan envelope
	// stopped is closed when Run returns, and closes every socket.
	stopped chan struct{}
	// hasDroppedEvents is true from a lost event until the other copies have been told to resync.
	hasDroppedEvents atomic.Bool

	mutex                  sync.RWMutex
	subscriptionsByCompany map[uuid.UUID]map[*subscription]struct{}
}

// NewHub returns a hub. Until Run is called it reaches only the sockets of this server copy.
func NewHub(client *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		id:                     uuid.New(),
		redis:                  client,
		logger:                 logger,
		outbound:               make(chan envelope, outboundQueueSize),
		stopped:                make(chan struct{}),
		subscriptionsByCompany: map[uuid.UUID]map[*subscription]struct{}{},
	}
}

// Publish delivers event once the transaction in ctx has committed, or at once outside a transaction.
// It never blocks and never fails.
func (h *Hub) Publish(ctx context.Context, event Event) {
	h.publishAfterCommit(ctx, envelope{Event: event, OriginID: h.id})
}

// RecheckAccess closes the sockets of memberIDs whose session, membership or role has changed.
// It takes effect as Publish does. Without it, a socket notices the change at its next heartbeat.
func (h *Hub) RecheckAccess(ctx context.Context, companyID uuid.UUID, memberIDs ...uuid.UUID) {
	h.publishAfterCommit(ctx, envelope{Event: NewEvent(companyID, ToMembers(memberIDs...)), OriginID: h.id, Recheck: true})
}

func (h *Hub) publishAfterCommit(ctx context.Context, message envelope) {
	database.AfterCommit(ctx, func() {
		h.deliverLocally(message)
		select {
		case h.outbound <- message:
		default:
			h.hasDroppedEvents.Store(true)
		}
	})
}

// SendNotification delivers notification to the sockets of memberIDs.
// When Redis is unreachable it delivers nothing and returns an error, so the caller can retry.
func (h *Hub) SendNotification(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, notification api.Notification) error {
	message := envelope{Event: NewEvent(companyID, ToMembers(memberIDs...)), OriginID: h.id, Notification: &notification}
	if err := h.publishToRedis(ctx, message); err != nil {
		return err
	}
	h.deliverLocally(message)
	return nil
}

func (h *Hub) deliverLocally(message envelope) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	if !message.Resync {
		addToAll(h.subscriptionsByCompany[message.CompanyID], message)
		return
	}
	for _, subscriptions := range h.subscriptionsByCompany {
		addToAll(subscriptions, message)
	}
}

func addToAll(subscriptions map[*subscription]struct{}, message envelope) {
	for subscriber := range subscriptions {
		subscriber.add(message)
	}
}

// subscribe returns a subscription for actor, and the function that ends it.
func (h *Hub) subscribe(actor access.Actor) (*subscription, func()) {
	subscriber := newSubscription(actor)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscriptionsByCompany[actor.CompanyID] == nil {
		h.subscriptionsByCompany[actor.CompanyID] = map[*subscription]struct{}{}
	}
	h.subscriptionsByCompany[actor.CompanyID][subscriber] = struct{}{}

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptionsByCompany[actor.CompanyID], subscriber)
		if len(h.subscriptionsByCompany[actor.CompanyID]) == 0 {
			delete(h.subscriptionsByCompany, actor.CompanyID)
		}
	}
}
