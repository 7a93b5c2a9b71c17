package file

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

var maxFileCountByParentType = map[api.FileParentType]int64{
	api.FileParentTypeTicket: 20,
	api.FileParentTypeAsset:  30,
}

// findWritableParent returns the asset or the unclosed ticket of file.
func findWritableParent(tx *changefeed.Transaction, file *model.File) (model.Record, error) {
	if file.ParentType == api.FileParentTypeAsset {
		return database.FindReference[model.Asset](tx.DB, tx.WorkspaceID, file.ParentID, "parentId")
	}
	ticket, err := database.FindReference[model.Ticket](tx.DB, tx.WorkspaceID, file.ParentID, "parentId")
	if err != nil {
		return nil, err
	}
	return ticket, apperror.CheckTicketUnclosed(ticket)
}

// checkFileCount counts unfinished uploads too, so that completing one cannot exceed the limit.
func checkFileCount(tx *changefeed.Transaction, parentType api.FileParentType, parentID uuid.UUID) error {
	var fileCount int64
	if err := filterByParent(tx.DB, parentType, parentID).Count(&fileCount).Error; err != nil {
		return err
	}
	if limit := maxFileCountByParentType[parentType]; fileCount >= limit {
		return apperror.New(api.ErrorCodeFileLimitReached, "%s %s has the maximum of %d files", parentType, parentID, limit)
	}
	return nil
}

// markParentChanged follows a change of parent's ready files. The version stays.
func markParentChanged(tx *changefeed.Transaction, parent model.Record) error {
	columns := map[string]any{"updated_at": tx.Now}
	if ticket, ok := parent.(*model.Ticket); ok {
		columns["first_image_id"] = filterByParent(tx.DB, api.FileParentTypeTicket, ticket.ID).
			Where("state = ? AND kind = ?", api.FileStateReady, api.FileKindImage).
			Select("id").Order("uploaded_at, id").Limit(1)
	}
	tx.MarkChanged(parent)
	return tx.DB.Model(parent).Updates(columns).Error
}

func filterByParent(db *gorm.DB, parentType api.FileParentType, parentID uuid.UUID) *gorm.DB {
	return db.Model(&model.File{}).Where("parent_id = ? AND parent_type = ?", parentID, parentType)
}
