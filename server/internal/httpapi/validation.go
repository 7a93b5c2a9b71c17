package httpapi

import (
	"reflect"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/validation"
)

// The rules that are checked before the contract's validate tags.
const (
	ruleEncoding     = "encoding"
	ruleRequired     = "required"
	ruleType         = "type"
	ruleUnique       = "unique"
	ruleUnknownField = "unknown_field"
)

// validateRequests trims and validates the parameters and the body of every operation.
func validateRequests(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c fiber.Ctx, request any) (any, error) {
		if err := checkQuery(c, listParameterTypes(request)); err != nil {
			return nil, err
		}
		if err := validation.TrimAndValidate(request); err != nil {
			return nil, err
		}
		return next(c, request)
	}
}

// checkQuery rejects what the generated code would misread: it ignores an unknown
// parameter, such as a misspelled dryRun, and parses an empty timestamp as the year 1.
func checkQuery(c fiber.Ctx, parameterTypes map[string]reflect.Type) error {
	for key, value := range c.Request().URI().QueryArgs().All() {
		name := string(key)
		switch parameterType, isKnown := parameterTypes[name]; {
		case !isKnown:
			return apperror.NewFieldError(name, ruleUnknownField)
		case !utf8.Valid(value):
			return apperror.NewFieldError(name, ruleEncoding)
		case len(value) == 0 && parameterType == reflect.TypeFor[*api.Timestamp]():
			return apperror.NewFieldError(name, ruleRequired)
		}
	}
	return nil
}

// listParameterTypes returns the parameters of a generated request object by name. It always
// includes cursor and limit, so that one paging loop also reads the lists that have a single page.
func listParameterTypes(request any) map[string]reflect.Type {
	parameterTypes := map[string]reflect.Type{"cursor": reflect.TypeFor[*api.Cursor](), "limit": reflect.TypeFor[*api.Limit]()}
	if parameters, hasParameters := reflect.TypeOf(request).FieldByName("Params"); hasParameters {
		for field := range parameters.Type.Fields() {
			// A header parameter has no form tag.
			if field.Tag.Get("form") != "" {
				parameterTypes[validation.GetFieldName(field)] = field.Type
			}
		}
	}
	return parameterTypes
}
