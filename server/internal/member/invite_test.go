package member_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/messaging"
)

type failingSender struct{}

func (failingSender) Send(context.Context, messaging.Message) error {
	return errors.New("gateway is down")
}

func TestAcceptance02InviteBecomesActiveOnSignIn(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	added := owner.MustAddMember(apitest.JSON{"mobile": "9000000001"})

	assert.Equal(t, api.MemberStatusInvited, owner.MustGetMember(added.ID).Status)
	assert.Contains(t, owner.Server.Outbox.ListMessages("9000000001")[0].Text, "Rao General Store")
	owner.Server.MustSignIn("9000000001")
	assert.Equal(t, api.MemberStatusActive, owner.MustGetMember(added.ID).Status)
}

// createCompanyWithFailingSMS returns an owner whose server's SMS gateway fails after their sign-in.
func createCompanyWithFailingSMS(t *testing.T) *apitest.Client {
	t.Helper()
	var messenger *messaging.Messenger
	owner := apitest.NewServer(t, func(dependencies *application.Dependencies) { messenger = dependencies.Messenger }).MustCreateCompany()
	messenger.SMS = failingSender{}
	return owner
}

func TestAFailedInviteDoesNotFailTheSave(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.InviteStatusFailed, createCompanyWithFailingSMS(t).MustAddMember().InviteStatus)
}

func TestAFailedResendIsReported(t *testing.T) {
	t.Parallel()
	owner := createCompanyWithFailingSMS(t)

	owner.Post(apitest.FormatMemberPath(owner.MustAddMember().ID, "/invite"), nil).RequireError(api.ErrorCodeDeliveryFailed)
}

func TestAnInviteGoesByEmailWhenSMSFails(t *testing.T) {
	t.Parallel()
	owner := createCompanyWithFailingSMS(t)

	added := owner.MustAddMember(apitest.JSON{"email": "asha@example.com"})

	assert.Equal(t, api.InviteStatusSent, added.InviteStatus)
	assert.Len(t, owner.Server.Outbox.ListMessages("asha@example.com"), 1)
}

func TestTheTextToShareIsInTheMembersLanguage(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany(apitest.JSON{"locale": "hi"})
	added := owner.MustAddMember(apitest.JSON{"sendInvite": false})

	invite := apitest.Decode[api.MemberInvite](owner.Get(apitest.FormatMemberPath(added.ID, "/invite")))

	assert.Contains(t, invite.Text, "नमस्ते Asha Rao")
	assert.Empty(t, owner.Server.Outbox.ListMessages(added.Mobile))
}

func TestAnActiveMemberGetsNoInvite(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).MustCreateCompany()

	owner.Post(apitest.FormatMemberPath(owner.MustAddEmployee().GetMemberID(), "/invite"), nil).RequireError(api.ErrorCodeInviteUnavailable)
}

func TestAnInviteCanBeResentThreeTimesADay(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t, apitest.WithRateLimits).MustCreateCompany()
	path := apitest.FormatMemberPath(owner.MustAddMember().ID, "/invite")
	for range 3 {
		owner.Post(path, nil).RequireSuccess()
	}

	owner.Post(path, nil).RequireError(api.ErrorCodeRateLimited)
}

func TestAnInviteBeyondTheDailyLimitWaitsForTheNextDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithRateLimits)
	owner, session := server.MustCreateCompany(), server.DB.Session(t.Context())
	owner.MustAddMember()
	require.NoError(t, session.Exec("UPDATE rate_counters SET event_count = 600").Error)

	added := owner.MustAddMember()
	require.NoError(t, server.Services.Members.SendQueuedInvites(t.Context()))
	assert.Equal(t, api.InviteStatusQueued, owner.MustGetMember(added.ID).InviteStatus)

	require.NoError(t, session.Exec("UPDATE rate_counters SET expires_at = now()").Error)
	require.NoError(t, server.Services.Members.SendQueuedInvites(t.Context()))
	assert.Len(t, server.Outbox.ListMessages(added.Mobile), 1)
}
