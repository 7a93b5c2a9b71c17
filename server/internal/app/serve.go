package app

import (
	"context"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/realtime"
)

// ServerOptions holds what an entry point hands to Serve.
type ServerOptions struct {
	DB            *gorm.DB
	Logger        *slog.Logger
	RedisURL      string
	Authenticator httpapi.Authenticator
}

// Serve runs the API until ctx ends.
func Serve(ctx context.Context, listener net.Listener, options ServerOptions) error {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		return err
	}
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()
	hub := realtime.NewHub(realtime.HeartbeatInterval)
	router := NewRouter(Dependencies{DB: options.DB, Logger: options.Logger, Clock: time.Now, Authenticator: options.Authenticator, Publisher: hub, Hub: hub})
	go hub.Run(ctx, redisClient, options.Logger)
	return router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true, GracefulContext: ctx, ShutdownTimeout: 20 * time.Second})
}
