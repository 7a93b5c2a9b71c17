package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// walkRoutes sends a request to each secured operation of openapi.yaml under pathPrefix, and requires one error.
func walkRoutes(t *testing.T, client *apitest.Client, pathPrefix string, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	replacer := strings.NewReplacer("{workspaceId}", client.WorkspaceID.String(), "{index}", "0")
	routeCount := 0
	for pattern, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic || !strings.HasPrefix(pattern, pathPrefix) {
				continue
			}
			routeCount++
			t.Run(operation.OperationID, func(t *testing.T) {
				path := pathParameterPattern.ReplaceAllString(replacer.Replace(pattern), uuid.NewString())
				apitest.RequireError(t, client.WithTest(t).WithoutWorkspace().SendRequest(method, path, nil), expectedStatus, expectedCode)
			})
		}
	}
	require.NotZero(t, routeCount)
}

func TestEverySecuredRouteRejectsAMissingToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithHeader("Authorization", "")

	walkRoutes(t, client, "/", http.StatusUnauthorized, "unauthenticated")
}

func TestEverySecuredRouteRejectsAnInvalidToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t).WithHeader("Authorization", "Bearer invalid")

	walkRoutes(t, client, "/", http.StatusUnauthorized, "unauthenticated")
}

func TestEveryWorkspaceRouteIsHiddenFromANonMember(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	nonMember := owner.Server.CreateUser("Other Admin").CreateWorkspace("South").WithWorkspace(owner.WorkspaceID)

	walkRoutes(t, nonMember, "/w/", http.StatusNotFound, "workspace_not_found")
}

func TestMalformedWorkspaceIDIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Network Admin")

	apitest.RequireError(t, client.Get("/w/ops/tickets"), http.StatusNotFound, "workspace_not_found")
}

func TestCurrentUserIsTheUserOfTheToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Network Admin")

	user := apitest.DecodeResponse[api.User](t, client.Get("/me"), http.StatusOK)

	assert.Equal(t, api.User{ID: client.User.ID, Email: client.User.Email, DisplayName: "Network Admin"}, user)
}

func TestRateLimitAppliesToEachUserSeparately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.RequestsPerMinute = 2 })
	client := server.CreateUser("Network Admin")
	apitest.RequireStatus(t, client.Get("/workspaces"), http.StatusOK)
	apitest.RequireStatus(t, client.Get("/me"), http.StatusOK)

	response := client.Get("/me")

	apitest.RequireError(t, response, http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	apitest.RequireStatus(t, server.CreateUser("Other Admin").Get("/me"), http.StatusOK)
}
