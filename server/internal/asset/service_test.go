package asset_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func patchAsset(client *apitest.Client, asset api.Asset, fields apitest.Body) *apitest.Response {
	fields["version"] = asset.Version
	return client.Patch("/assets/"+asset.ID.String(), fields)
}

func postAsset(client *apitest.Client, siteID uuid.UUID, inventoryNo string) *apitest.Response {
	return client.Post("/assets", apitest.Body{"name": "Loan laptop", "inventoryNo": inventoryNo, "siteId": siteID})
}

func getAssetFields(t *testing.T, client *apitest.Client, asset api.Asset) apitest.Body {
	t.Helper()
	return apitest.DecodeResponse[apitest.Body](t, client.Get("/assets/"+asset.ID.String()), http.StatusOK)
}

func createOptionalFields(client *apitest.Client) apitest.Body {
	return apitest.Body{
		"typeCategoryId": client.CreateCategory("Laptop", api.CategoryKindAsset).String(),
		"contractId":     client.CreateContract("Lease-7").String(),
		"manufacturer":   "Acme",
		"model":          "Book 14",
		"serial":         "0090311",
		"purchaseDate":   "2026-11-01",
		"purchasePrice":  "2349.90",
		"notes":          "UPS 🔋 <200 V",
	}
}

func TestCreateAssetDefaultsToInStock(t *testing.T) {
	t.Parallel()

	assert.Equal(t, api.AssetStatusInStock, apitest.NewWorkspaceClient(t).CreateAsset(nil).Status)
}

func TestRepeatedEditsKeepPriceDateAndOtherFields(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	fields := createOptionalFields(client)
	asset := client.CreateAsset(fields)

	for _, status := range []string{"in_use", "repair", "retired"} {
		asset = apitest.DecodeResponse[api.Asset](t, patchAsset(client, asset, apitest.Body{"status": status}), http.StatusOK)
	}

	assert.Subset(t, getAssetFields(t, client, asset), fields)
}

func TestUpdateAssetClearsEveryOptionalField(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	fields := createOptionalFields(client)
	asset := client.CreateAsset(fields)
	patch := apitest.Body{}
	for field := range fields {
		fields[field], patch[field] = nil, nil
	}

	patchAsset(client, asset, patch)

	assert.Subset(t, getAssetFields(t, client, asset), fields)
}

func TestCreateAssetComparesInventoryNumbersTrimmedAndWithoutCase(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(apitest.Body{"inventoryNo": "LT-0420"})

	apitest.RequireError(t, postAsset(client, asset.SiteID, " lt-0420 "), http.StatusConflict, "inventory_used")
}

func TestCreateAssetDistinguishesLeadingZerosAndAccents(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	siteID := client.CreateSite("HQ")

	for _, inventoryNo := range []string{"42", "042", "U-1", "Ü-1"} {
		apitest.RequireStatus(t, postAsset(client, siteID, inventoryNo), http.StatusCreated)
	}
}

func TestUpdateAssetRejectsInventoryNumberOfAnotherAsset(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateAsset(apitest.Body{"inventoryNo": "LT-0420"})
	asset := client.CreateAsset(apitest.Body{"inventoryNo": "LT-0421"})

	apitest.RequireError(t, patchAsset(client, asset, apitest.Body{"inventoryNo": "LT-0420"}), http.StatusConflict, "inventory_used")
}

func TestUpdateAssetAcceptsItsOwnInventoryNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(apitest.Body{"inventoryNo": "LT-0420"})

	apitest.RequireStatus(t, patchAsset(client, asset, apitest.Body{"inventoryNo": "LT-0420"}), http.StatusOK)
}

func TestTwoWorkspacesMayUseOneInventoryNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.CreateAsset(apitest.Body{"inventoryNo": "LT-0420"})
	otherClient := client.CreateWorkspace("Other")

	apitest.RequireStatus(t, postAsset(otherClient, otherClient.CreateSite("HQ"), "LT-0420"), http.StatusCreated)
}

func TestOneOfTwentyParallelCreatesGetsTheInventoryNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	siteID := client.CreateSite("HQ")

	responses := apitest.SendInParallel(20, func(int) *apitest.Response { return postAsset(client, siteID, "INV-001") })

	rejections := slices.DeleteFunc(responses, func(response *apitest.Response) bool { return response.Status == http.StatusCreated })
	assert.Len(t, rejections, 19)
	for _, response := range rejections {
		apitest.RequireError(t, response, http.StatusConflict, "inventory_used")
	}
}

func TestUpdateAssetRejectsUnknownReference(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	asset := client.CreateAsset(nil)
	otherClient := client.CreateWorkspace("Other")
	cases := []struct {
		name, field string
		id          uuid.UUID
	}{
		{"site of another workspace", "siteId", otherClient.CreateSite("HQ")},
		{"contract of another workspace", "contractId", otherClient.CreateContract("Lease-7")},
		{"type of another workspace", "typeCategoryId", otherClient.CreateCategory("Laptop", api.CategoryKindAsset)},
		{"ticket category as type", "typeCategoryId", client.CreateCategory("Network", api.CategoryKindTicket)},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := patchAsset(client.WithTest(t), asset, apitest.Body{testCase.field: testCase.id})

			apitest.RequireFieldError(t, response, testCase.field, "unknown_reference")
		})
	}
}
