//go:build faults

// Package faults tests two replicas of the production binary while processes fail.
// It needs mysqld, mysql and mysqldump of MySQL 8, and redis-server, on PATH.
package faults

import (
	"context"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/database"
	"deskrover/server/internal/serverprocess"
	"deskrover/server/internal/servertest"
)

const replicaCount = 2

type cluster struct {
	mysql, redis *service
	db           *gorm.DB
	inbox        *servertest.Inbox
	deployment   *serverprocess.Deployment
	addresses    [replicaCount]string
	replicas     [replicaCount]*serverprocess.Replica
	logPaths     []string
}

// member is the owner of a new workspace, with a client for each replica.
type member struct {
	accessToken string
	clients     [replicaCount]*apitest.Client
}

// TestFaults runs the scenarios in order on one cluster. Each leaves every process running.
func TestFaults(t *testing.T) {
	c := startCluster(t)
	t.Run("write reaches a socket on the other replica", c.testCrossReplicaSocket)
	t.Run("killed replica loses and doubles no write", c.testReplicaCrash)
	t.Run("killed MySQL loses and doubles no write", c.testMySQLCrash)
	t.Run("Redis outage only delays revisions and mail", c.testRedisOutage)
	t.Run("shutdown drains requests", c.testShutdown)
	t.Run("restore returns the data and expires cursors", c.testRestore)
	t.Run("logs are JSON without tokens or ticket text", c.testLogs)
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{mysql: startMySQL(t), redis: startRedis(t), inbox: servertest.StartInbox(t)}
	dsn := "root@tcp(" + c.mysql.address + ")/deskrover"
	var err error
	c.db, err = database.Open(t.Context(), dsn)
	require.NoError(t, err)
	c.deployment, err = serverprocess.NewDeployment(t.Context(), t.TempDir(), c.db,
		"DATABASE_DSN="+dsn, "REDIS_URL=redis://"+c.redis.address, "SMTP_ADDRESS="+c.inbox.Address, "SMTP_SECURITY=none")
	require.NoError(t, err)
	t.Cleanup(func() { c.deployment.Close() })
	for index := range replicaCount {
		c.addresses[index], err = serverprocess.FindFreeAddress()
		require.NoError(t, err)
		c.startReplica(t, index)
		t.Cleanup(func() { _ = c.replicas[index].StopProcess(os.Kill) })
	}
	return c
}

func (c *cluster) startReplica(t *testing.T, index int) {
	t.Helper()
	// The replica outlives the subtest that starts it.
	replica, err := c.deployment.StartReplica(context.WithoutCancel(t.Context()), c.addresses[index])
	require.NoError(t, err)
	c.replicas[index] = replica
	c.logPaths = append(c.logPaths, replica.LogPath)
}

func (c *cluster) createMember(t *testing.T) member {
	t.Helper()
	user, err := auth.CreateUser(c.db, servertest.GenerateEmail(), "Network Admin", "")
	require.NoError(t, err)
	accessToken, err := c.deployment.CreateAccessToken(t.Context(), user.ID)
	require.NoError(t, err)
	firstClient := apitest.NewRemoteClient(t, "http://"+c.addresses[0], accessToken).CreateWorkspace("Ops")
	secondClient := apitest.NewRemoteClient(t, "http://"+c.addresses[1], accessToken).WithWorkspace(firstClient.WorkspaceID)
	return member{accessToken: accessToken, clients: [replicaCount]*apitest.Client{firstClient, secondClient}}
}

func (c *cluster) openSocket(t *testing.T, owner member, replicaIndex int) *servertest.Socket {
	t.Helper()
	socket, _ := servertest.OpenSocket(t, "http://"+c.addresses[replicaIndex], owner.accessToken, owner.clients[0].WorkspaceID)
	return socket
}

func (c *cluster) readLogs(t *testing.T) string {
	t.Helper()
	var logs []byte
	for _, path := range c.logPaths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		logs = append(logs, content...)
	}
	return string(logs)
}
