package assetcsv

import (
	"testing"

	"github.com/stretchr/testify/require"

	"deskrover/server/api"
)

func TestParsePriceReadsSpelling(t *testing.T) {
	expectedPrices := map[string]string{
		"1249.90": "1249.90", "1249,9": "1249.90", "1,249.90": "1249.90", "1.249,90": "1249.90",
		"1 249,90": "1249.90", "1\u00A0249,90": "1249.90", "1'249.90": "1249.90", "１２４９．９０": "1249.90",
		"€1,249.90": "1249.90", "1.249,90 €": "1249.90", "EUR 1249.90": "1249.90", "1249.90eur": "1249.90",
		"1249.9000": "1249.90", "1.2499E+03": "1249.90",
		"0": "0.00", "849": "849.00", "0,500": "0.50", "1 249": "1249.00", "1,249,000": "1249000.00",
	}
	for cell, expected := range expectedPrices {
		t.Run(cell, func(t *testing.T) {
			price, err := parsePrice(cell, "EUR")

			require.Nil(t, err)
			require.Equal(t, expected, price.StringFixed(2))
		})
	}
}

func TestParsePriceAcceptsSymbolOfWorkspaceCurrency(t *testing.T) {
	for currencyCode, cell := range map[string]string{"USD": "$12.50", "CAD": "12,50 $", "GBP": "£12.50", "SEK": "12,50 kr", "PLN": "12,50 zł"} {
		t.Run(currencyCode, func(t *testing.T) {
			price, err := parsePrice(cell, currencyCode)

			require.Nil(t, err)
			require.Equal(t, "12.50", price.StringFixed(2))
		})
	}
}

func TestParsePriceRejectsCell(t *testing.T) {
	cellsByCode := map[api.RowErrorCode][]string{
		api.RowErrorCodeAmbiguousPrice:   {"1,249", "1.249", "€ 12.400"},
		api.RowErrorCodeCurrencyMismatch: {"$849.00", "849.00 CHF"},
		api.RowErrorCodeInvalidPrice: {
			"-5.00", "(5.00)", "1249.905", "1000000000", "12,49,90", "1.249.90", "12 50", "12€50", "NaN", "n/a", "#REF!", "about 800", "€",
		},
	}
	for expectedCode, cells := range cellsByCode {
		for _, cell := range cells {
			t.Run(cell, func(t *testing.T) {
				_, err := parsePrice(cell, "EUR")

				require.Equal(t, expectedCode, err.code)
			})
		}
	}
}
