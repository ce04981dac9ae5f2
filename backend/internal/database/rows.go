package database

import (
	"fmt"
	"reflect"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var timeType = reflect.TypeFor[time.Time]()

// SelectColumns is db.Select for a list of SQL expressions, which GORM would try to match to a field in every query.
func SelectColumns(db *gorm.DB, columns string) *gorm.DB {
	return db.Clauses(clause.Select{Expression: clause.Expr{SQL: columns}})
}

// FindRows is query.Find for lists that are read often. It scans straight into the fields that GORM maps the
// columns to, where Find allocates and converts each value once more. As with Find, NULL becomes the zero value.
func FindRows[Row any](query *gorm.DB, capacity int) ([]Row, error) {
	var row Row
	query = query.Model(&row)
	if err := query.Statement.Parse(&row); err != nil {
		return nil, err
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	columns, err := rows.Columns()
	if err != nil {
		return nil, err
	}

	targets := listScanTargets(query.Statement, columns, reflect.ValueOf(&row).Elem())
	found := make([]Row, 0, capacity)
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		found = append(found, row)
	}
	return found, rows.Err()
}

// TakeRow is FindRows for a query of at most one row. Without one it returns gorm.ErrRecordNotFound.
func TakeRow[Row any](query *gorm.DB) (Row, error) {
	var missing Row
	rows, err := FindRows[Row](query, 1)
	if err != nil {
		return missing, err
	}
	if len(rows) == 0 {
		return missing, gorm.ErrRecordNotFound
	}
	return rows[0], nil
}

func listScanTargets(statement *gorm.Statement, columns []string, row reflect.Value) []any {
	targets := make([]any, len(columns))
	for index, column := range columns {
		field, isMapped := statement.Schema.FieldsByDBName[column]
		if !isMapped {
			// During a rolling upgrade, a table has columns that this version does not know.
			targets[index] = new(any)
			continue
		}
		value := field.ReflectValueOf(statement.Context, row)
		if kind := value.Kind(); kind == reflect.String || kind == reflect.Int || kind == reflect.Bool || value.Type() == timeType {
			targets[index] = plainField{value}
		} else {
			targets[index] = value.Addr().Interface()
		}
	}
	return targets
}

// plainField scans into a string, an int, a bool or a time.Time. database/sql would refuse NULL, and would
// convert an integer by way of a string.
type plainField struct {
	value reflect.Value
}

// Scan implements sql.Scanner.
func (f plainField) Scan(source any) error {
	sourceValue := reflect.ValueOf(source)
	switch {
	case source == nil:
		f.value.SetZero()
	case sourceValue.Kind() == reflect.String && f.value.Kind() == reflect.String:
		f.value.SetString(sourceValue.String())
	case sourceValue.CanInt() && f.value.CanInt():
		f.value.SetInt(sourceValue.Int())
	case sourceValue.Type() == f.value.Type():
		f.value.Set(sourceValue)
	default:
		return fmt.Errorf("cannot scan a value of type %T into %s", source, f.value.Type())
	}
	return nil
}
