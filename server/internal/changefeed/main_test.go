package changefeed_test

import (
	"context"
	"testing"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

type recordingPublisher struct {
	revisions []int64
}

func (p *recordingPublisher) PublishRevision(_ context.Context, _ uuid.UUID, revision int64) {
	p.revisions = append(p.revisions, revision)
}

func getTitles(page api.ChangePage) []string {
	var titles []string
	for _, ticket := range page.Tickets {
		titles = append(titles, ticket.Title)
	}
	return titles
}
