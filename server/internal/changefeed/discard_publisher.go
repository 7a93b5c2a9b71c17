package changefeed

import (
	"context"

	"github.com/google/uuid"
)

// DiscardPublisher is the Publisher of a process that serves no devices.
// Connected devices learn of its writes from the next WebSocket heartbeat.
type DiscardPublisher struct{}

// PublishRevision implements Publisher.
func (DiscardPublisher) PublishRevision(context.Context, uuid.UUID, int64) {}
