package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	foreignKeyViolationCode = "23503"
	uniqueViolationCode     = "23505"
)

// staleStatementRoutine reports "cached plan must not change result type": another replica's migration has added a
// column to the result of a prepared statement. pgx prepares the statement again for the retry.
const staleStatementRoutine = "RevalidateCachedQuery"

// transientCodeClasses are the SQLSTATE classes of connection exceptions, transaction rollbacks
// (deadlocks), insufficient resources and operator intervention (shutdown).
var transientCodeClasses = []string{"08", "40", "53", "57"}

// IsUniqueViolation reports whether err comes from a unique constraint.
func IsUniqueViolation(err error) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && serverError.Code == uniqueViolationCode
}

// GetViolatedForeignKey returns the name of the foreign key constraint that err comes from, or "".
func GetViolatedForeignKey(err error) string {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	if !isServerError || serverError.Code != foreignKeyViolationCode {
		return ""
	}
	return serverError.ConstraintName
}

// IsTransient reports whether err is a lost or refused connection, or another failure that a retry can resolve.
func IsTransient(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		for _, class := range transientCodeClasses {
			if strings.HasPrefix(serverError.Code, class) {
				return true
			}
		}
		return serverError.Routine == staleStatementRoutine
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, io.EOF) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
