package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/go-sql-driver/mysql"
	redislogging "github.com/redis/go-redis/v9/logging"
	"gorm.io/gorm"

	"deskrover/server/internal/app"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/config"
	"deskrover/server/internal/mail"
)

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	if err := mysql.SetLogger(slog.NewLogLogger(logger.Handler(), slog.LevelWarn)); err != nil {
		return err
	}
	// go-redis would repeat, as plain text, the errors that its callers log as JSON.
	redislogging.Disable()
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("LISTEN_ADDRESS: %w", err)
		}
		return app.Serve(ctx, listener, app.ServerOptions{
			DB:         db,
			Logger:     logger,
			Clock:      time.Now,
			RedisURL:   settings.RedisURL,
			MailSender: mailSender,
			Auth: auth.Settings{
				Issuer:             settings.PublicURL,
				SigningKey:         settings.SigningKey,
				SignUpEmailDomains: settings.SignUpEmailDomains,
				CompanyProvider:    settings.CompanyProvider,
			},
			TrustedProxies:    settings.TrustedProxies,
			RequestsPerMinute: settings.RequestsPerMinute,
		})
	})
}
