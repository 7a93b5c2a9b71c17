// Package migrations embeds the SQL schema.
//
// MySQL commits DDL implicitly, so every statement is idempotent and an
// interrupted migration can run again. IDs are text UUIDs in BINARY(36). Text
// that is compared without regard to case is folded by model.FoldText and stored
// as VARBINARY: no collation of both MySQL and MariaDB ignores case but not accents.
package migrations

import "embed"

// Files holds the numbered goose migrations.
//
//go:embed *.sql
var Files embed.FS
