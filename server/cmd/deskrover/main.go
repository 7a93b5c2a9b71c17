// Command deskrover is the production server and its administration commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"gorm.io/gorm"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/config"
	"deskrover/server/internal/database"
)

const usage = `Usage: deskrover <command>

  serve           Apply pending migrations, then run the server
  migrate         Apply pending migrations
  create-user     Create an account: -email ADDRESS -name NAME [-password-stdin]
  import-assets   Import a CSV file: -workspace NAME -user ADDRESS [-dry-run] [-skip-faulty-rows]
                  [-date-order day_first|month_first] [-default-site NAME] [-column FIELD=NAME]... FILE
  reset-cursors   Make every device reload its cache; run this after a restore

Settings are environment variables. All commands need DATABASE_DSN.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "deskrover:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 || arguments[0] == "help" || slices.Contains(arguments, "-h") || slices.Contains(arguments, "--help") {
		fmt.Println(usage)
		return nil
	}
	switch command := arguments[0]; {
	case command == "create-user":
		return createUser(ctx, arguments[1:], os.Stdin)
	case command == "import-assets":
		return importAssets(ctx, arguments[1:], os.Stdout)
	case len(arguments) > 1:
		return fmt.Errorf("unexpected argument %q\n\n%s", arguments[1], usage)
	case command == "serve":
		return runServer(ctx)
	case command == "migrate":
		return runWithDatabase(ctx, func(*gorm.DB) error { return nil })
	case command == "reset-cursors":
		return runWithDatabase(ctx, func(db *gorm.DB) error { return changefeed.RenewEpochs(ctx, db) })
	default:
		return fmt.Errorf("unknown command %q\n\n%s", command, usage)
	}
}

// runWithDatabase opens and migrates the database of DATABASE_DSN, and calls run.
func runWithDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DSN)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return run(db)
}
