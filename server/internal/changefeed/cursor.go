package changefeed

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const closedTicketRetention = 30 * 24 * time.Hour

// cursor is a phone's position in the feed of one workspace.
type cursor struct {
	Epoch    uuid.UUID
	Revision int64
	// The first pull fixes which old rows the phone never receives.
	FirstPullRevision int64
	FirstPullUnixTime int64
}

// resolveCursor returns the cursor that text encodes, or that of a first pull if text is empty.
func resolveCursor(text string, workspace model.Workspace, now time.Time) (cursor, error) {
	if text == "" {
		return cursor{Epoch: workspace.FeedEpoch, FirstPullRevision: workspace.Revision, FirstPullUnixTime: now.Unix()}, nil
	}
	var position cursor
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err == nil {
		_, err = binary.Decode(data, binary.BigEndian, &position)
	}
	if err != nil || position.Epoch != workspace.FeedEpoch || position.Revision < 0 || position.Revision > workspace.Revision {
		return cursor{}, apperror.New(api.ErrorCodeCursorExpired, "cursor is not part of the workspace's history: pull without a cursor")
	}
	return position, nil
}

func (c cursor) encodeText() (string, error) {
	data, err := binary.Append(nil, binary.BigEndian, c)
	return base64.RawURLEncoding.EncodeToString(data), err
}

// getClosedCutoff returns the time before which a closed ticket is left out of the first pull.
func (c cursor) getClosedCutoff() time.Time {
	return database.ClampTime(time.Unix(c.FirstPullUnixTime, 0).Add(-closedTicketRetention))
}
