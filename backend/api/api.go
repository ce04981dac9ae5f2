// Package api embeds the OpenAPI contract, from which the server reads access levels and input limits.
package api

import (
	_ "embed" // For the go:embed directive.
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractFile []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractFile)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
}
