package assetcsv_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func TestRowErrorNamesLineColumnAndValue(t *testing.T) {
	t.Parallel()

	result := previewFile(t, apitest.NewWorkspaceClient(t), "Devices\n\nAsset Tag,Name,Site\nA-1,Dock,HQ\n\na-1,Cable,HQ\n")

	assert.Equal(t, []api.RowError{{
		Line:      6,
		Code:      "duplicate_inventory_no",
		Field:     new(api.ImportFieldInventoryNo),
		Column:    new("Asset Tag"),
		Value:     "a-1",
		FirstLine: new(4),
		Message:   `line 6, column "Asset Tag": "a-1" is also on line 4`,
	}}, result.RowErrors)
}

func TestPreviewReportsFaultyCell(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateSite("Depot")
	client.CreateSite("depot")
	cases := map[string]struct {
		row          string
		expectedCode api.RowErrorCode
	}{
		"unquoted decimal comma":      {"A-1,Dock,HQ,,,,,12,50", "misaligned_row"},
		"row of units":                {",,,,,,,EUR", "required"},
		"row of totals":               {"Total,,,,,,,2098.90", "required"},
		"name of one character":       {"A-1,D,HQ,,,,,", "too_short"},
		"name of 81 characters":       {"A-1," + strings.Repeat("ж", 81) + ",HQ,,,,,", "too_long"},
		"empty site":                  {"A-1,Dock,,,,,,", "missing_site"},
		"two sites with the name":     {"A-1,Dock,Depot,,,,,", "ambiguous_reference"},
		"serial rounded by Excel":     {"A-1,Dock,HQ,3.59881E+14,,,,", "scientific_notation"},
		"unknown contract":            {"A-1,Dock,HQ,,Lease-9,,,", "unknown_contract"},
		"unknown status":              {"A-1,Dock,HQ,,,Compliant,,", "unknown_status"},
		"date as serial number":       {"A-1,Dock,HQ,,,,45730,", "invalid_date"},
		"day and month both below 13": {"A-1,Dock,HQ,,,,1/2/24,", "ambiguous_date"},
		"three digits after a point":  {"A-1,Dock,HQ,,,,,1.249", "ambiguous_price"},
		"price in another currency":   {"A-1,Dock,HQ,,,,,$12.50", "currency_mismatch"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			result := previewFile(t, client, "Asset Tag,Name,Site,Serial,Contract,Status,Purchased,Price\n"+testCase.row)

			require.Equal(t, rowCounts{faulty: 1}, getRowCounts(result))
			assert.Equal(t, testCase.expectedCode, result.RowErrors[0].Code)
		})
	}
}

func TestPreviewReportsAnInventoryNumberThatMatchesTwoAssets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateAsset(apitest.Body{"inventoryNo": "LT 1"})
	client.CreateAsset(apitest.Body{"inventoryNo": "LT\u00A01"})

	result := previewFile(t, client, "Asset Tag,Name\nLT 1,Dock\n")

	require.Equal(t, rowCounts{faulty: 1}, getRowCounts(result))
	assert.Equal(t, api.RowErrorCodeAmbiguousReference, result.RowErrors[0].Code)
}

func TestPreviewReportsAnotherCurrencyInColumnName(t *testing.T) {
	t.Parallel()

	result := previewFile(t, apitest.NewWorkspaceClient(t), "Asset Tag,Name,Site,Price (USD)\nA-1,Dock,HQ,12.50\n")

	assert.Equal(t, api.RowErrorCodeCurrencyMismatch, result.RowErrors[0].Code)
}

func TestPreviewCountsAllFaultyRowsAndListsTheFirstThousandErrors(t *testing.T) {
	t.Parallel()

	result := previewFile(t, apitest.NewWorkspaceClient(t), "Asset Tag,Name\n"+strings.Repeat(",Dock\n", 1200))

	assert.Equal(t, 1200, result.FaultyRowCount)
	assert.Len(t, result.RowErrors, 1000)
}

func TestImportRejectsUnreadableFile(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	contentsByRule := map[string]string{
		"encoding":          "Asset Tag,Site\nA-1,K\xf6ln\n",
		"no_rows":           "Asset Tag,Site\n",
		"unmatched_quote=2": "Asset Tag,Site\nA-1,\"HQ\nA-2,HQ\n",
	}
	for expectedRule, content := range contentsByRule {
		t.Run(expectedRule, func(t *testing.T) {
			apitest.RequireFieldError(t, postFile(t, client, "/assets/import", content, nil), "file", expectedRule)
		})
	}
}

func TestImportRejectsFileAboveLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	contents := map[string]string{
		"5,242,881 bytes": strings.Repeat("\n", 5_242_881),
		"20,001 rows":     "Asset Tag,Name\n" + strings.Repeat("A-1,Dock\n", 20_001),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, postFile(t, client, "/assets/import", content, nil), http.StatusRequestEntityTooLarge, "payload_too_large")
		})
	}
}

func TestImportRequiresFilePart(t *testing.T) {
	t.Parallel()

	response := postForm(t, apitest.NewWorkspaceClient(t), "/assets/import", map[string]string{"options": "{}"})

	apitest.RequireFieldError(t, response, "file", "required")
}

func TestImportRejectsAMisspelledDryRun(t *testing.T) {
	t.Parallel()

	response := postFile(t, apitest.NewWorkspaceClient(t), "/assets/import?dryrun=true", inventoryFile, nil)

	apitest.RequireFieldError(t, response, "dryrun", "unknown_field")
}

func TestImportRejectsDryRunAsAFormPart(t *testing.T) {
	t.Parallel()

	response := postForm(t, apitest.NewWorkspaceClient(t), "/assets/import", map[string]string{"file": inventoryFile, "dryRun": "true"})

	apitest.RequireFieldError(t, response, "dryRun", "unknown_field")
}

func TestImportRejectsASecondFilePart(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithHeader("Content-Type", "multipart/form-data; boundary=b")
	part := "--b\r\nContent-Disposition: form-data; name=file\r\n\r\n" + inventoryFile + "\r\n"

	response := client.SendRequest(http.MethodPost, "/assets/import", []byte(part+part+"--b--\r\n"))

	apitest.RequireFieldError(t, response, "file", "unique")
}

func TestImportRejectsBodyThatIsNotMultipart(t *testing.T) {
	t.Parallel()

	response := apitest.NewWorkspaceClient(t).SendRequest(http.MethodPost, "/assets/import", []byte(inventoryFile))

	apitest.RequireError(t, response, http.StatusBadRequest, "bad_request")
}
