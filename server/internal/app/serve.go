package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/auth/login"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/jobs"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/realtime"
	"deskrover/server/internal/webpage"
)

// shutdownTimeout exceeds the timeout of a request's handler.
const shutdownTimeout = 20 * time.Second

// ServerOptions holds what an entry point passes to Serve.
type ServerOptions struct {
	DB         *gorm.DB
	Logger     *slog.Logger
	Clock      changefeed.Clock
	RedisURL   string
	MailSender mail.Sender
	Auth       auth.Settings
	// TrustedProxies and RequestsPerMinute are described at httpapi.Options.
	TrustedProxies    []string
	RequestsPerMinute int
	// ExtraRedirectURIs is described at login.Options.
	ExtraRedirectURIs []string
	// WrapAuthenticator, if set, decorates the verification of access tokens.
	WrapAuthenticator func(httpapi.Authenticator) httpapi.Authenticator
}

// Serve runs the API, the hosted login and the jobs until ctx ends. It then
// drains the requests, closes the sockets and waits for the running jobs.
func Serve(ctx context.Context, listener net.Listener, options ServerOptions) error {
	hub := realtime.NewHub(realtime.HeartbeatInterval)
	router, err := newServerRouter(options, hub)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		return err
	}
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()
	jobRunner := jobs.Runner{
		DB:        options.DB,
		Redis:     redisClient,
		MailQueue: mail.NewQueue(options.DB, options.Clock, options.MailSender, options.Auth.Issuer),
		Logger:    options.Logger,
	}

	// The background work outlives ctx, because draining requests still publish revisions.
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background errgroup.Group
	background.Go(func() error { return jobRunner.Run(backgroundContext) })
	background.Go(func() error {
		hub.Run(backgroundContext, redisClient, options.Logger)
		return nil
	})
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	err = router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true, GracefulContext: ctx, ShutdownTimeout: shutdownTimeout})
	stopBackground()
	return errors.Join(err, background.Wait())
}

func newServerRouter(options ServerOptions, hub *realtime.Hub) (*fiber.App, error) {
	accounts, err := auth.NewService(options.DB, options.Clock, hub.PublishAccessChange, options.Auth)
	if err != nil {
		return nil, err
	}
	var authenticator httpapi.Authenticator = accounts
	if options.WrapAuthenticator != nil {
		authenticator = options.WrapAuthenticator(accounts)
	}
	router := NewRouter(Dependencies{
		DB:                 options.DB,
		Logger:             options.Logger,
		Clock:              options.Clock,
		Authenticator:      authenticator,
		Accounts:           accounts,
		Publisher:          hub,
		Hub:                hub,
		AssignmentNotifier: mail.AssignmentNotifier{},
		TrustedProxies:     options.TrustedProxies,
		RequestsPerMinute:  options.RequestsPerMinute,
	})
	webpage.RegisterRoutes(router)
	login.RegisterRoutes(router, login.Options{Accounts: accounts, Logger: options.Logger, ExtraRedirectURIs: options.ExtraRedirectURIs})
	return router, nil
}
