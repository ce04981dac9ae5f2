package middleware

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

func TestOperationWithoutKnownSecurityIsDenied(t *testing.T) {
	assert.Equal(t, accessDenied, parseAccessLevel(nil))
	assert.Equal(t, accessDenied, parseAccessLevel(&openapi3.SecurityRequirements{{"apiKey": nil}}))
}
