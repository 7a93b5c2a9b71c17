package realtime_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/model"
	"deskrover/server/internal/realtime"
	"deskrover/server/internal/servertest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// replicaFixture has a member's socket on one replica, and API clients on another.
type replicaFixture struct {
	socketReplica *servertest.Server
	socket        *servertest.Socket
	firstRevision int64
	owner, member *apitest.Client
}

func startReplicas(t *testing.T) replicaFixture {
	t.Helper()
	withRedis := servertest.WithRedisURL("redis://" + miniredis.RunT(t).Addr())
	apiReplica := servertest.StartServer(t, withRedis)
	fixture := replicaFixture{socketReplica: servertest.StartServer(t, withRedis)}
	memberEmail := apiReplica.CreateUser()
	fixture.owner = apiReplica.NewAPIClient(apiReplica.SignIn(apiReplica.CreateUser())).CreateWorkspace("Ops")
	fixture.member = fixture.owner.InviteMember(apiReplica.NewAPIClient(apiReplica.SignIn(memberEmail)), api.RoleAdmin)
	accessToken := fixture.socketReplica.SignIn(memberEmail).AccessToken
	fixture.socket, fixture.firstRevision = servertest.OpenSocket(t, fixture.socketReplica.URL, accessToken, fixture.owner.WorkspaceID)
	return fixture
}

func TestWriteReachesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	fixture := startReplicas(t)

	fixture.owner.CreateTicket("Printer jam")

	assert.EqualValues(t, 2, fixture.firstRevision)
	fixture.socket.WaitForRevision(3)
	assert.Zero(t, fixture.socket.HeartbeatCount)
}

func TestMemberRemovalClosesTheSocket(t *testing.T) {
	t.Parallel()
	fixture := startReplicas(t)

	apitest.RequireStatus(t, fixture.owner.Delete("/members/"+fixture.member.User.ID.String()), http.StatusNoContent)

	assert.Equal(t, 4404, fixture.socket.WaitForClose())
	assert.Zero(t, fixture.socket.HeartbeatCount)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	fixture := startReplicas(t)

	apitest.RequireStatus(t, fixture.member.WithoutWorkspace().Delete("/me/sessions"), http.StatusNoContent)

	assert.Equal(t, 4401, fixture.socket.WaitForClose())
	assert.Zero(t, fixture.socket.HeartbeatCount)
}

func TestShutdownClosesTheSocket(t *testing.T) {
	t.Parallel()
	fixture := startReplicas(t)

	fixture.socketReplica.Stop()

	assert.Equal(t, 1001, fixture.socket.WaitForClose())
}

// openUnpublishedSocket opens a socket on a server that publishes no events.
func openUnpublishedSocket(t *testing.T, option apitest.Option) (*apitest.Client, *servertest.Socket) {
	t.Helper()
	client, listener := apitest.NewWorkspaceClient(t, option), servertest.ListenOnLoopback(t)
	go func() { _ = client.Server.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	t.Cleanup(func() { listener.Close() })
	socket, _ := servertest.OpenSocket(t, "http://"+listener.Addr().String(), client.User.ID.String(), client.WorkspaceID)
	return client, socket
}

func TestHeartbeatCarriesAnUnpublishedRevision(t *testing.T) {
	t.Parallel()
	client, socket := openUnpublishedSocket(t, func(dependencies *app.Dependencies) {
		dependencies.Hub = realtime.NewHub(50 * time.Millisecond)
	})

	client.CreateTicket("Printer jam")

	socket.WaitForRevision(2)
	assert.Positive(t, socket.HeartbeatCount)
}

type expiringAuthenticator struct{}

func (expiringAuthenticator) Authenticate(_ context.Context, accessToken string) (model.Principal, error) {
	return model.Principal{UserID: uuid.MustParse(accessToken), ExpiresAt: time.Now().Add(100 * time.Millisecond)}, nil
}

func TestTokenExpiryClosesTheSocket(t *testing.T) {
	t.Parallel()

	_, socket := openUnpublishedSocket(t, func(dependencies *app.Dependencies) { dependencies.Authenticator = expiringAuthenticator{} })

	assert.Equal(t, 4401, socket.WaitForClose())
}
