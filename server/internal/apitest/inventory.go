package apitest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"deskrover/server/api"
)

// CreateSite creates a site with the code "S-1".
func (c *Client) CreateSite(name string) uuid.UUID {
	c.t.Helper()
	return c.CreateRecord("/sites", Body{"name": name, "code": "S-1"})
}

// CreateContract creates a contract with the number "C-2207" that starts on 2026-01-01.
func (c *Client) CreateContract(title string) uuid.UUID {
	c.t.Helper()
	return c.CreateRecord("/contracts", Body{"title": title, "vendor": "Acme", "contractNo": "C-2207", "startDate": "2026-01-01"})
}

// CreateCategory creates a ticket category or an asset type.
func (c *Client) CreateCategory(name string, kind api.CategoryKind) uuid.UUID {
	c.t.Helper()
	return c.CreateRecord("/categories", Body{"name": name, "kind": kind})
}

// CreateAsset creates "Loan laptop" with the inventory number "LT-0420" at a new site, except where fields differ.
func (c *Client) CreateAsset(fields Body) api.Asset {
	c.t.Helper()
	body := Body{"name": "Loan laptop", "inventoryNo": "LT-0420"}
	maps.Copy(body, fields)
	if body["siteId"] == nil {
		body["siteId"] = c.CreateSite("HQ")
	}
	return DecodeResponse[api.Asset](c.t, c.Post("/assets", body), http.StatusCreated)
}

// GetAsset returns an asset with its documents.
func (c *Client) GetAsset(id uuid.UUID) api.Asset {
	c.t.Helper()
	return DecodeResponse[api.Asset](c.t, c.Get("/assets/"+id.String()), http.StatusOK)
}

// ListAssets returns the page that queryString selects.
func (c *Client) ListAssets(queryString string) api.AssetPage {
	c.t.Helper()
	return DecodeResponse[api.AssetPage](c.t, c.Get("/assets?"+queryString), http.StatusOK)
}
