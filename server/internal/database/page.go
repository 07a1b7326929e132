package database

import (
	"strconv"

	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
)

const defaultPageSize = 100

// Page holds the limit and cursor parameters of a list. The cursor is a row offset.
type Page struct {
	Limit  *int
	Cursor *string
}

// FindPage returns one page of query, and the next cursor, which is nil on the last page.
// The query must have a total order.
func FindPage[T any](query *gorm.DB, page Page) ([]T, *string, error) {
	offset, limit, err := page.parseBounds()
	if err != nil {
		return nil, nil, err
	}
	rows := []T{}
	if err := query.Offset(offset).Limit(limit + 1).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	rows, nextCursor := truncateRows(rows, offset, limit)
	return rows, nextCursor, nil
}

// SlicePage is FindPage for a list that is derived in memory.
func SlicePage[T any](items []T, page Page) ([]T, *string, error) {
	offset, limit, err := page.parseBounds()
	if err != nil {
		return nil, nil, err
	}
	if offset >= len(items) {
		return []T{}, nil, nil
	}
	rows, nextCursor := truncateRows(items[offset:], offset, limit)
	return rows, nextCursor, nil
}

func (p Page) parseBounds() (offset, limit int, err error) {
	limit = defaultPageSize
	if p.Limit != nil {
		limit = *p.Limit
	}
	if p.Cursor == nil {
		return 0, limit, nil
	}
	parsed, err := strconv.ParseUint(*p.Cursor, 10, 31)
	if err != nil {
		return 0, 0, apperror.InvalidField("cursor", api.FieldErrorCodeInvalid)
	}
	return int(parsed), limit, nil
}

func truncateRows[T any](rows []T, offset, limit int) ([]T, *string) {
	if len(rows) <= limit {
		return rows, nil
	}
	return rows[:limit], new(strconv.Itoa(offset + limit))
}
