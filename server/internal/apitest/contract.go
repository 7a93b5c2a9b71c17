package apitest

import (
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
)

// LoadContract returns the parsed api/openapi.yaml.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../api/openapi.yaml"))
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
