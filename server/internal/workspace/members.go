package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/ticket"
)

// MemberService holds the operations on members and invitations.
type MemberService struct {
	db                  *gorm.DB
	writer              *changefeed.Writer
	clock               changefeed.Clock
	publishAccessChange func(userID uuid.UUID)
}

// NewMemberService returns a MemberService that calls publishAccessChange after it has removed a member.
func NewMemberService(
	db *gorm.DB, writer *changefeed.Writer, clock changefeed.Clock, publishAccessChange func(userID uuid.UUID),
) *MemberService {
	return &MemberService{db: db, writer: writer, clock: clock, publishAccessChange: publishAccessChange}
}

// ListMembers returns the current members in the order in which they joined.
func (s *MemberService) ListMembers(ctx context.Context, workspaceID uuid.UUID) ([]model.Member, error) {
	var members []model.Member
	err := selectMembers(s.db.WithContext(ctx), workspaceID).Order("joined_at, user_id").Find(&members).Error
	return members, err
}

// ChangeRole sets a member's role. Only an owner may.
func (s *MemberService) ChangeRole(ctx context.Context, actor changefeed.Actor, userID uuid.UUID, role api.Role) (*model.Member, error) {
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		if err := changefeed.RequireOwner(tx.Role); err != nil {
			return err
		}
		return updateMember(tx, userID, "role", role)
	})
	if err != nil {
		return nil, err
	}
	return loadMember(s.db.WithContext(ctx), actor.WorkspaceID, userID)
}

// RemoveMember ends a membership and unassigns its unclosed tickets. An owner may remove anyone, and anyone may leave.
func (s *MemberService) RemoveMember(ctx context.Context, actor changefeed.Actor, userID uuid.UUID) error {
	return changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		if userID != actor.UserID {
			if err := changefeed.RequireOwner(tx.Role); err != nil {
				return err
			}
		}
		if err := ticket.UnassignMember(tx, userID); err != nil {
			return err
		}
		tx.RunAfterCommit(func() { s.publishAccessChange(userID) })
		return updateMember(tx, userID, "removed_at", tx.Now)
	})
}

// updateMember sets one column, and rejects the write if it leaves the workspace without an owner.
func updateMember(tx *changefeed.Transaction, userID uuid.UUID, column string, value any) error {
	member, err := loadMember(tx.DB, tx.WorkspaceID, userID)
	if err != nil {
		return err
	}
	err = tx.DB.Model(&model.Member{}).Where("workspace_id = ? AND user_id = ?", tx.WorkspaceID, userID).Update(column, value).Error
	if err != nil {
		return err
	}
	var ownerCount int64
	if err := selectMembers(tx.DB, tx.WorkspaceID).Where("role = ?", api.RoleOwner).Count(&ownerCount).Error; err != nil {
		return err
	}
	if ownerCount == 0 {
		return apperror.New(api.ErrorCodeLastOwner, "user %s is the only owner of the workspace", userID)
	}
	tx.MarkChanged(member)
	return nil
}

func loadMember(db *gorm.DB, workspaceID, userID uuid.UUID) (*model.Member, error) {
	var member model.Member
	err := selectMembers(db, workspaceID).Where("user_id = ?", userID).Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(api.ErrorCodeNotFound, "no member has userId %s", userID)
	}
	if err != nil {
		return nil, err
	}
	return &member, nil
}

func selectMembers(db *gorm.DB, workspaceID uuid.UUID) *gorm.DB {
	return db.Model(&model.Member{}).Joins("User").Where("workspace_id = ? AND removed_at IS NULL", workspaceID)
}
