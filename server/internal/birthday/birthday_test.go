package birthday_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/civil"
)

// newTeam returns an owner, and an employee whose birthday is on the server's date.
func newTeam(t *testing.T) (owner, celebrant *apitest.Client) {
	t.Parallel()
	owner = apitest.NewServer(t).MustCreateCompany()
	return owner, owner.MustAddEmployee(apitest.JSON{"dob": "1993-05-31"})
}

func listBirthdays(client *apitest.Client) []api.Birthday {
	return apitest.Decode[api.BirthdayList](client.Get("/birthdays")).Items
}

func describeBirthdays(client *apitest.Client) (descriptions []string) {
	for _, item := range listBirthdays(client) {
		descriptions = append(descriptions, fmt.Sprint(item.Date, " in ", item.DaysUntil))
	}
	return descriptions
}

func sendWish(sender *apitest.Client, recipientID uuid.UUID) *apitest.Response {
	return sender.Put("/birthdays/"+recipientID.String()+"/wish", nil)
}

func TestNextCelebration(t *testing.T) {
	cases := map[string]struct{ dob, today, expected string }{
		"today":                     {"1990-06-09", "2026-06-09", "2026-06-09"},
		"yesterday":                 {"1990-06-08", "2026-06-09", "2027-06-08"},
		"leap day in a common year": {"1996-02-29", "2027-02-28", "2027-02-28"},
		"leap day in a leap year":   {"1996-02-29", "2028-02-28", "2028-02-29"},
	}
	for name, testCase := range cases {
		actual := birthday.GetNextCelebration(civil.MustParseDate(testCase.dob), civil.MustParseDate(testCase.today))
		assert.Equal(t, testCase.expected, actual.String(), name)
	}
}

func TestListCoversThirtyDaysSoonestFirst(t *testing.T) {
	owner, _ := newTeam(t)
	for _, dob := range []string{"1990-03-02", "1990-03-03", "1996-02-29", "1990-01-31", "1990-01-30"} {
		owner.MustAddMember(apitest.JSON{"dob": dob})
	}

	owner.Server.SetNow("2027-01-31 00:10")

	assert.Equal(t, []string{"2027-01-31 in 0", "2027-02-28 in 28", "2027-03-02 in 30"}, describeBirthdays(owner))
}

func TestYearOfBirthIsNeverSent(t *testing.T) {
	owner, _ := newTeam(t)

	body := string(owner.MustAddEmployee().Get("/birthdays").Body)

	require.Contains(t, body, "-05-31")
	assert.NotContains(t, body, "1993-05")
}

func TestHiddenBirthdayIsVisibleOnlyToItsMember(t *testing.T) {
	owner, celebrant := newTeam(t)

	celebrant.Patch("/member-preferences", apitest.JSON{"hideBirthday": true}).RequireSuccess()

	assert.Len(t, listBirthdays(celebrant), 1)
	assert.Empty(t, listBirthdays(owner))
	sendWish(owner, celebrant.GetMemberID()).RequireError(api.ErrorCodeNotFound)
}

func TestFormerMemberIsNotListed(t *testing.T) {
	owner, celebrant := newTeam(t)

	owner.Post("/members/"+celebrant.GetMemberID().String()+"/deactivation", apitest.JSON{"lastWorkingDay": "2026-05-30"}).RequireSuccess()

	assert.Empty(t, listBirthdays(owner))
}

func TestAnotherCompanyFindsNothing(t *testing.T) {
	owner, celebrant := newTeam(t)
	stranger := owner.Server.MustCreateCompany()

	assert.Empty(t, listBirthdays(stranger))
	sendWish(stranger, celebrant.GetMemberID()).RequireError(api.ErrorCodeNotFound)
}

func TestRepeatedWishNotifiesOnce(t *testing.T) {
	owner, celebrant := newTeam(t)

	counts := apitest.SendConcurrently(5, func(int) *apitest.Response { return sendWish(owner, celebrant.GetMemberID()) })

	assert.Equal(t, map[string]int{"": 5}, counts)
	assert.Len(t, celebrant.ListNotifications(), 1)
}

func TestWishIsVisibleOnlyToItsSenderAndRecipient(t *testing.T) {
	owner, celebrant := newTeam(t)
	colleague := owner.MustAddEmployee()

	sendWish(owner, celebrant.GetMemberID()).RequireSuccess()

	assert.True(t, listBirthdays(owner)[0].Wished)
	assert.Equal(t, []string{"Suresh Rao"}, listBirthdays(celebrant)[0].WisherNames)
	assert.False(t, listBirthdays(colleague)[0].Wished)
	assert.Empty(t, listBirthdays(colleague)[0].WisherNames)
}

func TestWishOnAnotherDayIsRefused(t *testing.T) {
	owner, celebrant := newTeam(t)
	owner.Server.SetNow("2026-06-01 00:00")

	sendWish(owner, celebrant.GetMemberID()).RequireError(api.ErrorCodeBirthdayNotToday)
}

func TestMemberCannotWishThemselves(t *testing.T) {
	_, celebrant := newTeam(t)

	sendWish(celebrant, celebrant.GetMemberID()).RequireError(api.ErrorCodeNotFound)
}
