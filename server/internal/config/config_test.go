package config_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/config"
)

func writeSigningKey(t *testing.T, bitCount int) string {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, bitCount)
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "signing-key.pem")
	block := &pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)}
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(block), 0o600))
	return path
}

func newRequiredEnvironment(t *testing.T) []string {
	t.Helper()
	return []string{
		"DATABASE_DSN=deskrover@tcp(127.0.0.1:3306)/deskrover",
		"PUBLIC_URL=https://desk.example.test",
		"REDIS_URL=redis://127.0.0.1:6379",
		"SIGNING_KEY_FILE=" + writeSigningKey(t, 2048),
		"SMTP_ADDRESS=mail.example.test:587",
		"MAIL_FROM=Deskrover <desk@example.test>",
	}
}

func TestLoadServerUsesSafeDefaults(t *testing.T) {
	server, err := config.LoadServer(newRequiredEnvironment(t))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", server.ListenAddress)
	assert.Equal(t, "starttls", server.SMTP.Security)
	assert.Empty(t, server.TrustedProxies)
	assert.Empty(t, server.SignUpEmailDomains)
}

func TestLoadServerNamesEachMissingVariable(t *testing.T) {
	environment := newRequiredEnvironment(t)
	for index, assignment := range environment {
		name, _, _ := strings.Cut(assignment, "=")

		_, err := config.LoadServer(slices.Delete(slices.Clone(environment), index, index+1))

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadServerNamesEachInvalidOrUnsafeVariable(t *testing.T) {
	environment := newRequiredEnvironment(t)
	for _, assignments := range [][]string{
		{"PUBLIC_URL=http://desk.example.test"},
		{"PUBLIC_URL=desk.example.test"},
		{"PUBLIC_URL=https://example.test/desk"},
		{"LISTEN_ADDRESS=8080"},
		{"REDIS_URL=127.0.0.1:6379"},
		{"SIGNING_KEY_FILE=" + writeSigningKey(t, 1024)},
		{"SIGNING_KEY_FILE=" + filepath.Join(t.TempDir(), "missing.pem")},
		{"SIGNING_KEY_FILE=config_test.go"},
		{"SMTP_ADDRESS=mail.example.test"},
		{"SMTP_SECURITY=ssl"},
		{"SMTP_SECURITY=none", "SMTP_USERNAME=desk", "SMTP_PASSWORD=secret"},
		{"SMTP_USERNAME=desk"},
		{"MAIL_FROM=Deskrover"},
		{"TRUSTED_PROXIES=0.0.0.0/0"},
		{"TRUSTED_PROXIES=proxy.example.test"},
		{"SIGNUP_EMAIL_DOMAINS=*"},
		{"OIDC_ISSUER_URL=https://login.example.test"},
		{"OIDC_ISSUER_URL=http://login.example.test", "OIDC_CLIENT_ID=desk", "OIDC_CLIENT_SECRET=secret"},
		{"LOG_LEVEL=verbose"},
		{"REQUESTS_PER_MINUTE=-1"},
	} {
		name, _, _ := strings.Cut(assignments[0], "=")

		_, err := config.LoadServer(slices.Concat(environment, assignments))

		assert.ErrorContains(t, err, name, assignments)
	}
}

func TestLoadServerNormalizesTypedValues(t *testing.T) {
	server, err := config.LoadServer(append(newRequiredEnvironment(t),
		"PUBLIC_URL=https://desk.example.test/ ",
		"SIGNUP_EMAIL_DOMAINS=Example.test, @it.example.test",
		"TRUSTED_PROXIES=10.0.0.0/8, ::1",
	))

	require.NoError(t, err)
	assert.Equal(t, "https://desk.example.test", server.PublicURL)
	assert.Equal(t, []string{"example.test", "it.example.test"}, server.SignUpEmailDomains)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, server.TrustedProxies)
}

func TestLoadServerOmitsRedisPasswordFromError(t *testing.T) {
	_, err := config.LoadServer(append(newRequiredEnvironment(t), "REDIS_URL=redis://:s3cret%zz@127.0.0.1"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}
