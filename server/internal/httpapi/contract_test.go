package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"deskrover/server/api"
	"deskrover/server/internal/apitest"
	"deskrover/server/internal/app"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/model"
)

// listSchemaLimits returns the limits of schema as validator rules.
func listSchemaLimits(schema *openapi3.Schema) []string {
	var rules []string
	if schema.MinLength > 0 {
		rules = append(rules, fmt.Sprint("min=", schema.MinLength))
	}
	if schema.MaxLength != nil {
		rules = append(rules, fmt.Sprint("max=", *schema.MaxLength))
	}
	if schema.Min != nil && *schema.Min > 0 {
		rules = append(rules, fmt.Sprint("min=", *schema.Min))
	}
	if schema.Max != nil {
		rules = append(rules, fmt.Sprint("max=", *schema.Max))
	}
	return rules
}

func listTagLimits(extensions map[string]any) []string {
	tags, _ := extensions["x-oapi-codegen-extra-tags"].(map[string]any)
	validateTag, _ := tags["validate"].(string)
	var rules []string
	for rule := range strings.SplitSeq(validateTag, ",") {
		if strings.HasPrefix(rule, "min=") || strings.HasPrefix(rule, "max=") {
			rules = append(rules, rule)
		}
	}
	return rules
}

func TestLimitsInTheContractEqualTheirValidateTags(t *testing.T) {
	t.Parallel()
	contract, err := apitest.LoadContract()
	require.NoError(t, err)

	for name, schema := range contract.Components.Schemas {
		assert.ElementsMatch(t, listSchemaLimits(schema.Value), listTagLimits(schema.Value.Extensions), name)
		for field, property := range schema.Value.Properties {
			assert.ElementsMatch(t, listSchemaLimits(property.Value), listTagLimits(property.Value.Extensions), "%s.%s", name, field)
		}
	}
	for name, parameter := range contract.Components.Parameters {
		assert.ElementsMatch(t, listSchemaLimits(parameter.Value.Schema.Value), listTagLimits(parameter.Value.Extensions), name)
	}
}

// failingAuthenticator makes every request fail with the error that it returns.
type failingAuthenticator func() error

func (f failingAuthenticator) Authenticate(context.Context, string) (model.Principal, error) {
	return model.Principal{}, f()
}

func withFailure(getError func() error) apitest.Option {
	return func(dependencies *app.Dependencies) { dependencies.Authenticator = failingAuthenticator(getError) }
}

func TestEveryErrorCodeOfTheContractHasAnErrorStatus(t *testing.T) {
	t.Parallel()
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	var code api.ErrorCode
	client := apitest.NewServer(t, withFailure(func() error { return apperror.New(code, "rejected") })).CreateUser("Network Admin")

	for _, value := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		code = api.ErrorCode(value.(string))

		assert.GreaterOrEqual(t, client.Get("/me").Status, http.StatusBadRequest, code)
	}
}
