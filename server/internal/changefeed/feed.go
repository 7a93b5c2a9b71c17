package changefeed

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
)

const maxPageRecordCount = 500

// Page holds the current state of the records that changed after a cursor.
type Page struct {
	Workspace  model.Workspace
	Tickets    []model.Ticket
	Assets     []model.Asset
	Sites      []model.Site
	Contracts  []model.Contract
	Categories []model.Category
	Templates  []model.Template
	Queries    []model.SavedQuery
	Members    []model.Member
	Deletions  []model.RecordKey
	// Revision is the revision that NextCursor has reached.
	Revision   int64
	NextCursor string
	HasMore    bool
}

// Feed reads changes.
type Feed struct {
	db    *gorm.DB
	clock Clock
}

// NewFeed returns a Feed that dates a first pull by clock.
func NewFeed(db *gorm.DB, clock Clock) *Feed {
	return &Feed{db: db, clock: clock}
}

// ListChanges returns the page after cursorText from one snapshot. An empty cursorText starts a first pull.
func (f *Feed) ListChanges(ctx context.Context, actor Actor, cursorText string) (*Page, error) {
	return database.ReadSnapshot(ctx, f.db, func(snapshot *gorm.DB) (*Page, error) {
		page := &Page{}
		if err := snapshot.Where("id = ?", actor.WorkspaceID).Take(&page.Workspace).Error; err != nil {
			return nil, err
		}
		position, err := resolveCursor(cursorText, page.Workspace, f.clock())
		if err != nil {
			return nil, err
		}
		changes, err := findChanges(snapshot, actor, position)
		if err != nil {
			return nil, err
		}

		page.Revision = page.Workspace.Revision
		if page.HasMore = len(changes) > maxPageRecordCount; page.HasMore {
			changes = changes[:maxPageRecordCount]
			page.Revision = changes[len(changes)-1].Revision
		}
		position.Revision = page.Revision
		if page.NextCursor, err = position.encodeText(); err != nil {
			return nil, err
		}
		return page, page.loadRecords(snapshot, changes)
	})
}

// RenewEpochs expires every cursor, so that each phone reloads its cache. After
// a restore, revisions repeat, and an old cursor would silently skip changes.
func RenewEpochs(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("UPDATE workspaces SET feed_epoch = UUID()").Error
}

func findChanges(snapshot *gorm.DB, actor Actor, position cursor) ([]model.Change, error) {
	var changes []model.Change
	err := snapshot.
		Where("workspace_id = ? AND revision > ?", actor.WorkspaceID, position.Revision).
		Where("revision > ? OR closed_at IS NULL OR closed_at >= ?", position.FirstPullRevision, position.getClosedCutoff()).
		Where("owner_id IS NULL OR owner_id = ?", actor.UserID).
		Order("revision").Limit(maxPageRecordCount + 1).
		Find(&changes).Error
	return changes, err
}

func (p *Page) loadRecords(snapshot *gorm.DB, changes []model.Change) error {
	ids := map[api.Resource][]uuid.UUID{}
	for _, change := range changes {
		if change.Deleted {
			p.Deletions = append(p.Deletions, model.RecordKey{Resource: change.Resource, ID: change.RecordID})
		} else {
			ids[change.Resource] = append(ids[change.Resource], change.RecordID)
		}
	}
	members := snapshot.Joins("User").Where("workspace_id = ?", p.Workspace.ID)
	return errors.Join(
		findByIDs(model.PreloadTicketChildren(snapshot), "id", ids[api.ResourceTickets], &p.Tickets),
		findByIDs(model.PreloadFiles(snapshot), "id", ids[api.ResourceAssets], &p.Assets),
		findByIDs(snapshot, "id", ids[api.ResourceSites], &p.Sites),
		findByIDs(snapshot, "id", ids[api.ResourceContracts], &p.Contracts),
		findByIDs(snapshot, "id", ids[api.ResourceCategories], &p.Categories),
		findByIDs(snapshot, "id", ids[api.ResourceTemplates], &p.Templates),
		findByIDs(snapshot, "id", ids[api.ResourceQueries], &p.Queries),
		findByIDs(members, "user_id", ids[api.ResourceMembers], &p.Members),
	)
}

func findByIDs[T any](query *gorm.DB, idColumn string, ids []uuid.UUID, records *[]T) error {
	if len(ids) == 0 {
		return nil
	}
	return query.Where(idColumn+" IN ?", ids).Find(records).Error
}
