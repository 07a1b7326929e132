package announcement

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/textinput"
)

// Create posts an announcement and notifies every other member.
func (s *Service) Create(ctx context.Context, actor access.Actor, input api.AnnouncementInput) (api.Announcement, error) {
	draft := Announcement{ID: database.NewID(), CompanyID: actor.CompanyID, AuthorID: actor.MemberID}
	if err := draft.applyPatch(api.AnnouncementPatch{Title: &input.Title, Body: &input.Body, Pinned: input.Pinned}); err != nil {
		return api.Announcement{}, err
	}
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Announcement, error) {
		if err := s.db.Session(ctx).Create(&draft).Error; err != nil {
			return api.Announcement{}, err
		}
		created, err := s.Get(ctx, actor, draft.ID)
		if err != nil {
			return api.Announcement{}, err
		}
		s.publishChange(ctx, actor.CompanyID)
		params := notification.Params{TargetID: created.ID, Name: created.AuthorName, Title: created.Title}
		return created, s.notifications.RecordForEveryone(ctx, actor.CompanyID, actor.MemberID, api.NotificationKindAnnouncement, params)
	})
}

// Update changes the fields that patch holds, or returns NOT_FOUND. Nobody is notified again.
func (s *Service) Update(ctx context.Context, actor access.Actor, id uuid.UUID, patch api.AnnouncementPatch) (api.Announcement, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Announcement, error) {
		current, err := s.lock(ctx, actor, id, clause.LockingStrengthUpdate)
		if err != nil {
			return api.Announcement{}, err
		}
		updated := current
		if err := updated.applyPatch(patch); err != nil {
			return api.Announcement{}, err
		}
		updated.Edited = current.Edited || updated.Title != current.Title || updated.Body != current.Body
		if err := s.db.InCompany(ctx, actor.CompanyID).Select("title", "body", "pinned", "edited").Updates(&updated).Error; err != nil {
			return api.Announcement{}, err
		}
		s.publishChange(ctx, actor.CompanyID)
		return s.Get(ctx, actor, id)
	})
}

// Delete removes the announcement and its notifications, or returns NOT_FOUND.
func (s *Service) Delete(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		current, err := s.lock(ctx, actor, id, clause.LockingStrengthUpdate)
		if err != nil {
			return err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Delete(&current).Error; err != nil {
			return err
		}
		if err := s.notifications.DeleteForTarget(ctx, actor.CompanyID, id); err != nil {
			return err
		}
		s.publishChange(ctx, actor.CompanyID)
		change := audit.Change{Action: api.AuditActionAnnouncementDeleted, Target: id, Before: audit.Values{"title": current.Title}}
		return s.audit.Record(ctx, actor, change)
	})
}

// applyPatch cleans and validates the text. The contract has already checked its length.
func (a *Announcement) applyPatch(patch api.AnnouncementPatch) error {
	if patch.Title != nil {
		a.Title = textinput.CleanLine(*patch.Title)
	}
	if patch.Body != nil {
		a.Body = textinput.CleanText(*patch.Body)
	}
	if patch.Pinned != nil {
		a.Pinned = *patch.Pinned
	}
	var fieldErrors []api.FieldError
	if a.Title == "" {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "title", Code: api.FieldErrorCodeRequired})
	}
	if a.Body == "" {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "body", Code: api.FieldErrorCodeRequired})
	}
	if len(fieldErrors) > 0 {
		return apperror.InvalidFields(fieldErrors)
	}
	return nil
}

// lock returns the announcement under a row lock of the given strength, or NOT_FOUND.
func (s *Service) lock(ctx context.Context, actor access.Actor, id uuid.UUID, strength string) (Announcement, error) {
	query := s.db.InCompany(ctx, actor.CompanyID).Clauses(clause.Locking{Strength: strength}).Where("id = ?", id)
	return database.Take[Announcement](query, "announcement")
}

func (s *Service) publishChange(ctx context.Context, companyID uuid.UUID) {
	s.hub.Publish(ctx, live.NewEvent(companyID, live.ToEveryone(), api.LiveTopicAnnouncements))
}
