package database

import (
	"fmt"
	"reflect"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SelectColumns is db.Select for a list of SQL expressions, which GORM would try to match to a field in every query.
func SelectColumns(db *gorm.DB, columns string) *gorm.DB {
	return db.Clauses(clause.Select{Expression: clause.Expr{SQL: columns}})
}

// FindRows is query.Find for lists that are read often. It scans straight into the fields that GORM maps the
// columns to, where Find allocates and converts each value once more. A column that can be NULL needs a
// string, a pointer or an sql.Scanner.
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

func listScanTargets(statement *gorm.Statement, columns []string, row reflect.Value) []any {
	targets := make([]any, len(columns))
	for index, column := range columns {
		field, isMapped := statement.Schema.FieldsByDBName[column]
		switch {
		case !isMapped:
			// During a rolling upgrade, a table has columns that this version does not know.
			targets[index] = new(any)
		case field.FieldType.Kind() == reflect.String:
			targets[index] = textField{field.ReflectValueOf(statement.Context, row)}
		default:
			targets[index] = field.ReflectValueOf(statement.Context, row).Addr().Interface()
		}
	}
	return targets
}

// textField scans NULL as the empty string, as GORM does.
type textField struct {
	value reflect.Value
}

// Scan implements sql.Scanner.
func (f textField) Scan(source any) error {
	text, isText := source.(string)
	if !isText && source != nil {
		return fmt.Errorf("cannot scan a value of type %T into %s", source, f.value.Type())
	}
	f.value.SetString(text)
	return nil
}
