// Package migrations embeds the goose migrations of the database schema.
package migrations

import "embed"

// Files holds every migration, named NNNN_name.sql.
//
//go:embed *.sql
var Files embed.FS
