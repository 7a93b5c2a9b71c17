package assetcsv

import (
	"slices"

	"gorm.io/gorm/clause"

	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/versioned"
)

// saveBatchSize keeps a statement below MariaDB's max_allowed_packet of 16 MB, also with the longest notes.
const saveBatchSize = 500

func savePlan(tx *changefeed.Transaction, plan *importPlan) error {
	if err := saveRecords(tx, plan.newSites); err != nil {
		return err
	}
	if err := saveRecords(tx, plan.newTypes); err != nil {
		return err
	}
	return saveRecords(tx, slices.Concat(plan.createdAssets, plan.updatedAssets))
}

// saveRecords upserts whole rows. That overwrites no other write,
// because the records were read under the workspace lock that tx holds.
func saveRecords[T any, P versioned.Pointer[T]](tx *changefeed.Transaction, records []P) error {
	for _, record := range records {
		record.AdvanceVersion(tx.UserID)
		tx.MarkChanged(record)
	}
	return tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(records, saveBatchSize).Error
}
