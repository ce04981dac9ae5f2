package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServerImportsNoDevOrTestCode(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	importPaths := strings.Fields(string(output))

	require.Contains(t, importPaths, "tidystar/backend/internal/app")
	for _, importPath := range importPaths {
		assert.NotRegexp(t, `^(tidystar/backend/dev(/|$)|github.com/stretchr/testify/)`, importPath)
	}
}
