// Package dto converts the models that several features return into their API types.
package dto

// OmitZero returns nil for the zero value, which leaves an optional field out of the response.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// GetOrDefault returns the value of an optional field, or fallback if the request omitted it.
func GetOrDefault[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}

// ConvertAll converts each row. The result is never nil, so an empty list is encoded as [].
func ConvertAll[Row, Item any](rows []Row, convert func(*Row) Item) []Item {
	items := make([]Item, len(rows))
	for index := range rows {
		items[index] = convert(&rows[index])
	}
	return items
}

// OmitEmpty returns nil for an empty list, which a response then omits.
func OmitEmpty[Item any](items []Item) *[]Item {
	if len(items) == 0 {
		return nil
	}
	return &items
}
