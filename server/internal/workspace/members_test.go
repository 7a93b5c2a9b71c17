package workspace_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
)

func getMemberPath(member *apitest.Client) string {
	return "/members/" + member.User.ID.String()
}

func listMemberRoles(t *testing.T, client *apitest.Client) map[string]api.Role {
	t.Helper()
	rolesByName := map[string]api.Role{}
	for _, member := range apitest.DecodeResponse[api.MemberList](t, client.Get("/members"), http.StatusOK).Items {
		rolesByName[member.DisplayName] = member.Role
	}
	return rolesByName
}

func TestAdminSeesMembersButCannotEditThem(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)

	apitest.RequireError(t, admin.Patch(getMemberPath(admin), apitest.Body{"role": "owner"}), http.StatusForbidden, api.ErrorCodeForbidden)
	apitest.RequireError(t, admin.Delete(getMemberPath(owner)), http.StatusForbidden, api.ErrorCodeForbidden)
	assert.Equal(t, map[string]api.Role{"Workspace Owner": "owner", "Network Admin": "admin"}, listMemberRoles(t, admin))
}

func TestRoleChangeReachesTheFeed(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	cursor := admin.PullChanges("").NextCursor

	member := apitest.DecodeResponse[api.Member](t, owner.Patch(getMemberPath(admin), apitest.Body{"role": "owner"}), http.StatusOK)

	assert.Equal(t, api.RoleOwner, member.Role)
	assert.Equal(t, []api.Member{member}, admin.PullChanges(cursor).Members)
}

func TestLastOwnerCanNeitherLeaveNorBecomeAdmin(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)

	apitest.RequireError(t, owner.Delete(getMemberPath(owner)), http.StatusConflict, api.ErrorCodeLastOwner)
	apitest.RequireError(t, owner.Patch(getMemberPath(owner), apitest.Body{"role": "admin"}), http.StatusConflict, api.ErrorCodeLastOwner)
	assert.Equal(t, map[string]api.Role{"Workspace Owner": "owner"}, listMemberRoles(t, owner))
}

func TestOneOfTwoOwnersWhoLeaveInParallelStays(t *testing.T) {
	t.Parallel()
	firstOwner := apitest.NewWorkspaceClient(t)
	owners := []*apitest.Client{firstOwner, firstOwner.AddMember("Second Owner", api.RoleOwner)}

	responses := apitest.SendInParallel(2, func(index int) *apitest.Response { return owners[index].Delete(getMemberPath(owners[index])) })

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
}

func TestAdminWhoLeavesLosesAccess(t *testing.T) {
	t.Parallel()
	admin := apitest.NewWorkspaceClient(t).AddMember("Network Admin", api.RoleAdmin)

	apitest.RequireStatus(t, admin.Delete(getMemberPath(admin)), http.StatusNoContent)

	apitest.RequireError(t, admin.Get("/tickets"), http.StatusNotFound, api.ErrorCodeWorkspaceNotFound)
	assert.Empty(t, listWorkspaces(t, admin))
}

func TestMemberOfAnotherWorkspaceIsNotFound(t *testing.T) {
	t.Parallel()
	owner, otherOwner := apitest.NewWorkspaceClient(t), apitest.NewWorkspaceClient(t)

	apitest.RequireError(t, owner.Delete(getMemberPath(otherOwner)), http.StatusNotFound, api.ErrorCodeNotFound)
	apitest.RequireError(t, owner.Patch(getMemberPath(otherOwner), apitest.Body{"role": "admin"}), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemovalUnassignsOnlyUnclosedTickets(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	body := apitest.Body{"title": "Switch fan noisy", "assigneeId": admin.User.ID}
	firstID, secondID := owner.CreateRecord("/tickets", body), owner.CreateRecord("/tickets", body)
	closedID := owner.CloseTicket(owner.CreateRecord("/tickets", body)).ID

	apitest.RequireStatus(t, owner.Delete(getMemberPath(admin)), http.StatusNoContent)

	assert.True(t, owner.GetTicket(firstID).AssigneeID.IsNull())
	assert.True(t, owner.GetTicket(secondID).AssigneeID.IsNull())
	assert.Equal(t, admin.User.ID, owner.GetTicket(closedID).AssigneeID.MustGet())
	apitest.RequireFieldError(t, owner.Post("/tickets", body), "assigneeId", "unknown_reference")
}

func TestRemovedMemberLeavesTheListButKeepsTheirNameInTheFeed(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkspaceClient(t)
	admin := owner.AddMember("Network Admin", api.RoleAdmin)
	cursor := owner.PullChanges("").NextCursor

	apitest.RequireStatus(t, owner.Delete(getMemberPath(admin)), http.StatusNoContent)

	members := owner.PullChanges(cursor).Members
	require.Len(t, members, 1)
	assert.Equal(t, "Network Admin", members[0].DisplayName)
	assert.False(t, members[0].RemovedAt.IsNull())
	assert.NotContains(t, listMemberRoles(t, owner), "Network Admin")
}
