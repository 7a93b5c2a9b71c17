// Package serverprocess runs the production binary as processes on loopback, for
// the fault tests and the benchmark.
package serverprocess

import (
	"context"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"deskrover/server/internal/auth"
)

const publicURL = "https://desk.example.test"

// Deployment holds the binary and the settings that its replicas share.
type Deployment struct {
	directory   string
	binaryPath  string
	environment []string
	accounts    *auth.Service
	// smtpListener never answers, so mail stays queued and reaches no other program's port.
	smtpListener net.Listener
}

// NewDeployment builds the binary in directory. The variables, as NAME=value, must
// include DATABASE_DSN, which db is connected to, and REDIS_URL.
func NewDeployment(ctx context.Context, directory string, db *gorm.DB, variables ...string) (*Deployment, error) {
	binaryPath, keyPath := filepath.Join(directory, "deskrover"), filepath.Join(directory, "signing-key.pem")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "deskrover/server/cmd/deskrover").CombinedOutput()
	if err != nil {
		return nil, fmt.Errorf("build the server: %w\n%s", err, output)
	}
	signingKey, err := writeSigningKey(keyPath)
	if err != nil {
		return nil, err
	}
	accounts, err := auth.NewService(db, time.Now, func(uuid.UUID) {}, auth.Settings{Issuer: publicURL, SigningKey: signingKey})
	if err != nil {
		return nil, err
	}
	smtpListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	environment := append([]string{
		"PUBLIC_URL=" + publicURL,
		"SIGNING_KEY_FILE=" + keyPath,
		"SMTP_ADDRESS=" + smtpListener.Addr().String(),
		"MAIL_FROM=deskrover@example.test",
	}, variables...)
	return &Deployment{directory, binaryPath, environment, accounts, smtpListener}, nil
}

// Close releases the SMTP port. It does not stop the replicas.
func (d *Deployment) Close() error {
	return d.smtpListener.Close()
}

// CreateAccessToken starts a session of userID, as a completed login does.
func (d *Deployment) CreateAccessToken(ctx context.Context, userID uuid.UUID) (string, error) {
	verifier := oauth2.GenerateVerifier()
	request := auth.AuthorizationRequest{RedirectURI: publicURL, CodeChallenge: oauth2.S256ChallengeFromVerifier(verifier)}
	code, err := d.accounts.CreateAuthorizationCode(ctx, userID, request)
	if err != nil {
		return "", err
	}
	tokens, err := d.accounts.ExchangeAuthorizationCode(ctx, code, request.RedirectURI, verifier)
	return tokens.AccessToken, err
}

func writeSigningKey(path string) (*rsa.PrivateKey, error) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, err
	}
	block := &pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)}
	return key, os.WriteFile(path, pem.EncodeToMemory(block), 0o600)
}

// NewCommand returns a command of the binary that has the deployment's settings.
func (d *Deployment) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, d.binaryPath, arguments...)
	command.Env = slices.Clone(d.environment)
	return command
}
