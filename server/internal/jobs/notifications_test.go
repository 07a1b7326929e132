package jobs_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/notification"
)

func newTeam(t *testing.T, recorder *apitest.PushRecorder) (server *apitest.Server, owner, employee *apitest.Client) {
	t.Parallel()
	server = apitest.NewServer(t, recorder.Install)
	owner = server.MustCreateCompany()
	return server, owner, owner.MustAddEmployee()
}

func TestPushReachesTheRecipientsSocket(t *testing.T) {
	server, owner, employee := newTeam(t, &apitest.PushRecorder{})
	socket := employee.MustSubscribe(server.Listen())
	server.StartJobs()

	posted := owner.MustPostAnnouncement()

	pushed := socket.WaitForMessage(api.LiveMessageTypeNotification).Notification
	assert.Equal(t, posted.Title, pushed.Title)
	assert.Equal(t, &posted.ID, pushed.TargetID)
}

func TestAnnouncementPostedWhileRedisIsDownIsPushedExactlyOnce(t *testing.T) {
	recorder := &apitest.PushRecorder{}
	server, owner, employee := newTeam(t, recorder)
	expectedIDs := []uuid.UUID{employee.GetMemberID(), owner.MustAddMember().ID, owner.MustAddMember(apitest.JSON{"language": "hi"}).ID}
	server.StartJobs()
	server.NewCopy().StartJobs()

	server.Redis.Close()
	owner.MustPostAnnouncement()
	assert.Len(t, employee.ListNotifications(), 1)
	assert.Empty(t, recorder.ListPushes())
	server.Redis.FlushAll()
	require.NoError(t, server.Redis.Restart())

	server.WaitForPushes()
	assert.ElementsMatch(t, expectedIDs, recorder.ListRecipientIDs())
}

func TestFailedPushIsRetriedWithoutRepeatingTheOthers(t *testing.T) {
	attemptCount := 0
	recorder := &apitest.PushRecorder{Intercept: func(notification.Push) error {
		if attemptCount++; attemptCount == 2 {
			return errors.New("gateway is unavailable")
		}
		return nil
	}}
	server, owner, employee := newTeam(t, recorder)
	hindiReader := owner.MustAddMember(apitest.JSON{"language": "hi"})
	server.StartJobs()

	owner.MustPostAnnouncement()

	server.WaitForPushes()
	assert.ElementsMatch(t, []uuid.UUID{employee.GetMemberID(), hindiReader.ID}, recorder.ListRecipientIDs())
	assert.Contains(t, server.GetLogs(), "gateway is unavailable")
}

func TestMutedCategoryIsNotPushed(t *testing.T) {
	recorder := &apitest.PushRecorder{}
	server, owner, employee := newTeam(t, recorder)
	employee.Put("/notifications/settings", apitest.JSON{"mutedCategories": []string{"announcements"}}).RequireSuccess()
	server.StartJobs()

	owner.MustPostAnnouncement()

	server.WaitForPushes()
	assert.Empty(t, recorder.ListPushes())
}

func TestPushCarriesTheTokensOfSignedInDevicesOnly(t *testing.T) {
	recorder := &apitest.PushRecorder{}
	server, owner, employee := newTeam(t, recorder)
	signedOut := owner.MustAddEmployee()
	employee.Put("/notifications/push-token", apitest.JSON{"token": "first-phone"}).RequireSuccess()
	signedOut.Put("/notifications/push-token", apitest.JSON{"token": "second-phone"}).RequireSuccess()
	signedOut.Post("/auth/logout", apitest.JSON{"refreshToken": signedOut.Session.RefreshToken}).RequireSuccess()
	server.StartJobs()

	owner.MustPostAnnouncement()

	server.WaitForPushes()
	assert.Equal(t, []string{"first-phone"}, recorder.ListPushes()[0].Tokens)
}

func TestPushTokenMovesToTheDevicesNextUser(t *testing.T) {
	recorder := &apitest.PushRecorder{}
	server, owner, employee := newTeam(t, recorder)
	employee.Put("/notifications/push-token", apitest.JSON{"token": "shared-phone"}).RequireSuccess()
	owner.Put("/notifications/push-token", apitest.JSON{"token": "shared-phone"}).RequireSuccess()
	server.StartJobs()

	owner.MustPostAnnouncement()

	server.WaitForPushes()
	assert.Empty(t, recorder.ListPushes()[0].Tokens)
}
