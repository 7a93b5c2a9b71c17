package httpapi

import (
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"deskrover/server/api"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

func convertList[Model, Response any](models []Model, convert func(*Model) Response) []Response {
	responses := make([]Response, len(models))
	for index := range models {
		responses[index] = convert(&models[index])
	}
	return responses
}

// convertRecord converts the current record of a stale_version error.
func convertRecord(record model.Record) any {
	switch record := record.(type) {
	case *model.Ticket:
		return convertTicket(record)
	case *model.Asset:
		return convertAsset(record)
	case *model.Site:
		return convertSite(record)
	case *model.Contract:
		return convertContract(record)
	case *model.Category:
		return convertCategory(record)
	case *model.Template:
		return convertTemplate(record)
	case *model.SavedQuery:
		return convertSavedQuery(record)
	default:
		return nil
	}
}

func convertDate(date *model.Date) nullable.Nullable[string] {
	return optional.ToNullable((*string)(date))
}

func convertPrice(price *decimal.Decimal) nullable.Nullable[string] {
	return optional.ToNullable(optional.Map(price, model.FormatMoney))
}

func convertMember(member *model.Member) api.Member {
	return api.Member{
		UserID:      member.UserID,
		WorkspaceID: member.WorkspaceID,
		Email:       member.User.Email,
		DisplayName: member.User.DisplayName,
		Role:        member.Role,
		JoinedAt:    member.JoinedAt,
		RemovedAt:   optional.ToNullable(member.RemovedAt),
	}
}

func convertFile(file *model.File) api.FileRecord {
	return api.FileRecord{
		ID:         file.ID,
		ParentType: file.ParentType,
		ParentID:   file.ParentID,
		Kind:       file.Kind,
		FileName:   file.FileName,
		MimeType:   file.MimeType,
		SizeBytes:  file.SizeBytes,
		Sha256:     file.SHA256,
		ChunkCount: file.ChunkCount,
		UploadedBy: file.UploadedBy,
		UploadedAt: file.UploadedAt,
		State:      file.State,
	}
}
