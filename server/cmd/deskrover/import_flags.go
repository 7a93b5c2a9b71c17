package main

import (
	"errors"
	"flag"
	"strings"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
)

type importFlags struct {
	workspace, userEmail, defaultSite, filePath string
	isDryRun                                    bool
	options                                     api.ImportOptions
}

func parseImportFlags(arguments []string) (importFlags, error) {
	var parsed importFlags
	var mappings []api.ColumnMapping
	flags := flag.NewFlagSet("import-assets", flag.ContinueOnError)
	flags.StringVar(&parsed.workspace, "workspace", "", "the workspace's `name` or ID")
	flags.StringVar(&parsed.userEmail, "user", "", "the email `address` of the member who is recorded as the author")
	flags.StringVar(&parsed.defaultSite, "default-site", "", "the `name` or code of the site for rows without one")
	flags.BoolVar(&parsed.isDryRun, "dry-run", false, "print the result without writing")
	parsed.options.SkipFaultyRows = flags.Bool("skip-faulty-rows", false, "import the valid rows of a file that has faulty ones")
	flags.Func("date-order", "`day_first` or month_first", func(value string) error {
		parsed.options.DateOrder = new(api.DateOrder(value))
		return nil
	})
	flags.Func("column", "`field=name` imports a column into a field, and field= skips the field (repeatable)", func(value string) error {
		mapping, err := parseColumnMapping(value)
		mappings = append(mappings, mapping)
		return err
	})
	if err := flags.Parse(arguments); err != nil {
		return parsed, err
	}
	if parsed.workspace == "" || parsed.userEmail == "" || flags.NArg() != 1 {
		return parsed, errors.New("import-assets needs -workspace and -user, and one file after all options")
	}
	parsed.filePath, parsed.options.ColumnMappings = flags.Arg(0), &mappings
	return parsed, nil
}

func parseColumnMapping(value string) (api.ColumnMapping, error) {
	field, column, hasSeparator := strings.Cut(value, "=")
	mapping := api.ColumnMapping{Field: api.ImportField(field), Column: nullable.NewNullNullable[string]()}
	if !hasSeparator {
		return mapping, errors.New("expected field=name")
	}
	if column != "" {
		mapping.Column.Set(column)
	}
	return mapping, nil
}
