package database

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseDSNOverridesTheSettingsThatTheSchemaReliesOn(t *testing.T) {
	config, err := parseDSN("desk@tcp(db.example.test:3306)/desk?charset=latin1&loc=Local&multiStatements=true&timeout=9s")

	require.NoError(t, err)
	assert.Equal(t,
		"desk@tcp(db.example.test:3306)/desk?charset=utf8mb4&collation=utf8mb4_unicode_ci&interpolateParams=true"+
			"&parseTime=true&timeTruncate=1µs&timeout=9s&time_zone=%27%2B00%3A00%27",
		config.FormatDSN())
}
