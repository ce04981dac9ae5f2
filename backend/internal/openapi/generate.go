// Package openapi holds the types and the Gin server that are generated from api/openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config config.yaml ../../api/openapi.yaml
