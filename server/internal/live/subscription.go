package live

import (
	"slices"
	"sync"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
)

// maxQueuedNotifications bounds the memory of a slow client, which gets a resync instead.
const maxQueuedNotifications = 32

// subscription buffers the messages of one socket. Repeated topics merge, so adding never blocks.
type subscription struct {
	// signal holds a value while the buffer is not empty.
	signal chan struct{}

	mutex         sync.Mutex
	actor         access.Actor
	topics        []api.LiveTopic
	notifications []api.Notification
	needsResync   bool
}

func newSubscription(actor access.Actor) *subscription {
	return &subscription{signal: make(chan struct{}, 1), actor: actor}
}

// add buffers the content of message if its audience includes the subscriber.
func (s *subscription) add(message envelope) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !message.Audience.includes(s.actor) {
		return
	}
	for _, topic := range message.Topics {
		if !slices.Contains(s.topics, topic) {
			s.topics = append(s.topics, topic)
		}
	}
	s.needsResync = s.needsResync || message.Resync
	if message.Notification != nil {
		if len(s.notifications) < maxQueuedNotifications {
			s.notifications = append(s.notifications, *message.Notification)
		} else {
			s.needsResync = true
		}
	}
	select {
	case s.signal <- struct{}{}:
	default:
	}
}

// takeMessages empties the buffer.
func (s *subscription) takeMessages() []api.LiveMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var messages []api.LiveMessage
	if s.needsResync {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeResync})
	}
	if len(s.topics) > 0 {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeChanged, Topics: s.topics})
	}
	for _, notification := range s.notifications {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeNotification, Notification: &notification})
	}
	s.topics, s.notifications, s.needsResync = nil, nil, false
	return messages
}
