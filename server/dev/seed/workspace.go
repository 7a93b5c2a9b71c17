package seed

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// recordKind is the namespace in which a record's name is unique.
type recordKind string

const (
	kindSite           recordKind = "site"
	kindContract       recordKind = "contract"
	kindTicketCategory recordKind = "ticket category"
	kindAssetType      recordKind = "asset type"
	kindAsset          recordKind = "asset"
)

type workspaceSeeder struct {
	*seeder
	data        workspaceData
	workspaceID uuid.UUID
	currency    string
}

func (s *seeder) seedWorkspace(ctx context.Context, directory string) error {
	data, err := readWorkspace(directory)
	if err != nil {
		return err
	}
	w := &workspaceSeeder{seeder: s, data: data}
	steps := []func(context.Context) error{
		w.createWorkspace, w.addAdministrators, w.createSites, w.createContracts, w.createCategories,
		w.createTemplates, w.createQueries, w.createAssets, w.createTickets,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (w *workspaceSeeder) createWorkspace(ctx context.Context) error {
	if err := w.createMissingUsers(append([]string{w.data.Owner}, w.data.Administrators...)); err != nil {
		return err
	}
	w.currentAge = w.data.Age
	owner := changefeed.Actor{UserID: w.userIDsByName[w.data.Owner]}
	workspace, err := w.Workspaces.CreateWorkspace(ctx, owner, api.WorkspaceCreate{Name: w.data.Name})
	if err != nil {
		return err
	}
	w.workspaceID, w.currency = workspace.ID, workspace.Currency
	return w.DB.Model(&model.Workspace{ID: workspace.ID}).Update("next_ticket_no", w.data.FirstTicketNo).Error
}

func (w *workspaceSeeder) addAdministrators(ctx context.Context) error {
	return changefeed.RunWriteWithoutResult(ctx, w.writer, w.getOwner(), func(tx *changefeed.Transaction) error {
		for _, name := range w.data.Administrators {
			member := &model.Member{WorkspaceID: w.workspaceID, UserID: w.userIDsByName[name], Role: api.RoleAdmin, JoinedAt: tx.Now}
			if err := tx.DB.Create(member).Error; err != nil {
				return err
			}
			tx.MarkChanged(member)
		}
		return nil
	})
}

func (w *workspaceSeeder) getActor(displayName string) changefeed.Actor {
	return changefeed.Actor{WorkspaceID: w.workspaceID, UserID: w.userIDsByName[displayName]}
}

func (w *workspaceSeeder) getOwner() changefeed.Actor {
	return w.getActor(w.data.Owner)
}

// deriveID makes a record's ID from its name. A misspelled reference thus fails in the service as unknown_reference.
func (w *workspaceSeeder) deriveID(kind recordKind, name string) uuid.UUID {
	return uuid.NewSHA1(w.workspaceID, []byte(string(kind)+"/"+name))
}

// deriveReference returns an absent field for an empty name.
func (w *workspaceSeeder) deriveReference(kind recordKind, name string) nullable.Nullable[uuid.UUID] {
	if name == "" {
		return nil
	}
	return nullable.NewNullableWithValue(w.deriveID(kind, name))
}
