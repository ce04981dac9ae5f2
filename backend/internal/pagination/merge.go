package pagination

import "gorm.io/gorm"

// FindMergedPage is FindPage for the rows of query, a query of table, that belong to the members that children
// selects. It reads at most one page for each child from that child's index and merges those pages, so it never
// reads the rows of another child.
func FindMergedPage[Row any](
	query *gorm.DB, table string, children *gorm.DB, order Order, request Request, getKey func(*Row) Key,
) ([]Row, *string, error) {
	childPage, err := selectPage(query.Where(table+".child_id = children.id"), order, request)
	if err != nil {
		return nil, nil, err
	}
	merged := query.Session(&gorm.Session{NewDB: true}).
		Table("?", gorm.Expr("(?) AS children, LATERAL (?) AS "+table, children.Select("id"), childPage)).
		Select(table + ".*")
	return FindPage(merged, order, Request{Limit: request.Limit}, getKey)
}
