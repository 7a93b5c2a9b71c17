package assetcsv

import (
	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"deskrover/server/internal/model"
)

// nameIndex finds sites, contracts or types by the text with which a file refers to them.
type nameIndex struct {
	namesByID map[uuid.UUID]string
	idsByName map[string][]uuid.UUID
	idsByCode map[string][]uuid.UUID
}

func newNameIndex() *nameIndex {
	return &nameIndex{namesByID: map[uuid.UUID]string{}, idsByName: map[string][]uuid.UUID{}, idsByCode: map[string][]uuid.UUID{}}
}

func toNameKey(name string) string {
	return model.FoldText(collapseSpaces(norm.NFKC.String(name)))
}

// addRecord takes a site's code or a contract's number as code, and "" for a type.
func (i *nameIndex) addRecord(id uuid.UUID, name, code string) {
	i.namesByID[id] = name
	nameKey, codeKey := toNameKey(name), toNameKey(code)
	i.idsByName[nameKey] = append(i.idsByName[nameKey], id)
	i.idsByCode[codeKey] = append(i.idsByCode[codeKey], id)
}

// findID matches a non-empty cell by name, and otherwise by code. It returns uuid.Nil without a match.
func (i *nameIndex) findID(cell string) (uuid.UUID, *cellError) {
	key := toNameKey(cell)
	ids, hasName := i.idsByName[key]
	if !hasName {
		ids = i.idsByCode[key]
	}
	switch len(ids) {
	case 0:
		return uuid.Nil, nil
	case 1:
		return ids[0], nil
	default:
		return uuid.Nil, newAmbiguousReferenceError(len(ids))
	}
}

func (i *nameIndex) hasCode(code string) bool {
	return len(i.idsByCode[toNameKey(code)]) > 0
}
