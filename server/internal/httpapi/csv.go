package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"slices"

	"github.com/go-json-experiment/json"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/assetcsv"
	"deskrover/server/internal/optional"
	"deskrover/server/internal/ticketcsv"
)

func (h *handler) ImportAssets(ctx context.Context, request api.ImportAssetsRequestObject) (api.ImportAssetsResponseObject, error) {
	importRequest, err := parseImportForm(request.Body)
	if err != nil {
		return nil, err
	}
	importRequest.IsDryRun = optional.GetOrDefault(request.Params.DryRun, false)
	result, err := h.AssetCSV.ImportAssets(ctx, getActor(ctx), importRequest)
	if err != nil {
		return nil, err
	}
	return api.ImportAssets200JSONResponse(result), nil
}

func (h *handler) ExportAssets(ctx context.Context, _ api.ExportAssetsRequestObject) (api.ExportAssetsResponseObject, error) {
	content, err := h.AssetCSV.ExportAssets(ctx, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ExportAssets200TextCsvResponse{CsvFileTextCsvResponse: newCSVResponse("assets.csv", content)}, nil
}

func (h *handler) ExportTickets(ctx context.Context, _ api.ExportTicketsRequestObject) (api.ExportTicketsResponseObject, error) {
	content, err := ticketcsv.ExportTickets(ctx, h.DB, getActor(ctx).WorkspaceID)
	if err != nil {
		return nil, err
	}
	return api.ExportTickets200TextCsvResponse{CsvFileTextCsvResponse: newCSVResponse("tickets.csv", content)}, nil
}

func newCSVResponse(fileName string, content []byte) api.CsvFileTextCsvResponse {
	return api.CsvFileTextCsvResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.CsvFileResponseHeaders{ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": fileName})},
	}
}

func parseImportForm(form *multipart.Reader) (assetcsv.ImportRequest, error) {
	var request assetcsv.ImportRequest
	parts, err := readFormParts(form, "file", "options")
	if err != nil {
		return request, err
	}
	var hasFile bool
	if request.Content, hasFile = parts["file"]; !hasFile {
		return request, apperror.NewFieldError("file", ruleRequired)
	}
	if options, hasOptions := parts["options"]; hasOptions {
		// An ignored, misspelled option would import other values than the caller intended.
		if err := json.Unmarshal(options, &request.Options, json.RejectUnknownMembers(true)); err != nil {
			return request, apperror.New(api.ErrorCodeBadRequest, "options is not a valid ImportOptions object: %v", err)
		}
	}
	return request, nil
}

// readFormParts returns the content of each part by its name. It rejects a name that is repeated or not in knownNames.
func readFormParts(form *multipart.Reader, knownNames ...string) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err != nil {
			return nil, newMultipartError(err)
		}
		name := part.FormName()
		if !slices.Contains(knownNames, name) {
			return nil, apperror.NewFieldError(name, ruleUnknownField)
		}
		if _, isRepeated := parts[name]; isRepeated {
			return nil, apperror.NewFieldError(name, ruleUnique)
		}
		if parts[name], err = io.ReadAll(part); err != nil {
			return nil, newMultipartError(err)
		}
	}
}

func newMultipartError(cause error) error {
	return apperror.New(api.ErrorCodeBadRequest, "the body is not valid multipart/form-data: %v", cause)
}
