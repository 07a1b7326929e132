package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/httpapi"
)

// probe is a value for one field. An invalid value must be refused; an extreme one may be accepted.
type probe struct {
	value     any
	isInvalid bool
}

var extremeTextsByFormat = map[string][]string{
	"date":        {"1900-01-01", "2100-12-31"},
	"month":       {"1900-01", "2100-12"},
	"date-time":   {"1900-01-01T00:00:00Z", "2100-12-31T23:59:59Z"},
	"time-of-day": {"00:00", "23:59"},
	"uuid":        {"00000000-0000-0000-0000-000000000000"},
	"":            {"", " ", `%_\'"<b>=1+1`, "😀\u200d"},
}

func listProbes(schema *openapi3.Schema) []probe {
	var probes []probe
	switch {
	case len(schema.AllOf) > 0:
		return listProbes(schema.AllOf[0].Value)
	case schema.Type.Is("string"):
		probes = []probe{{"a\x00b", true}, {strings.Repeat("x", 100_000), true}}
		if schema.Format != "" {
			probes = append(probes, probe{"9999-12-31", true}, probe{"9999-12", true}, probe{"9999-12-31T00:00:00Z", true})
		}
		for _, text := range extremeTextsByFormat[schema.Format] {
			probes = append(probes, probe{value: text})
		}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		probes = []probe{{int64(-1e15), true}, {int64(1e18), true}, {"many", true}, {value: 0}, {value: 0.3}}
		if schema.Min != nil && schema.Max != nil {
			probes = append(probes, probe{int64(*schema.Max) + 1, true}, probe{value: int64(*schema.Min)}, probe{value: int64(*schema.Max)})
		}
	case schema.Type.Is("boolean"):
		probes = []probe{{"maybe", true}, {value: true}, {value: false}}
	}
	return probes
}

// listMutations returns copies of valid in which one field, at any depth, holds a probe. The key is the field and the probe.
func listMutations(schema *openapi3.Schema, valid any) map[string]probe {
	mutations := map[string]probe{" null": {value: nil}}
	for _, leaf := range listProbes(schema) {
		mutations[fmt.Sprintf(" %.20q", fmt.Sprint(leaf.value))] = leaf
	}
	object, _ := valid.(JSON)
	for name, property := range schema.Properties {
		for key, mutation := range listMutations(property.Value, object[name]) {
			mutated := JSON{}
			maps.Copy(mutated, object)
			mutated[name] = mutation.value
			mutations["."+name+key] = probe{mutated, mutation.isInvalid}
		}
	}
	if schema.Items != nil {
		items, _ := valid.([]any)
		items = append(slices.Clone(items), nil)
		mutations[" empty"], mutations[" repeated"] = probe{value: []any{}}, probe{value: []any{items[0], items[0]}}
		for key, mutation := range listMutations(schema.Items.Value, items[0]) {
			mutations["[0]"+key] = probe{[]any{mutation.value}, mutation.isInvalid}
		}
	}
	return mutations
}

func assertHandled(t *testing.T, response *apitest.Response, isInvalid bool, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	if isInvalid {
		assert.NotEmpty(t, response.GetProblem().Code, description)
	}
}

// sendProbe undoes the request's writes, so that each probe meets the same records.
func sendProbe(f *fixture, transaction *gorm.DB, operation *httpapi.Operation, request sample) *apitest.Response {
	transaction.SavePoint("probe")
	defer transaction.RollbackTo("probe")
	return request.send(operation, f.owner)
}

func TestBadParameterNeverCausesServerError(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, transaction *gorm.DB) {
		valid := f.buildSample(operation, f.owner)
		for _, reference := range slices.Concat(operation.Route.PathItem.Parameters, operation.Route.Operation.Parameters) {
			parameter := reference.Value
			if parameter.In != openapi3.ParameterInPath && parameter.In != openapi3.ParameterInQuery {
				continue
			}
			for _, mutation := range listProbes(parameter.Schema.Value) {
				request, text := valid, fmt.Sprint(mutation.value)
				request.params = maps.Clone(valid.params)
				request.params[parameter.Name] = text
				if text != "" || parameter.In == openapi3.ParameterInQuery {
					assertHandled(t, sendProbe(f, transaction, operation, request), mutation.isInvalid, fmt.Sprintf("%s=%.20q", parameter.Name, text))
				}
			}
		}
	})
}

func TestBadBodyNeverCausesServerError(t *testing.T) {
	checkEveryOperation(t, func(t *testing.T, f *fixture, operation *httpapi.Operation, transaction *gorm.DB) {
		valid := f.buildSample(operation, f.owner)
		if valid.file != nil {
			for _, content := range []string{"", "\x00\xff\xfe", "PK\x03\x04", "Name,Date of joining\na\x00b,01/01/9999"} {
				assertHandled(t, sendProbe(f, transaction, operation, sample{file: []byte(content)}), false, content)
			}
		}
		if valid.body == nil {
			return
		}
		schema := operation.Route.Operation.RequestBody.Value.Content.Get("application/json").Schema.Value
		for description, mutation := range listMutations(schema, valid.body) {
			body, _ := mutation.value.(JSON)
			assertHandled(t, sendProbe(f, transaction, operation, sample{params: valid.params, body: body}), mutation.isInvalid, description)
		}
	})
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()
	for _, body := range []string{"", "{", "[]", "null", `"text"`, strings.Repeat("[", 100_000)} {
		assertHandled(t, owner.SendBytes(http.MethodPost, "/members", "application/json", []byte(body)), true, fmt.Sprintf("%.20q", body))
	}
}
