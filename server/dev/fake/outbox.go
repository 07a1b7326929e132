package fake

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
	"sync"

	"kaamkaaj/internal/messaging"
)

var codePattern = regexp.MustCompile(`^\d{6}\b`)

// Outbox is a messaging.Sender that keeps SMS and e-mail in memory.
type Outbox struct {
	// Logger, if set, receives each message.
	Logger *slog.Logger

	mutex    sync.Mutex
	messages []messaging.Message
}

// Send implements messaging.Sender.
func (o *Outbox) Send(_ context.Context, message messaging.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	if o.Logger != nil {
		o.Logger.Info("message", "to", message.To, "text", message.Text)
	}
	return nil
}

// ListMessages returns the messages sent to address, newest first.
func (o *Outbox) ListMessages(address string) []messaging.Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	var messages []messaging.Message
	for _, message := range slices.Backward(o.messages) {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}

// FindCode returns the newest sign-in code sent to address, or "".
func (o *Outbox) FindCode(address string) string {
	for _, message := range o.ListMessages(address) {
		if code := codePattern.FindString(message.Text); code != "" {
			return code
		}
	}
	return ""
}
