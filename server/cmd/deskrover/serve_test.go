package main

import (
	"bytes"
	"encoding/json"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/apitest"
	"deskrover/server/internal/servertest"
)

type testLogin struct{ Email, Password, Token string }

func readTestLogins(t *testing.T) (logins []testLogin) {
	t.Helper()
	data, err := os.ReadFile("../../../dev/logins.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(data, &logins))
	require.NotEmpty(t, logins)
	return logins
}

func TestBinaryHoldsNoTestLoginOrDevelopmentCode(t *testing.T) {
	binaryPath := filepath.Join(t.TempDir(), "deskrover")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath).CombinedOutput()
	require.NoError(t, err, string(output))
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)

	forbiddenTexts := []string{"deskrover/server/dev", "internal/apitest", "internal/servertest", "miniredis", "mockoidc"}
	for _, login := range readTestLogins(t) {
		forbiddenTexts = append(forbiddenTexts, login.Email, login.Password, login.Token)
	}
	require.True(t, bytes.Contains(binary, []byte("deskrover/server/internal/auth")), "package paths are expected in the binary")
	for _, text := range forbiddenTexts {
		assert.False(t, bytes.Contains(binary, []byte(text)), text)
	}
}

func TestProductionWiringRefusesFixedTokens(t *testing.T) {
	server := servertest.StartServer(t)
	for _, login := range readTestLogins(t) {
		assert.Equal(t, http.StatusUnauthorized, apitest.NewRemoteClient(t, server.URL, login.Token).Get("/me").Status)
	}
}

func TestServeRefusesToStartWithoutASigningKey(t *testing.T) {
	t.Setenv("SIGNING_KEY_FILE", "")

	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}), "SIGNING_KEY_FILE")
}
