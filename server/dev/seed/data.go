package seed

import (
	"embed"
	"fmt"
	"io/fs"
	"path"
	"strconv"
	"strings"
	"time"

	"go.yaml.in/yaml/v3"

	"deskrover/server/api"
)

// Each directory below workspacesDirectory is one workspace. Its records refer to each other by name.
const (
	workspacesDirectory = "data/workspaces"
	filesDirectory      = "data/files"
)

//go:embed data
var dataFiles embed.FS

// age is the time before the start of the seed, written as "3d4h30m".
type age time.Duration

// UnmarshalText implements encoding.TextUnmarshaler.
func (a *age) UnmarshalText(text []byte) error {
	dayText, durationText, hasDays := strings.Cut(string(text), "d")
	if !hasDays {
		dayText, durationText = "0", dayText
	}
	dayCount, dayErr := strconv.Atoi(dayText)
	duration, durationErr := time.ParseDuration("0s" + durationText)
	if dayErr != nil || durationErr != nil {
		return fmt.Errorf("age %q does not have the form 3d4h30m", text)
	}
	*a = age(time.Duration(dayCount)*24*time.Hour + duration)
	return nil
}

type workspaceData struct {
	Name             string
	Age              age
	FirstTicketNo    int `yaml:"firstTicketNo"`
	Owner            string
	Administrators   []string
	Sites            []siteData
	TicketCategories []string `yaml:"ticketCategories"`
	AssetTypes       []string `yaml:"assetTypes"`
	Contracts        []contractData
	Templates        []templateData
	Queries          []queryData
	Assets           []assetData
	Tickets          []ticketData
}

type siteData struct {
	Name, Code, City string
}

type contractData struct {
	Title, Vendor string
	ContractNo    string  `yaml:"contractNo"`
	StartDay      int     `yaml:"startDay"`
	EndDay        *int    `yaml:"endDay"`
	MonthlyCost   *string `yaml:"monthlyCost"`
}

type templateData struct {
	Name, Title, Description, Category string
	Priority                           api.Priority
}

type queryData struct {
	Name, Owner, Site, Category string
	Text                        *string
	Statuses                    *[]api.TicketStatus
	Priorities                  *[]api.Priority
	Unassigned                  bool
	FromDay                     *int `yaml:"fromDay"`
	ToDay                       *int `yaml:"toDay"`
}

type assetData struct {
	InventoryNo                                             string `yaml:"inventoryNo"`
	Name, Type, Manufacturer, Model, Serial, Site, Contract string
	Status                                                  api.AssetStatus
	PurchaseDay                                             int    `yaml:"purchaseDay"`
	PurchasePrice                                           string `yaml:"purchasePrice"`
	Notes                                                   *string
	Documents                                               []string
	Age                                                     age
}

type ticketData struct {
	Title, Description, Site, Category, Asset, Author, Assignee string
	Priority                                                    api.Priority
	Age                                                         age
	Steps                                                       []stepData
}

// stepData is one write on a ticket: it has an age, an actor and one of the other fields.
type stepData struct {
	Age                                  age
	Actor, Assignee, Comment, Resolution string
	Images, Attachments                  []string
	Cost                                 *costData
}

type costData struct {
	Description, Quantity string
	UnitPrice             string `yaml:"unitPrice"`
}

// readWorkspace merges the files of directory. Assets and tickets may be spread over several.
func readWorkspace(directory string) (workspaceData, error) {
	var workspace workspaceData
	filePaths, err := fs.Glob(dataFiles, path.Join(directory, "*.yaml"))
	if err != nil {
		return workspace, err
	}
	for _, filePath := range filePaths {
		assets, tickets := workspace.Assets, workspace.Tickets
		workspace.Assets, workspace.Tickets = nil, nil
		if err := decodeFile(filePath, &workspace); err != nil {
			return workspace, fmt.Errorf("decode %s: %w", filePath, err)
		}
		workspace.Assets, workspace.Tickets = append(assets, workspace.Assets...), append(tickets, workspace.Tickets...)
	}
	return workspace, nil
}

func decodeFile(filePath string, workspace *workspaceData) error {
	file, err := dataFiles.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	decoder := yaml.NewDecoder(file)
	decoder.KnownFields(true)
	return decoder.Decode(workspace)
}
