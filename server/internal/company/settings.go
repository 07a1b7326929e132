package company

import (
	"context"
	"slices"
	"strings"
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/identifier"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
	"kaamkaaj/internal/validation"
)

const trialDuration = 14 * 24 * time.Hour

// renamedStateCodes maps the codes that ISO 3166-2 replaced in 2023.
var renamedStateCodes = map[api.StateCode]api.StateCode{"CT": "CG", "OR": "OD", "TG": "TS", "UT": "UK"}

// Create stores a company on trial, with its first office. It returns VALIDATION_FAILED.
func (s *Service) Create(ctx context.Context, input api.CompanyInput) (Company, error) {
	company := Company{
		ID: database.NewID(), Locale: api.LanguageEn, LeaveYear: api.LeaveYearCalendar, Version: 1,
		TrialEndsAt: s.clock().Add(trialDuration), DismissedSetupSteps: []api.SetupStep{}, ReadOnlyPeriods: []civil.Period{},
	}
	fieldErrors := s.applyUpdate(&company, api.CompanyUpdate{
		Name: &input.Name, State: &input.State, PayrollDay: &input.PayrollDay, Address: input.Address,
		Pan: input.Pan, Tan: input.Tan, Locale: input.Locale, AllowUnlocatedPunch: input.AllowUnlocatedPunch,
	})
	office := newOffice(company.ID, input.Office)
	office.Name = fieldErrors.RequireLine("office.name", office.Name)
	fieldErrors.RequireLine("ownerName", input.OwnerName)
	if err := fieldErrors.ToError(); err != nil {
		return Company{}, err
	}
	err := s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Session(ctx).Create(&company).Error; err != nil {
			return err
		}
		return s.db.Session(ctx).Create(&office).Error
	})
	return company, err
}

// Get returns the actor's company.
func (s *Service) Get(ctx context.Context, actor access.Actor) (api.Company, error) {
	company, err := s.Load(ctx, actor.CompanyID)
	if err != nil {
		return api.Company{}, err
	}
	return s.Present(actor, company)
}

// Update changes the fields that update names. It returns EDIT_CONFLICT or VALIDATION_FAILED.
func (s *Service) Update(ctx context.Context, actor access.Actor, update api.CompanyUpdate) (api.Company, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Company, error) {
		stored, err := s.LoadForUpdate(ctx, actor.CompanyID)
		if err != nil {
			return api.Company{}, err
		}
		if err := validation.CheckVersion(update.Version, stored.Version); err != nil {
			return api.Company{}, err
		}
		company := stored
		company.Version++
		if fieldErrors := s.applyUpdate(&company, update); len(fieldErrors) > 0 {
			return api.Company{}, fieldErrors.ToError()
		}
		if err := s.db.Session(ctx).Select("*").Updates(&company).Error; err != nil {
			return api.Company{}, err
		}
		change := audit.Change{Action: api.AuditActionCompanyUpdated, Target: company.ID, Before: stored.getAuditValues(), After: company.getAuditValues()}
		if err := s.recordChange(ctx, actor, change.KeepDifferences("pan")); err != nil {
			return api.Company{}, err
		}
		return s.Present(actor, company)
	})
}

// DismissSetupStep takes step off the setup checklist.
func (s *Service) DismissSetupStep(ctx context.Context, actor access.Actor, step api.SetupStep) (api.Company, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.Company, error) {
		company, err := s.LoadForUpdate(ctx, actor.CompanyID)
		if err != nil {
			return api.Company{}, err
		}
		if !slices.Contains(company.DismissedSetupSteps, step) {
			company.DismissedSetupSteps = append(company.DismissedSetupSteps, step)
		}
		if err := s.db.Session(ctx).Select("dismissed_setup_steps").Updates(&company).Error; err != nil {
			return api.Company{}, err
		}
		return s.Present(actor, company)
	})
}

// Present returns company as the actor may see it.
func (s *Service) Present(actor access.Actor, company Company) (api.Company, error) {
	pan, err := s.keyring.Decrypt(company.PAN)
	// A sole proprietor's business has their personal PAN.
	if !actor.IsManager() {
		pan = encryption.Mask(pan)
	}
	return api.Company{
		ID: company.ID, Name: company.Name, State: company.State, Address: company.Address, Pan: pan, Tan: company.TAN,
		PayrollDay: company.PayrollDay, Locale: company.Locale, AllowUnlocatedPunch: company.AllowUnlocatedPunch,
		LeaveYear: company.LeaveYear, DismissedSetupSteps: company.DismissedSetupSteps,
		PlanStatus: company.GetPlanStatus(s.clock()), TrialEndsAt: company.TrialEndsAt, PlanEndsAt: company.PlanEndsAt,
		Version: company.Version, CreatedAt: company.CreatedAt,
	}, err
}

func (s *Service) applyUpdate(company *Company, update api.CompanyUpdate) validation.Errors {
	var fieldErrors validation.Errors
	if update.Name != nil {
		company.Name = fieldErrors.RequireLine("name", *update.Name)
	}
	if update.State != nil {
		if company.State = normalizeStateCode(*update.State); !company.State.Valid() {
			fieldErrors.Add("state", api.FieldErrorCodeInvalid)
		}
	}
	if update.Address != nil {
		company.Address = textinput.CleanLine(*update.Address)
	}
	if pan := fieldErrors.Parse("pan", update.Pan, identifier.ParsePAN); pan != nil {
		company.PAN = s.keyring.Replace(company.PAN, *pan)
	}
	optional.Assign(&company.TAN, fieldErrors.Parse("tan", update.Tan, identifier.ParseTAN))
	optional.Assign(&company.PayrollDay, update.PayrollDay)
	optional.Assign(&company.Locale, update.Locale)
	optional.Assign(&company.AllowUnlocatedPunch, update.AllowUnlocatedPunch)
	optional.Assign(&company.LeaveYear, update.LeaveYear)
	return fieldErrors
}

func normalizeStateCode(text string) api.StateCode {
	code := api.StateCode(strings.TrimPrefix(strings.ToUpper(text), "IN-"))
	if currentCode, isRenamed := renamedStateCodes[code]; isRenamed {
		return currentCode
	}
	return code
}

func (c Company) getAuditValues() audit.Values {
	return audit.Values{
		"name": c.Name, "state": c.State, "address": c.Address, "pan": c.PAN, "tan": c.TAN, "payrollDay": c.PayrollDay,
		"locale": c.Locale, "allowUnlocatedPunch": c.AllowUnlocatedPunch, "leaveYear": c.LeaveYear,
	}
}
