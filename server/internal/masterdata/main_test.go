package masterdata_test

import (
	"testing"

	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}
