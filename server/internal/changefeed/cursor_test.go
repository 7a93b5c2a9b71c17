package changefeed

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
)

func FuzzCursorIsExpiredOrWithinTheWorkspaceHistory(f *testing.F) {
	workspace := model.Workspace{FeedEpoch: uuid.MustParse("3f0c9a52-7c1e-4b6a-9d55-0a1b2c3d4e5f"), Revision: 100}
	for _, seed := range []cursor{
		{Epoch: workspace.FeedEpoch, Revision: 40, FirstPullRevision: 10, FirstPullUnixTime: 1_800_000_000},
		{Epoch: workspace.FeedEpoch, Revision: 40, FirstPullUnixTime: -1 << 62},
		{Epoch: workspace.FeedEpoch, Revision: 101},
		{Epoch: workspace.FeedEpoch, Revision: -1},
	} {
		text, err := seed.encodeText()
		require.NoError(f, err)
		f.Add(text)
	}
	f.Add("")
	f.Add("not base64")

	f.Fuzz(func(t *testing.T, text string) {
		position, err := resolveCursor(text, workspace, time.Now())
		if err != nil {
			require.True(t, apperror.HasCode(err, api.ErrorCodeCursorExpired), err)
			return
		}
		require.Equal(t, workspace.FeedEpoch, position.Epoch)
		require.True(t, position.Revision >= 0 && position.Revision <= 100, "revision %d", position.Revision)
		cutoffYear := position.getClosedCutoff().Year()
		require.True(t, cutoffYear >= 1000 && cutoffYear <= 9999, "year %d", cutoffYear)
	})
}
