// Package pagination pages lists by keyset, so a page costs the same at any depth.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/openapi"
)

const defaultLimit = 50

// Request holds the cursor and limit parameters of a list operation.
type Request struct {
	Cursor *string
	Limit  *int
}

// Order names the columns by which a list is sorted. DateColumn is optional, and sorts first.
type Order struct {
	DateColumn   string
	TimeColumn   string
	IDColumn     string
	IsDescending bool
}

// Key holds one row's values of the columns of an Order.
type Key struct {
	Date calendar.Date `json:"d,omitzero"`
	Time time.Time     `json:"t"`
	ID   string        `json:"i"`
}

// OldestFirst sorts table by created_at, ascending.
func OldestFirst(table string) Order {
	return Order{TimeColumn: table + ".created_at", IDColumn: table + ".id"}
}

// NewestFirst sorts table by created_at, descending.
func NewestFirst(table string) Order {
	order := OldestFirst(table)
	order.IsDescending = true
	return order
}

// FindPage runs query for one page. It returns the rows and the next page's cursor, which is nil on the last page.
func FindPage[Row any](query *gorm.DB, order Order, request Request, getKey func(*Row) Key) ([]Row, *string, error) {
	query, err := selectPage(query, order, request)
	if err != nil {
		return nil, nil, err
	}
	limit := request.getLimit()
	rows, err := database.FindRows[Row](query, limit+1)
	if err != nil {
		return nil, nil, err
	}
	if len(rows) <= limit {
		return rows, nil, nil
	}
	cursor, err := encodeCursor(getKey(&rows[limit-1]))
	return rows[:limit], &cursor, err
}

// selectPage narrows query to the requested page and the row after it, which shows that another page exists.
func selectPage(query *gorm.DB, order Order, request Request) (*gorm.DB, error) {
	columns := order.listColumns()
	comparison, direction := ">", " ASC"
	if order.IsDescending {
		comparison, direction = "<", " DESC"
	}

	if request.Cursor != nil && *request.Cursor != "" {
		key, isValid := decodeCursor(*request.Cursor)
		if !isValid {
			return nil, apierror.InvalidField("cursor", openapi.FieldErrorCodeInvalid)
		}
		query = query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(columns, ", "), comparison), order.listValues(key))
	}
	return query.Order(strings.Join(columns, direction+", ") + direction).Limit(request.getLimit() + 1), nil
}

func (r Request) getLimit() int {
	if r.Limit == nil {
		return defaultLimit
	}
	return *r.Limit
}

func (o Order) listColumns() []string {
	if o.DateColumn == "" {
		return []string{o.TimeColumn, o.IDColumn}
	}
	return []string{o.DateColumn, o.TimeColumn, o.IDColumn}
}

func (o Order) listValues(key Key) []any {
	if o.DateColumn == "" {
		return []any{key.Time, key.ID}
	}
	return []any{key.Date, key.Time, key.ID}
}

func encodeCursor(key Key) (string, error) {
	encoded, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(cursor string) (key Key, isValid bool) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return Key{}, false
	}
	return key, key.ID != "" && !strings.ContainsRune(key.ID, 0)
}
