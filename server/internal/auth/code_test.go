package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/application"
)

const (
	mobile    = "9876543210"
	wrongCode = "wrong"
)

func requireRefusedCode(t *testing.T, response *apitest.Response, expectedReason string) {
	t.Helper()
	require.Equal(t, expectedReason, response.RequireError(api.ErrorCodeInvalidOtp).Params["reason"])
}

func TestAddressSignsInHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for typed, address := range map[string]string{"+91 98765-43210": mobile, " Asha@Example.COM ": "asha@example.com"} {
		server.NewClient().Post("/auth/otp/request", apitest.NewAddressBody(typed)).RequireSuccess()

		session := apitest.Decode[api.Session](server.VerifyCode(typed, server.Outbox.FindCode(address)))

		assert.NotEmpty(t, session.AccessToken)
	}
}

func TestCodeRequestDoesNotRevealWhetherUserExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MustSignIn(mobile)

	known := server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": mobile})
	unknown := server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": apitest.NewMobile()})

	assert.Equal(t, known.RequireSuccess().Body, unknown.RequireSuccess().Body)
}

func TestCodeIsSentInRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": mobile, "language": "hi"}).RequireSuccess()

	assert.Contains(t, server.Outbox.ListMessages(mobile)[0].Text, "कामकाज")
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.MustRequestCode(mobile)

	counts := apitest.SendConcurrently(5, func(int) *apitest.Response { return server.VerifyCode(mobile, code) })

	assert.Equal(t, map[string]int{"": 1, "INVALID_OTP": 4}, counts)
}

func TestNewCodeVoidsPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := server.MustRequestCode(mobile)
	for server.MustRequestCode(mobile) == previousCode {
		continue
	}

	requireRefusedCode(t, server.VerifyCode(mobile, previousCode), "wrong")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.MustRequestCode(mobile)
	require.NoError(t, server.DB.Session(t.Context()).Exec("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'").Error)

	requireRefusedCode(t, server.VerifyCode(mobile, code), "expired")
}

func TestFifthAttemptIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.MustRequestCode(mobile)
	for range 4 {
		requireRefusedCode(t, server.VerifyCode(mobile, wrongCode), "wrong")
	}

	server.VerifyCode(mobile, code).RequireSuccess()
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.MustRequestCode(mobile)

	apitest.SendConcurrently(5, func(int) *apitest.Response { return server.VerifyCode(mobile, wrongCode) })

	requireRefusedCode(t, server.VerifyCode(mobile, code), "tooManyAttempts")
}

func TestRecipientGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithRateLimits)

	counts := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": mobile})
	})

	assert.Equal(t, map[string]int{"": 5, "RATE_LIMITED": 3}, counts)
}

func TestTwentyFailuresBlockEvenTheRightCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithRateLimits)
	for range 4 {
		server.MustRequestCode(mobile)
		for range 5 {
			server.VerifyCode(mobile, wrongCode).RequireError(api.ErrorCodeInvalidOtp)
		}
	}

	server.VerifyCode(mobile, server.MustRequestCode(mobile)).RequireError(api.ErrorCodeRateLimited)
}

func TestMobileSignInReportsMissingSMSGateway(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *application.Dependencies) { dependencies.Messenger.SMS = nil })

	server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": mobile}).RequireError(api.ErrorCodeSmsUnavailable)
}

func TestInvalidMobileIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": "12345"}).RequireFieldError("mobile", api.FieldErrorCodeInvalid)
}
