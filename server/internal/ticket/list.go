package ticket

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/database"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

// Page is one page of a ticket list. Its tickets have no description, resolution or child lists.
type Page struct {
	Tickets    []model.Ticket
	NextCursor *string
	// TotalCount is the number of matches on all pages. It is set on request.
	TotalCount *int
}

// ListTickets returns the tickets that match every filter of params, newest update first.
func (s *Service) ListTickets(ctx context.Context, workspaceID uuid.UUID, params api.ListTicketsParams) (*Page, error) {
	pageRequest, err := database.ParsePageRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	var tickets []model.Ticket
	err = pageRequest.LimitQuery(filterTickets(db, workspaceID, params)).Omit("description", "resolution", "search_text").Find(&tickets).Error
	if err != nil {
		return nil, err
	}
	page := &Page{}
	page.Tickets, page.NextCursor = database.TrimPage(pageRequest, tickets, func(ticket model.Ticket) database.PageKey {
		return database.PageKey{UpdatedAt: ticket.UpdatedAt, ID: ticket.ID}
	})
	if !optional.GetOrDefault(params.IncludeTotal, false) {
		return page, nil
	}

	totalCount := int64(len(page.Tickets))
	if params.Cursor != nil || page.NextCursor != nil {
		err = filterTickets(db, workspaceID, params).Count(&totalCount).Error
	}
	page.TotalCount = new(int(totalCount))
	return page, err
}

func filterTickets(db *gorm.DB, workspaceID uuid.UUID, params api.ListTicketsParams) *gorm.DB {
	// For a filtered count, MySQL would prefer the smaller index and then read every row.
	query := db.Table("tickets IGNORE INDEX (tickets_number)").Where("workspace_id = ?", workspaceID)
	query = database.FilterIfSet(query, "status IN ?", params.Status)
	query = database.FilterIfSet(query, "priority IN ?", params.Priority)
	query = database.FilterIfSet(query, "assignee_id = ?", params.AssigneeID)
	query = database.FilterIfSet(query, "category_id = ?", params.CategoryID)
	query = database.FilterIfSet(query, "site_id = ?", params.SiteID)
	query = database.FilterIfSet(query, "asset_id = ?", params.AssetID)
	query = database.FilterIfSet(query, "created_at >= ?", optional.Map(params.CreatedFrom, database.ClampTime))
	query = database.FilterIfSet(query, "created_at < ?", optional.Map(params.CreatedBefore, database.ClampTime))
	if optional.GetOrDefault(params.Unassigned, false) {
		query = query.Where("assignee_id IS NULL")
	}
	return filterByText(query, model.FoldText(optional.GetOrDefault(params.Text, "")))
}

// filterByText matches a substring of the title or of the number. Unlike LIKE, INSTR has no wildcards.
func filterByText(query *gorm.DB, foldedText string) *gorm.DB {
	numberText := strings.TrimPrefix(foldedText, "#")
	switch {
	case numberText == "":
		return query
	case strings.Trim(numberText, "0123456789") == "":
		// Here foldedText cannot contain a wildcard, and MySQL matches a number faster with LIKE.
		return query.Where("search_text LIKE ? OR number LIKE ?", []byte("%"+foldedText+"%"), []byte("%"+numberText+"%"))
	default:
		return query.Where("INSTR(search_text, ?) > 0", []byte(foldedText))
	}
}
