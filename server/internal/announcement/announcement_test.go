package announcement_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apitest"
)

func newTeam(t *testing.T) (owner, employee *apitest.Client) {
	t.Parallel()
	owner = apitest.NewServer(t).MustCreateCompany()
	return owner, owner.MustAddEmployee()
}

func getPath(posted api.Announcement) string { return "/announcements/" + posted.ID.String() }

func listTitles(announcements []api.Announcement) (titles []string) {
	for _, item := range announcements {
		titles = append(titles, item.Title)
	}
	return titles
}

func TestPostNotifiesEveryoneButItsAuthor(t *testing.T) {
	owner, employee := newTeam(t)

	posted := owner.MustPostAnnouncement()

	assert.Equal(t, &posted.ID, employee.ListNotifications()[0].TargetID)
	assert.Empty(t, owner.ListNotifications())
}

func TestListHasPinnedFirstAndThenTheNewest(t *testing.T) {
	owner, employee := newTeam(t)
	owner.MustPostAnnouncement(apitest.JSON{"title": "Pinned", "pinned": true})
	owner.MustPostAnnouncement(apitest.JSON{"title": "Older"})
	owner.MustPostAnnouncement(apitest.JSON{"title": "Newer"})

	page := apitest.Decode[api.AnnouncementList](employee.Get("/announcements"))

	assert.Equal(t, []string{"Pinned", "Newer", "Older"}, listTitles(page.Items))
}

func TestLatestHasUnreadBeforePinned(t *testing.T) {
	owner, employee := newTeam(t)
	pinned := owner.MustPostAnnouncement(apitest.JSON{"title": "Pinned", "pinned": true})
	employee.Put(getPath(pinned)+"/read", nil).RequireSuccess()
	owner.MustPostAnnouncement(apitest.JSON{"title": "Unread"})

	latest, err := owner.Server.Services.Announcements.ListLatest(t.Context(), getActor(employee), 1)

	require.NoError(t, err)
	assert.Equal(t, []string{"Unread"}, listTitles(latest))
}

func TestBodyLimitCountsCodePoints(t *testing.T) {
	owner, _ := newTeam(t)
	body := strings.Repeat("क🎉", 1000)

	assert.Equal(t, body, owner.MustPostAnnouncement(apitest.JSON{"body": body}).Body)
	owner.Post("/announcements", apitest.JSON{"title": "Long", "body": body + "."}).RequireFieldError("body", api.FieldErrorCodeTooLong)
}

func TestBlankTextIsRefused(t *testing.T) {
	owner, _ := newTeam(t)

	response := owner.Post("/announcements", apitest.JSON{"title": " ", "body": "\n"})

	response.RequireFieldError("title", api.FieldErrorCodeRequired)
	response.RequireFieldError("body", api.FieldErrorCodeRequired)
}

func TestEmployeeCannotWrite(t *testing.T) {
	owner, employee := newTeam(t)
	path := getPath(owner.MustPostAnnouncement())

	employee.Post("/announcements", apitest.JSON{"title": "Holiday", "body": "Tomorrow"}).RequireError(api.ErrorCodeForbidden)
	employee.Patch(path, apitest.JSON{"pinned": true}).RequireError(api.ErrorCodeForbidden)
	employee.Delete(path).RequireError(api.ErrorCodeForbidden)
}

func TestAnotherCompanyFindsNothing(t *testing.T) {
	owner, _ := newTeam(t)
	path, stranger := getPath(owner.MustPostAnnouncement()), owner.Server.MustCreateCompany()

	stranger.Get(path).RequireError(api.ErrorCodeNotFound)
	stranger.Patch(path, apitest.JSON{"pinned": true}).RequireError(api.ErrorCodeNotFound)
	stranger.Put(path+"/read", nil).RequireError(api.ErrorCodeNotFound)
	stranger.Delete(path).RequireError(api.ErrorCodeNotFound)
	assert.Empty(t, apitest.Decode[api.AnnouncementList](stranger.Get("/announcements")).Items)
}

func TestReadingClearsTheMarkerAndTheNotification(t *testing.T) {
	owner, employee := newTeam(t)
	path := getPath(owner.MustPostAnnouncement())
	require.False(t, apitest.Decode[api.Announcement](employee.Get(path)).Read)

	employee.Put(path+"/read", nil).RequireSuccess()

	assert.True(t, apitest.Decode[api.Announcement](employee.Get(path)).Read)
	assert.True(t, employee.ListNotifications()[0].Read)
}

func TestOnlyManagersSeeHowManyHaveRead(t *testing.T) {
	owner, employee := newTeam(t)
	path := getPath(owner.MustPostAnnouncement())
	for _, reader := range []*apitest.Client{employee, employee, owner} {
		reader.Put(path+"/read", nil).RequireSuccess()
	}

	assert.Equal(t, new(1), apitest.Decode[api.Announcement](owner.Get(path)).ReadCount)
	assert.Nil(t, apitest.Decode[api.Announcement](employee.Get(path)).ReadCount)
}

func TestUnpinningKeepsTheTextAndIsNotAnEdit(t *testing.T) {
	owner, _ := newTeam(t)
	expected := owner.MustPostAnnouncement(apitest.JSON{"pinned": true})
	expected.Pinned = false

	assert.Equal(t, expected, apitest.Decode[api.Announcement](owner.Patch(getPath(expected), apitest.JSON{"pinned": false})))
}

func TestEditIsMarkedAndNotifiesNobodyAgain(t *testing.T) {
	owner, employee := newTeam(t)

	edited := apitest.Decode[api.Announcement](owner.Patch(getPath(owner.MustPostAnnouncement()), apitest.JSON{"body": "Monday"}))

	assert.Equal(t, "Monday", edited.Body)
	assert.True(t, edited.Edited)
	assert.Len(t, employee.ListNotifications(), 1)
}

func TestDeletionRemovesTheNotifications(t *testing.T) {
	owner, employee := newTeam(t)
	path := getPath(owner.MustPostAnnouncement())

	owner.Delete(path).RequireSuccess()

	employee.Get(path).RequireError(api.ErrorCodeNotFound)
	assert.Empty(t, employee.ListNotifications())
}

func getActor(client *apitest.Client) access.Actor {
	return access.Actor{CompanyID: client.GetCompanyID(), MemberID: client.GetMemberID()}
}
