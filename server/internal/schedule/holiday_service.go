package schedule

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/validation"
)

var nationalHolidays = []struct {
	month time.Month
	day   int
	names map[api.Language]string
}{
	{time.January, 26, map[api.Language]string{api.LanguageEn: "Republic Day", api.LanguageHi: "गणतंत्र दिवस"}},
	{time.August, 15, map[api.Language]string{api.LanguageEn: "Independence Day", api.LanguageHi: "स्वतंत्रता दिवस"}},
	{time.October, 2, map[api.Language]string{api.LanguageEn: "Gandhi Jayanti", api.LanguageHi: "गांधी जयंती"}},
}

// ListHolidays returns the holidays of year, or of all years when year is nil, in order of date.
func (s *Service) ListHolidays(ctx context.Context, actor access.Actor, year *int, page database.Page) (api.HolidayList, error) {
	holidays, nextCursor, err := database.FindPage[Holiday](s.queryHolidays(ctx, actor.CompanyID, year).Order("date"), page)
	items := make([]api.Holiday, len(holidays))
	for index, holiday := range holidays {
		items[index] = holiday.present()
	}
	return api.HolidayList{Items: items, NextCursor: nextCursor}, err
}

// ListHolidaySuggestions returns the national holidays whose dates are not yet holidays of the company.
func (s *Service) ListHolidaySuggestions(ctx context.Context, actor access.Actor, params api.ListHolidaySuggestionsParams) (api.HolidaySuggestionList, error) {
	year := cmp.Or(optional.Get(params.Year), s.clock.Today().Year())
	language := cmp.Or(optional.Get(params.Language), api.LanguageEn)
	var existingDates []civil.Date
	err := s.queryHolidays(ctx, actor.CompanyID, &year).Pluck("date", &existingDates).Error
	items := []api.HolidayInput{}
	for _, holiday := range nationalHolidays {
		if date := civil.NewDate(year, holiday.month, holiday.day); !slices.Contains(existingDates, date) {
			items = append(items, api.HolidayInput{Date: date, Name: holiday.names[language]})
		}
	}
	return api.HolidaySuggestionList{Items: items}, err
}

// CreateHoliday adds a holiday. It returns VALIDATION_FAILED when the date already is one.
func (s *Service) CreateHoliday(ctx context.Context, actor access.Actor, input api.HolidayInput) (api.Holiday, error) {
	holiday := Holiday{ID: database.NewID(), CompanyID: actor.CompanyID, Date: input.Date, Name: input.Name}
	if err := holiday.cleanName(); err != nil {
		return api.Holiday{}, err
	}
	return holiday.present(), s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Session(ctx).Create(&holiday).Error; err != nil {
			return translateHolidayError(err)
		}
		return s.recordChange(ctx, actor, audit.Change{Action: api.AuditActionHolidayCreated, Target: holiday.ID, After: holiday.getAuditValues()})
	})
}

// UpdateHoliday changes the fields that update names.
func (s *Service) UpdateHoliday(ctx context.Context, actor access.Actor, holidayID uuid.UUID, update api.HolidayUpdate) (api.Holiday, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Holiday, error) {
		stored, err := s.loadHoliday(ctx, actor.CompanyID, holidayID)
		if err != nil {
			return api.Holiday{}, err
		}
		holiday := stored
		optional.Assign(&holiday.Date, update.Date)
		optional.Assign(&holiday.Name, update.Name)
		if err := holiday.cleanName(); err != nil {
			return api.Holiday{}, err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Select("date", "name").Updates(&holiday).Error; err != nil {
			return api.Holiday{}, translateHolidayError(err)
		}
		change := audit.Change{Action: api.AuditActionHolidayUpdated, Target: holidayID, Before: stored.getAuditValues(), After: holiday.getAuditValues()}
		return holiday.present(), s.recordChange(ctx, actor, change.KeepDifferences())
	})
}

// DeleteHoliday makes the holiday's date an ordinary day again.
func (s *Service) DeleteHoliday(ctx context.Context, actor access.Actor, holidayID uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		holiday, err := s.loadHoliday(ctx, actor.CompanyID, holidayID)
		if err != nil {
			return err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Delete(&holiday).Error; err != nil {
			return err
		}
		return s.recordChange(ctx, actor, audit.Change{Action: api.AuditActionHolidayDeleted, Target: holidayID, Before: holiday.getAuditValues()})
	})
}

func (s *Service) queryHolidays(ctx context.Context, companyID uuid.UUID, year *int) *gorm.DB {
	query := s.db.InCompany(ctx, companyID).Model(&Holiday{})
	if year == nil {
		return query
	}
	return query.Where("date BETWEEN ? AND ?", civil.NewDate(*year, time.January, 1), civil.NewDate(*year, time.December, 31))
}

func (s *Service) loadHoliday(ctx context.Context, companyID, holidayID uuid.UUID) (Holiday, error) {
	return database.Take[Holiday](s.db.InCompany(ctx, companyID).Where("id = ?", holidayID), "holiday")
}

func translateHolidayError(err error) error {
	if database.IsViolation(err, "holidays_date_key") {
		return apperror.InvalidField("date", api.FieldErrorCodeDuplicate)
	}
	return err
}

func (h *Holiday) cleanName() error {
	var fieldErrors validation.Errors
	h.Name = fieldErrors.RequireLine("name", h.Name)
	return fieldErrors.ToError()
}

func (h *Holiday) present() api.Holiday {
	return api.Holiday{ID: h.ID, CompanyID: h.CompanyID, Date: h.Date, Name: h.Name}
}

func (h *Holiday) getAuditValues() audit.Values { return audit.Values{"date": h.Date, "name": h.Name} }
