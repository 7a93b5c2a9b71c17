// Package servertest runs the production wiring on loopback, and has the clients
// that talk to it: a browser, an OpenID Connect client, a WebSocket and an SMTP inbox.
package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/rsa"
	"log/slog"
	"net"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"deskrover/server/internal/app"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/database/databasetest"
)

// Password is the password of every account from CreateUser.
const Password = "correct horse battery"

// Timeout bounds every wait. It is long enough for a busy machine.
const Timeout = 90 * time.Second

// PollInterval separates the checks of a wait.
const PollInterval = 50 * time.Millisecond

// getSigningKey returns the same key for all tests of a package.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Server is app.Serve on the database of databasetest.RunTests. Like replicas, all
// running Servers send each other's mails, so a test that reads Inbox must not be parallel.
type Server struct {
	*Client
	Inbox *Inbox
	// Stop shuts the server down and waits for it. The end of the test calls it too.
	Stop        func()
	clockOffset atomic.Int64
}

// Option changes a setting of the server.
type Option func(options *app.ServerOptions)

// StartServer returns a running Server with a Redis of its own.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	signingKey, err := getSigningKey()
	require.NoError(t, err)
	listener := ListenOnLoopback(t)
	server := &Server{Inbox: StartInbox(t)}
	serverOptions := app.ServerOptions{
		DB:             databasetest.GetDatabase().DB,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Clock:          func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
		MailSender:     server.Inbox.NewSender(),
		Auth:           auth.Settings{Issuer: "http://" + listener.Addr().String(), SigningKey: signingKey},
		TrustedProxies: []string{"127.0.0.1"},
	}
	for _, option := range options {
		option(&serverOptions)
	}
	serverOptions.RedisURL = cmp.Or(serverOptions.RedisURL, "redis://"+miniredis.RunT(t).Addr())

	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- app.Serve(ctx, listener, serverOptions) }()
	server.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(server.Stop)
	server.Client = NewClient(t, serverOptions.Auth.Issuer)
	return server
}

// WithRedisURL makes the server use an existing Redis.
func WithRedisURL(redisURL string) Option {
	return func(options *app.ServerOptions) { options.RedisURL = redisURL }
}

// AdvanceClock moves the server's time forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// CreateUser creates an account with Password and returns its address.
func (s *Server) CreateUser() string {
	s.t.Helper()
	user, err := auth.CreateUser(databasetest.GetDatabase().DB, GenerateEmail(), "Network Admin", Password)
	require.NoError(s.t, err)
	return user.Email
}

// GenerateEmail returns an unused address at example.test.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.test"
}

// ListenOnLoopback listens on a free port.
func ListenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
