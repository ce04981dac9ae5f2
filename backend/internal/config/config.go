// Package config reads the production server's settings from environment variables.
package config

import (
	"errors"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"tidystar/backend/internal/mail"
)

// Config holds the settings, which docs/deployment.md describes.
type Config struct {
	Host           string     `env:"HOST"`
	Port           uint16     `env:"PORT"            envDefault:"8080"`
	MetricsHost    string     `env:"METRICS_HOST"    envDefault:"127.0.0.1"`
	MetricsPort    uint16     `env:"METRICS_PORT"    envDefault:"9090"`
	LogLevel       slog.Level `env:"LOG_LEVEL"       envDefault:"info"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	AllowedOrigins []string   `env:"ALLOWED_ORIGINS" validate:"dive,origin"`
	JWTSecret      string     `env:"JWT_SECRET"      validate:"required,strong_secret"`

	DatabaseURL            string `env:"DATABASE_URL"             validate:"required,postgres_url"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20" validate:"min=2"`
	RedisURL               string `env:"REDIS_URL"                validate:"required,redis_url"`

	S3Endpoint        string `env:"S3_ENDPOINT"          validate:"required,http_url"`
	S3Region          string `env:"S3_REGION"            envDefault:"us-east-1"`
	S3Bucket          string `env:"S3_BUCKET"            validate:"required"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"     validate:"required"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY" validate:"required"`

	SMTPHost     string         `env:"SMTP_HOST"     validate:"required,hostname_rfc1123|ip"`
	SMTPPort     uint16         `env:"SMTP_PORT"     envDefault:"587"      validate:"min=1"`
	SMTPTLS      mail.TLSPolicy `env:"SMTP_TLS"      envDefault:"starttls" validate:"oneof=starttls implicit none"`
	SMTPUsername string         `env:"SMTP_USERNAME" validate:"required_with=SMTPPassword,excluded_if=SMTPTLS none"`
	SMTPPassword string         `env:"SMTP_PASSWORD" validate:"required_with=SMTPUsername"`
	MailFrom     string         `env:"MAIL_FROM"     validate:"required,mail_address"`
}

// Load parses and validates environment. Its error has one line per invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, isAggregate := errors.AsType[env.AggregateError](err); isAggregate {
		return Config{}, describeParseErrors(aggregate)
	}
	if err != nil {
		return Config{}, err
	}
	config.TrustedProxies = trimItems(config.TrustedProxies)
	config.AllowedOrigins = trimItems(config.AllowedOrigins)
	if err := validateConfig(config); err != nil {
		return Config{}, err
	}
	return config, nil
}
