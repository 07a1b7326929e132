// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"context"

	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
)

//go:generate go tool oapi-codegen -config server.config.yaml ../../api/openapi.yaml

// Handlers implements the generated interface. Each handler passes a validated request to a service.
type Handlers struct {
	Audit *audit.Service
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

type actorKey struct{}

// getActor returns the caller that the authorization middleware admitted.
func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}
