package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/auth"
)

type actorKey struct{}

// getActor returns the caller that authorizeRequest admitted.
func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}

// authorizeRequest admits only the callers that the operation declares.
func authorizeRequest(authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := findOperation(c)
		if slices.Contains(operation.Roles, RoleAnonymous) {
			return
		}
		ctx := c.Request.Context()
		identity, err := authService.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil {
			err = checkAccess(operation, identity)
		}
		if err != nil {
			writeProblem(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(ctx, actorKey{}, identity.Actor))
	}
}

// socketOperation declares the access of the live-update socket, which OpenAPI cannot describe.
var socketOperation = &Operation{
	Roles:             []string{string(api.AppRoleEmployee), string(api.AppRoleHr), string(api.AppRoleOwner)},
	AllowsExpiredPlan: true,
}

func (h *Handlers) authorizeSocket(ctx context.Context, accessToken string) (access.Actor, error) {
	identity, err := h.Auth.Authenticate(ctx, accessToken)
	if err != nil {
		return access.Actor{}, err
	}
	return identity.Actor, checkAccess(socketOperation, identity)
}

func checkAccess(operation *Operation, identity auth.Identity) error {
	switch {
	case slices.Contains(operation.Roles, RoleUser):
		return nil
	case identity.IsDeactivated:
		return auth.NewDeactivatedError()
	case !slices.Contains(operation.Roles, string(identity.Actor.Role)):
		return apperror.Forbidden("operation needs one of the roles " + strings.Join(operation.Roles, ", "))
	case identity.IsPlanExpired && !operation.AllowsExpiredPlan:
		return apperror.New(api.ErrorCodePlanExpired, "company is read-only until it has a plan")
	}
	return nil
}
