package httpapi

import (
	"errors"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
)

var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"date":        newFormatValidator(civil.ParseDate),
	"month":       newFormatValidator(civil.ParseMonth),
	"time-of-day": newFormatValidator(civil.ParseTimeOfDay),
	"date-time":   newFormatValidator(civil.ParseInstant),
	"uuid":        newFormatValidator(uuid.Parse),
})

func newFormatValidator[T any](parse func(string) (T, error)) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		_, err := parse(text)
		return err
	})
}

// validateRequest refuses a request that breaks the contract, or holds text that PostgreSQL cannot store.
func validateRequest(c *gin.Context) {
	operation := findOperation(c)
	pathParams := map[string]string{}
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: operation.Route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:      operation.acceptsFile(),
			KeepValidatedValue:      true,
			MultiError:              true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{formatValidators},
		},
	})
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeProblem(c, tooLarge)
		return
	}
	if err != nil {
		writeProblem(c, apperror.InvalidFields(collectFieldErrors(err, "")))
		return
	}
	if field, isFound := findUnstorableText(c.Request); isFound {
		writeProblem(c, apperror.InvalidField(field, api.FieldErrorCodeInvalid))
	}
}

var fieldErrorCodesByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeRequired,
	"minItems":  api.FieldErrorCodeRequired,
	"maxLength": api.FieldErrorCodeTooLong,
	"maxItems":  api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeOutOfRange,
	"maximum":   api.FieldErrorCodeOutOfRange,
}

// collectFieldErrors flattens the validator's tree of errors. parameterName is empty for the body.
func collectFieldErrors(err error, parameterName string) []api.FieldError {
	fieldError := api.FieldError{Field: parameterName, Code: api.FieldErrorCodeInvalid}
	switch node := err.(type) { //nolint:errorlint // errors.As would skip the levels of the tree.
	case openapi3.MultiError:
		var fieldErrors []api.FieldError
		for _, child := range node {
			fieldErrors = append(fieldErrors, collectFieldErrors(child, parameterName)...)
		}
		return fieldErrors
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			parameterName = node.Parameter.Name
		}
		return collectFieldErrors(node.Err, parameterName)
	case *openapi3.SchemaError:
		if parameterName == "" {
			fieldError.Field = strings.Join(node.JSONPointer(), ".")
		}
		if code, isKnown := fieldErrorCodesByKeyword[node.SchemaField]; isKnown {
			fieldError.Code = code
		}
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			fieldError.Code = api.FieldErrorCodeRequired
		}
	}
	if fieldError.Field == "" {
		fieldError.Field = "body"
	}
	return []api.FieldError{fieldError}
}

// findUnstorableText returns a query parameter or body field that holds a NUL byte or invalid UTF-8.
func findUnstorableText(request *http.Request) (field string, isFound bool) {
	for name, values := range request.URL.Query() {
		if _, isFound := findUnstorableValue(strings.Join(values, ""), name); isFound {
			return name, true
		}
	}
	if body, isValidated := request.Body.(interface{ ValidatedValue() any }); isValidated {
		path, isFound := findUnstorableValue(body.ValidatedValue(), "")
		return strings.TrimPrefix(path, "."), isFound
	}
	return "", false
}

func findUnstorableValue(value any, path string) (foundPath string, isFound bool) {
	switch node := value.(type) {
	case string:
		return path, strings.ContainsRune(node, 0) || !utf8.ValidString(node)
	case []any:
		for index, child := range node {
			if foundPath, isFound := findUnstorableValue(child, path+"."+strconv.Itoa(index)); isFound {
				return foundPath, true
			}
		}
	case map[string]any:
		for key, child := range node {
			if foundPath, isFound := findUnstorableValue(child, path+"."+key); isFound {
				return foundPath, true
			}
		}
	}
	return "", false
}
