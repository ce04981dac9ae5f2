package export

import "strings"

// ListExportedColumns returns the allowlist as "table.column", for the external tests.
func ListExportedColumns() []string {
	var columns []string
	for _, table := range tables {
		for column := range strings.FieldsSeq(table.columns) {
			columns = append(columns, table.name+"."+column)
		}
	}
	return columns
}
