package workspace

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// ListUserInvitations returns the pending invitations to a user's address.
func (s *MemberService) ListUserInvitations(ctx context.Context, userID uuid.UUID) ([]model.Invitation, error) {
	var invitations []model.Invitation
	err := s.selectUserInvitations(s.db.WithContext(ctx), userID).Find(&invitations).Error
	return invitations, err
}

// AcceptInvitation makes the user a member. A former member rejoins on their existing row.
func (s *MemberService) AcceptInvitation(ctx context.Context, userID, id uuid.UUID) (*Summary, error) {
	db := s.db.WithContext(ctx)
	invitation, err := s.findUserInvitation(db, userID, id)
	if err != nil {
		return nil, err
	}
	actor := changefeed.Actor{WorkspaceID: invitation.WorkspaceID, UserID: userID}
	err = changefeed.RunJoinTransaction(ctx, s.writer, actor, func(tx *gorm.DB) error {
		// An owner may have revoked or changed the invitation before the lock was acquired.
		current, err := s.findUserInvitation(tx, userID, id)
		if err != nil {
			return err
		}
		member := model.Member{WorkspaceID: actor.WorkspaceID, UserID: userID, Role: current.Role, JoinedAt: s.clock()}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&member).Error; err != nil {
			return err
		}
		return deleteInvitation(tx, id)
	})
	if err != nil {
		return nil, err
	}
	return findSummary(db, actor.WorkspaceID, userID)
}

// DeclineInvitation deletes an invitation to the user's address.
func (s *MemberService) DeclineInvitation(ctx context.Context, userID, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := s.findUserInvitation(db, userID, id); err != nil {
		return err
	}
	return deleteInvitation(db, id)
}

func (s *MemberService) findUserInvitation(db *gorm.DB, userID, id uuid.UUID) (*model.Invitation, error) {
	return findInvitation(s.selectUserInvitations(db, userID).Where("invitations.id = ?", id))
}

func (s *MemberService) selectUserInvitations(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return s.selectInvitations(db).Where("invitations.email = (SELECT email FROM users WHERE users.id = ?)", userID)
}
