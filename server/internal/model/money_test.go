package model

import (
	"math/big"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
)

func FuzzAmountOfValidInputEqualsTheExactProductRoundedHalfUp(f *testing.F) {
	f.Add("0.5", "2.01")
	f.Add("999999.999", "999999999.99")
	f.Add("1e3", "1,50")
	f.Add("1\n", "٣")

	f.Fuzz(func(t *testing.T, quantity, unitPrice string) {
		if !IsValidQuantity(quantity) || !IsValidPrice(unitPrice) {
			return
		}
		exactQuantity, _ := new(big.Rat).SetString(quantity)
		exactPrice, _ := new(big.Rat).SetString(unitPrice)

		amount := CalculateAmount(decimal.RequireFromString(quantity), decimal.RequireFromString(unitPrice))

		require.Equal(t, 1, exactQuantity.Sign())
		require.Equal(t, new(big.Rat).Mul(exactQuantity, exactPrice).FloatString(2), FormatMoney(amount))
	})
}
