package database

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
)

func FuzzPageCursorIsRejectedOrSurvivesARoundTrip(f *testing.F) {
	f.Add(encodePageKey(PageKey{UpdatedAt: time.Date(2027, 3, 28, 21, 59, 59, 900_000_000, time.UTC), ID: uuid.Max}))
	f.Add(encodePageKey(PageKey{}))
	f.Add("not base64")

	f.Fuzz(func(t *testing.T, cursor string) {
		request, err := ParsePageRequest(&cursor, nil)
		if err != nil {
			require.True(t, apperror.HasCode(err, api.ErrorCodeBadRequest), err)
			return
		}
		if request.after == nil {
			require.Empty(t, cursor)
			return
		}
		decoded, err := decodePageKey(encodePageKey(*request.after))
		require.NoError(t, err)
		require.Equal(t, *request.after, decoded)
	})
}
