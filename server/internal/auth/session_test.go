package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func refreshSession(server *apitest.Server, session api.Session, fields ...apitest.JSON) *apitest.Response {
	return server.NewClient().Post("/auth/refresh", apitest.Merge(apitest.JSON{"refreshToken": session.RefreshToken}, fields...))
}

func TestRefreshCanBeRepeatedWhenItsResponseWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.MustSignIn(mobile).Session
	refreshSession(server, first).RequireSuccess()

	second := apitest.Decode[api.Session](refreshSession(server, first))

	refreshSession(server, second).RequireSuccess()
}

func TestRefreshTokenIsRevokedOnceItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.MustSignIn(mobile).Session
	second := apitest.Decode[api.Session](refreshSession(server, first))
	refreshSession(server, second).RequireSuccess()

	refreshSession(server, first).RequireError(api.ErrorCodeUnauthenticated)
}

func TestRefreshTokenIsRevokedOnceTheNewCompanysTokenIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.MustSignIn(mobile)
	refreshed := apitest.Decode[api.Session](refreshSession(server, user.Session))
	created := apitest.Decode[api.Session](user.Post("/companies", apitest.NewCompanyBody()))
	refreshSession(server, created).RequireSuccess()

	refreshSession(server, refreshed).RequireError(api.ErrorCodeUnauthenticated)
}

func TestRefreshTokenWithWrongSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.MustSignIn(mobile).Session
	*session.RefreshToken += "x"

	refreshSession(server, session).RequireError(api.ErrorCodeUnauthenticated)
}

func TestSignOutEndsBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.MustCreateCompany()

	client.Post("/auth/logout", apitest.JSON{"refreshToken": client.Session.RefreshToken}).RequireSuccess()

	client.Get("/company").RequireError(api.ErrorCodeUnauthenticated)
	refreshSession(server, client.Session).RequireError(api.ErrorCodeUnauthenticated)
}

func TestBrowserKeepsRefreshTokenInHTTPOnlyCookie(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	browser := server.NewClient()
	browser.Header = http.Header{"X-Session-Transport": {"cookie"}}
	verified := browser.Post("/auth/otp/verify", apitest.JSON{"mobile": mobile, "code": server.MustRequestCode(mobile)})
	cookie, err := http.ParseSetCookie(verified.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	browser.Header = http.Header{"Cookie": {cookie.Name + "=" + cookie.Value}}

	refreshed := browser.Post("/auth/refresh", apitest.JSON{})

	assert.True(t, cookie.HttpOnly)
	assert.Equal(t, http.SameSiteStrictMode, cookie.SameSite)
	assert.Nil(t, apitest.Decode[api.Session](verified).RefreshToken)
	assert.Nil(t, apitest.Decode[api.Session](refreshed).RefreshToken)
}

func TestEitherAddressOfMemberSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.MustCreateCompany().MustAddMember(apitest.JSON{"mobile": mobile, "email": "asha@example.com"})

	assert.Equal(t, member.ID, server.MustSignIn(mobile).GetMemberID())
	assert.Equal(t, member.ID, server.MustSignIn("asha@example.com").GetMemberID())
}

func TestUserWithTwoCompaniesSelectsOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MustCreateCompany().MustAddMember(apitest.JSON{"mobile": mobile})
	expected := server.MustCreateCompany().MustAddMember(apitest.JSON{"mobile": mobile})
	unselected := server.MustSignIn(mobile).Session

	selected := apitest.Decode[api.Session](refreshSession(server, unselected, apitest.JSON{"companyId": expected.CompanyID}))

	assert.Nil(t, unselected.Member)
	assert.Len(t, unselected.Memberships, 2)
	assert.Equal(t, expected.ID, selected.Member.ID)
}

func TestUserCannotSelectCompanyOfOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherCompanyID := server.MustCreateCompany().GetCompanyID()

	refreshSession(server, server.MustSignIn(mobile).Session, apitest.JSON{"companyId": otherCompanyID}).RequireError(api.ErrorCodeNotFound)
}

func mustAddDeactivatedEmployee(server *apitest.Server) *apitest.Client {
	owner := server.MustCreateCompany()
	employee := owner.MustAddEmployee(apitest.JSON{"mobile": mobile})
	owner.Post("/members/"+employee.GetMemberID().String()+"/deactivation", apitest.JSON{"lastWorkingDay": "2026-05-30"}).RequireSuccess()
	return employee
}

func TestDeactivatedMemberCannotSignInOrRefresh(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employee := mustAddDeactivatedEmployee(server)

	server.VerifyCode(mobile, server.MustRequestCode(mobile)).RequireError(api.ErrorCodeMemberDeactivated)
	refreshSession(server, employee.Session).RequireError(api.ErrorCodeMemberDeactivated)
}

func TestDeactivatedMemberCanSignInToCreateCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustAddDeactivatedEmployee(server)
	client := server.NewClient()
	client.Session = apitest.Decode[api.Session](
		client.Post("/auth/otp/verify", apitest.JSON{"mobile": mobile, "code": server.MustRequestCode(mobile), "createCompany": true}))

	session := apitest.Decode[api.Session](client.Post("/companies", apitest.NewCompanyBody()))

	assert.Equal(t, api.AppRoleOwner, session.Member.AppRole)
}

func TestDeactivationLeavesOtherCompanyUsable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustAddDeactivatedEmployee(server)
	expected := server.MustCreateCompany().MustAddMember(apitest.JSON{"mobile": mobile})

	assert.Equal(t, expected.ID, server.MustSignIn(mobile).GetMemberID())
}
