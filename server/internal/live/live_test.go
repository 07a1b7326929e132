package live_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/live"
)

// cluster is two copies of the server. Requests go to the first, and sockets connect to the second.
type cluster struct {
	*apitest.Server
	otherURL string
	owner    *apitest.Client
}

func newCluster(t *testing.T) cluster {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Listen()
	created := cluster{Server: server, otherURL: server.NewCopy().Listen(), owner: server.MustCreateCompany()}
	created.waitForRedisSubscriptions()
	return created
}

func (c cluster) waitForRedisSubscriptions() {
	apitest.WaitUntil(c.T, func() bool { return c.Redis.PubSubNumSub(live.RedisChannel)[live.RedisChannel] == 2 })
}

// listTopicsSoFar relies on events keeping their order: it publishes a marker and returns what arrived up to it.
func (c cluster) listTopicsSoFar(client *apitest.Client, socket *apitest.Socket) []api.LiveTopic {
	marker := live.NewEvent(client.GetCompanyID(), live.ToMembers(client.GetMemberID()), api.LiveTopicSchedule)
	c.Services.Live.Publish(c.T.Context(), marker)
	return socket.WaitForTopic(api.LiveTopicSchedule)
}

func (c cluster) punchIn(employee *apitest.Client) {
	employee.Post("/punches", apitest.JSON{
		"id": uuid.New(), "type": "in", "deviceAt": c.Clock.Now(), "lat": apitest.OfficeLat, "lng": apitest.OfficeLng, "accuracyM": 10,
	}).RequireSuccess()
}

func TestPunchReachesHROnAnotherServerCopy(t *testing.T) {
	servers := newCluster(t)
	hr, employee := servers.owner.MustAddHR(), servers.owner.MustAddEmployee()
	socket := hr.MustSubscribe(servers.otherURL)

	servers.punchIn(employee)

	assert.Contains(t, servers.listTopicsSoFar(hr, socket), api.LiveTopicAttendance)
}

func TestPunchDoesNotReachAColleague(t *testing.T) {
	servers := newCluster(t)
	colleague, employee := servers.owner.MustAddEmployee(), servers.owner.MustAddEmployee()
	socket := colleague.MustSubscribe(servers.otherURL)

	servers.punchIn(employee)

	assert.NotContains(t, servers.listTopicsSoFar(colleague, socket), api.LiveTopicAttendance)
}

func TestEventDoesNotReachAnotherCompany(t *testing.T) {
	servers := newCluster(t)
	stranger := servers.MustCreateCompany()
	socket := stranger.MustSubscribe(servers.otherURL)

	servers.owner.MustPostAnnouncement()

	assert.NotContains(t, servers.listTopicsSoFar(stranger, socket), api.LiveTopicAnnouncements)
}

func TestEventOfARolledBackTransactionIsNotSent(t *testing.T) {
	servers := newCluster(t)
	socket := servers.owner.MustSubscribe(servers.otherURL)

	err := servers.DB.Transaction(t.Context(), func(ctx context.Context) error {
		servers.Services.Live.Publish(ctx, live.NewEvent(servers.owner.GetCompanyID(), live.ToEveryone(), api.LiveTopicPayroll))
		return errors.New("roll back")
	})

	require.Error(t, err)
	assert.NotContains(t, servers.listTopicsSoFar(servers.owner, socket), api.LiveTopicPayroll)
}

func TestEventReachesTheSameServerCopyWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateCompany()
	server.Redis.Close()
	socket := owner.MustSubscribe(server.Listen())

	owner.MustPostAnnouncement()

	assert.Contains(t, socket.WaitForTopic(api.LiveTopicAnnouncements), api.LiveTopicAnnouncements)
}

func TestClientIsToldToRefetchAfterARedisOutage(t *testing.T) {
	servers := newCluster(t)
	socket := servers.owner.MustSubscribe(servers.otherURL)

	servers.Redis.Close()
	servers.owner.MustPostAnnouncement()
	require.NoError(t, servers.Redis.Restart())

	assert.Equal(t, api.LiveMessageTypeResync, socket.WaitForMessage(api.LiveMessageTypeResync).Type)
}

func TestSocketClosesOnSignOut(t *testing.T) {
	servers := newCluster(t)
	socket := servers.owner.MustSubscribe(servers.otherURL)

	servers.owner.Post("/auth/logout", apitest.JSON{"refreshToken": servers.owner.Session.RefreshToken}).RequireSuccess()

	assert.Equal(t, live.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocketClosesOnDeactivation(t *testing.T) {
	servers := newCluster(t)
	employee := servers.owner.MustAddEmployee()
	socket := employee.MustSubscribe(servers.otherURL)

	path := "/members/" + employee.GetMemberID().String() + "/deactivation"
	servers.owner.Post(path, apitest.JSON{"lastWorkingDay": servers.Clock.Now().Format("2006-01-02")}).RequireSuccess()

	assert.Equal(t, live.CloseForbidden, socket.WaitForClose())
}

func TestSocketClosesWhenTheRoleChanges(t *testing.T) {
	servers := newCluster(t)
	hr := servers.owner.MustAddHR()
	socket := hr.MustSubscribe(servers.otherURL)

	servers.owner.Patch("/members/"+hr.GetMemberID().String(), apitest.JSON{"appRole": "employee"}).RequireSuccess()

	assert.Equal(t, live.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewClient()
	client.Session.AccessToken = "invalid"

	assert.Equal(t, live.CloseUnauthenticated, client.OpenSocket(server.Listen()).WaitForClose())
}

func TestSocketRefusesASessionWithoutACompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.MustSignIn(apitest.NewMobile())

	assert.Equal(t, live.CloseForbidden, user.OpenSocket(server.Listen()).WaitForClose())
}

func TestSocketAcceptsOnlyItsOwnAndAllowedOrigins(t *testing.T) {
	t.Parallel()
	serverURL := apitest.NewServer(t, func(dependencies *application.Dependencies) {
		dependencies.IsAllowedOrigin = func(origin string) bool { return origin == "https://allowed.example" }
	}).Listen()

	for origin, expected := range map[string]bool{serverURL: true, "https://allowed.example": true, "https://other.example": false} {
		_, err := apitest.DialSocket(t, serverURL, http.Header{"Origin": {origin}})
		assert.Equal(t, expected, err == nil, origin)
	}
}
