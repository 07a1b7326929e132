package member

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/validation"
)

// Update changes the fields that input names, and invites a member whose new address has not signed in.
// It returns NOT_FOUND, FORBIDDEN, EDIT_CONFLICT, VALIDATION_FAILED or MONTH_FINALISED.
func (s *Service) Update(ctx context.Context, actor access.Actor, memberID uuid.UUID, input api.MemberInput) (api.Member, error) {
	applied, err := database.Transact(ctx, s.deps.DB, func(ctx context.Context) (edit, error) {
		return s.applyUpdate(ctx, actor, memberID, input)
	})
	if err != nil {
		return api.Member{}, err
	}
	if applied.changesAny(addressFields...) && isInviteRequested(input) {
		s.attemptInvite(ctx, applied.updated)
	}
	return s.Get(ctx, actor, memberID)
}

// UpdatePreferences changes the settings that members control themselves.
func (s *Service) UpdatePreferences(ctx context.Context, actor access.Actor, preferences api.MemberPreferences) (api.Member, error) {
	err := s.queryRow(ctx, actor.CompanyID, actor.MemberID).Updates(map[string]any{
		"language":      gorm.Expr("coalesce(?, language)", preferences.Language),
		"hide_birthday": gorm.Expr("coalesce(?, hide_birthday)", preferences.HideBirthday),
	}).Error
	if err != nil {
		return api.Member{}, err
	}
	if preferences.HideBirthday != nil {
		s.deps.Live.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToEveryone(), api.LiveTopicBirthdays))
	}
	return s.Get(ctx, actor, actor.MemberID)
}

func (s *Service) applyUpdate(ctx context.Context, actor access.Actor, memberID uuid.UUID, input api.MemberInput) (edit, error) {
	setup, stored, err := s.loadEditable(ctx, actor, memberID)
	if err != nil {
		return edit{}, err
	}
	if err := validation.CheckVersion(input.Version, stored.Version); err != nil {
		return edit{}, err
	}
	if input, err = s.omitUnchangedReferences(ctx, &stored, input); err != nil {
		return edit{}, err
	}
	if err := setup.checkReferences(input); err != nil {
		return edit{}, err
	}
	input, fieldErrors := setup.normalize(input)
	// The default of a new member, the joining date, would rewrite every earlier month's pay.
	if input.Salary != nil && input.Salary.EffectiveFrom == nil {
		fieldErrors.Add("salary.effectiveFrom", api.FieldErrorCodeRequired)
	}

	updated := stored
	updated.Periods = slices.Clone(stored.Periods)
	optional.Assign(&updated.Periods[0].From, input.Doj)
	s.applyInput(&updated, input)
	pending := newEdit(&stored, &updated)
	if err := pending.checkPermission(actor); err != nil {
		return edit{}, err
	}
	pending.validate(&fieldErrors)
	if err := fieldErrors.ToError(); err != nil {
		return edit{}, err
	}
	if err := s.checkOwnSignIn(ctx, actor, pending); err != nil {
		return edit{}, err
	}
	if err := s.storeHistories(ctx, actor, pending, input); err != nil {
		return edit{}, err
	}
	return pending, s.storeEdit(ctx, actor, pending)
}

// loadEditable locks and loads a member whom the actor may edit.
func (s *Service) loadEditable(ctx context.Context, actor access.Actor, memberID uuid.UUID) (Setup, Member, error) {
	setup, err := s.LoadSetup(ctx, actor.CompanyID)
	if err != nil {
		return Setup{}, Member{}, err
	}
	member, err := s.loadForUpdate(ctx, actor.CompanyID, memberID)
	if err != nil {
		return Setup{}, Member{}, err
	}
	return setup, member, checkEditable(actor, &member)
}

func checkEditable(actor access.Actor, member *Member) error {
	if member.AppRole == api.AppRoleOwner && !actor.IsOwner() {
		return apperror.Forbidden("only the owner can change the owner")
	}
	return nil
}

// omitUnchangedReferences drops the office and shift that a form sent back as it received them.
// A former member may still refer to deleted ones.
func (s *Service) omitUnchangedReferences(ctx context.Context, stored *Member, input api.MemberInput) (api.MemberInput, error) {
	if optional.Get(input.OfficeID) == stored.OfficeID {
		input.OfficeID = nil
	}
	if input.ShiftID == nil || input.ShiftEffectiveFrom != nil {
		return input, nil
	}
	calendar, err := s.deps.Schedule.LoadCalendar(ctx, stored.CompanyID, []uuid.UUID{stored.ID})
	if err == nil && calendar.GetShift(stored.ID, s.deps.Clock.Today()).ShiftID == *input.ShiftID {
		input.ShiftID = nil
	}
	return input, err
}

// checkOwnSignIn refuses to remove the address that the actor is signed in with.
// Nobody verifies its replacement, so a typing error would lock the owner out for good.
func (s *Service) checkOwnSignIn(ctx context.Context, actor access.Actor, pending edit) error {
	removed := pending.listRemovedAddresses()
	if actor.MemberID != pending.stored.ID || len(removed) == 0 {
		return nil
	}
	address, err := s.loadUserAddress(ctx, actor.UserID)
	if err != nil || !slices.Contains(removed, address) {
		return err
	}
	if messaging.IsEmail(address) {
		return apperror.InvalidField("email", api.FieldErrorCodeSignedInAddress)
	}
	return apperror.InvalidField("mobile", api.FieldErrorCodeSignedInAddress)
}

// storeHistories stores the effective-dated parts of an update.
func (s *Service) storeHistories(ctx context.Context, actor access.Actor, pending edit, input api.MemberInput) error {
	if pending.changesAny("doj") {
		if err := s.storePeriods(ctx, pending.updated); err != nil {
			return err
		}
	}
	if input.ShiftID != nil {
		// A shift's hours and week-offs decide which days are late or absent.
		if err := actor.CheckNotOwnRecord(pending.stored.ID); err != nil {
			return err
		}
		date, err := s.deps.Schedule.AssignShift(ctx, actor.CompanyID, pending.stored.ID, *input.ShiftID, input.ShiftEffectiveFrom)
		if err != nil {
			return err
		}
		pending.change.After["shiftId"], pending.change.After["effectiveFrom"] = *input.ShiftID, date
	}
	if input.Salary == nil {
		return nil
	}
	_, err := s.storeSalary(ctx, actor, pending.updated, *input.Salary)
	return err
}

func (s *Service) storeEdit(ctx context.Context, actor access.Actor, pending edit) error {
	if err := s.unlinkAddresses(ctx, pending.updated, pending.listRemovedAddresses()); err != nil {
		return err
	}
	if err := s.storeMember(ctx, pending.updated); err != nil {
		return err
	}
	if pending.changesAny(accountFields...) {
		if err := s.notifyAccountChange(ctx, pending.updated); err != nil {
			return err
		}
	}
	if len(pending.change.After) == 0 {
		return nil
	}
	return s.deps.Audit.Record(ctx, actor, pending.change)
}

// unlinkAddresses ends the sessions of addresses, and makes the member invited again if one of them was their user.
func (s *Service) unlinkAddresses(ctx context.Context, member *Member, addresses []string) error {
	if len(addresses) == 0 {
		return nil
	}
	for _, address := range addresses {
		if err := s.SessionRevoker.RevokeSessions(ctx, member.ID, address); err != nil {
			return err
		}
	}
	linkedAddress, err := s.loadUserAddress(ctx, optional.Get(member.AuthUserID))
	if !slices.Contains(member.listAddresses(), linkedAddress) {
		member.AuthUserID, member.InviteStatus = nil, api.InviteStatusNotSent
	}
	return err
}

func (s *Service) notifyAccountChange(ctx context.Context, member *Member) error {
	params := notification.Params{TargetID: member.ID, Name: member.Name}
	err := s.deps.Notifications.Record(ctx, member.CompanyID, []uuid.UUID{member.ID}, api.NotificationKindBankAccountChanged, params)
	if err != nil {
		return err
	}
	return s.deps.Notifications.RecordForOwner(ctx, member.CompanyID, member.ID, api.NotificationKindBankAccountChanged, params)
}
