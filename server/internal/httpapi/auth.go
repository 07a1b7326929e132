package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"kaamkaaj/api"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/database"
)

func (h *Handlers) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	delivery, err := h.Auth.RequestCode(ctx, *request.Body, getClientAddress(ctx))
	return RequestCode200JSONResponse(delivery), err
}

func (h *Handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	body, cookie := h.splitSession(session, request.Params.XSessionTransport)
	return VerifyCode200JSONResponse{Body: body, Headers: VerifyCode200ResponseHeaders{SetCookie: cookie}}, nil
}

func (h *Handlers) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	token := selectRefreshToken(request.Body.RefreshToken, request.Params.RefreshToken)
	session, err := h.Auth.Refresh(ctx, token, request.Body.CompanyID)
	if err != nil {
		return nil, err
	}
	transport := request.Params.XSessionTransport
	if request.Body.RefreshToken == nil {
		// A script that cannot read the cookie must not receive its successor either.
		transport = new(api.SessionTransportCookie)
	}
	body, cookie := h.splitSession(session, transport)
	return RefreshSession200JSONResponse{Body: body, Headers: RefreshSession200ResponseHeaders{SetCookie: cookie}}, nil
}

func (h *Handlers) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	err := h.Auth.SignOut(ctx, selectRefreshToken(request.Body.RefreshToken, request.Params.RefreshToken))
	return SignOut204Response{Headers: SignOut204ResponseHeaders{SetCookie: h.formatRefreshCookie("", -1)}}, err
}

func (h *Handlers) ListMemberships(ctx context.Context, request ListMembershipsRequestObject) (ListMembershipsResponseObject, error) {
	list, err := h.Auth.ListMemberships(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListMemberships200JSONResponse(list), err
}

func (h *Handlers) CreateCompany(ctx context.Context, request CreateCompanyRequestObject) (CreateCompanyResponseObject, error) {
	session, err := database.Transact(ctx, h.DB, func(ctx context.Context) (api.Session, error) {
		companyID, err := h.Onboarding.CreateCompany(ctx, getActor(ctx), *request.Body)
		if err != nil {
			return api.Session{}, err
		}
		return h.Auth.SelectCompany(ctx, getActor(ctx), companyID)
	})
	if err != nil {
		return nil, err
	}
	body, cookie := h.splitSession(session, request.Params.XSessionTransport)
	return CreateCompany201JSONResponse{Body: body, Headers: CreateCompany201ResponseHeaders{SetCookie: cookie}}, nil
}

// splitSession moves the refresh token from the body into a cookie when transport asks for it.
func (h *Handlers) splitSession(session api.Session, transport *api.SessionTransport) (body api.Session, cookie *string) {
	if transport == nil || *transport != api.SessionTransportCookie {
		return session, nil
	}
	cookie = h.formatRefreshCookie(*session.RefreshToken, int(auth.SessionLifetime.Seconds()))
	session.RefreshToken = nil
	return session, cookie
}

func (h *Handlers) formatRefreshCookie(token string, maxAgeSeconds int) *string {
	cookie := http.Cookie{
		Name: "refreshToken", Value: token, Path: BasePath + "/auth", MaxAge: maxAgeSeconds,
		HttpOnly: true, Secure: h.UsesTLS, SameSite: http.SameSiteStrictMode,
	}
	return new(cookie.String())
}

func selectRefreshToken(fromBody, fromCookie *string) string {
	return *cmp.Or(fromBody, fromCookie, new(""))
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
