package privacy

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/notification"
)

// erasureNotices have one placeholder, for the company's name.
var erasureNotices = map[api.Language]messaging.Message{
	api.LanguageEn: {
		Subject: "Your personal data is deleted",
		Text:    "%s has deleted your personal data from Kaamkaaj, as you asked. You can no longer sign in to this company.",
	},
	api.LanguageHi: {
		Subject: "आपका निजी डेटा मिटा दिया गया",
		Text:    "आपकी अर्ज़ी पर %s ने कामकाज से आपका निजी डेटा मिटा दिया है। अब आप इस कंपनी में साइन इन नहीं कर सकेंगे।",
	},
}

// approveRequest erases the member's personal data. They can no longer sign in, so a last message tells them.
func (s *Service) approveRequest(ctx context.Context, actor access.Actor, id uuid.UUID, comment string) (api.DeletionRequest, error) {
	var notice messaging.Message
	var addresses []string
	request, err := database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.DeletionRequest, error) {
		employer, err := s.deps.Companies.LoadForUpdate(ctx, actor.CompanyID)
		if err != nil {
			return api.DeletionRequest{}, err
		}
		request, err := s.closeRequest(ctx, s.queryRequests(ctx, actor), id, api.DeletionRequestStatusApproved, comment)
		if err != nil {
			return request, err
		}
		requester, err := s.deps.Members.Load(ctx, actor.CompanyID, request.MemberID)
		if err != nil {
			return request, err
		}
		notice = erasureNotices[requester.Language]
		notice.Text = fmt.Sprintf(notice.Text, employer.Name)
		if addresses, err = s.eraseMember(ctx, actor.CompanyID, request.MemberID); err != nil {
			return request, err
		}
		if err := s.deps.Notifications.MarkTargetRead(ctx, actor, id); err != nil {
			return request, err
		}
		request.Reason = ""
		return request, s.recordRequestChange(ctx, actor, api.AuditActionPersonalDataErased, request)
	})
	if err != nil {
		return request, err
	}
	for _, notice.To = range addresses {
		if err := s.deps.Messenger.Send(ctx, notice); err != nil {
			s.deps.Logger.WarnContext(ctx, "erasure notice was not sent", "deletionRequestId", id)
		}
	}
	return request, nil
}

// eraseMember returns the addresses that it erased. Slips and the times of punches stay, for the wage register.
func (s *Service) eraseMember(ctx context.Context, companyID, memberID uuid.UUID) ([]string, error) {
	addresses, err := s.deps.Members.ErasePersonalData(ctx, companyID, memberID)
	if err != nil {
		return nil, err
	}
	if err := s.deps.Attendance.EraseLocations(ctx, companyID, memberID); err != nil {
		return nil, err
	}
	// The date of a birthday wish in the inbox would reveal the date of birth.
	if err := s.deps.DB.InCompany(ctx, companyID).Where("member_id = ?", memberID).Delete(&notification.Notification{}).Error; err != nil {
		return nil, err
	}
	if err := s.deps.DB.InCompany(ctx, companyID).Model(&deletionRequest{}).Where("member_id = ?", memberID).Update("reason", "").Error; err != nil {
		return nil, err
	}
	return addresses, s.deleteUnusedAccounts(ctx, addresses)
}
