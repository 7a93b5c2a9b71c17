package ticket_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// readRuleTable decodes a table of cases that the app's tests read too.
func readRuleTable[T any](t *testing.T, fileName string) T {
	t.Helper()
	data, err := os.ReadFile("../../testdata/rules/" + fileName)
	require.NoError(t, err)
	var table T
	require.NoError(t, json.Unmarshal(data, &table))
	return table
}

func getTicketPath(ticket api.Ticket) string {
	return "/tickets/" + ticket.ID.String()
}

func patchTicket(t *testing.T, client *apitest.Client, ticket api.Ticket, fields apitest.Body) api.Ticket {
	t.Helper()
	fields["version"] = ticket.Version
	return apitest.DecodeResponse[api.Ticket](t, client.Patch(getTicketPath(ticket), fields), http.StatusOK)
}

func postTransition(t *testing.T, client *apitest.Client, ticket api.Ticket, action string) api.Ticket {
	t.Helper()
	response := client.Post(getTicketPath(ticket)+"/"+action, apitest.Body{"version": ticket.Version})
	return apitest.DecodeResponse[api.Ticket](t, response, http.StatusOK)
}

// formatEvents returns each event as "v2 field_changed title: old > new".
func formatEvents(ticket api.Ticket) []string {
	var lines []string
	for _, event := range ticket.Events {
		line := strings.TrimSpace(fmt.Sprintf("v%d %s %s", event.TicketVersion, event.Type, event.Field.GetOrEmpty()))
		if !event.OldValue.IsNull() || !event.NewValue.IsNull() {
			line += fmt.Sprintf(": %s > %s", event.OldValue.GetOrEmpty(), event.NewValue.GetOrEmpty())
		}
		lines = append(lines, strings.Join(strings.Fields(line), " "))
	}
	return lines
}
