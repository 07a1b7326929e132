// Package announcement lets the owner and HR post to the whole company.
package announcement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

// Announcement is a post to every member of a company.
type Announcement struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	AuthorID  uuid.UUID
	Title     string
	Body      string
	Pinned    bool
	Edited    bool
	CreatedAt time.Time
}

// Service posts and lists announcements. The contract restricts its writes to the owner and HR.
type Service struct {
	db            *database.DB
	audit         *audit.Service
	notifications *notification.Service
	hub           *live.Hub
}

// NewService returns the announcement service.
func NewService(db *database.DB, auditLog *audit.Service, notifications *notification.Service, hub *live.Hub) *Service {
	return &Service{db: db, audit: auditLog, notifications: notifications, hub: hub}
}

// List returns a page of announcements, pinned first and then newest first.
func (s *Service) List(ctx context.Context, actor access.Actor, page database.Page) (api.AnnouncementList, error) {
	items, nextCursor, err := database.FindPage[api.Announcement](s.queryAsReader(ctx, actor).Order("pinned DESC, announcements.id DESC"), page)
	return api.AnnouncementList{Items: items, NextCursor: nextCursor}, err
}

// ListLatest returns at most limit announcements for Home. Unread ones come first, so old pins never hide news.
func (s *Service) ListLatest(ctx context.Context, actor access.Actor, limit int) ([]api.Announcement, error) {
	items := []api.Announcement{}
	err := s.queryAsReader(ctx, actor).Order("read, pinned DESC, announcements.id DESC").Limit(limit).Find(&items).Error
	return items, err
}

// Get returns one announcement, with its number of readers for the owner and HR, or NOT_FOUND.
func (s *Service) Get(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Announcement, error) {
	found, err := database.Take[api.Announcement](s.queryAsReader(ctx, actor).Where("announcements.id = ?", id), "announcement")
	if err != nil || !actor.IsManager() {
		return found, err
	}
	var readCount int64
	err = s.db.InCompany(ctx, actor.CompanyID).Table("announcement_reads").Where("announcement_id = ?", id).Count(&readCount).Error
	found.ReadCount = new(int(readCount))
	return found, err
}

// MarkRead records that the actor opened the announcement, or returns NOT_FOUND.
func (s *Service) MarkRead(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		current, err := s.lock(ctx, actor, id, "KEY SHARE")
		if err != nil || current.AuthorID == actor.MemberID {
			return err
		}
		err = s.db.Session(ctx).Exec(
			"INSERT INTO announcement_reads (company_id, announcement_id, member_id) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			actor.CompanyID, id, actor.MemberID).Error
		if err != nil {
			return err
		}
		return s.notifications.MarkTargetRead(ctx, actor, id)
	})
}

// queryAsReader selects the fields of api.Announcement as the actor sees them.
func (s *Service) queryAsReader(ctx context.Context, actor access.Actor) *gorm.DB {
	return s.db.InCompany(ctx, actor.CompanyID).Table("announcements").
		Select("announcements.*, authors.name AS author_name, (author_id = ? OR reads.member_id IS NOT NULL) AS read", actor.MemberID).
		Joins("JOIN members AS authors ON authors.id = author_id").
		Joins("LEFT JOIN announcement_reads AS reads ON announcement_id = announcements.id AND reads.member_id = ?", actor.MemberID)
}
