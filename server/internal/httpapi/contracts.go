package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"deskrover/server/api"
	"deskrover/server/internal/masterdata"
)

func (h *handler) ListContracts(ctx context.Context, _ api.ListContractsRequestObject) (api.ListContractsResponseObject, error) {
	contracts, err := h.MasterData.ListContracts(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ListContracts200JSONResponse{
		Items:      convertList(contracts, convertContractWithAssetCount),
		NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) CreateContract(ctx context.Context, request api.CreateContractRequestObject) (api.CreateContractResponseObject, error) {
	contract, err := h.MasterData.CreateContract(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if contract == nil {
		return api.CreateContract204Response{}, nil
	}
	return api.CreateContract201JSONResponse(convertContract(contract)), nil
}

func (h *handler) UpdateContract(ctx context.Context, request api.UpdateContractRequestObject) (api.UpdateContractResponseObject, error) {
	contract, err := h.MasterData.UpdateContract(ctx, getActor(ctx), request.ContractID, *request.Body)
	if err != nil {
		return nil, err
	}
	if contract == nil {
		return api.UpdateContract204Response{}, nil
	}
	return api.UpdateContract200JSONResponse(convertContract(contract)), nil
}

func (h *handler) DeleteContract(ctx context.Context, request api.DeleteContractRequestObject) (api.DeleteContractResponseObject, error) {
	return api.DeleteContract204Response{}, h.MasterData.DeleteContract(ctx, getActor(ctx), request.ContractID)
}

func convertContractWithAssetCount(item *masterdata.ContractWithAssetCount) api.ContractWithAssetCount {
	contract := convertContract(&item.Contract)
	return api.ContractWithAssetCount{
		ID:          contract.ID,
		WorkspaceID: contract.WorkspaceID,
		Title:       contract.Title,
		Vendor:      contract.Vendor,
		ContractNo:  contract.ContractNo,
		StartDate:   contract.StartDate,
		EndDate:     contract.EndDate,
		MonthlyCost: contract.MonthlyCost,
		Currency:    contract.Currency,
		UpdatedBy:   contract.UpdatedBy,
		Version:     contract.Version,
		AssetCount:  item.AssetCount,
	}
}
