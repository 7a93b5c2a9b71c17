package validation_test

import (
	"errors"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/validation"
)

func TestOptionalTextIsTrimmedAndBlankTextBecomesNull(t *testing.T) {
	patch := api.AssetPatch{
		Version: 1,
		Name:    new("\uFEFF Router\u00A0"),
		Serial:  nullable.NewNullableWithValue(" SN-1\n"),
		Notes:   nullable.NewNullableWithValue("  "),
	}

	require.NoError(t, validation.TrimAndValidate(&patch))

	assert.Equal(t, api.AssetPatch{
		Version: 1,
		Name:    new("Router"),
		Serial:  nullable.NewNullableWithValue("SN-1"),
		Notes:   nullable.NewNullNullable[string](),
	}, patch)
}

func TestRulesApplyToTheValueOfANullableField(t *testing.T) {
	patch := api.AssetPatch{
		Version:       1,
		PurchaseDate:  nullable.NewNullableWithValue("2027-02-29"),
		PurchasePrice: nullable.NewNullableWithValue("1,50"),
	}

	rejection, ok := errors.AsType[*apperror.Error](validation.TrimAndValidate(&patch))

	require.True(t, ok)
	assert.Equal(t, map[string]string{"purchaseDate": "date", "purchasePrice": "price"}, rejection.FieldErrors)
}
