package httpapi_test

import (
	"net/http"
	"testing"

	"deskrover/server/internal/apitest"
)

func TestUnknownQueryParameterIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)

	apitest.RequireFieldError(t, client.Get("/tickets?state=closed"), "state", "unknown_field")
	apitest.RequireFieldError(t, client.Get("/tickets/export?status=closed"), "status", "unknown_field")
}

func TestListWithASinglePageAcceptsThePagingParameters(t *testing.T) {
	t.Parallel()

	apitest.RequireStatus(t, apitest.NewWorkspaceClient(t).Get("/sites?limit=200&cursor="), http.StatusOK)
}

func TestLatin1SearchTextIsRejected(t *testing.T) {
	t.Parallel()

	apitest.RequireFieldError(t, apitest.NewWorkspaceClient(t).Get("/tickets?text=Pr%FCfung"), "text", "encoding")
}

func TestEmptyTimestampIsRejected(t *testing.T) {
	t.Parallel()

	apitest.RequireFieldError(t, apitest.NewWorkspaceClient(t).Get("/tickets?createdBefore="), "createdBefore", "required")
}
