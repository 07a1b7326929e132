package member

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/ratelimit"
)

const inviteTimeout = 5 * time.Second

var (
	companyInviteLimit = ratelimit.Limit{Name: "company-invites", MaxCount: 600, Window: 24 * time.Hour}
	memberInviteLimit  = ratelimit.Limit{Name: "member-invites", MaxCount: 3, Window: 24 * time.Hour}
)

// inviteFormats take the member's name, the company's name, the app's address and the sign-in address.
var inviteFormats = map[api.Language]struct{ subject, text string }{
	api.LanguageEn: {
		subject: "Your invite to Kaamkaaj",
		text:    "Hello %s, %s has added you to Kaamkaaj for attendance, leave and salary slips. Open %s and sign in with %s.",
	},
	api.LanguageHi: {
		subject: "कामकाज पर आपका न्योता",
		text:    "नमस्ते %s, %s ने हाज़िरी, छुट्टी और वेतन पर्ची के लिए आपको कामकाज पर जोड़ा है। %s खोलें और %s से साइन इन करें।",
	},
}

// GetInvite returns the invite's text. It returns INVITE_UNAVAILABLE unless the member is invited and has an address.
func (s *Service) GetInvite(ctx context.Context, actor access.Actor, memberID uuid.UUID) (api.MemberInvite, error) {
	member, err := s.Load(ctx, actor.CompanyID, memberID)
	if err != nil {
		return api.MemberInvite{}, err
	}
	messages, err := s.composeInvites(ctx, &member)
	if err != nil {
		return api.MemberInvite{}, err
	}
	return api.MemberInvite{Text: messages[0].Text, Status: member.InviteStatus}, nil
}

// ResendInvite sends the invite now. It returns INVITE_UNAVAILABLE, RATE_LIMITED, SMS_UNAVAILABLE or DELIVERY_FAILED.
func (s *Service) ResendInvite(ctx context.Context, actor access.Actor, memberID uuid.UUID) (api.MemberInvite, error) {
	member, err := s.Load(ctx, actor.CompanyID, memberID)
	if err != nil {
		return api.MemberInvite{}, err
	}
	if err := s.deps.Limiter.Consume(ctx, memberInviteLimit, memberID.String(), 1); err != nil {
		return api.MemberInvite{}, err
	}
	if err := s.sendInvite(ctx, &member); err != nil {
		return api.MemberInvite{}, err
	}
	return s.GetInvite(ctx, actor, memberID)
}

// QueueInvites leaves the invites of those memberIDs who have an address to SendQueuedInvites.
func (s *Service) QueueInvites(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) error {
	return s.deps.DB.InCompany(ctx, companyID).Model(&Member{}).
		Where("id = ANY(?) AND coalesce(mobile, email) IS NOT NULL", database.IDArray(memberIDs)).
		Update("invite_status", api.InviteStatusQueued).Error
}

// SendQueuedInvites sends each queued invite at most once, also when several server copies call it at once.
// Invites beyond a company's daily limit stay queued.
func (s *Service) SendQueuedInvites(ctx context.Context) error {
	var queued []Member
	err := s.deps.DB.Session(ctx).Select("id", "company_id").Where("invite_status = ?", api.InviteStatusQueued).Order("id").Find(&queued).Error
	if err != nil {
		return err
	}
	var limitedCompanyIDs []uuid.UUID
	for _, entry := range queued {
		if slices.Contains(limitedCompanyIDs, entry.CompanyID) {
			continue
		}
		isLimited, err := s.sendQueuedInvite(ctx, entry.CompanyID, entry.ID)
		if err != nil {
			return err
		}
		if isLimited {
			limitedCompanyIDs = append(limitedCompanyIDs, entry.CompanyID)
		}
	}
	return nil
}

func (s *Service) sendQueuedInvite(ctx context.Context, companyID, memberID uuid.UUID) (isLimited bool, err error) {
	claim := s.queryRow(ctx, companyID, memberID).Where("invite_status = ?", api.InviteStatusQueued).Update("invite_status", api.InviteStatusNotSent)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return false, claim.Error
	}
	member, err := s.Load(ctx, companyID, memberID)
	if err != nil {
		return false, err
	}
	return s.attemptInvite(ctx, &member) == api.InviteStatusQueued, nil
}

func isInviteRequested(input api.MemberInput) bool {
	return input.SendInvite == nil || *input.SendInvite
}

// attemptInvite is sendInvite for a caller that must not fail. It returns the resulting status.
func (s *Service) attemptInvite(ctx context.Context, member *Member) api.InviteStatus {
	err := s.sendInvite(ctx, member)
	if apperror.HasCode(err, api.ErrorCodeRateLimited) {
		err = s.setInviteStatus(ctx, member, api.InviteStatusQueued)
	}
	if err != nil && !apperror.HasCode(err, api.ErrorCodeInviteUnavailable) {
		s.deps.Logger.WarnContext(ctx, "invite was not sent", "memberID", member.ID, "error", err)
	}
	return member.InviteStatus
}

func (s *Service) sendInvite(ctx context.Context, member *Member) error {
	messages, err := s.composeInvites(ctx, member)
	if err != nil {
		return err
	}
	if err := s.deps.Limiter.Consume(ctx, companyInviteLimit, member.CompanyID.String(), 1); err != nil {
		return err
	}
	for _, message := range messages {
		if err = s.sendMessage(ctx, message); err == nil {
			return s.setInviteStatus(ctx, member, api.InviteStatusSent)
		}
	}
	return errors.Join(err, s.setInviteStatus(ctx, member, api.InviteStatusFailed))
}

func (s *Service) sendMessage(ctx context.Context, message messaging.Message) error {
	ctx, cancel := context.WithTimeout(ctx, inviteTimeout)
	defer cancel()
	return s.deps.Messenger.Send(ctx, message)
}

// composeInvites returns the invite for each of the member's addresses, in the order in which to try them.
func (s *Service) composeInvites(ctx context.Context, member *Member) ([]messaging.Message, error) {
	addresses := member.listAddresses()
	if len(addresses) == 0 || member.GetStatus(s.deps.Clock()) != api.MemberStatusInvited {
		return nil, apperror.New(api.ErrorCodeInviteUnavailable, "the member has no address, or a status other than invited")
	}
	company, err := s.deps.Companies.Load(ctx, member.CompanyID)
	format := inviteFormats[member.Language]
	messages := make([]messaging.Message, len(addresses))
	for index, address := range addresses {
		text := fmt.Sprintf(format.text, member.Name, company.Name, s.deps.PublicURL, address)
		messages[index] = messaging.Message{To: address, Subject: format.subject, Text: text}
	}
	return messages, err
}

func (s *Service) setInviteStatus(ctx context.Context, member *Member, status api.InviteStatus) error {
	member.InviteStatus = status
	return s.queryRow(ctx, member.CompanyID, member.ID).Update("invite_status", status).Error
}
