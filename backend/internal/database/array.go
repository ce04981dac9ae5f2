package database

import "github.com/jackc/pgx/v5/pgtype"

// ToArray returns elements as one array parameter. GORM would expand a plain slice into a list of parameters.
func ToArray[Element any](elements []Element) pgtype.Array[Element] {
	length := int32(len(elements)) //nolint:gosec // A statement's parameter is far below 2^31 elements.
	return pgtype.Array[Element]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: length, LowerBound: 1}},
		Valid:    true,
	}
}
