// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS
