package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	minSecretBytes         = 32
	minDistinctSecretBytes = 8
)

var customRules = map[string]func(value string) bool{
	"strong_secret": isStrongSecret,
	"origin":        isOrigin,
	"postgres_url":  isParsedBy(pgx.ParseConfig),
	"redis_url":     isParsedBy(redis.ParseURL),
	"mail_address":  isParsedBy(netmail.ParseAddress),
}

// messagesByRule never includes the value, since a URL can hold a password.
var messagesByRule = map[string]string{
	"required":            "is required",
	"required_with":       "is required, because a user name and a password are set together",
	"excluded_if":         "cannot be used with SMTP_TLS=none, which would expose the password",
	"min":                 "must be at least",
	"oneof":               "must be one of:",
	"ip|cidr":             "must be an IP address or a CIDR range",
	"hostname_rfc1123|ip": "must be a host name or an IP address, without a port",
	"http_url":            "must be an http:// or https:// URL",
	"origin":              "must be an origin without a path, such as https://app.example.com",
	"postgres_url":        "must be a URL such as postgres://user@host:5432/database",
	"redis_url":           "must be a URL such as redis://host:6379/0",
	"mail_address":        "must be an address such as Tidystar <tidystar@example.com>",
	"strong_secret":       "must be at least 32 random bytes; generate it with `openssl rand -hex 32`",
}

func validateConfig(config Config) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(getVariableName)
	for rule, isValid := range customRules {
		err := validate.RegisterValidation(rule, func(field validator.FieldLevel) bool { return isValid(field.Field().String()) })
		if err != nil {
			return err
		}
	}

	err := validate.Struct(config)
	fieldErrors, isInvalid := errors.AsType[validator.ValidationErrors](err)
	if !isInvalid {
		return err
	}
	var errs []error
	for _, fieldError := range fieldErrors {
		message := messagesByRule[fieldError.Tag()]
		if fieldError.Tag() == "min" || fieldError.Tag() == "oneof" {
			message += " " + fieldError.Param()
		}
		errs = append(errs, fmt.Errorf("%s %s", fieldError.Field(), message))
	}
	return errors.Join(errs...)
}

// describeParseErrors names each variable, where the env package names the Go field.
func describeParseErrors(aggregate env.AggregateError) error {
	var errs []error
	for _, err := range aggregate.Errors {
		if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			err = fmt.Errorf("%s is invalid: %w", getVariableName(field), parseError.Err)
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

func getVariableName(field reflect.StructField) string {
	return field.Tag.Get("env")
}

// isStrongSecret cannot prove randomness. It refuses short secrets and padded ones.
func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretBytes && len(distinctBytes) >= minDistinctSecretBytes
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (value == "https://"+parsed.Host || value == "http://"+parsed.Host)
}

func isParsedBy[Result any](parse func(string) (Result, error)) func(string) bool {
	return func(value string) bool {
		_, err := parse(value)
		return err == nil
	}
}

// trimItems accepts a list typed with spaces after its commas.
func trimItems(items []string) []string {
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
	return items
}
