package workspace

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/mail"
	"deskrover/server/internal/model"
)

const invitationLifetime = 14 * 24 * time.Hour

// ListInvitations returns the workspace's pending invitations. Only an owner may.
func (s *MemberService) ListInvitations(ctx context.Context, actor changefeed.Actor) ([]model.Invitation, error) {
	db := s.db.WithContext(ctx)
	member, err := changefeed.FindMember(db, actor.WorkspaceID, actor.UserID)
	if err != nil {
		return nil, err
	}
	if err := changefeed.RequireOwner(member.Role); err != nil {
		return nil, err
	}
	var invitations []model.Invitation
	err = s.selectInvitations(db).Where("workspace_id = ?", actor.WorkspaceID).Find(&invitations).Error
	return invitations, err
}

// CreateInvitation invites an address, or renews its invitation, and mails it. Only an owner may.
func (s *MemberService) CreateInvitation(ctx context.Context, actor changefeed.Actor, request api.InvitationCreate) (*model.Invitation, error) {
	email := model.FoldText(request.Email)
	err := changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		if err := changefeed.RequireOwner(tx.Role); err != nil {
			return err
		}
		var memberCount int64
		if err := selectMembers(tx.DB, tx.WorkspaceID).Where("email = ?", email).Count(&memberCount).Error; err != nil {
			return err
		}
		if memberCount > 0 {
			return apperror.New(api.ErrorCodeAlreadyExists, "email %q belongs to a member of the workspace", email)
		}
		return saveInvitation(tx, email, request.Role)
	})
	if err != nil {
		return nil, err
	}
	return findInvitation(s.selectInvitations(s.db.WithContext(ctx)).Where("workspace_id = ? AND invitations.email = ?", actor.WorkspaceID, email))
}

// RevokeInvitation deletes an invitation. Only an owner may.
func (s *MemberService) RevokeInvitation(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return changefeed.RunWriteWithoutResult(ctx, s.writer, actor, func(tx *changefeed.Transaction) error {
		if err := changefeed.RequireOwner(tx.Role); err != nil {
			return err
		}
		if _, err := database.FindRecord[model.Invitation](tx.DB, tx.WorkspaceID, id); err != nil {
			return err
		}
		return deleteInvitation(tx.DB, id)
	})
}

func saveInvitation(tx *changefeed.Transaction, email string, role api.Role) error {
	inviter, err := loadMember(tx.DB, tx.WorkspaceID, tx.UserID)
	if err != nil {
		return err
	}
	invitation := model.Invitation{
		ID:          model.GenerateID(),
		WorkspaceID: tx.WorkspaceID,
		Email:       email,
		Role:        role,
		InviterID:   tx.UserID,
		ExpiresAt:   tx.Now.Add(invitationLifetime),
	}
	renewal := clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"role", "inviter_id", "created_at", "expires_at"})}
	if err := tx.DB.Clauses(renewal).Create(&invitation).Error; err != nil {
		return err
	}
	return mail.Enqueue(tx.DB, email, mail.Invitation{
		InviterName:   inviter.User.DisplayName,
		WorkspaceName: tx.Workspace.Name,
		ExpiresAt:     invitation.ExpiresAt,
	})
}

func (s *MemberService) selectInvitations(db *gorm.DB) *gorm.DB {
	return db.Joins("Workspace").Joins("Inviter").Where("expires_at > ?", s.clock()).Order("invitations.id")
}

func findInvitation(query *gorm.DB) (*model.Invitation, error) {
	var invitation model.Invitation
	err := query.Take(&invitation).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(api.ErrorCodeNotFound, "the invitation does not exist or has expired")
	}
	if err != nil {
		return nil, err
	}
	return &invitation, nil
}

func deleteInvitation(db *gorm.DB, id uuid.UUID) error {
	return db.Where("id = ?", id).Delete(&model.Invitation{}).Error
}
