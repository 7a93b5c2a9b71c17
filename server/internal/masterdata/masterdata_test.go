package masterdata_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func listSites(t *testing.T, client *apitest.Client) []api.SiteWithAssetCount {
	t.Helper()
	return apitest.DecodeResponse[api.SiteList](t, client.Get("/sites"), http.StatusOK).Items
}

func listContracts(t *testing.T, client *apitest.Client) []api.ContractWithAssetCount {
	t.Helper()
	return apitest.DecodeResponse[api.ContractList](t, client.Get("/contracts"), http.StatusOK).Items
}

func TestListSitesOrdersByNameAndCountsAssets(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	warehouseID := client.CreateSite("Warehouse")
	client.CreateSite("depot")
	client.CreateAsset(apitest.Body{"inventoryNo": "1", "siteId": warehouseID})
	client.CreateAsset(apitest.Body{"inventoryNo": "2", "siteId": warehouseID})

	sites := listSites(t, client)

	assert.Equal(t, []any{"depot", 0, "Warehouse", 2}, []any{sites[0].Name, sites[0].AssetCount, sites[1].Name, sites[1].AssetCount})
}

func TestAdministratorDeactivatesSiteAndClearsItsCity(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	siteID := owner.CreateRecord("/sites", apitest.Body{"name": "HQ", "code": "HQ-1", "city": "Cologne"})

	admin.Patch("/sites/"+siteID.String(), apitest.Body{"version": 1, "active": false, "city": nil})

	site := listSites(t, owner)[0]
	assert.False(t, site.Active)
	assert.True(t, site.City.IsNull())
	assert.Equal(t, admin.User.ID, site.UpdatedBy)
}

func TestCreateSiteRejectsCodeAboveTenCharacters(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	apitest.RequireFieldError(t, client.Post("/sites", apitest.Body{"name": "HQ", "code": "12345678901"}), "code", "max=10")
}

func TestListContractsReturnsStoredValuesAndAssetCount(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	client.Patch("", apitest.Body{"currency": "CHF"})
	contractID := client.CreateRecord("/contracts", apitest.Body{
		"title": "Lease-7", "vendor": "Acme", "contractNo": "C-2207", "startDate": "2026-11-01", "endDate": "2026-11-01", "monthlyCost": "2349.9",
	})
	client.CreateAsset(apitest.Body{"contractId": contractID})

	assert.Equal(t, []api.ContractWithAssetCount{{
		ID:          contractID,
		WorkspaceID: client.WorkspaceID,
		Title:       "Lease-7",
		Vendor:      "Acme",
		ContractNo:  "C-2207",
		StartDate:   "2026-11-01",
		EndDate:     nullable.NewNullableWithValue("2026-11-01"),
		MonthlyCost: nullable.NewNullableWithValue("2349.90"),
		Currency:    "CHF",
		UpdatedBy:   client.User.ID,
		Version:     1,
		AssetCount:  1,
	}}, listContracts(t, client))
}

func TestUpdateContractRejectsEndBeforeStart(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	contractID := client.CreateContract("Lease-7")

	response := client.Patch("/contracts/"+contractID.String(), apitest.Body{"version": 1, "endDate": "2025-12-31"})

	apitest.RequireFieldError(t, response, "endDate", "before_start")
}

func TestDeleteRejectsRecordInUse(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	assetSiteID, ticketSiteID, contractID := client.CreateSite("HQ"), client.CreateSite("Depot"), client.CreateContract("Lease-7")
	typeID := client.CreateCategory("Laptop", api.CategoryKindAsset)
	ticketCategoryID := client.CreateCategory("Network", api.CategoryKindTicket)
	templateCategoryID := client.CreateCategory("Printing", api.CategoryKindTicket)
	client.CreateAsset(apitest.Body{"siteId": assetSiteID, "contractId": contractID, "typeCategoryId": typeID})
	client.CloseTicket(client.CreateRecord("/tickets", apitest.Body{"title": "VPN down", "siteId": ticketSiteID, "categoryId": ticketCategoryID}))
	client.CreateRecord("/templates", apitest.Body{"name": "Jam", "title": "Printer jam", "categoryId": templateCategoryID})

	paths := map[string]string{
		"site of an asset":            "/sites/" + assetSiteID.String(),
		"site of a closed ticket":     "/sites/" + ticketSiteID.String(),
		"contract of an asset":        "/contracts/" + contractID.String(),
		"type of an asset":            "/categories/" + typeID.String(),
		"category of a closed ticket": "/categories/" + ticketCategoryID.String(),
		"category of a template":      "/categories/" + templateCategoryID.String(),
	}
	for name, path := range paths {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, client.WithTest(t).Delete(path), http.StatusConflict, "record_in_use")
		})
	}
}

func TestCreateTemplateRejectsAssetTypeAsCategory(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	typeID := client.CreateCategory("Laptop", api.CategoryKindAsset)

	response := client.Post("/templates", apitest.Body{"name": "Jam", "title": "Printer jam", "categoryId": typeID})

	apitest.RequireFieldError(t, response, "categoryId", "unknown_reference")
}

func TestCreateTemplateDefaultsToNormalPriority(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	response := client.Post("/templates", apitest.Body{"name": "Jam", "title": "Printer jam"})

	assert.Equal(t, api.PriorityNormal, apitest.DecodeResponse[api.Template](t, response, http.StatusCreated).Priority)
}
