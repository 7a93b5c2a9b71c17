package workspace

import (
	"context"

	"deskrover/server/internal/changefeed"
)

// GetRevision returns the latest revision, or a workspace_not_found rejection if the actor is no member.
func (s *Service) GetRevision(ctx context.Context, actor changefeed.Actor) (int64, error) {
	summary, err := FindSummary(s.db.WithContext(ctx), actor.WorkspaceID, actor.UserID)
	if err != nil {
		return 0, err
	}
	return summary.Revision, nil
}
