package ticket_test

import (
	"encoding/json"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/model"
)

// referenceKeys holds the keys that stand for IDs in ticket_filter.json.
type referenceKeys struct{ Assignee, Category, Site, Asset string }

type filterTicket struct {
	referenceKeys
	Number    int
	Title     string
	Status    api.TicketStatus
	Priority  api.Priority
	CreatedAt time.Time
}

type filterCase struct {
	Name   string
	Filter struct {
		referenceKeys
		Text                 string
		Statuses, Priorities []string
		Unassigned           bool
	}
	CreatedFrom, CreatedBefore string
	ExpectedNumbers            []int
}

type filterTable struct {
	TicketDefaults filterTicket
	Tickets        []json.RawMessage
	Cases          []filterCase
}

func TestTicketFilterFollowsTheSharedTable(t *testing.T) {
	t.Parallel()
	client := apitest.NewWorkspaceClient(t)
	table := readRuleTable[filterTable](t, "ticket_filter.json")
	ids := createReferencedRecords(client)
	insertFilterTickets(t, client, table, ids)

	for _, testCase := range table.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			page := listTickets(t, client.WithTest(t), encodeFilter(testCase, ids))

			assert.ElementsMatch(t, testCase.ExpectedNumbers, getNumbers(page))
		})
	}
}

func createReferencedRecords(client *apitest.Client) map[string]*uuid.UUID {
	siteID := client.CreateSite("HQ")
	return map[string]*uuid.UUID{
		"owner":    &client.User.ID,
		"admin":    &client.AddMember("Network Admin", api.RoleAdmin).User.ID,
		"network":  new(client.CreateCategory("Network", "ticket")),
		"printing": new(client.CreateCategory("Printing", "ticket")),
		"hq":       &siteID,
		"depot":    new(client.CreateSite("Depot")),
		"router":   new(client.CreateAsset(apitest.Body{"name": "Router"}).ID),
	}
}

// insertFilterTickets bypasses the API, which would choose the numbers and the creation times.
func insertFilterTickets(t *testing.T, client *apitest.Client, table filterTable, ids map[string]*uuid.UUID) {
	t.Helper()
	for _, fields := range table.Tickets {
		ticket := table.TicketDefaults
		require.NoError(t, json.Unmarshal(fields, &ticket))
		require.NoError(t, client.Server.DB.Create(&model.Ticket{
			ID: uuid.New(), WorkspaceID: client.WorkspaceID, CreatedBy: client.User.ID, Version: 1,
			Number: ticket.Number, Title: ticket.Title, SearchText: model.FoldText(ticket.Title),
			Status: ticket.Status, Priority: ticket.Priority, CreatedAt: ticket.CreatedAt,
			AssigneeID: ids[ticket.Assignee], CategoryID: ids[ticket.Category], SiteID: ids[ticket.Site], AssetID: ids[ticket.Asset],
		}).Error)
	}
}

func encodeFilter(testCase filterCase, ids map[string]*uuid.UUID) string {
	filter := testCase.Filter
	query := url.Values{
		"text":       {filter.Text},
		"status":     filter.Statuses,
		"priority":   filter.Priorities,
		"unassigned": {strconv.FormatBool(filter.Unassigned)},
	}
	for name, key := range map[string]string{
		"assigneeId": filter.Assignee, "categoryId": filter.Category, "siteId": filter.Site, "assetId": filter.Asset,
	} {
		if key != "" {
			query.Set(name, ids[key].String())
		}
	}
	for name, instant := range map[string]string{"createdFrom": testCase.CreatedFrom, "createdBefore": testCase.CreatedBefore} {
		if instant != "" {
			query.Set(name, instant)
		}
	}
	return query.Encode()
}
