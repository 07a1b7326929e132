// Package birthday lists upcoming birthdays and carries wishes. It never reveals a year of birth.
package birthday

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/notification"
)

const upcomingDayCount = 30

// Wish is one member's greeting to another in one year.
type Wish struct {
	CompanyID   uuid.UUID
	Year        int
	RecipientID uuid.UUID
	SenderID    uuid.UUID
}

// TableName implements schema.Tabler.
func (Wish) TableName() string { return "birthday_wishes" }

// Service lists birthdays and stores wishes, for any member.
type Service struct {
	db            *database.DB
	clock         civil.Clock
	notifications *notification.Service
	hub           *live.Hub
}

// NewService returns the birthday service.
func NewService(db *database.DB, clock civil.Clock, notifications *notification.Service, hub *live.Hub) *Service {
	return &Service{db: db, clock: clock, notifications: notifications, hub: hub}
}

// ListUpcoming returns the birthdays of today and the next 30 days, soonest first.
// A hidden birthday appears only to its own member.
func (s *Service) ListUpcoming(ctx context.Context, actor access.Actor) ([]api.Birthday, error) {
	today := s.clock.Today()
	lastDate := today.AddDays(upcomingDayCount)
	// 31 days can touch three months, when the middle one is February.
	months := []int{int(today.Month().MonthOfYear()), int((today.Month() + 1).MonthOfYear()), int(lastDate.Month().MonthOfYear())}
	var members []member.Member
	err := s.queryVisibleMembers(ctx, actor).Where("extract(month FROM dob) IN ?", months).Order("lower(name), id").Find(&members).Error
	if err != nil {
		return nil, err
	}
	birthdays := []api.Birthday{}
	for _, person := range members {
		if date := GetNextCelebration(*person.DOB, today); date <= lastDate {
			birthdays = append(birthdays, api.Birthday{
				MemberID: person.ID, Name: person.Name, Designation: person.Designation,
				Date: date, DaysUntil: int(date - today), WisherNames: []string{},
			})
		}
	}
	slices.SortStableFunc(birthdays, func(a, b api.Birthday) int { return cmp.Compare(a.Date, b.Date) })
	if len(birthdays) == 0 || birthdays[0].Date != today {
		return birthdays, nil
	}
	return birthdays, s.fillWishes(ctx, actor, birthdays, today)
}

// fillWishes sets Wished and WisherNames on the birthdays of today.
func (s *Service) fillWishes(ctx context.Context, actor access.Actor, birthdays []api.Birthday, today civil.Date) error {
	var wishes []struct {
		RecipientID uuid.UUID
		SenderName  string
	}
	err := s.db.InCompany(ctx, actor.CompanyID).Model(&Wish{}).
		Select("recipient_id, senders.name AS sender_name").Joins("JOIN members AS senders ON senders.id = sender_id").
		Where("year = ? AND ? IN (sender_id, recipient_id)", today.Year(), actor.MemberID).
		Order("lower(senders.name)").Scan(&wishes).Error
	for _, wish := range wishes {
		index := slices.IndexFunc(birthdays, func(b api.Birthday) bool { return b.MemberID == wish.RecipientID && b.Date == today })
		switch {
		case index < 0:
		case wish.RecipientID == actor.MemberID:
			birthdays[index].WisherNames = append(birthdays[index].WisherNames, wish.SenderName)
		default:
			birthdays[index].Wished = true
		}
	}
	return err
}

// SendWish notifies recipientID, once a year for each sender. It returns NOT_FOUND for a hidden or unknown birthday
// or the actor's own, and BIRTHDAY_NOT_TODAY on any other date.
func (s *Service) SendWish(ctx context.Context, actor access.Actor, recipientID uuid.UUID) error {
	query := s.queryVisibleMembers(ctx, actor).Where("id = ? AND id <> ?", recipientID, actor.MemberID)
	recipient, err := database.Take[member.Member](query, "birthday")
	if err != nil {
		return err
	}
	today := s.clock.Today()
	if GetNextCelebration(*recipient.DOB, today) != today {
		return apperror.New(api.ErrorCodeBirthdayNotToday, "the member's birthday is not on %s", today)
	}
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		wish := Wish{CompanyID: actor.CompanyID, Year: today.Year(), RecipientID: recipientID, SenderID: actor.MemberID}
		result := s.db.Session(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&wish)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		sender, err := database.Take[member.Member](s.db.InCompany(ctx, actor.CompanyID).Select("name").Where("id = ?", actor.MemberID), "member")
		if err != nil {
			return err
		}
		s.hub.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToMembers(recipientID), api.LiveTopicBirthdays))
		params := notification.Params{TargetID: actor.MemberID, Name: sender.Name}
		return s.notifications.Record(ctx, actor.CompanyID, []uuid.UUID{recipientID}, api.NotificationKindBirthdayWish, params)
	})
}

// queryVisibleMembers selects the current members whose birthday the actor may see.
func (s *Service) queryVisibleMembers(ctx context.Context, actor access.Actor) *gorm.DB {
	today := s.clock.Today()
	return s.db.InCompany(ctx, actor.CompanyID).Model(&member.Member{}).Select("id, name, designation, dob").
		Where("dob IS NOT NULL AND (NOT hide_birthday OR id = ?)", actor.MemberID).
		Where(member.EmployedCondition, map[string]any{"from": today, "to": today})
}
