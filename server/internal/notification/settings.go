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
	return api.NotificationSettings{MutedCategories: settings.MutedCategories}, s.upsertSettings(ctx, settings, "muted_categories")
}

// RegisterToken assigns a device's token to the actor, and takes it from whoever used that device before.
func (s *Service) RegisterToken(ctx context.Context, actor access.Actor, token string) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Lock(ctx, "push-token:"+token); err != nil {
			return err
		}
		if err := s.db.Session(ctx).Model(&Settings{}).Where("push_token = ?", token).Update("push_token", nil).Error; err != nil {
			return err
		}
		settings := newSettings(actor)
		settings.PushToken = &token
		return s.upsertSettings(ctx, settings, "push_token")
	})
}

func newSettings(actor access.Actor) Settings {
	return Settings{MemberID: actor.MemberID, CompanyID: actor.CompanyID, MutedCategories: []api.NotificationCategory{}}
}

func (s *Service) upsertSettings(ctx context.Context, settings Settings, column string) error {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "member_id"}}, DoUpdates: clause.AssignmentColumns([]string{column})}
	return s.db.Session(ctx).Clauses(onConflict).Create(&settings).Error
}
