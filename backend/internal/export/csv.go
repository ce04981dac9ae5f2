package export

import (
	"bufio"
	"database/sql"
	"encoding/csv"
	"regexp"
	"strconv"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
)

// byteOrderMark makes Excel read the file as UTF-8 instead of the system's code page.
const byteOrderMark = "\uFEFF"

// The names are subqueries, because for a join PostgreSQL reads the members of all families.
const starHistoryStatement = `
	SELECT created_at, (SELECT display_name FROM members WHERE id = entry.child_id), kind, amount, balance_after,
		title, reason, coalesce((SELECT display_name FROM members WHERE id = entry.parent_id), '')
	FROM star_transactions AS entry
	WHERE ` + ofChildren + `
	ORDER BY entry.child_id, entry.created_at, entry.id`

var starHistoryHeader = []string{"Date", "Time", "Child", "Kind", "Stars", "Balance", "Title", "Reason", "Parent"}

var (
	// formulaStart also matches after a delimiter or a line break: a spreadsheet that expects another
	// delimiter ignores the quotes around the field, and starts a cell there.
	formulaStart = regexp.MustCompile(`(^|[,;\t\r\n])("*[=+\-@＝＋－＠])`)
	// numericText is what a spreadsheet converts to a number, a date or a time, such as "007" or "1/2".
	numericText = regexp.MustCompile(`^[^\pL']*\d\PL*([eE][+-]?\d+)?$`)
)

func writeStarHistory(output *bufio.Writer, db *gorm.DB, family *model.Family, delimiter rune) error {
	if _, err := output.WriteString(byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.Comma, writer.UseCRLF = delimiter, true
	defer writer.Flush()
	if err := writer.Write(starHistoryHeader); err != nil {
		return err
	}

	location := family.Location()
	return forEachRow(db.Raw(starHistoryStatement, family.ID), func(rows *sql.Rows) error {
		record, err := scanRecord(rows, location)
		if err != nil {
			return err
		}
		return writer.Write(record)
	})
}

func scanRecord(rows *sql.Rows, location *time.Location) ([]string, error) {
	var entry model.StarTransaction
	var childName, parentName string
	err := rows.Scan(
		&entry.CreatedAt, &childName, &entry.Kind, &entry.Amount, &entry.BalanceAfter, &entry.Title, &entry.Reason, &parentName,
	)
	return []string{
		calendar.DateOf(entry.CreatedAt, location).String(),
		calendar.FormatLocalTime(entry.CreatedAt, location),
		escapeText(childName),
		string(entry.Kind),
		strconv.Itoa(entry.Amount),
		strconv.Itoa(entry.BalanceAfter),
		escapeText(entry.Title),
		escapeText(entry.Reason),
		escapeText(parentName),
	}, err
}

// escapeText puts an apostrophe before what a spreadsheet would evaluate or convert.
func escapeText(text string) string {
	escaped := formulaStart.ReplaceAllString(text, "$1'$2")
	if numericText.MatchString(escaped) {
		return "'" + escaped
	}
	return escaped
}
