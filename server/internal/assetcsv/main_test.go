package assetcsv_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func postForm(t *testing.T, client *apitest.Client, path string, parts map[string]string) *apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, content := range parts {
		require.NoError(t, form.WriteField(name, content))
	}
	require.NoError(t, form.Close())
	return client.WithTest(t).WithHeader("Content-Type", form.FormDataContentType()).SendRequest(http.MethodPost, path, body.Bytes())
}

func postFile(t *testing.T, client *apitest.Client, path, content string, options apitest.Body) *apitest.Response {
	t.Helper()
	parts := map[string]string{"file": content}
	if options != nil {
		encodedOptions, err := json.Marshal(options)
		require.NoError(t, err)
		parts["options"] = string(encodedOptions)
	}
	return postForm(t, client, path, parts)
}

func importFile(t *testing.T, client *apitest.Client, content string, options apitest.Body) api.ImportResult {
	t.Helper()
	return apitest.DecodeResponse[api.ImportResult](t, postFile(t, client, "/assets/import", content, options), http.StatusOK)
}

func previewFile(t *testing.T, client *apitest.Client, content string) api.ImportResult {
	t.Helper()
	return apitest.DecodeResponse[api.ImportResult](t, postFile(t, client, "/assets/import?dryRun=true", content, nil), http.StatusOK)
}

func exportFile(t *testing.T, client *apitest.Client) string {
	t.Helper()
	response := client.Get("/assets/export")
	apitest.RequireStatus(t, response, http.StatusOK)
	return string(response.Body)
}

// exportRows returns the lines of the export below its header.
func exportRows(t *testing.T, client *apitest.Client) []string {
	t.Helper()
	return strings.Split(strings.TrimSpace(exportFile(t, client)), "\n")[1:]
}

type rowCounts struct {
	created, updated, unchanged, faulty int
}

func getRowCounts(result api.ImportResult) rowCounts {
	return rowCounts{result.CreatedCount, result.UpdatedCount, result.UnchangedCount, result.FaultyRowCount}
}
