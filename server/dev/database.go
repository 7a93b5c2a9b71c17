package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"slices"
	"strings"

	"github.com/go-sql-driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/dev/seed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const (
	defaultDSN = "root@tcp(127.0.0.1:3306)/deskrover_dev"
	// markerTable exists only in a database whose accounts all come from this program.
	markerTable = "development_marker"
)

// readDatabaseConfig returns DATABASE_DSN, with a random database name if isTemporary is set.
func readDatabaseConfig(isTemporary bool) (*mysql.Config, error) {
	config, err := mysql.ParseDSN(cmp.Or(os.Getenv("DATABASE_DSN"), defaultDSN))
	if err != nil || (config.DBName == "" && !isTemporary) {
		return nil, errors.New("DATABASE_DSN must have the form user:password@tcp(host:port)/database")
	}
	if isTemporary {
		config.DBName = "deskrover_temporary_" + strings.ToLower(rand.Text())
	}
	return config, nil
}

// openDatabase creates the database if it is missing.
func openDatabase(ctx context.Context, config *mysql.Config) (*gorm.DB, error) {
	serverConfig := config.Clone()
	serverConfig.DBName = ""
	server, err := database.Open(ctx, serverConfig.FormatDSN())
	if err != nil {
		return nil, fmt.Errorf("could not %w; start MySQL or correct DATABASE_DSN", err)
	}
	err = server.WithContext(ctx).Exec("CREATE DATABASE IF NOT EXISTS ?", clause.Table{Name: config.DBName}).Error
	if err := errors.Join(err, database.Close(server)); err != nil {
		return nil, fmt.Errorf("the user of DATABASE_DSN could not create database %s: %w", config.DBName, err)
	}
	return database.Open(ctx, config.FormatDSN())
}

func dropDatabase(db *gorm.DB, name string) error {
	return db.Exec("DROP DATABASE ?", clause.Table{Name: name}).Error
}

// markDevelopmentDatabase refuses a database with real accounts, so that it gets neither migrations nor test logins.
func markDevelopmentDatabase(db *gorm.DB) error {
	tables, err := db.Migrator().GetTables()
	if err != nil || slices.Contains(tables, markerTable) {
		return err
	}
	if slices.Contains(tables, "users") {
		var userCount int64
		if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil {
			return err
		}
		if userCount > 0 {
			return errors.New("DATABASE_DSN names a database with accounts that the development server did not seed; choose another database")
		}
	}
	return db.Exec("CREATE TABLE " + markerTable + " (id INT PRIMARY KEY)").Error
}

func seedEmptyDatabase(ctx context.Context, db *gorm.DB, usersByKey map[string]model.User) error {
	var workspaceCount int64
	if err := db.WithContext(ctx).Model(&model.Workspace{}).Count(&workspaceCount).Error; err != nil || workspaceCount > 0 {
		return err
	}
	return seed.Run(ctx, db, seed.Users{Owner: usersByKey["owner"], Admin: usersByKey["admin"]})
}
