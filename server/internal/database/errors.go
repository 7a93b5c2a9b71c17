package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"net"
	"slices"

	"github.com/go-sql-driver/mysql"
)

const errorNumberDuplicateEntry = 1062

var transientErrorNumbers = []uint16{
	1040, // ER_CON_COUNT_ERROR
	1053, // ER_SERVER_SHUTDOWN
	1205, // ER_LOCK_WAIT_TIMEOUT
	1213, // ER_LOCK_DEADLOCK
	1317, // ER_QUERY_INTERRUPTED
	1927, // ER_CONNECTION_KILLED (MariaDB)
}

// IsDuplicateKey reports whether err is a violation of a primary key or a unique index.
func IsDuplicateKey(err error) bool {
	serverError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && serverError.Number == errorNumberDuplicateEntry
}

// IsTransient reports whether err is an outage or a timeout, after which a retry can succeed.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*mysql.MySQLError](err); ok {
		return slices.Contains(transientErrorNumbers, serverError.Number)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, mysql.ErrInvalidConn) ||
		errors.Is(err, context.DeadlineExceeded) ||
		// database/sql rolls a transaction back when its context expires.
		errors.Is(err, sql.ErrTxDone)
}
