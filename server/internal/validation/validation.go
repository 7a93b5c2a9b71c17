// Package validation enforces the validate tags that api/openapi.yaml declares.
package validation

import (
	"errors"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/oapi-codegen/nullable"

	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
	"deskrover/server/internal/optional"
)

var customRules = map[string]validator.Func{
	"enum": func(field validator.FieldLevel) bool {
		value, ok := field.Field().Interface().(interface{ Valid() bool })
		return ok && value.Valid()
	},
	"email":    isUnquotedEmail,
	"date":     func(field validator.FieldLevel) bool { return model.Date(field.Field().String()).IsValid() },
	"price":    func(field validator.FieldLevel) bool { return model.IsValidPrice(field.Field().String()) },
	"quantity": func(field validator.FieldLevel) bool { return model.IsValidQuantity(field.Field().String()) },
}

// structValidator is shared, because it caches the parsed tags of each type.
var structValidator = newValidator()

// builtInValidator has the rules that customRules replaces.
var builtInValidator = validator.New()

// TrimAndValidate trims the text that request, a generated API struct or a pointer to
// one, holds behind pointers. It then returns a validation_failed rejection for violated tags.
func TrimAndValidate(request any) error {
	trimStrings(reflect.ValueOf(request))
	err := structValidator.Struct(request)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fieldErrors := make(map[string]string, len(violations))
	for _, violation := range violations {
		// An element of a list is reported as "status[1]".
		field, _, _ := strings.Cut(violation.Field(), "[")
		fieldErrors[field] = strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
	}
	return apperror.NewValidationError(fieldErrors)
}

// GetFieldName returns the name that a field of a generated API struct has in the contract.
func GetFieldName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func newValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(GetFieldName)
	// A Nullable is a map, whose entries the length rules would count.
	validate.RegisterCustomTypeFunc(func(field reflect.Value) any {
		return optional.ToPointer(field.Interface().(nullable.Nullable[string]))
	}, nullable.Nullable[string]{})
	for tag, rule := range customRules {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

// isUnquotedEmail refuses a quoted local part, which can hide another address or a line break.
func isUnquotedEmail(field validator.FieldLevel) bool {
	text := field.Field().String()
	return builtInValidator.Var(text, "email") == nil && !strings.Contains(text, `"`)
}

func trimStrings(value reflect.Value) {
	switch value.Kind() {
	case reflect.Pointer:
		trimStrings(value.Elem())
	case reflect.Struct:
		for field, fieldValue := range value.Fields() {
			if field.IsExported() {
				trimStrings(fieldValue)
			}
		}
	case reflect.String:
		if value.CanSet() {
			value.SetString(model.TrimText(value.String()))
		}
	case reflect.Map:
		if field, ok := value.Interface().(nullable.Nullable[string]); ok && value.CanSet() {
			value.Set(reflect.ValueOf(trimNullable(field)))
		}
	}
}

// trimNullable turns blank text into null, so that an empty optional field has one form.
func trimNullable(field nullable.Nullable[string]) nullable.Nullable[string] {
	text := optional.Map(optional.ToPointer(field), model.TrimText)
	switch {
	case text == nil:
		return field
	case *text == "":
		return nullable.NewNullNullable[string]()
	default:
		return nullable.NewNullableWithValue(*text)
	}
}
