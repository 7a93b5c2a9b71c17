// Package ticketcsv exports the tickets of a workspace as a CSV file.
package ticketcsv

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"deskrover/server/api"
	"deskrover/server/internal/csvtable"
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
  categories.name, sites.name, COALESCE(assets.name, tickets.deleted_asset_label), assets.inventory_no,
  assignees.display_name, creators.display_name,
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
		cells, err := scanCells(rows)
		if err != nil {
			return nil, err
		}
		if err := writer.WriteRow(cells); err != nil {
			return nil, err
		}
	}
	if err := rows.Err(); err != nil {
		return nil, err
	}
	return writer.Bytes()
}

// scanCells reads a row of ticketQuery. GORM's ScanRows would map the columns again for every row.
func scanCells(rows *sql.Rows) ([]string, error) {
	var (
		number, title, costTotal, description   string
		status                                  api.TicketStatus
		priority                                api.Priority
		category, site, asset, inventoryNo      sql.NullString
		assignee, creator, currency, resolution sql.NullString
		createdAt, updatedAt, closedAt          sql.NullTime
	)
	err := rows.Scan(
		&number, &title, &status, &priority,
		&category, &site, &asset, &inventoryNo, &assignee, &creator,
		&createdAt, &updatedAt, &closedAt,
		&costTotal, &currency, &description, &resolution,
	)
	return []string{
		number, title, statusLabels[status], priorityLabels[priority],
		category.String, site.String, asset.String, inventoryNo.String, assignee.String, creator.String,
		formatTime(createdAt), formatTime(updatedAt), formatTime(closedAt),
		costTotal, currency.String, description, resolution.String,
	}, err
}

// formatTime omits the "T" and the zone of RFC 3339, with which a spreadsheet would read the cell as text.
func formatTime(instant sql.NullTime) string {
	if !instant.Valid {
		return ""
	}
	return instant.Time.Format(time.DateTime)
}
