// Package databasetest creates temporary databases on the server that DATABASE_DSN
// names. The database in that DSN is never touched.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"os"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"gorm.io/gorm"

	"deskrover/server/internal/database"
)

const defaultDSN = "root@tcp(127.0.0.1:3306)/deskrover_dev"

var packageDatabase *Database

// Database is a migrated temporary database.
type Database struct {
	DB   *gorm.DB
	DSN  string
	name string
}

// RunTests is the TestMain of a package whose tests share one temporary database.
func RunTests(m *testing.M) {
	var err error
	if packageDatabase, err = CreateDatabase(context.Background()); err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := packageDatabase.Drop(); err != nil {
		log.Fatal(err)
	}
}

// GetDatabase returns the database that RunTests created.
func GetDatabase() *Database {
	return packageDatabase
}

// CreateDatabase creates and migrates a database with a random name.
func CreateDatabase(ctx context.Context) (*Database, error) {
	config, err := mysql.ParseDSN(cmp.Or(os.Getenv("DATABASE_DSN"), defaultDSN))
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.DBName = ""
	server, err := database.Open(ctx, config.FormatDSN())
	if err != nil {
		return nil, err
	}
	config.DBName = "deskrover_test_" + strings.ToLower(rand.Text())
	// With latin1 as the default, a table that does not declare utf8mb4 fails the tests.
	err = server.WithContext(ctx).Exec("CREATE DATABASE " + config.DBName + " CHARACTER SET latin1").Error
	if err := errors.Join(err, database.Close(server)); err != nil {
		return nil, fmt.Errorf("create database %s: %w", config.DBName, err)
	}

	created := &Database{DSN: config.FormatDSN(), name: config.DBName}
	if created.DB, err = database.Open(ctx, created.DSN); err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, created.DB); err != nil {
		return nil, errors.Join(err, created.Drop())
	}
	return created, nil
}

// Drop deletes the database and closes its connections.
func (d *Database) Drop() error {
	return errors.Join(d.DB.Exec("DROP DATABASE "+d.name).Error, database.Close(d.DB))
}
