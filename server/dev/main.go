// Command dev is the development server: the production wiring with seed data,
// the fixed tokens of a logins file, an in-process Redis, and mail to the terminal.
package main

import (
	"context"
	"crypto/rand"
	"crypto/rsa"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/internal/app"
	"deskrover/server/internal/auth"
	"deskrover/server/internal/database"
	"deskrover/server/internal/httpapi"
	"deskrover/server/internal/model"
)

// Values of -temporary-database.
const (
	emptyDatabase  = "empty"
	seededDatabase = "seeded"
)

const signingKeyBits = 2048

type options struct {
	listenAddress     string
	loginsPath        string
	previewOrigin     string
	mailDirectory     string
	temporaryDatabase string
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := runServer(ctx, parseFlags())
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "The development server stopped: %v.\n", err)
		os.Exit(1)
	}
}

func parseFlags() options {
	var parsed options
	flag.StringVar(&parsed.listenAddress, "listen", "127.0.0.1:8080", "`host:port` to listen on")
	flag.StringVar(&parsed.loginsPath, "logins", "", "`path` of the logins file (required)")
	flag.StringVar(&parsed.previewOrigin, "preview-origin", "", "`origin` of the browser preview, which may then use the hosted login")
	flag.StringVar(&parsed.mailDirectory, "mail-directory", "", "`directory` that also receives each mail as a JSON file")
	flag.Func("temporary-database", "use a new database, `empty|seeded`, and drop it on exit", func(value string) error {
		if value != emptyDatabase && value != seededDatabase {
			return errors.New("expected empty or seeded")
		}
		parsed.temporaryDatabase = value
		return nil
	})
	flag.Parse()
	return parsed
}

func runServer(ctx context.Context, options options) (err error) {
	logins, err := readLogins(options.loginsPath)
	if err != nil {
		return err
	}
	isTemporary := options.temporaryDatabase != ""
	databaseConfig, err := readDatabaseConfig(isTemporary)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, databaseConfig)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if isTemporary {
		defer func() { err = errors.Join(err, dropDatabase(db, databaseConfig.DBName)) }()
	}
	usersByKey, err := prepareDatabase(ctx, db, logins)
	if err != nil {
		return err
	}
	if options.temporaryDatabase != emptyDatabase {
		if err := seedEmptyDatabase(ctx, db, usersByKey); err != nil {
			return err
		}
	}
	return serveRequests(ctx, db, options, indexUserIDsByToken(logins, usersByKey))
}

func prepareDatabase(ctx context.Context, db *gorm.DB, logins []login) (map[string]model.User, error) {
	if err := markDevelopmentDatabase(db.WithContext(ctx)); err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, err
	}
	return createMissingUsers(ctx, db, logins)
}

func serveRequests(ctx context.Context, db *gorm.DB, options options, userIDsByToken map[string]uuid.UUID) error {
	signingKey, err := rsa.GenerateKey(rand.Reader, signingKeyBits)
	if err != nil {
		return err
	}
	redisServer, err := miniredis.Run()
	if err != nil {
		return err
	}
	defer redisServer.Close()
	listener, err := net.Listen("tcp", options.listenAddress)
	if err != nil {
		return err
	}
	var previewRedirectURIs []string
	if options.previewOrigin != "" {
		previewRedirectURIs = []string{options.previewOrigin + "/auth-callback.html"}
	}
	return app.Serve(ctx, listener, app.ServerOptions{
		DB:                db,
		Logger:            slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:             time.Now,
		RedisURL:          "redis://" + redisServer.Addr(),
		MailSender:        terminalSender{outputDirectory: options.mailDirectory},
		Auth:              auth.Settings{Issuer: "http://" + listener.Addr().String(), SigningKey: signingKey},
		ExtraRedirectURIs: previewRedirectURIs,
		WrapAuthenticator: func(next httpapi.Authenticator) httpapi.Authenticator {
			return fixedTokenAuthenticator{userIDsByToken: userIDsByToken, next: next}
		},
	})
}
