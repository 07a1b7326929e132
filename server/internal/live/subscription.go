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
	actor  access.Actor

	mutex         sync.Mutex
	topics        []api.LiveTopic
	notifications []api.Notification
	needsResync   bool
	needsRecheck  bool
}

func newSubscription(actor access.Actor) *subscription {
	return &subscription{signal: make(chan struct{}, 1), actor: actor}
}

// add buffers the content of message if its audience includes the subscriber.
func (s *subscription) add(message envelope) {
	if !message.Audience.includes(s.actor) {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, topic := range message.Topics {
		if !slices.Contains(s.topics, topic) {
			s.topics = append(s.topics, topic)
		}
	}
	s.needsResync = s.needsResync || message.Resync
	s.needsRecheck = s.needsRecheck || message.Recheck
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

// takeMessages empties the buffer. needsRecheck reports that the subscriber's access may have changed.
func (s *subscription) takeMessages() (messages []api.LiveMessage, needsRecheck bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.needsResync {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeResync})
	}
	if len(s.topics) > 0 {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeChanged, Topics: s.topics})
	}
	for _, notification := range s.notifications {
		messages = append(messages, api.LiveMessage{Type: api.LiveMessageTypeNotification, Notification: &notification})
	}
	// A resync stands for lost events, which may include a recheck.
	needsRecheck = s.needsRecheck || s.needsResync
	s.topics, s.notifications, s.needsResync, s.needsRecheck = nil, nil, false, false
	return messages, needsRecheck
}
