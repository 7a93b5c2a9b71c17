package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/database/databasetest"
)

const loginsPath = "../../dev/logins.json"

func createDatabase(t *testing.T) *databasetest.Database {
	t.Helper()
	created, err := databasetest.CreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, created.Drop()) })
	return created
}

func TestUnreachableMySQLGivesOneLineThatNamesTheVariable(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	t.Setenv("DATABASE_DSN", "root@tcp("+listener.Addr().String()+")/deskrover_dev")

	err = runServer(t.Context(), options{loginsPath: loginsPath})

	require.ErrorContains(t, err, "start MySQL or correct DATABASE_DSN")
	assert.NotContains(t, err.Error(), "\n")
}

func TestDatabaseWithRealAccountsGetsNoTestLogin(t *testing.T) {
	db := createDatabase(t).DB
	_, err := auth.CreateUser(db, "real.owner@example.test", "Real Owner", "")
	require.NoError(t, err)

	_, err = prepareDatabase(t.Context(), db, []login{{Key: "owner", Email: "login@example.test"}})

	require.ErrorContains(t, err, "accounts that the development server did not seed")
	user, err := auth.FindUserByEmail(db, "login@example.test")
	require.NoError(t, err)
	assert.Nil(t, user)
}

func TestRestartKeepsTheUsersOfTheLogins(t *testing.T) {
	db, logins := createDatabase(t).DB, []login{{Key: "owner", Email: "login@example.test"}}
	firstUsers, err := prepareDatabase(t.Context(), db, logins)
	require.NoError(t, err)

	secondUsers, err := prepareDatabase(t.Context(), db, logins)

	require.NoError(t, err)
	assert.Equal(t, firstUsers["owner"].ID, secondUsers["owner"].ID)
}
