package privacy

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/textinput"
)

// DeleteCompany deletes the actor's company with every record, its queued jobs, and the users who belong to no other
// company. The contract restricts it to the owner. It returns VALIDATION_FAILED unless typedName is the company's name.
func (s *Service) DeleteCompany(ctx context.Context, actor access.Actor, typedName string) error {
	var pendingNotificationIDs []uuid.UUID
	err := s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		employer, err := s.deps.Companies.LoadForUpdate(ctx, actor.CompanyID)
		if err != nil {
			return err
		}
		if !strings.EqualFold(normalizeName(typedName), normalizeName(employer.Name)) {
			return apperror.InvalidField("companyName", api.FieldErrorCodeCompanyNameMismatch)
		}
		err = s.deps.DB.InCompany(ctx, actor.CompanyID).Model(&notification.Notification{}).
			Where("push_pending").Distinct("id").Pluck("id", &pendingNotificationIDs).Error
		if err != nil {
			return err
		}
		return s.deleteRecords(ctx, actor.CompanyID)
	})
	if err != nil {
		return err
	}
	if err := s.deps.CancelDeliveries(ctx, pendingNotificationIDs); err != nil {
		s.deps.Logger.WarnContext(ctx, "tasks of deleted notifications stay queued until they run", "error", err)
	}
	return nil
}

func (s *Service) deleteRecords(ctx context.Context, companyID uuid.UUID) error {
	var members []struct {
		ID            uuid.UUID
		Mobile, Email string
	}
	if err := s.deps.DB.InCompany(ctx, companyID).Table("members").Select("id, mobile, email").Find(&members).Error; err != nil {
		return err
	}
	var memberIDs []uuid.UUID
	var addresses []string
	for _, member := range members {
		memberIDs, addresses = append(memberIDs, member.ID), append(addresses, member.Mobile, member.Email)
	}
	// Every company-owned table cascades from this row, and sessions from its members.
	if err := s.deps.DB.Session(ctx).Exec("DELETE FROM companies WHERE id = ?", companyID).Error; err != nil {
		return err
	}
	s.deps.Live.RecheckAccess(ctx, companyID, memberIDs...)
	return s.deleteUnusedAccounts(ctx, addresses)
}

// normalizeName also unifies letters such as ज़, which keyboards send as one code point or two.
func normalizeName(name string) string { return norm.NFC.String(textinput.CleanLine(name)) }
