package database

import (
	"database/sql/driver"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"kaamkaaj/internal/apperror"
)

// Take returns one row of query, or NOT_FOUND naming resource.
func Take[T any](query *gorm.DB, resource string) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource)
	}
	return row, err
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or shutting down.
func IsUnavailable(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		const operatorInterventionClass = "57"
		return strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError || errors.Is(err, driver.ErrBadConn)
}
