package database

import "gorm.io/gorm"

// Enum is one of the contract's enumerations.
type Enum interface {
	~string
	Valid() bool
}

// WhereEnum narrows query to the rows whose column equals value. It writes value into the statement, so that
// PostgreSQL keeps a plan for each one: the plan for the usual state would read a family's history to find a rare one.
func WhereEnum[Value Enum](query *gorm.DB, column string, value Value) *gorm.DB {
	if !value.Valid() {
		return query.Where("false")
	}
	return query.Where(column + " = '" + string(value) + "'")
}
