// Package optional handles the pointers that stand for optional fields.
package optional

// Get returns the value of pointer, or the zero value when it is nil.
func Get[T any](pointer *T) T {
	var value T
	Assign(&value, pointer)
	return value
}

// Assign copies source to target, unless source is nil.
func Assign[T any](target, source *T) {
	if source != nil {
		*target = *source
	}
}

// OmitZero returns a pointer to value, or nil for the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
