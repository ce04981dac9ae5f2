// Package servicetest connects integration tests to the real services that .ci/integration starts.
package servicetest

import (
	"os"
	"strconv"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/photo"
)

// GetSetting returns an environment variable, and fails the test if it is not set.
func GetSetting(t *testing.T, name string) string {
	t.Helper()
	value := os.Getenv(name)
	require.NotEmpty(t, value, "%s is not set; run integration tests with .ci/integration", name)
	return value
}

// GetRedisOptions locates the test Redis server.
func GetRedisOptions(t *testing.T) redis.Options {
	t.Helper()
	return redis.Options{Addr: GetSetting(t, "TEST_REDIS_ADDRESS")}
}

// GetS3Options locates the test bucket.
func GetS3Options(t *testing.T) photo.S3Options {
	t.Helper()
	return photo.S3Options{
		Endpoint:        GetSetting(t, "TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		Bucket:          GetSetting(t, "TEST_S3_BUCKET"),
		AccessKeyID:     GetSetting(t, "TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: GetSetting(t, "TEST_S3_SECRET_ACCESS_KEY"),
	}
}

// GetSMTPOptions locates the test SMTP server, which has no TLS.
func GetSMTPOptions(t *testing.T) mail.SMTPOptions {
	t.Helper()
	port, err := strconv.Atoi(GetSetting(t, "TEST_SMTP_PORT"))
	require.NoError(t, err)
	return mail.SMTPOptions{Host: "127.0.0.1", Port: port, TLSPolicy: mail.TLSNone, From: "Tidystar <tidystar@example.com>"}
}
