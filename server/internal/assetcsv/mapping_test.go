package assetcsv

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestRecognizeColumnsMatchesWholeKnownNames(t *testing.T) {
	cases := map[string]struct {
		columns  []string
		expected columnMapping
	}{
		"usual names": {
			[]string{"Asset Tag", "Device name", "Serial number", "Location", "Purchase Cost"},
			columnMapping{"inventoryNo": 0, "name": 1, "serial": 2, "site": 3, "purchasePrice": 4},
		},
		"letter case and punctuation": {
			[]string{"ASSET_TAG", "deviceName", "Serial No.", "Price [€]"},
			columnMapping{"inventoryNo": 0, "name": 1, "serial": 2, "purchasePrice": 3},
		},
		"the more specific name is preferred": {
			[]string{"Name", "Tag", "Device name", "Asset tag"},
			columnMapping{"name": 2, "inventoryNo": 3},
		},
		"names that only contain a known name": {
			[]string{"Model Notes", "Checkout Location", "Checked Out To: First Name", "Cost (monthly)"},
			columnMapping{},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, recognizeColumns(testCase.columns))
		})
	}
}
