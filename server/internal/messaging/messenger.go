// Package messaging parses mobile numbers and e-mail addresses, and sends text to them.
package messaging

import (
	"context"
	"errors"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
)

// Message is plain text for one recipient.
type Message struct {
	// To is a result of ParseMobile or ParseEmail.
	To string
	// Subject is unused in an SMS.
	Subject string
	Text    string
}

// Sender delivers a message over one channel.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Messenger picks the channel for each message. SMS is nil when no gateway is configured.
type Messenger struct {
	SMS  Sender
	Mail Sender
}

// CheckChannel returns SMS_UNAVAILABLE when address is a mobile number and no gateway is configured.
func (m *Messenger) CheckChannel(address string) error {
	if !IsEmail(address) && m.SMS == nil {
		return apperror.New(api.ErrorCodeSmsUnavailable, "no SMS gateway is configured")
	}
	return nil
}

// Send delivers message. It returns SMS_UNAVAILABLE, or DELIVERY_FAILED when the channel fails.
func (m *Messenger) Send(ctx context.Context, message Message) error {
	if err := m.CheckChannel(message.To); err != nil {
		return err
	}
	sender := m.SMS
	if IsEmail(message.To) {
		sender = m.Mail
	}
	if err := sender.Send(ctx, message); err != nil {
		return errors.Join(apperror.New(api.ErrorCodeDeliveryFailed, "the message was not accepted for delivery"), err)
	}
	return nil
}
