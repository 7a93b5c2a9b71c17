package assetcsv

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/unicode/norm"

	"deskrover/server/api"
	"deskrover/server/internal/model"
)

var (
	currencyPattern = regexp.MustCompile(`\p{Sc}|\pL{2,3}`)
	// "1,234" is 1234 in English and 1.234 in German.
	ambiguousNumberPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	// Each captures the integer part and the fraction with its exponent.
	numberPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d+)(?:[.,](\d+(?:[eE][+-]?\d{1,2})?))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d+))?$`),
	}
)

// parsePrice reads an amount of the currency with the ISO 4217 code currencyCode.
func parsePrice(cell, currencyCode string) (decimal.Decimal, *cellError) {
	text := norm.NFKC.String(cell)
	if symbol := currencyPattern.FindString(text); symbol != "" {
		if err := checkCurrency(symbol, currencyCode); err != nil {
			return decimal.Zero, err
		}
		text = strings.TrimSpace(strings.TrimSuffix(strings.TrimPrefix(text, symbol), symbol))
	}
	if ambiguousNumberPattern.MatchString(text) {
		return decimal.Zero, newCellError(api.RowErrorCodeAmbiguousPrice, "has a separator that may group digits or start decimals: write two decimals")
	}
	price, isNumber := parseNumber(text)
	if !isNumber || !model.IsValidPrice(price.String()) {
		return decimal.Zero, newInvalidPriceError()
	}
	return price, nil
}

func checkCurrency(symbol, currencyCode string) *cellError {
	unit, err := currency.ParseISO(currencyCode)
	if strings.EqualFold(symbol, currencyCode) || (err == nil && symbol == fmt.Sprint(currency.NarrowSymbol(unit))) {
		return nil
	}
	if !isCurrency(symbol) {
		return newInvalidPriceError()
	}
	return newCellError(api.RowErrorCodeCurrencyMismatch, fmt.Sprintf("is in %s, but the workspace currency is %s", symbol, currencyCode))
}

var currencySignPattern = regexp.MustCompile(`^\p{Sc}$`)

func isCurrency(symbol string) bool {
	_, err := currency.ParseISO(symbol)
	return err == nil || currencySignPattern.MatchString(symbol)
}

func parseNumber(text string) (number decimal.Decimal, isNumber bool) {
	for _, pattern := range numberPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			integerDigits, fraction := toKeyword(match[1]), match[2]
			number, err := decimal.NewFromString(strings.TrimSuffix(integerDigits+"."+fraction, "."))
			return number, err == nil
		}
	}
	return decimal.Zero, false
}

func newInvalidPriceError() *cellError {
	return newCellError(api.RowErrorCodeInvalidPrice, "is not an amount from 0 to 999999999.99 with at most two decimals")
}
