package httpapi

import (
	"bytes"
	"errors"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/gofiber/fiber/v3"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/validation"
)

// allowUnpairedSurrogates turns the escape of half an emoji into U+FFFD, so that it does not reject a whole comment.
var allowUnpairedSurrogates = jsontext.AllowInvalidUTF8(true)

var byteOrderMark = []byte("\uFEFF")

// jsonBinder decodes a request body, and rejects any part of it that decoding would drop or alter.
type jsonBinder struct{}

// bindErrorKey is the key in c.Locals of the error that jsonBinder returned.
type bindErrorKey struct{}

func (jsonBinder) Name() string { return "json" }

func (jsonBinder) MIMETypes() []string { return []string{fiber.MIMEApplicationJSON} }

func (jsonBinder) Parse(c fiber.Ctx, target any) error {
	body := bytes.TrimPrefix(c.Request().Body(), byteOrderMark)
	err := decodeBody(body, target)
	if err == nil && c.Method() == fiber.MethodPatch {
		err = clearNullFields(body, target)
	}
	c.Locals(bindErrorKey{}, err)
	return err
}

func encodeJSON(value any) ([]byte, error) {
	return json.Marshal(value, jsontext.AllowInvalidUTF8(true))
}

func decodeBody(body []byte, target any) error {
	err := json.Unmarshal(body, target, allowUnpairedSurrogates, json.RejectUnknownMembers(true))
	if semanticError, ok := errors.AsType[*json.SemanticError](err); ok {
		return convertSemanticError(semanticError)
	}
	if err != nil {
		return apperror.New(api.ErrorCodeBadRequest, "the body is not valid JSON: %v", err)
	}
	if !utf8.Valid(body) {
		return newEncodingError(body)
	}
	return nil
}

func convertSemanticError(semanticError *json.SemanticError) error {
	// The pointer to an element of a list is "/statuses/1".
	field, _, _ := strings.Cut(strings.TrimPrefix(string(semanticError.JSONPointer), "/"), "/")
	switch {
	case semanticError.JSONPointer == "":
		return apperror.New(api.ErrorCodeBadRequest, "the body is not a JSON object")
	case errors.Is(semanticError, json.ErrUnknownName):
		return apperror.NewFieldError(field, ruleUnknownField)
	default:
		return apperror.NewFieldError(field, ruleType).WithMessage("%s: expected %s", field, describeType(semanticError.GoType))
	}
}

func describeType(goType reflect.Type) string {
	switch goType.Kind() {
	case reflect.Pointer, reflect.Map: // A Nullable is a map.
		return describeType(goType.Elem())
	case reflect.Array:
		return "a UUID"
	case reflect.Int:
		return "an integer"
	case reflect.Bool:
		return "true or false"
	case reflect.Slice:
		if goType == reflect.TypeFor[[]byte]() {
			return "base64 without line breaks"
		}
		return "an array"
	default:
		return "a string"
	}
}

func newEncodingError(body []byte) error {
	members, err := parseMembers(body)
	if err != nil {
		return err
	}
	fieldErrors := map[string]string{}
	for name, value := range members {
		if !utf8.Valid(value) {
			fieldErrors[name] = ruleEncoding
		}
	}
	return apperror.NewValidationError(fieldErrors)
}

// clearNullFields sets each field of patch that is null in body, but not Nullable, to its
// zero value. Validation then rejects the fields that cannot be empty.
func clearNullFields(body []byte, patch any) error {
	members, err := parseMembers(body)
	if err != nil {
		return err
	}
	for field, value := range reflect.ValueOf(patch).Elem().Fields() {
		name := validation.GetFieldName(field)
		if value.Kind() != reflect.Pointer || string(members[name]) != "null" {
			continue
		}
		if field.Type.Elem().Kind() == reflect.Bool {
			return apperror.NewFieldError(name, ruleRequired)
		}
		value.Set(reflect.New(field.Type.Elem()))
	}
	return nil
}

func parseMembers(body []byte) (map[string]jsontext.Value, error) {
	var members map[string]jsontext.Value
	err := json.Unmarshal(body, &members, allowUnpairedSurrogates)
	return members, err
}
