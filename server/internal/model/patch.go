package model

import (
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"deskrover/server/internal/optional"
)

// ToDate converts a validated request field. It returns nil for one that is absent or null.
func ToDate(field nullable.Nullable[string]) *Date {
	return (*Date)(optional.ToPointer(field))
}

// ToPrice converts a validated request field. It returns nil for one that is absent or null.
func ToPrice(field nullable.Nullable[string]) *decimal.Decimal {
	return optional.Map(optional.ToPointer(field), decimal.RequireFromString)
}

// PatchDate sets *target unless field is absent. A null field clears it.
func PatchDate(target **Date, field nullable.Nullable[string]) {
	if field.IsSpecified() {
		*target = ToDate(field)
	}
}

// PatchPrice sets *target unless field is absent. A null field clears it.
func PatchPrice(target **decimal.Decimal, field nullable.Nullable[string]) {
	if field.IsSpecified() {
		*target = ToPrice(field)
	}
}
