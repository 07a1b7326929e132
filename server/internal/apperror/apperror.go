// Package apperror defines the one error type whose content may reach a client.
package apperror

import (
	"errors"
	"fmt"

	"kaamkaaj/api"
)

// Error is a refusal with a code that the app translates. Any other error becomes a 500.
type Error struct {
	Code api.ErrorCode
	// Detail is technical English for developers. It never contains personal data.
	Detail      string
	FieldErrors []api.FieldError
	// Params fills the placeholders of the translated message.
	Params map[string]string
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Detail) }

// WithParam sets a placeholder of the translated message and returns e.
func (e *Error) WithParam(name, value string) *Error {
	if e.Params == nil {
		e.Params = map[string]string{}
	}
	e.Params[name] = value
	return e
}

// New returns a refusal with code, and a detail formatted as by fmt.Sprintf.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Code == code
}

// NotFound reports that a record of the named resource does not exist or is hidden from the caller.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// Forbidden reports that the caller's role does not allow the action.
func Forbidden(detail string) *Error {
	return New(api.ErrorCodeForbidden, "%s", detail)
}

// InvalidField refuses one field. A nested field is named with dots, as in "salary.basic".
func InvalidField(field string, code api.FieldErrorCode) *Error {
	return InvalidFields([]api.FieldError{{Field: field, Code: code}})
}

// InvalidFields refuses several fields.
func InvalidFields(fieldErrors []api.FieldError) *Error {
	return &Error{Code: api.ErrorCodeValidationFailed, Detail: "request has invalid fields", FieldErrors: fieldErrors}
}
