package database

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, so ordering by id gives the order of creation.
// A record whose creation time is private takes uuid.New instead.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }
