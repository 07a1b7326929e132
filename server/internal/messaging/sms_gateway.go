package messaging

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
)

// SMSGateway sends an SMS with one GET request to the operator's provider.
type SMSGateway struct {
	urlTemplate string
	client      *http.Client
}

// NewSMSGateway takes a URL in which {to} stands for the ten digits and {text} for the message.
func NewSMSGateway(urlTemplate string) (*SMSGateway, error) {
	if !strings.Contains(urlTemplate, "{to}") || !strings.Contains(urlTemplate, "{text}") {
		return nil, errors.New("URL template lacks {to} or {text}")
	}
	gateway := &SMSGateway{urlTemplate: urlTemplate, client: &http.Client{Timeout: deliveryTimeout}}
	if parsed, err := url.Parse(gateway.buildURL(Message{})); err != nil || !strings.HasPrefix(parsed.Scheme, "http") {
		return nil, errors.New("URL template is not an http or https URL")
	}
	return gateway, nil
}

// Send implements Sender. Any 2xx status counts as accepted.
func (g *SMSGateway) Send(ctx context.Context, message Message) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, g.buildURL(message), nil)
	if err != nil {
		return err
	}
	response, err := g.client.Do(request)
	if err != nil {
		// The outer error quotes the URL, which holds the provider's key and the code.
		return fmt.Errorf("call SMS gateway: %w", errors.Unwrap(err))
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway answered status %d", response.StatusCode)
	}
	return nil
}

func (g *SMSGateway) buildURL(message Message) string {
	return strings.NewReplacer("{to}", url.QueryEscape(message.To), "{text}", url.QueryEscape(message.Text)).Replace(g.urlTemplate)
}
