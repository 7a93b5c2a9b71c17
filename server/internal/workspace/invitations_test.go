package workspace_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
)

// createInvitation returns the invitation's path, which is the same under a workspace and at the root.
func createInvitation(owner *apitest.Client, email string) string {
	return "/invitations/" + owner.CreateRecord("/invitations", apitest.Body{"email": email, "role": "admin"}).String()
}

func listInvitations(t *testing.T, client *apitest.Client) []api.Invitation {
	t.Helper()
	return apitest.DecodeResponse[api.InvitationList](t, client.Get("/invitations"), http.StatusOK).Items
}

func TestInvitationMatchesAddressWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	invitee := owner.Server.CreateUser("Night Shift")
	path := createInvitation(owner, " "+strings.ToUpper(invitee.User.Email)+" ")

	workspace := apitest.DecodeResponse[api.Workspace](t, invitee.Post(path+"/accept", nil), http.StatusOK)

	assert.Equal(t, api.RoleAdmin, workspace.Role)
	assert.Equal(t, 2, workspace.MemberCount)
	assert.Len(t, owner.PullChanges("").Members, 2)
	assert.Empty(t, listInvitations(t, owner))
}

func TestInviteeSeesWorkspaceAndInviter(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	invitee := owner.Server.CreateUser("Night Shift")

	createInvitation(owner, invitee.User.Email)

	invitations := listInvitations(t, invitee)
	require.Len(t, invitations, 1)
	assert.Equal(t, "Ops", invitations[0].WorkspaceName)
	assert.Equal(t, "Workspace Owner", invitations[0].InvitedByName)
	assert.Equal(t, invitations, listInvitations(t, owner))
}

func TestInvitingAgainUpdatesTheInvitation(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	createInvitation(owner, "night.shift@example.test")

	owner.CreateRecord("/invitations", apitest.Body{"email": "Night.Shift@Example.test", "role": "owner"})

	invitations := listInvitations(t, owner)
	require.Len(t, invitations, 1)
	assert.Equal(t, api.RoleOwner, invitations[0].Role)
}

func TestInvitationExpiresAfter14DaysUntilItIsResent(t *testing.T) {
	t.Parallel()
	now := time.Now()
	owner := apitest.NewWorkspaceClient(t, func(dependencies *app.Dependencies) { dependencies.Clock = func() time.Time { return now } })
	invitee := owner.Server.CreateUser("Night Shift")
	path := createInvitation(owner, invitee.User.Email)

	now = now.Add(14 * 24 * time.Hour)

	assert.Empty(t, listInvitations(t, invitee))
	apitest.RequireError(t, invitee.Post(path+"/accept", nil), http.StatusNotFound, api.ErrorCodeNotFound)
	owner.InviteMember(invitee, api.RoleAdmin)
}

func TestRevokedOrDeclinedInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	invitee := owner.Server.CreateUser("Night Shift")

	revokedPath := createInvitation(owner, invitee.User.Email)
	apitest.RequireStatus(t, owner.Delete(revokedPath), http.StatusNoContent)
	declinedPath := createInvitation(owner, invitee.User.Email)
	apitest.RequireStatus(t, invitee.Post(declinedPath+"/decline", nil), http.StatusNoContent)

	apitest.RequireError(t, invitee.Post(revokedPath+"/accept", nil), http.StatusNotFound, api.ErrorCodeNotFound)
	apitest.RequireError(t, invitee.Post(declinedPath+"/accept", nil), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOtherUserCannotSeeOrUseAnInvitation(t *testing.T) {
	t.Parallel()
	owner, otherOwner := apitest.NewWorkspaceClient(t), apitest.NewWorkspaceClient(t)
	path, otherUser := createInvitation(owner, "night.shift@example.test"), otherOwner.WithoutWorkspace()

	for _, response := range []*apitest.Response{otherUser.Post(path+"/accept", nil), otherUser.Post(path+"/decline", nil), otherOwner.Delete(path)} {
		apitest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Empty(t, listInvitations(t, otherUser))
	assert.Empty(t, listInvitations(t, otherOwner))
}

func TestOnlyOwnersManageInvitations(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)

	for _, response := range []*apitest.Response{
		admin.Get("/invitations"),
		admin.Post("/invitations", apitest.Body{"email": "day.shift@example.test", "role": "admin"}),
		admin.Delete(createInvitation(owner, "night.shift@example.test")),
	} {
		apitest.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestInvitationRefusesAMember(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)

	response := owner.Post("/invitations", apitest.Body{"email": owner.User.Email, "role": "admin"})

	apitest.RequireError(t, response, http.StatusConflict, api.ErrorCodeAlreadyExists)
}

func TestInvitationRefusesAnAddressThatCannotSignUp(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)

	for _, email := range []string{"night.shift", `"a@other.test"@example.test`} {
		apitest.RequireFieldError(t, owner.Post("/invitations", apitest.Body{"email": email, "role": "admin"}), "email", "email")
	}
}

func TestRemovedMemberRejoinsWithTheNewRole(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	formerOwner := owner.AddMember("Former Owner", api.RoleOwner)
	apitest.RequireStatus(t, owner.Delete(getMemberPath(formerOwner)), http.StatusNoContent)

	owner.InviteMember(formerOwner, api.RoleAdmin)

	assert.Equal(t, map[string]api.Role{"Workspace Owner": "owner", "Former Owner": "admin"}, listMemberRoles(t, formerOwner))
}
