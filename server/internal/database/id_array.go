package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
)

// IDArray is one uuid[] parameter, for "id = ANY(?)". GORM expands a plain slice into a parameter for each element.
type IDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids IDArray) Value() (driver.Value, error) {
	literal := []byte{'{'}
	for index, id := range ids {
		if index > 0 {
			literal = append(literal, ',')
		}
		literal = append(literal, id.String()...)
	}
	return string(append(literal, '}')), nil
}
