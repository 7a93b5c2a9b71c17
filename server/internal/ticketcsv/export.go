// Package ticketcsv exports the tickets of a workspace as a CSV file.
package ticketcsv

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/csvtable"
	"deskrover/server/internal/model"
)

var header = []string{
	"Number", "Title", "Status", "Priority", "Category", "Site", "Asset", "Inventory number", "Assignee", "Created by",
	"Created (UTC)", "Updated (UTC)", "Closed (UTC)", "Cost total", "Currency", "Description", "Resolution",
}

var statusLabels = map[api.TicketStatus]string{
	api.TicketStatusOpen:       "Open",
	api.TicketStatusInProgress: "In progress",
	api.TicketStatusClosed:     "Closed",
}

var priorityLabels = map[api.Priority]string{
	api.PriorityLow:      "Low",
	api.PriorityNormal:   "Normal",
	api.PriorityHigh:     "High",
	api.PriorityCritical: "Critical",
}

const ticketQuery = `
SELECT tickets.number, tickets.title, tickets.status, tickets.priority,
  categories.name AS category_name, sites.name AS site_name,
  COALESCE(assets.name, tickets.deleted_asset_label) AS asset_name, assets.inventory_no,
  assignees.display_name AS assignee_name, creators.display_name AS creator_name,
  tickets.created_at, tickets.updated_at, tickets.closed_at,
  tickets.cost_total, tickets.currency, tickets.description, tickets.resolution
FROM tickets
LEFT JOIN categories ON categories.id = tickets.category_id
LEFT JOIN sites ON sites.id = tickets.site_id
LEFT JOIN assets ON assets.id = tickets.asset_id
LEFT JOIN users AS assignees ON assignees.id = tickets.assignee_id
LEFT JOIN users AS creators ON creators.id = tickets.created_by
WHERE tickets.workspace_id = ?
ORDER BY tickets.number`

// ticketRow is a row of ticketQuery. GORM scans NULL as the zero value.
type ticketRow struct {
	Number                                         int
	Title, Description, Resolution                 string
	Status                                         api.TicketStatus
	Priority                                       api.Priority
	CategoryName, SiteName, AssetName, InventoryNo string
	AssigneeName, CreatorName                      string
	CreatedAt, UpdatedAt, ClosedAt                 time.Time
	CostTotal                                      decimal.Decimal
	Currency                                       string
}

// ExportTickets returns all tickets with their cost totals, ordered by number.
func ExportTickets(ctx context.Context, db *gorm.DB, workspaceID uuid.UUID) ([]byte, error) {
	rows, err := db.WithContext(ctx).Raw(ticketQuery, workspaceID).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	writer := csvtable.NewWriter()
	if err := writer.WriteRow(header); err != nil {
		return nil, err
	}
	for rows.Next() {
		var ticket ticketRow
		if err := db.ScanRows(rows, &ticket); err != nil {
			return nil, err
		}
		if err := writer.WriteRow(formatRow(&ticket)); err != nil {
			return nil, err
		}
	}
	if err := rows.Err(); err != nil {
		return nil, err
	}
	return writer.Bytes()
}

func formatRow(ticket *ticketRow) []string {
	return []string{
		strconv.Itoa(ticket.Number), ticket.Title, statusLabels[ticket.Status], priorityLabels[ticket.Priority],
		ticket.CategoryName, ticket.SiteName, ticket.AssetName, ticket.InventoryNo, ticket.AssigneeName, ticket.CreatorName,
		formatTime(ticket.CreatedAt), formatTime(ticket.UpdatedAt), formatTime(ticket.ClosedAt),
		model.FormatMoney(ticket.CostTotal), ticket.Currency, ticket.Description, ticket.Resolution,
	}
}

// formatTime omits the "T" and the zone of RFC 3339, with which a spreadsheet would read the cell as text.
func formatTime(instant time.Time) string {
	if instant.IsZero() {
		return ""
	}
	return instant.UTC().Format(time.DateTime)
}
