package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"kaamkaaj/api"
)

// BasePath is the prefix of every operation.
const BasePath = "/api/v1"

// The two entries of x-roles that are not a member's role.
const (
	RoleAnonymous = "anonymous"
	RoleUser      = "user"
)

// Operation is one operation of the contract with its access declarations.
type Operation struct {
	Route             *routers.Route `json:"-"`
	Roles             []string       `json:"x-roles"`
	AllowsExpiredPlan bool           `json:"x-allow-expired-plan"`
	// IsUnlogged keeps a request out of the access log and the metrics.
	IsUnlogged bool `json:"x-no-access-log"`
}

// Contract is the parsed openapi.yaml.
type Contract struct {
	Document *openapi3.T
	// Operations is keyed by method and Gin route, as in "GET /api/v1/members/:id".
	Operations map[string]*Operation
	statuses   map[api.ErrorCode]int
}

// GetContract parses the embedded contract once. An invalid contract is a build defect, so it panics.
var GetContract = sync.OnceValue(func() *Contract {
	contract, err := parseContract()
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return contract
})

func parseContract() (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.ContractYAML)
	if err != nil {
		return nil, err
	}
	contract := &Contract{Document: document, Operations: map[string]*Operation{}}
	errorCodes := document.Components.Schemas["ErrorCode"].Value
	if err := decodeExtension(errorCodes.Extensions["x-statuses"], &contract.statuses); err != nil {
		return nil, err
	}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range document.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operation := &Operation{
				Route: &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: declaration},
			}
			if err := decodeExtension(declaration.Extensions, operation); err != nil {
				return nil, fmt.Errorf("operation %s: %w", declaration.OperationID, err)
			}
			contract.Operations[method+" "+BasePath+ginSyntax.Replace(path)] = operation
		}
	}
	return contract, nil
}

func decodeExtension(extension, target any) error {
	encoded, err := json.Marshal(extension)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, target)
}

// findOperation returns the operation that matched the request, or nil outside the contract.
func findOperation(c *gin.Context) *Operation {
	return GetContract().Operations[c.Request.Method+" "+c.FullPath()]
}

func (o *Operation) acceptsFile() bool {
	body := o.Route.Operation.RequestBody
	return body != nil && body.Value.Content.Get("multipart/form-data") != nil
}

func (o *Operation) returnsFile() bool {
	response := o.Route.Operation.Responses.Status(http.StatusOK)
	return response != nil && len(response.Value.Content) > 0 && response.Value.Content["application/json"] == nil
}
