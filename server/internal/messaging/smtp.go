package messaging

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

// deliveryTimeout is shorter than the app's 15 s, so the app receives the failure.
const deliveryTimeout = 10 * time.Second

// SMTPSender sends e-mail through an SMTP server.
type SMTPSender struct {
	client *mail.Client
	from   string
}

// NewSMTPSender takes smtp://USER:PASSWORD@HOST:PORT (STARTTLS) or smtps://... (TLS).
// Only a server on the loopback interface is used without TLS.
func NewSMTPSender(serverURL *url.URL, from string) (*SMTPSender, error) {
	if err := mail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("sender address: %w", err)
	}
	options, err := buildSMTPOptions(serverURL)
	if err != nil {
		return nil, err
	}
	client, err := mail.NewClient(serverURL.Hostname(), options...)
	return &SMTPSender{client: client, from: from}, err
}

func buildSMTPOptions(serverURL *url.URL) ([]mail.Option, error) {
	port, err := strconv.Atoi(serverURL.Port())
	if err != nil || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") {
		return nil, errors.New("URL is not smtp://HOST:PORT or smtps://HOST:PORT")
	}
	options := []mail.Option{mail.WithPort(port), mail.WithTimeout(deliveryTimeout)}
	if serverURL.Scheme == "smtps" {
		options = append(options, mail.WithSSL())
	} else if host := serverURL.Hostname(); host == "localhost" || net.ParseIP(host).IsLoopback() {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(serverURL.User.Username()), mail.WithPassword(password))
	}
	return options, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := mail.NewMsg()
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return err
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Text)
	err := s.client.DialAndSendWithContext(ctx, email)
	if refusal, isRefusal := errors.AsType[*mail.SendError](err); isRefusal {
		// The full error names the recipient, who must stay out of the log.
		return fmt.Errorf("SMTP server failed at %q with code %d", refusal.Reason, refusal.ErrorCode())
	}
	return err
}
