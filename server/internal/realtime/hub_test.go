package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSubscriberGetsNoEventOfAnotherWorkspaceOrUser(t *testing.T) {
	hub := NewHub(HeartbeatInterval)
	subscriber, _ := hub.addSubscriber(Subscription{WorkspaceID: uuid.New(), UserID: uuid.New()})

	hub.PublishRevision(t.Context(), uuid.New(), 7)
	hub.PublishAccessChange(uuid.New())

	assert.Empty(t, subscriber.revisions)
	assert.Empty(t, subscriber.accessChanges)
}

func TestSlowSubscriberGetsTheHighestRevisionWithoutBlockingTheHub(t *testing.T) {
	hub := NewHub(HeartbeatInterval)
	subscriber, _ := hub.addSubscriber(Subscription{WorkspaceID: uuid.New(), UserID: uuid.New()})

	for revision := int64(5000); revision > 0; revision-- {
		hub.PublishRevision(t.Context(), subscriber.WorkspaceID, revision)
	}

	assert.EqualValues(t, 5000, <-subscriber.revisions)
}
