// Package optional converts between the models' pointers and the API's optional
// fields: a pointer is absent or set, and a Nullable is absent, null or set.
package optional

import "github.com/oapi-codegen/nullable"

// GetOrDefault returns *value, or defaultValue if value is nil.
func GetOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// ToNilIfZero returns a pointer to value, or nil for the zero value.
func ToNilIfZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// Map returns a pointer to convert(*value), or nil if value is nil.
func Map[T, U any](value *T, convert func(T) U) *U {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// ToPointer returns nil for a field that is absent or null.
func ToPointer[T any](field nullable.Nullable[T]) *T {
	if !field.IsSpecified() || field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}

// ToNullable returns an explicit null for nil. An unset Nullable would be encoded as a zero value.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// PatchValue sets *target unless field is absent.
func PatchValue[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// PatchPointer sets *target unless field is absent. A null field clears it.
func PatchPointer[T any](target **T, field nullable.Nullable[T]) {
	if field.IsSpecified() {
		*target = ToPointer(field)
	}
}

// AreEqual reports whether both values are nil, or both point to equal values.
func AreEqual[T comparable](left, right *T) bool {
	if left == nil || right == nil {
		return left == right
	}
	return *left == *right
}
