// Package model holds the GORM structs of the tables that the migrations define.
package model

import (
	"database/sql/driver"
	"encoding/base32"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// idEncoding has its alphabet in byte order, so encoded IDs sort as their bytes do.
var idEncoding = base32.NewEncoding("0123456789abcdefghjkmnpqrstvwxyz").WithPadding(base32.NoPadding)

// NewID returns a UUIDv7 as 26 characters. IDs sort by creation, which breaks ties between equal timestamps.
func NewID() string {
	id := uuid.Must(uuid.NewV7())
	return idEncoding.EncodeToString(id[:])
}

// JSONList is a slice stored in a jsonb column. A nil list is NULL.
type JSONList[T any] []T

// Value implements driver.Valuer.
func (l JSONList[T]) Value() (driver.Value, error) {
	if l == nil {
		return nil, nil
	}
	encoded, err := json.Marshal([]T(l))
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (l *JSONList[T]) Scan(source any) error {
	*l = nil
	switch value := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(value, (*[]T)(l))
	default:
		return fmt.Errorf("cannot scan a value of type %T into model.JSONList", source)
	}
}

// GormDataType makes GORM treat a JSONList field as one column instead of an association.
func (JSONList[T]) GormDataType() string {
	return "jsonb"
}
