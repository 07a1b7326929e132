package messaging

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseMobileAcceptsTypedForms(t *testing.T) {
	for _, text := range []string{
		"9123456789", "+91 91234 56789", "91-9123456789", "09123456789", "९१२३४५६७८९", "\u202a+91 91234\u00a056789\u202c",
	} {
		mobile, _ := ParseMobile(text)
		assert.Equal(t, "9123456789", mobile, text)
	}
}

func TestParseMobileRefusesOtherNumbers(t *testing.T) {
	for _, text := range []string{"", "12345", "5123456789", "+1 9123456789", "91234567890"} {
		_, isValid := ParseMobile(text)
		assert.False(t, isValid, text)
	}
}

func TestParseEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, text := range []string{"asha", "asha@shop", "Asha <asha@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		_, isValid := ParseEmail(text)
		assert.False(t, isValid, text)
	}
}

func TestSMSGatewayEscapesTheMessage(t *testing.T) {
	var actual url.Values
	provider := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { actual = request.URL.Query() }))
	defer provider.Close()
	gateway, err := NewSMSGateway(provider.URL + "/send?key=secret&to=91{to}&text={text}")
	require.NoError(t, err)

	require.NoError(t, gateway.Send(t.Context(), Message{To: "9123456789", Text: "राव & Sons {to}"}))

	assert.Equal(t, url.Values{"key": {"secret"}, "to": {"919123456789"}, "text": {"राव & Sons {to}"}}, actual)
}

func TestSMSGatewayReportsRefusal(t *testing.T) {
	provider := httptest.NewServer(http.NotFoundHandler())
	defer provider.Close()
	gateway, err := NewSMSGateway(provider.URL + "/?to={to}&text={text}")
	require.NoError(t, err)

	assert.ErrorContains(t, gateway.Send(t.Context(), Message{}), "status 404")
}

func TestSMSGatewayErrorOmitsKeyAndCode(t *testing.T) {
	provider := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	defer provider.Close()
	gateway, err := NewSMSGateway(provider.URL + "/?key=secret&to={to}&text={text}")
	require.NoError(t, err)

	err = gateway.Send(t.Context(), Message{To: "9123456789", Text: "secret"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
