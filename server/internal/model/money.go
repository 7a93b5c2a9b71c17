package model

import (
	"regexp"

	"github.com/shopspring/decimal"
)

const moneyDecimalPlaces = 2

var (
	pricePattern    = regexp.MustCompile(`^\d{1,9}(\.\d{1,2})?$`)
	quantityPattern = regexp.MustCompile(`^\d{1,6}(\.\d{1,3})?$`)
)

// IsValidPrice reports whether text is a Price of the API.
func IsValidPrice(text string) bool {
	return pricePattern.MatchString(text)
}

// IsValidQuantity reports whether text is a Quantity of the API.
func IsValidQuantity(text string) bool {
	return quantityPattern.MatchString(text) && decimal.RequireFromString(text).IsPositive()
}

// CalculateAmount returns quantity × unitPrice, rounded half up to two decimals.
func CalculateAmount(quantity, unitPrice decimal.Decimal) decimal.Decimal {
	return quantity.Mul(unitPrice).Round(moneyDecimalPlaces)
}

// FormatMoney returns amount with exactly two decimals.
func FormatMoney(amount decimal.Decimal) string {
	return amount.StringFixed(moneyDecimalPlaces)
}
