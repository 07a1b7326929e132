package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/httpapi"
)

// Response is a recorded answer.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, r.describe())
	return r
}

// RequireError stops the test unless the response is a problem with code.
func (r *Response) RequireError(code api.ErrorCode) api.Problem {
	r.t.Helper()
	problem := r.GetProblem()
	require.Equal(r.t, code, problem.Code, r.describe())
	return problem
}

// RequireFieldError stops the test unless the response refuses field with code.
func (r *Response) RequireFieldError(field string, code api.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireError(api.ErrorCodeValidationFailed)
	require.Contains(r.t, problem.FieldErrors, api.FieldError{Field: field, Code: code})
}

// GetProblem returns the problem in the body, which is zero for a success.
func (r *Response) GetProblem() api.Problem {
	var problem api.Problem
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.t, json.Unmarshal(r.Body, &problem), r.describe())
	}
	return problem
}

func (r *Response) describe() string {
	return fmt.Sprintf("%s %s answered %d %.600s", r.request.Method, r.request.URL, r.Status, r.Body)
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(httpapi.GetContract().Document)
})

func (r *Response) checkContract() {
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(r.request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Status, "outside the contract: "+r.describe())
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasSuffix(strings.Split(r.Header.Get("Content-Type"), ";")[0], "json"),
		},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.request.Context(), input.SetBodyBytes(r.Body)), r.describe())
}
