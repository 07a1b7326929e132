// Package validation collects the field errors of one request, so that a form can show them all at once.
package validation

import (
	"slices"
	"strings"
	"unicode/utf8"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/textinput"
)

// Errors holds at most one error for each field.
type Errors []api.FieldError

// Add records code for field, unless the field already has an error.
func (e *Errors) Add(field string, code api.FieldErrorCode) {
	if !slices.ContainsFunc(*e, func(existing api.FieldError) bool { return existing.Field == field }) {
		*e = append(*e, api.FieldError{Field: field, Code: code})
	}
}

// ToError returns VALIDATION_FAILED, or nil when there are no errors.
func (e *Errors) ToError() error {
	if len(*e) == 0 {
		return nil
	}
	return apperror.InvalidFields(*e)
}

// RequireLine returns text as one clean line, and records REQUIRED when that is empty.
func (e *Errors) RequireLine(field, text string) string {
	line := textinput.CleanLine(text)
	if line == "" {
		e.Add(field, api.FieldErrorCodeRequired)
	}
	return line
}

// CleanLine returns text as one clean line. It returns nil for nil, and after recording TOO_LONG.
func (e *Errors) CleanLine(field string, text *string, maxLength int) *string {
	if text == nil {
		return nil
	}
	line := textinput.CleanLine(*text)
	if utf8.RuneCountInString(line) > maxLength {
		e.Add(field, api.FieldErrorCodeTooLong)
		return nil
	}
	return &line
}

// Parse returns the canonical form of an optional field, which is empty for blank text.
// It returns nil, which keeps a stored value, for nil, for masked text, and after recording INVALID.
func (e *Errors) Parse(field string, text *string, parse func(string) (string, bool)) *string {
	if text == nil || encryption.IsMasked(*text) {
		return nil
	}
	if strings.TrimSpace(*text) == "" {
		return new("")
	}
	canonical, isValid := parse(*text)
	if !isValid {
		e.Add(field, api.FieldErrorCodeInvalid)
		return nil
	}
	return &canonical
}

// CheckVersion returns EDIT_CONFLICT when a request names a version other than the stored one.
func CheckVersion(requested *int, stored int) error {
	if requested != nil && *requested != stored {
		return apperror.New(api.ErrorCodeEditConflict, "version is %d, but the request names %d", stored, *requested)
	}
	return nil
}
