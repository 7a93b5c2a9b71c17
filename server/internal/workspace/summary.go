package workspace

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
)

const summaryColumns = `workspaces.*, membership.role,
	(SELECT COUNT(*) FROM members WHERE workspace_id = workspaces.id AND removed_at IS NULL) AS member_count,
	(SELECT user_id FROM members WHERE workspace_id = workspaces.id AND removed_at IS NULL AND role = 'owner'
		ORDER BY joined_at, user_id LIMIT 1) AS owner_id`

// Summary is a workspace as one of its members sees it.
type Summary struct {
	model.Workspace
	Role api.Role
	// OwnerID is the longest-standing owner.
	OwnerID     uuid.UUID
	MemberCount int
}

// findSummary returns a workspace of userID, or a workspace_not_found rejection.
func findSummary(db *gorm.DB, workspaceID, userID uuid.UUID) (*Summary, error) {
	var summary Summary
	err := selectSummaries(db, userID).Where("workspaces.id = ?", workspaceID).Take(&summary).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(api.ErrorCodeWorkspaceNotFound, "user %s has no workspace with id %s", userID, workspaceID)
	}
	if err != nil {
		return nil, err
	}
	return &summary, nil
}

func selectSummaries(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("workspaces").Select(summaryColumns).
		Joins("JOIN members AS membership ON membership.workspace_id = workspaces.id").
		Where("membership.user_id = ? AND membership.removed_at IS NULL", userID)
}
