package main

import (
	"bufio"
	"context"
	"flag"
	"fmt"
	"io"

	"gorm.io/gorm"

	"deskrover/server/internal/auth"
	"deskrover/server/internal/database"
)

func createUser(ctx context.Context, arguments []string, stdin io.Reader) (err error) {
	flags := flag.NewFlagSet("create-user", flag.ExitOnError)
	emailFlag := flags.String("email", "", "the account's email `address`")
	nameFlag := flags.String("name", "", "the `name` that other members see")
	hasPassword := flags.Bool("password-stdin", false, "read the password from the first line of standard input")
	_ = flags.Parse(arguments) // ExitOnError never returns an error.
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q: quote a -name that contains spaces", flags.Arg(0))
	}
	email, isValid := auth.NormalizeEmail(*emailFlag)
	if !isValid {
		return fmt.Errorf("-email %q is not an email address", *emailFlag)
	}
	displayName, isValid := auth.NormalizeDisplayName(*nameFlag)
	if !isValid {
		return fmt.Errorf("-name must have 1 to %d characters", auth.MaxDisplayNameLength)
	}
	var password string
	if *hasPassword {
		if password, err = readPassword(stdin); err != nil {
			return err
		}
	}

	err = runWithDatabase(ctx, func(db *gorm.DB) error {
		_, err := auth.CreateUser(db.WithContext(ctx), email, displayName, password)
		return err
	})
	switch {
	case database.IsDuplicateKey(err):
		return fmt.Errorf("-email %q already has an account", email)
	case err != nil:
		return err
	case *hasPassword:
		fmt.Printf("Created %s.\n", email)
	default:
		fmt.Printf("Created %s without a password. Use company sign-in, or \"Forgot your password?\" to set one.\n", email)
	}
	return nil
}

func readPassword(stdin io.Reader) (string, error) {
	scanner := bufio.NewScanner(stdin)
	if !scanner.Scan() || !auth.IsValidPassword(scanner.Text()) {
		return "", fmt.Errorf("the password on standard input must have %d to %d characters", auth.MinPasswordLength, auth.MaxPasswordLength)
	}
	return scanner.Text(), nil
}
