package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/config"
	"tidystar/backend/internal/mail"
)

func buildRequiredSettings() map[string]string {
	return map[string]string{
		"JWT_SECRET":           strings.Repeat("0123456789abcdef", 2),
		"DATABASE_URL":         "postgres://tidystar:password@127.0.0.1:5432/tidystar",
		"REDIS_URL":            "redis://127.0.0.1:6379/0",
		"S3_ENDPOINT":          "http://127.0.0.1:8333",
		"S3_BUCKET":            "photos",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST":            "smtp.example.com",
		"MAIL_FROM":            "Tidystar <tidystar@example.com>",
	}
}

func loadWith(name, value string) (config.Config, error) {
	environment := buildRequiredSettings()
	environment[name] = value
	return config.Load(environment)
}

func TestDefaultsAreSafe(t *testing.T) {
	actual, err := config.Load(buildRequiredSettings())

	require.NoError(t, err)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.AllowedOrigins)
	assert.Equal(t, "127.0.0.1", actual.MetricsHost)
	assert.Equal(t, mail.TLSStartTLS, actual.SMTPTLS)
}

func TestEveryMissingSettingIsReportedAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildRequiredSettings() {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestListsAllowSpacesAfterCommas(t *testing.T) {
	actual, err := loadWith("TRUSTED_PROXIES", "10.0.0.0/8, ::1")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, actual.TrustedProxies)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	testCases := []struct{ name, value, expectedMessage string }{
		{"JWT_SECRET", "", "JWT_SECRET is required"},
		{"JWT_SECRET", "0123456789abcdef0123456789abcde", "JWT_SECRET must be at least 32 random bytes"},
		{"JWT_SECRET", strings.Repeat("secret", 10), "JWT_SECRET must be at least 32 random bytes"},
		{"PORT", "70000", "PORT is invalid"},
		{"LOG_LEVEL", "verbose", "LOG_LEVEL is invalid"},
		{"DATABASE_MAX_CONNECTIONS", "0", "DATABASE_MAX_CONNECTIONS must be at least 2"},
		{"TRUSTED_PROXIES", "10.0.0.1,proxy", "TRUSTED_PROXIES[1] must be an IP address or a CIDR range"},
		{"ALLOWED_ORIGINS", "https://app.example.com/", "ALLOWED_ORIGINS[0] must be an origin without a path"},
		{"ALLOWED_ORIGINS", "*", "ALLOWED_ORIGINS[0] must be an origin"},
		{"REDIS_URL", "localhost:6379", "REDIS_URL must be a URL"},
		{"S3_ENDPOINT", "s3.example.com", "S3_ENDPOINT must be an http:// or https:// URL"},
		{"SMTP_HOST", "smtp.example.com:587", "SMTP_HOST must be a host name or an IP address, without a port"},
		{"SMTP_TLS", "true", "SMTP_TLS must be one of: starttls implicit none"},
		{"SMTP_USERNAME", "tidystar", "SMTP_PASSWORD is required"},
		{"MAIL_FROM", "Tidystar", "MAIL_FROM must be an address"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := loadWith(testCase.name, testCase.value)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestSMTPCredentialsRequireTLS(t *testing.T) {
	environment := buildRequiredSettings()
	environment["SMTP_TLS"], environment["SMTP_USERNAME"], environment["SMTP_PASSWORD"] = "none", "tidystar", "password"

	_, err := config.Load(environment)

	assert.ErrorContains(t, err, "SMTP_USERNAME cannot be used with SMTP_TLS=none")
}

func TestErrorDoesNotRepeatAPassword(t *testing.T) {
	_, err := loadWith("DATABASE_URL", "postgres://tidystar:hunter2@127.0.0.1:invalid-port/tidystar")

	require.ErrorContains(t, err, "DATABASE_URL must be a URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
