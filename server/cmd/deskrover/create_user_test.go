package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/database/databasetest"
	"deskrover/server/internal/servertest"
)

func runCreateUser(t *testing.T, stdin string, arguments ...string) error {
	t.Helper()
	t.Setenv("DATABASE_DSN", databasetest.GetDatabase().DSN)
	return createUser(t.Context(), arguments, strings.NewReader(stdin))
}

func TestCreatedUserSignsIn(t *testing.T) {
	server := servertest.StartServer(t)
	email := servertest.GenerateEmail()

	err := runCreateUser(t, servertest.Password+"\r\n", "-email", strings.ToUpper(email), "-name", "First Owner", "-password-stdin")

	require.NoError(t, err)
	assert.Equal(t, "First Owner", server.NewAPIClient(server.SignIn(email)).User.DisplayName)
}

func TestCreateUserNamesTheInvalidInput(t *testing.T) {
	existingEmail := servertest.GenerateEmail()
	require.NoError(t, runCreateUser(t, "", "-email", existingEmail, "-name", "Site Admin"))
	for expectedError, arguments := range map[string][]string{
		"is not an email address": {"-email", "admin", "-name", "Site Admin"},
		"-name must have":         {"-email", "admin@example.test"},
		"quote a -name":           {"-email", "admin@example.test", "-name", "Site", "Admin"},
		"12 to 256 characters":    {"-email", "admin@example.test", "-name", "Site Admin", "-password-stdin"},
		"already has an account":  {"-email", strings.ToUpper(existingEmail), "-name", "Site Admin"},
	} {
		assert.ErrorContains(t, runCreateUser(t, "short\n", arguments...), expectedError)
	}
}
