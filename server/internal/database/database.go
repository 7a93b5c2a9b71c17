// Package database opens and migrates MySQL, and holds the queries that all services share.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 24
	maxConnectionLifetime = 4 * time.Minute
	defaultDialTimeout    = 5 * time.Second
)

// Open connects to the database that dsn names. The settings that the schema
// relies on (utf8mb4, UTC, microseconds) override those in dsn.
func Open(ctx context.Context, dsn string) (*gorm.DB, error) {
	config, err := parseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s (DATABASE_DSN): %w", config.Addr, err), pool.Close())
	}
	return gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool, DisableWithReturning: true}), &gorm.Config{
		// Callers log the returned errors. GORM's own log would contain users' text.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return NormalizeTime(time.Now()) },
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func parseDSN(dsn string) (*mysql.Config, error) {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, err
	}
	config.ParseTime = true
	config.Loc = time.UTC
	// One round trip per query, in place of prepare, execute and close.
	config.InterpolateParams = true
	config.MultiStatements = false
	config.Timeout = cmp.Or(config.Timeout, defaultDialTimeout)
	return config, config.Apply(
		mysql.Charset("utf8mb4", "utf8mb4_unicode_ci"),
		mysql.AddParam("time_zone", "'+00:00'"),
		mysql.TimeTruncate(time.Microsecond),
	)
}
