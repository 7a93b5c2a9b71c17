//go:build faults

package faults

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/servertest"
)

// isPubSubWorking reports whether a write on one replica reaches a socket on the other before a heartbeat.
func (c *cluster) isPubSubWorking(t *testing.T) bool {
	t.Helper()
	owner := c.createMember(t)
	socket := c.openSocket(t, owner, 1)
	owner.clients[0].CreateTicket(ticketTitle)
	socket.WaitForRevision(2)
	return socket.HeartbeatCount == 0
}

func (c *cluster) testCrossReplicaSocket(t *testing.T) {
	assert.True(t, c.isPubSubWorking(t))
}

func (c *cluster) testReplicaCrash(t *testing.T) {
	workload := startWorkload(t, c.createMember(t))

	for _, index := range []int{0, 1, 0} {
		require.Error(t, c.replicas[index].StopProcess(os.Kill))
		workload.waitForProgress()
		c.startReplica(t, index)
		workload.waitForProgress()
	}

	workload.requireEveryWriteOnce()
}

func (c *cluster) testMySQLCrash(t *testing.T) {
	owner := c.createMember(t)
	workload := startWorkload(t, owner)

	c.mysql.killProcess()
	client := owner.clients[0].WithoutWorkspace()
	assert.Equal(t, http.StatusOK, client.Get("/healthz").Status)
	assert.Equal(t, http.StatusServiceUnavailable, client.Get("/readyz").Status)
	// invalid_grant would sign the app out.
	refreshGrant := url.Values{"client_id": {"deskrover-app"}, "grant_type": {"refresh_token"}, "refresh_token": {"unverifiable"}}
	refreshResponse := servertest.NewBrowser(t).SendRequest(http.MethodPost, "http://"+c.addresses[0]+"/oauth/token", refreshGrant)
	assert.Equal(t, http.StatusServiceUnavailable, refreshResponse.Status)
	c.mysql.startProcess(t)

	workload.requireEveryWriteOnce()
}

func (c *cluster) testRedisOutage(t *testing.T) {
	owner := c.createMember(t)
	socket := c.openSocket(t, owner, 1)
	logLength := len(c.readLogs(t))

	c.redis.killProcess()
	owner.clients[0].CreateTicket(ticketTitle)
	owner.clients[0].CreateRecord("/invitations", apitest.Body{"email": "night.shift@example.test", "role": "admin"})
	waitUntil(t, "dispatching the mail fails", func() bool { return strings.Contains(c.readLogs(t)[logLength:], `"job":"dispatch mails"`) })
	c.redis.startProcess(t)

	socket.WaitForRevision(2)
	assert.Contains(t, c.inbox.WaitForMail("night.shift@example.test").Text, "Join Ops")
	waitUntil(t, "pub/sub recovers", func() bool { return c.isPubSubWorking(t) })
}

func (c *cluster) testShutdown(t *testing.T) {
	owner := c.createMember(t)
	socket := c.openSocket(t, owner, 0)
	var group sync.WaitGroup
	lock := c.db.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("SELECT id FROM workspaces WHERE id = ? FOR UPDATE", owner.clients[0].WorkspaceID).Error)
	group.Go(func() { assert.Equal(t, 1, owner.clients[0].CreateTicket(ticketTitle).Number) })
	waitUntil(t, "the request waits for the workspace lock", func() bool {
		var waitCount int64
		return c.db.Raw("SELECT COUNT(*) FROM performance_schema.data_lock_waits").Scan(&waitCount).Error == nil && waitCount > 0
	})

	group.Go(func() { assert.NoError(t, c.replicas[0].StopProcess(syscall.SIGTERM)) })
	waitUntil(t, "the replica stops listening", func() bool { return !isListening(c.addresses[0]) })
	lock.Rollback()
	group.Wait()

	assert.Equal(t, 1001, socket.WaitForClose())
	c.startReplica(t, 0)
}

func (c *cluster) testRestore(t *testing.T) {
	client := c.createMember(t).clients[0]
	ticketID, content := client.CreateTicket("UPS 🔋 beeping").ID, []byte{0x00, 0xff, '\'', '\\', 0x1a, 0xc3}
	fileID := client.UploadFile(apitest.NewFileRequest(ticketID, api.FileKindAttachment, "capture.bin", content), content).ID
	backupPage := client.PullChanges("")
	dump := runCommand(t, c.mysql.newMySQLCommand("mysqldump", "--single-transaction", "--hex-blob", "--no-tablespaces", "--add-drop-database", "--databases", "deskrover"))
	client.CreateTicket("Created after the backup")
	oldCursor := client.PullChanges(backupPage.NextCursor).NextCursor

	c.restoreDump(t, dump)

	assert.Equal(t, backupPage.Tickets, client.PullChanges("").Tickets)
	assert.Equal(t, content, client.Get("/files/"+fileID.String()+"/content").Body)
	// This write repeats the revision of oldCursor, so only the new epoch can expire it.
	client.CreateTicket("Created after the restore")
	apitest.RequireError(t, client.Get("/changes?cursor="+oldCursor), http.StatusGone, api.ErrorCodeCursorExpired)
}

// restoreDump follows docs/operations.md.
func (c *cluster) restoreDump(t *testing.T, dump []byte) {
	t.Helper()
	for _, replica := range c.replicas {
		require.NoError(t, replica.StopProcess(syscall.SIGTERM))
	}
	restore := c.mysql.newMySQLCommand("mysql")
	restore.Stdin = bytes.NewReader(dump)
	runCommand(t, restore)
	runCommand(t, c.deployment.NewCommand(t.Context(), "reset-cursors"))
	for index := range replicaCount {
		c.startReplica(t, index)
	}
}

func (c *cluster) testLogs(t *testing.T) {
	owner := c.createMember(t)
	requestID := owner.clients[0].Post("/tickets", apitest.Body{"title": ticketTitle}).Header.Get("X-Request-ID")

	logs := c.readLogs(t)

	assert.Equal(t, 1, strings.Count(logs, `"request_id":"`+requestID+`"`))
	for line := range strings.Lines(logs) {
		require.True(t, json.Valid([]byte(line)), line)
		require.NotContains(t, line, ticketTitle)
		require.NotContains(t, line, owner.accessToken)
	}
}
