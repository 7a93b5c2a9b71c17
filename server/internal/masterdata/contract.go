package masterdata

import (
	"context"

	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

var contractForeignKeys = []foreignKey{{"assets", "contract_id"}}

// ContractWithAssetCount is an item of ListContracts.
type ContractWithAssetCount struct {
	model.Contract
	AssetCount int
}

// ListContracts returns the workspace's contracts, ordered by title.
func (s *Service) ListContracts(ctx context.Context, workspaceID uuid.UUID) ([]ContractWithAssetCount, error) {
	var contracts []ContractWithAssetCount
	err := s.queryWorkspace(ctx, workspaceID).Table("contracts").
		Select("contracts.*, (SELECT COUNT(*) FROM assets WHERE assets.contract_id = contracts.id) AS asset_count").
		Order("title, id").Find(&contracts).Error
	return contracts, err
}

// CreateContract creates a contract, by default in the workspace's currency.
func (s *Service) CreateContract(ctx context.Context, actor changefeed.Actor, request api.ContractCreate) (*model.Contract, error) {
	return s.contracts.Create(ctx, actor, func(tx *changefeed.Transaction) (*model.Contract, error) {
		contract := &model.Contract{
			ID:          model.ResolveID(request.ID),
			WorkspaceID: tx.WorkspaceID,
			Title:       request.Title,
			Vendor:      request.Vendor,
			ContractNo:  request.ContractNo,
			StartDate:   model.Date(request.StartDate),
			EndDate:     model.ToDate(request.EndDate),
			MonthlyCost: model.ToPrice(request.MonthlyCost),
			Currency:    optional.GetOrDefault(request.Currency, tx.Workspace.Currency),
		}
		return contract, validateContract(contract)
	})
}

// UpdateContract edits a contract.
func (s *Service) UpdateContract(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.ContractPatch) (*model.Contract, error) {
	return s.contracts.Update(ctx, actor, id, patch.Version, func(_ *changefeed.Transaction, contract *model.Contract) error {
		optional.PatchValue(&contract.Title, patch.Title)
		optional.PatchValue(&contract.Vendor, patch.Vendor)
		optional.PatchValue(&contract.ContractNo, patch.ContractNo)
		optional.PatchValue(&contract.StartDate, (*model.Date)(patch.StartDate))
		model.PatchDate(&contract.EndDate, patch.EndDate)
		model.PatchPrice(&contract.MonthlyCost, patch.MonthlyCost)
		optional.PatchValue(&contract.Currency, patch.Currency)
		return validateContract(contract)
	})
}

// DeleteContract deletes a contract that covers no asset.
func (s *Service) DeleteContract(ctx context.Context, actor changefeed.Actor, id uuid.UUID) error {
	return s.contracts.Delete(ctx, actor, id, func(tx *changefeed.Transaction, contract *model.Contract) error {
		return checkUnused(tx, contract.ID, contractForeignKeys)
	})
}

func validateContract(contract *model.Contract) error {
	return CheckDateRange(&contract.StartDate, contract.EndDate, "endDate")
}
