package httpapi_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/httpapi"
)

func withWebApp(dependencies *application.Dependencies) {
	dependencies.WebApp = fstest.MapFS{"index.html": {Data: []byte("<html>")}, "_expo/app.js": {Data: []byte("app")}}
}

func sendGet(server *apitest.Server, path string, header http.Header) *httptest.ResponseRecorder {
	request, recorder := httptest.NewRequest(http.MethodGet, path, nil), httptest.NewRecorder()
	request.Header = header
	server.Router.ServeHTTP(recorder, request)
	return recorder
}

func TestContractIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, httpapi.GetContract().Document.Validate(t.Context()))
}

func TestEveryErrorCodeHasStatus(t *testing.T) {
	schema := httpapi.GetContract().Document.Components.Schemas["ErrorCode"].Value
	for _, code := range schema.Enum {
		assert.Contains(t, schema.Extensions["x-statuses"], code)
	}
}

func TestValidationNamesEveryRefusedField(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).MustSignIn(apitest.NewMobile())
	body := apitest.Merge(apitest.NewCompanyBody(), apitest.JSON{
		"name": nil, "office": apitest.JSON{"name": "Shop", "lat": 91, "lng": 77},
	})

	problem := user.Post("/companies", body).RequireError(api.ErrorCodeValidationFailed)

	assert.ElementsMatch(t, []api.FieldError{
		{Field: "name", Code: api.FieldErrorCodeRequired},
		{Field: "office.lat", Code: api.FieldErrorCodeOutOfRange},
	}, problem.FieldErrors)
}

func TestOversizedBodyIsRefusedWithItsLimit(t *testing.T) {
	t.Parallel()
	body := bytes.Repeat([]byte(" "), 2<<20)

	response := apitest.NewServer(t).NewClient().SendBytes(http.MethodPost, "/auth/otp/request", "application/json", body)

	assert.Equal(t, "1", response.RequireError(api.ErrorCodeRequestTooLarge).Params["megabytes"])
}

func TestDatabaseErrorIsNotShownToClient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Session(t.Context()).Exec("DROP TABLE sign_in_codes").Error)

	response := server.NewClient().Post("/auth/otp/request", apitest.JSON{"mobile": apitest.NewMobile()})

	response.RequireError(api.ErrorCodeInternal)
	assert.NotContains(t, string(response.Body), "sign_in_codes")
	assert.Contains(t, server.GetLogs(), response.Header.Get("X-Request-Id"))
}

func TestAccessLogOmitsQuery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.MustCreateCompany().Get("/members?search=9876543210").RequireSuccess()

	assert.Contains(t, server.GetLogs(), "/api/v1/members")
	assert.NotContains(t, server.GetLogs(), "9876543210")
}

func TestAppRouteServesIndexWithContentPolicy(t *testing.T) {
	t.Parallel()

	response := sendGet(apitest.NewServer(t, withWebApp), "/payroll/runs", nil)

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, "<html>", response.Body.String())
	assert.Contains(t, response.Header().Get("Content-Security-Policy"), "default-src 'self'")
}

func TestReservedPathsAreNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withWebApp)
	for _, path := range []string{"/dev/messages", "/metrics", "/api/v1/unknown", "/_expo/missing.js"} {
		assert.Equal(t, http.StatusNotFound, sendGet(server, path, nil).Code, path)
	}
}

func TestUnlistedOriginIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *application.Dependencies) {
		dependencies.IsAllowedOrigin = func(string) bool { return false }
	})

	response := sendGet(server, "/healthz", http.Header{"Origin": {"https://other.example"}})

	assert.Equal(t, http.StatusForbidden, response.Code)
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Close())

	assert.Equal(t, http.StatusOK, sendGet(server, "/healthz", nil).Code)
	assert.Equal(t, http.StatusServiceUnavailable, sendGet(server, "/readyz", nil).Code)
}
