package live

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
)

func TestRepeatedTopicsMergeIntoOneMessage(t *testing.T) {
	subscriber := newSubscription(access.Actor{})
	for range 1000 {
		subscriber.add(envelope{Event: Event{Audience: ToEveryone(), Topics: []api.LiveTopic{api.LiveTopicAttendance}}})
	}

	actual, _ := subscriber.takeMessages()

	assert.Equal(t, []api.LiveMessage{{Type: api.LiveMessageTypeChanged, Topics: []api.LiveTopic{api.LiveTopicAttendance}}}, actual)
}

func TestSlowClientGetsAResyncInsteadOfAnUnboundedQueue(t *testing.T) {
	subscriber := newSubscription(access.Actor{})
	for range 1000 {
		subscriber.add(envelope{Event: Event{Audience: ToEveryone()}, Notification: &api.Notification{}})
	}

	actual, _ := subscriber.takeMessages()

	assert.Len(t, actual, maxQueuedNotifications+1)
	assert.Equal(t, api.LiveMessageTypeResync, actual[0].Type)
}
