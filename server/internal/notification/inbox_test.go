package notification_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/notification"
)

func newTeam(t *testing.T) (service *notification.Service, owner, employee *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner = server.MustCreateCompany()
	return server.Services.Notifications, owner, owner.MustAddEmployee()
}

func countUnread(client *apitest.Client) int {
	return apitest.Decode[api.NotificationList](client.Get("/notifications")).UnreadCount
}

func TestEveryKindHasATitleInBothLanguages(t *testing.T) {
	service, owner, _ := newTeam(t)
	kinds := httpapi.GetContract().Document.Components.Schemas["NotificationKind"].Value.Enum
	for _, kind := range kinds {
		err := service.RecordForOwner(t.Context(), owner.GetCompanyID(), uuid.Nil, api.NotificationKind(kind.(string)), notification.Params{Title: "Title"})
		require.NoError(t, err)
	}

	for _, language := range []string{"en", "hi"} {
		items := apitest.Decode[api.NotificationList](owner.Get("/notifications?language=" + language)).Items
		require.Len(t, items, len(kinds))
		for _, item := range items {
			assert.NotEmpty(t, item.Title, item.Kind)
			assert.NotContains(t, item.Title+item.Body, "{", item.Kind)
		}
	}
}

func TestInboxDefaultsToTheMembersLanguage(t *testing.T) {
	_, owner, employee := newTeam(t)
	require.NoError(t, owner.Server.DB.Session(t.Context()).Exec("UPDATE members SET language = 'hi'").Error)

	owner.MustPostAnnouncement()

	assert.Equal(t, "Suresh Rao की नई सूचना", employee.ListNotifications()[0].Body)
}

func TestInboxListsTheNewestFirst(t *testing.T) {
	_, owner, employee := newTeam(t)
	owner.MustPostAnnouncement(apitest.JSON{"title": "Older"})
	owner.MustPostAnnouncement(apitest.JSON{"title": "Newer"})

	assert.Equal(t, "Newer", employee.ListNotifications()[0].Title)
}

func TestRolledBackWriteNotifiesNobody(t *testing.T) {
	service, owner, employee := newTeam(t)

	err := owner.Server.DB.Transaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, service.RecordForEveryone(ctx, owner.GetCompanyID(), uuid.Nil, api.NotificationKindSlipPaid, notification.Params{}))
		return errors.New("roll back")
	})

	require.Error(t, err)
	assert.Empty(t, employee.ListNotifications())
}

func TestManagersAreNotifiedExceptTheExcludedOne(t *testing.T) {
	service, owner, employee := newTeam(t)
	hr := owner.MustAddHR()

	err := service.RecordForManagers(t.Context(), owner.GetCompanyID(), hr.GetMemberID(), api.NotificationKindLeaveRequested, notification.Params{})

	require.NoError(t, err)
	assert.Equal(t, []int{1, 0, 0}, []int{countUnread(owner), countUnread(hr), countUnread(employee)})
}

func TestDecisionTakesOnlyItsRequestOffTheManagersBell(t *testing.T) {
	service, owner, employee := newTeam(t)
	decided, pending := notification.Params{TargetID: uuid.New()}, notification.Params{TargetID: uuid.New()}
	for _, params := range []notification.Params{decided, pending} {
		require.NoError(t, service.RecordForManagers(t.Context(), owner.GetCompanyID(), uuid.Nil, api.NotificationKindLeaveRequested, params))
	}

	err := service.Record(t.Context(), owner.GetCompanyID(), []uuid.UUID{employee.GetMemberID()}, api.NotificationKindLeaveDecided, decided)

	require.NoError(t, err)
	unread := apitest.Decode[api.NotificationList](owner.Get("/notifications?unread=true")).Items
	require.Len(t, unread, 1)
	assert.Equal(t, &pending.TargetID, unread[0].TargetID)
}

func TestEachRecipientGetsTheirOwnTarget(t *testing.T) {
	service, owner, employee := newTeam(t)
	targetIDs := map[uuid.UUID]uuid.UUID{owner.GetMemberID(): uuid.New(), employee.GetMemberID(): uuid.New()}

	err := service.RecordWithTargets(t.Context(), owner.GetCompanyID(), targetIDs, api.NotificationKindSlipPublished, notification.Params{})

	require.NoError(t, err)
	for _, client := range []*apitest.Client{owner, employee} {
		assert.Equal(t, targetIDs[client.GetMemberID()], *client.ListNotifications()[0].TargetID)
	}
}

func TestDeactivatedMemberIsNotNotified(t *testing.T) {
	_, owner, employee := newTeam(t)
	owner.Post("/members/"+employee.GetMemberID().String()+"/deactivation", apitest.JSON{"lastWorkingDay": "2026-05-30"}).RequireSuccess()

	owner.MustPostAnnouncement()

	assert.Empty(t, owner.Server.DumpTables()["notifications"])
}

func TestMarkingOneReadLeavesTheOthersUnread(t *testing.T) {
	_, owner, employee := newTeam(t)
	owner.MustPostAnnouncement(apitest.JSON{"title": "Older"})
	owner.MustPostAnnouncement()

	employee.Post("/notifications/read", apitest.JSON{"ids": []uuid.UUID{employee.ListNotifications()[0].ID}}).RequireSuccess()

	unread := apitest.Decode[api.NotificationList](employee.Get("/notifications?unread=true"))
	require.Len(t, unread.Items, 1)
	assert.Equal(t, "Older", unread.Items[0].Title)
}

func TestMarkingAllReadAffectsOnlyTheCaller(t *testing.T) {
	_, owner, employee := newTeam(t)
	colleague := owner.MustAddEmployee()
	owner.MustPostAnnouncement()

	employee.Post("/notifications/read", apitest.JSON{}).RequireSuccess()

	assert.Equal(t, []int{0, 1}, []int{countUnread(employee), countUnread(colleague)})
}

func TestMutedNotificationStillReachesTheInbox(t *testing.T) {
	_, owner, employee := newTeam(t)
	employee.Put("/notifications/settings", apitest.JSON{"mutedCategories": []string{"announcements"}}).RequireSuccess()

	owner.MustPostAnnouncement()

	assert.True(t, employee.ListNotifications()[0].Muted)
}

func TestSettingsAreReplaced(t *testing.T) {
	_, owner, employee := newTeam(t)
	for _, categories := range [][]string{{"announcements"}, {"payslips", "birthdays", "payslips"}} {
		employee.Put("/notifications/settings", apitest.JSON{"mutedCategories": categories}).RequireSuccess()
	}

	assert.JSONEq(t, `{"mutedCategories":["birthdays","payslips"]}`, string(employee.Get("/notifications/settings").Body))
	assert.JSONEq(t, `{"mutedCategories":[]}`, string(owner.Get("/notifications/settings").Body))
}

func sendMessage(sender, recipient *apitest.Client) *apitest.Response {
	return sender.Post("/notifications", apitest.JSON{"memberIds": []uuid.UUID{recipient.GetMemberID()}, "title": "Test", "body": "It works."})
}

func TestEmployeeCanSendAMessageToThemselves(t *testing.T) {
	_, _, employee := newTeam(t)

	sendMessage(employee, employee).RequireSuccess()

	assert.Equal(t, "It works.", employee.ListNotifications()[0].Body)
}

func TestEmployeeCannotSendAMessageToAnotherMember(t *testing.T) {
	_, owner, employee := newTeam(t)

	sendMessage(employee, owner).RequireError(api.ErrorCodeNotFound)
}

func TestMessageDoesNotReachAnotherCompany(t *testing.T) {
	_, owner, employee := newTeam(t)

	sendMessage(owner.Server.MustCreateCompany(), employee).RequireError(api.ErrorCodeNotFound)

	assert.Empty(t, employee.ListNotifications())
}
