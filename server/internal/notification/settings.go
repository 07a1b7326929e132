package notification

import (
	"context"
	"slices"

	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
)

// GetSettings returns the actor's settings.
func (s *Service) GetSettings(ctx context.Context, actor access.Actor) (api.NotificationSettings, error) {
	settings := newSettings(actor)
	err := s.db.InCompany(ctx, actor.CompanyID).Find(&settings).Error
	return api.NotificationSettings{MutedCategories: settings.MutedCategories}, err
}

// UpdateSettings replaces the actor's settings.
func (s *Service) UpdateSettings(ctx context.Context, actor access.Actor, input api.NotificationSettings) (api.NotificationSettings, error) {
	slices.Sort(input.MutedCategories)
	settings := newSettings(actor)
	settings.MutedCategories = slices.Compact(input.MutedCategories)
	err := s.db.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings).Error
	return api.NotificationSettings{MutedCategories: settings.MutedCategories}, err
}

// RegisterToken assigns a device's token to the actor's session, and takes it from whoever used that device before.
func (s *Service) RegisterToken(ctx context.Context, actor access.Actor, token string) error {
	return s.db.Session(ctx).Exec(`
		WITH replaced AS (DELETE FROM push_tokens WHERE session_id = @sessionID AND token <> @token)
		INSERT INTO push_tokens (token, session_id) VALUES (@token, @sessionID)
		ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
		map[string]any{"token": token, "sessionID": actor.SessionID}).Error
}

func newSettings(actor access.Actor) Settings {
	return Settings{MemberID: actor.MemberID, CompanyID: actor.CompanyID, MutedCategories: []api.NotificationCategory{}}
}
