// Package api holds the OpenAPI contract and the models generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config models.config.yaml openapi.yaml

// ContractYAML is the text of openapi.yaml.
//
//go:embed openapi.yaml
var ContractYAML []byte
