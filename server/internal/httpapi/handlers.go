// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/database"
)

//go:generate go tool oapi-codegen -config server.config.yaml ../../api/openapi.yaml

// Handlers implements the generated interface. Each handler passes a validated request to a service.
type Handlers struct {
	DB *database.DB
	// UsesTLS marks the refresh cookie as Secure.
	UsesTLS bool

	Audit *audit.Service
	Auth  *auth.Service
	PeopleServices
	CommunityServices
	LeaveServices
	AttendanceServices
	PayrollServices
	FilesServices
	HomeServices
	OpsServices
}

var _ StrictServerInterface = (*Handlers)(nil)
