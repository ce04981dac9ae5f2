package database

import (
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ToArray returns elements as one array parameter of the SQL type elementType. GORM would expand a plain slice
// into a list of parameters. The subquery hides the array's length, so that PostgreSQL reuses one plan.
func ToArray[Element any](elementType string, elements []Element) clause.Expr {
	length := int32(len(elements)) //nolint:gosec // A statement's parameter is far below 2^31 elements.
	array := pgtype.Array[Element]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: length, LowerBound: 1}},
		Valid:    true,
	}
	return gorm.Expr("(SELECT ?::"+elementType+"[])::"+elementType+"[]", array)
}
