package changefeed_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

func runWrite(t *testing.T, client *apitest.Client, actor changefeed.Actor, apply func(tx *changefeed.Transaction) error) error {
	t.Helper()
	writer := changefeed.NewWriter(client.Server.DB, &recordingPublisher{}, time.Now)
	return changefeed.RunWriteWithoutResult(t.Context(), writer, actor, apply)
}

func TestOneWriteOf20000ChangesIsDeliveredOnceInPagesOf500(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	page := &changefeed.Page{NextCursor: client.PullChanges("").NextCursor, HasMore: true}

	require.NoError(t, runWrite(t, client, client.GetActor(), func(tx *changefeed.Transaction) error {
		for range 20_000 {
			tx.MarkDeleted(&model.Asset{ID: model.GenerateID()})
		}
		return nil
	}))

	feed, deletedIDs, pageCount := changefeed.NewFeed(client.Server.DB, time.Now), map[uuid.UUID]bool{}, 0
	for ; page.HasMore; pageCount++ {
		var err error
		page, err = feed.ListChanges(t.Context(), client.GetActor(), page.NextCursor)
		require.NoError(t, err)
		for _, deletion := range page.Deletions {
			deletedIDs[deletion.ID] = true
		}
	}
	assert.Equal(t, 40, pageCount)
	assert.Len(t, deletedIDs, 20_000)
}

func TestWriteTransactionRejectsANonMember(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	actor := client.Server.CreateUser("Other Admin").WithWorkspace(client.WorkspaceID).GetActor()

	err := runWrite(t, client, actor, func(*changefeed.Transaction) error { return nil })

	assert.True(t, apperror.HasCode(err, api.ErrorCodeWorkspaceNotFound), err)
}

func TestStoredRejectionUndoesTheWritesBeforeIt(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	actor := client.GetActor()
	actor.IdempotencyKey, actor.RequestHash = "key", make([]byte, 32)
	site := &model.Site{ID: uuid.New(), WorkspaceID: client.WorkspaceID}

	err := runWrite(t, client, actor, func(tx *changefeed.Transaction) error {
		require.NoError(t, tx.DB.Create(site).Error)
		tx.MarkChanged(site)
		tx.RunAfterCommit(func() { t.Error("the commit callback ran after a rejection") })
		return apperror.New(api.ErrorCodeRecordInUse, "rejected after the insert")
	})

	assert.True(t, apperror.HasCode(err, api.ErrorCodeRecordInUse), err)
	_, err = database.FindRecord[model.Site](client.Server.DB, client.WorkspaceID, site.ID)
	assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound), err)
	assert.EqualValues(t, 1, client.PullChanges("").Revision)
}

func TestOnlyAnAppliedWritePublishesItsRevision(t *testing.T) {
	t.Parallel()
	publisher := &recordingPublisher{}
	client := apitest.NewWorkspaceClient(t, func(dependencies *app.Dependencies) { dependencies.Publisher = publisher })

	ticket := client.WithIdempotencyKey("key").CreateTicket("VPN down")
	client.WithIdempotencyKey("key").CreateTicket("VPN down")
	client.Patch("/tickets/"+ticket.ID.String(), apitest.Body{"version": 9})

	assert.Equal(t, []int64{2}, publisher.revisions)
}
