package database

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"
)

// InsertMissingRows inserts rows, and skips each one that a unique constraint refuses. It sends them as one JSON
// parameter, where Create would need a parameter for each value and a new plan for each row count.
func InsertMissingRows[Row any](db *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	statement := &gorm.Statement{DB: db}
	if err := statement.Parse(rows); err != nil {
		return err
	}
	table := statement.Schema

	records := make([]map[string]any, len(rows))
	for index := range rows {
		records[index] = make(map[string]any, len(table.DBNames))
		for column, field := range table.FieldsByDBName {
			records[index][column], _ = field.ValueOf(db.Statement.Context, reflect.ValueOf(&rows[index]))
		}
	}
	encoded, err := json.Marshal(records)
	if err != nil {
		return fmt.Errorf("encode rows of %s: %w", table.Table, err)
	}
	const format = "INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?) ON CONFLICT DO NOTHING"
	return db.Exec(fmt.Sprintf(format, table.Table, strings.Join(table.DBNames, ", ")), string(encoded)).Error
}
