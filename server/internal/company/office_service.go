package company

import (
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/validation"
)

const (
	defaultRadiusM = 100
	// namedMemberCount is how many members an "in use" message names.
	namedMemberCount = 3
)

// ListOffices returns the offices in order of creation.
func (s *Service) ListOffices(ctx context.Context, actor access.Actor, page database.Page) (api.OfficeList, error) {
	offices, nextCursor, err := database.FindPage[Office](s.queryOffices(ctx, actor.CompanyID).Order("id"), page)
	items := make([]api.Office, len(offices))
	for index, office := range offices {
		items[index] = office.present()
	}
	return api.OfficeList{Items: items, NextCursor: nextCursor}, err
}

// CreateOffice adds an office. It returns VALIDATION_FAILED for a blank or repeated name.
func (s *Service) CreateOffice(ctx context.Context, actor access.Actor, input api.OfficeInput) (api.Office, error) {
	office := newOffice(actor.CompanyID, input)
	if err := office.cleanName(); err != nil {
		return api.Office{}, err
	}
	return office.present(), s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Session(ctx).Create(&office).Error; err != nil {
			return translateOfficeError(err)
		}
		return s.recordChange(ctx, actor, audit.Change{Action: api.AuditActionOfficeCreated, Target: office.ID, After: office.getAuditValues()})
	})
}

// UpdateOffice changes the fields that update names. Stored punches keep their geofence result.
func (s *Service) UpdateOffice(ctx context.Context, actor access.Actor, officeID uuid.UUID, update api.OfficeUpdate) (api.Office, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Office, error) {
		stored, err := s.loadOfficeForUpdate(ctx, actor.CompanyID, officeID)
		if err != nil {
			return api.Office{}, err
		}
		office := stored
		optional.Assign(&office.Name, update.Name)
		optional.Assign(&office.Lat, update.Lat)
		optional.Assign(&office.Lng, update.Lng)
		optional.Assign(&office.RadiusM, update.RadiusM)
		if err := office.cleanName(); err != nil {
			return api.Office{}, err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Select("name", "lat", "lng", "radius_m").Updates(&office).Error; err != nil {
			return api.Office{}, translateOfficeError(err)
		}
		change := audit.Change{Action: api.AuditActionOfficeUpdated, Target: officeID, Before: stored.getAuditValues(), After: office.getAuditValues()}
		return office.present(), s.recordChange(ctx, actor, change.KeepDifferences())
	})
}

// DeleteOffice deletes an office, or returns OFFICE_IN_USE. The owner has an office, so the last one always stays.
func (s *Service) DeleteOffice(ctx context.Context, actor access.Actor, officeID uuid.UUID) error {
	return s.db.Transaction(ctx, func(ctx context.Context) error {
		office, err := s.loadOfficeForUpdate(ctx, actor.CompanyID, officeID)
		if err != nil {
			return err
		}
		if err := s.CheckUnused(ctx, actor.CompanyID, api.ErrorCodeOfficeInUse, gorm.Expr("office_id = ?", officeID)); err != nil {
			return err
		}
		if err := s.db.InCompany(ctx, actor.CompanyID).Model(&office).Update("archived_at", s.clock()).Error; err != nil {
			return err
		}
		return s.recordChange(ctx, actor, audit.Change{Action: api.AuditActionOfficeDeleted, Target: officeID, Before: office.getAuditValues()})
	})
}

// CheckUnused returns code when a member with access matches memberCondition, a condition on the table members.
// The error has the params count and names.
func (s *Service) CheckUnused(ctx context.Context, companyID uuid.UUID, code api.ErrorCode, memberCondition any) error {
	var names []string
	err := s.db.InCompany(ctx, companyID).Table("members").Where(memberCondition).
		Where("access_ends_at IS NULL OR access_ends_at > ?", s.clock()).Order("lower(name)").Pluck("name", &names).Error
	if err != nil || len(names) == 0 {
		return err
	}
	listedNames := strings.Join(names[:min(len(names), namedMemberCount)], ", ")
	if len(names) > namedMemberCount {
		listedNames += "…"
	}
	return apperror.New(code, "the record is assigned to %d members", len(names)).
		WithParam("count", strconv.Itoa(len(names))).WithParam("names", listedNames)
}

func (s *Service) queryOffices(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.db.InCompany(ctx, companyID).Where("archived_at IS NULL")
}

func (s *Service) loadOfficeForUpdate(ctx context.Context, companyID, officeID uuid.UUID) (Office, error) {
	if _, err := s.LoadForUpdate(ctx, companyID); err != nil {
		return Office{}, err
	}
	return database.Take[Office](s.queryOffices(ctx, companyID).Where("id = ?", officeID), "office")
}

func newOffice(companyID uuid.UUID, input api.OfficeInput) Office {
	office := Office{ID: database.NewID(), CompanyID: companyID, Name: input.Name, Lat: input.Lat, Lng: input.Lng, RadiusM: defaultRadiusM}
	optional.Assign(&office.RadiusM, input.RadiusM)
	return office
}

func translateOfficeError(err error) error {
	if database.IsViolation(err, "offices_name_key") {
		return apperror.InvalidField("name", api.FieldErrorCodeDuplicate)
	}
	return err
}

func (o *Office) cleanName() error {
	var fieldErrors validation.Errors
	o.Name = fieldErrors.RequireLine("name", o.Name)
	return fieldErrors.ToError()
}

func (o *Office) present() api.Office {
	return api.Office{ID: o.ID, CompanyID: o.CompanyID, Name: o.Name, Lat: o.Lat, Lng: o.Lng, RadiusM: o.RadiusM}
}

func (o *Office) getAuditValues() audit.Values {
	return audit.Values{"name": o.Name, "lat": o.Lat, "lng": o.Lng, "radiusM": o.RadiusM}
}
