package jobs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/jobs"
	"deskrover/server/internal/servertest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func listTablesWithRowsAfterCleanup(t *testing.T, age time.Duration) []string {
	t.Helper()
	db := databasetest.GetDatabase().DB
	require.NoError(t, jobs.DeleteExpiredRows(t.Context(), db, time.Now().Add(age)))
	var tables []string
	for _, table := range []string{"attempt_counters", "authorization_codes", "email_codes", "files", "invitations", "mails", "sessions"} {
		var rowCount int64
		require.NoError(t, db.Table(table).Count(&rowCount).Error)
		if rowCount > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestCleanupDeletesEachRowOnlyAfterItsExpiry(t *testing.T) {
	server := servertest.StartServer(t)
	server.Inbox.IsUnavailable.Store(true)
	owner := server.NewAPIClient(server.SignIn(server.CreateUser())).CreateWorkspace("Ops")
	owner.CreateRecord("/invitations", apitest.Body{"email": "night.shift@example.test", "role": "admin"})
	owner.CreateRecord("/files", apitest.NewFileRequest(owner.CreateTicket("Printer jam").ID, "attachment", "spooler.log", []byte("log")))
	server.StartLogin().Page.FollowLink("Forgot your password?").SubmitForm("Send code", servertest.Fields{"email": owner.User.Email})

	assert.Len(t, listTablesWithRowsAfterCleanup(t, 0), 7)
	assert.Equal(t, []string{"invitations", "mails", "sessions"}, listTablesWithRowsAfterCleanup(t, 25*time.Hour))
	assert.Equal(t, []string{"sessions"}, listTablesWithRowsAfterCleanup(t, 15*24*time.Hour))
	assert.Empty(t, listTablesWithRowsAfterCleanup(t, 91*24*time.Hour))
}
