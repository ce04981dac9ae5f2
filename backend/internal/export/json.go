package export

import (
	"bufio"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
)

const formatVersion = 1

func writeFamilyData(output *bufio.Writer, db *gorm.DB, familyID string, now time.Time) error {
	// PostgreSQL formats instants in the time zone of the connection.
	if err := db.Exec("SET LOCAL TimeZone = 'UTC'").Error; err != nil {
		return err
	}
	fmt.Fprintf(output, "{\n\"formatVersion\": %d,\n\"exportedAt\": %q", formatVersion, now.UTC().Format(time.RFC3339))
	for _, table := range tables {
		if err := writeTable(output, db, table, familyID); err != nil {
			return fmt.Errorf("export table %s: %w", table.name, err)
		}
	}
	_, err := output.WriteString("\n}\n")
	return err
}

// writeTable writes one member of the JSON object, with a row per line.
func writeTable(output *bufio.Writer, db *gorm.DB, table table, familyID string) error {
	fmt.Fprintf(output, ",\n%q: [", table.key)
	separator := ""
	err := forEachRow(db.Raw(buildStatement(table), familyID), func(rows *sql.Rows) error {
		var object string
		if err := rows.Scan(&object); err != nil {
			return err
		}
		_, err := output.WriteString(separator + "\n  " + object)
		separator = ","
		return err
	})
	fmt.Fprint(output, "\n]")
	return err
}

// buildStatement selects each row as a JSON object with the camelCase keys of the API.
func buildStatement(table table) string {
	var fields []string
	for column := range strings.FieldsSeq(table.columns) {
		fields = append(fields, fmt.Sprintf("%s AS %q", column, toCamelCase(column)))
	}
	return fmt.Sprintf(
		"SELECT (SELECT row_to_json(fields) FROM (SELECT %s) AS fields) FROM %s WHERE %s ORDER BY %s",
		strings.Join(fields, ", "), table.name, table.filter, table.order,
	)
}

func toCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
