package live

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

// RedisChannel is the Redis channel that joins the server copies.
const RedisChannel = "kaamkaaj:live"

const resyncRetryInterval = time.Second

// Run exchanges events with the other server copies until ctx ends, and then closes every socket.
// It outlasts Redis outages.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	var group sync.WaitGroup
	group.Go(func() { h.forwardEvents(ctx) })
	group.Go(func() { h.receiveEvents(ctx) })
	group.Wait()
}

func (h *Hub) forwardEvents(ctx context.Context) {
	ticker := time.NewTicker(resyncRetryInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-h.outbound:
			// The pending resync covers this event, and a failing publish is slow.
			if h.hasDroppedEvents.Load() {
				continue
			}
			if err := h.publishToRedis(ctx, message); err != nil {
				h.hasDroppedEvents.Store(true)
				h.logger.Warn("live events do not reach other server copies", "error", err)
			}
		case <-ticker.C:
			if h.hasDroppedEvents.Swap(false) && h.publishToRedis(ctx, h.newResync()) != nil {
				h.hasDroppedEvents.Store(true)
			}
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context) {
	channel := h.redis.Subscribe(ctx, RedisChannel)
	defer func() { _ = channel.Close() }()
	// go-redis reconnects by itself, and reports each renewed subscription.
	received := channel.ChannelWithSubscriptions(redis.WithChannelSize(outboundQueueSize))
	for {
		select {
		case <-ctx.Done():
			return
		case item, isOpen := <-received:
			if !isOpen {
				return
			}
			switch item := item.(type) {
			case *redis.Subscription:
				h.deliverLocally(h.newResync())
			case *redis.Message:
				h.receivePayload(item.Payload)
			}
		}
	}
}

func (h *Hub) receivePayload(payload string) {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		h.logger.Error("live event is not valid JSON", "error", err)
		return
	}
	if message.OriginID != h.id {
		h.deliverLocally(message)
	}
}

func (h *Hub) newResync() envelope {
	return envelope{Event: Event{Audience: ToEveryone()}, OriginID: h.id, Resync: true}
}

func (h *Hub) publishToRedis(ctx context.Context, message envelope) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return err
	}
	if err := h.redis.Publish(ctx, RedisChannel, payload).Err(); err != nil {
		return fmt.Errorf("publish to Redis channel %s: %w", RedisChannel, err)
	}
	return nil
}
