package payroll

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/statutory"
)

// catchUpMonthCount is how far back a new company is expected to run its first payroll.
const catchUpMonthCount = 3

// AreRulesAnswered reports whether the owner has saved any payroll settings.
func (s *Service) AreRulesAnswered(ctx context.Context, companyID uuid.UUID) (bool, error) {
	var count int64
	err := s.deps.DB.InCompany(ctx, companyID).Model(&Settings{}).Count(&count).Error
	return count > 0, err
}

// GetRules returns the settings saved for month, which defaults to the current one.
func (s *Service) GetRules(ctx context.Context, actor access.Actor, month *civil.Month) (api.PayrollRules, error) {
	employer, history, err := s.loadCompanyRules(ctx, actor.CompanyID)
	if err != nil {
		return api.PayrollRules{}, err
	}
	firstOpenMonth, err := s.findFirstOpenMonth(ctx, actor.CompanyID)
	if err != nil {
		return api.PayrollRules{}, err
	}
	if month == nil {
		month = new(s.deps.Clock.Today().Month())
	}
	_, isLevied := statutory.GetProfessionalTaxSchedule(string(employer.State), *month)
	return api.PayrollRules{
		Settings: presentSettings(history.getSaved(*month), employer, *month),
		Answered: len(history) > 0, FirstOpenMonth: firstOpenMonth, StateLeviesProfessionalTax: isLevied,
		DefaultPfWageCaps: api.PfWageCaps{
			BasicPay: getDefaultWageCap(api.RuleSetBasicPay), LabourCode: getDefaultWageCap(api.RuleSetLabourCode),
		},
	}, nil
}

// findFirstOpenMonth returns the month after the last finalised one. Before any is finalised, it returns a month
// early enough that the owner's first answer also covers the months they catch up on.
func (s *Service) findFirstOpenMonth(ctx context.Context, companyID uuid.UUID) (civil.Month, error) {
	var bounds struct{ LastFinalised, First *civil.Month }
	err := s.deps.DB.InCompany(ctx, companyID).Model(&Run{}).
		Select("max(month) FILTER (WHERE status = 'finalised') AS last_finalised, min(month) AS first").Scan(&bounds).Error
	if bounds.LastFinalised != nil {
		return *bounds.LastFinalised + 1, err
	}
	month := statutory.GetFinancialYear(s.deps.Clock.Today().Month() - catchUpMonthCount).First
	if bounds.First != nil {
		month = min(month, *bounds.First)
	}
	return month, err
}

// ListSettings returns the saved settings, latest first.
func (s *Service) ListSettings(ctx context.Context, actor access.Actor, page database.Page) (api.PayrollSettingsList, error) {
	employer, history, err := s.loadCompanyRules(ctx, actor.CompanyID)
	if err != nil {
		return api.PayrollSettingsList{}, err
	}
	slices.Reverse(history)
	history, nextCursor, err := database.SlicePage(history, page)
	items := presentAll(history, func(settings *Settings) api.PayrollSettings {
		return presentSettings(*settings, employer, settings.EffectiveMonth)
	})
	return api.PayrollSettingsList{Items: items, NextCursor: nextCursor}, err
}

// SaveSettings stores the settings from input.EffectiveMonth on. Omitted values are those saved for that month.
func (s *Service) SaveSettings(ctx context.Context, actor access.Actor, input api.PayrollSettingsInput) (api.PayrollSettings, error) {
	var saved api.PayrollSettings
	err := s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		employer, history, err := s.loadCompanyRules(ctx, actor.CompanyID)
		if err != nil {
			return err
		}
		previous := history.getSaved(input.EffectiveMonth)
		settings, err := mergeSettings(previous, input)
		if err != nil {
			return err
		}
		settings.CompanyID = actor.CompanyID
		if err := s.deps.DB.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings).Error; err != nil {
			return err
		}
		saved = presentSettings(settings, employer, settings.EffectiveMonth)
		return s.deps.Audit.Record(ctx, actor, audit.Change{
			Action: api.AuditActionPayrollSettingsChanged, Target: actor.CompanyID,
			Before: describeSettings(previous), After: describeSettings(settings),
		})
	})
	return saved, err
}

func mergeSettings(settings Settings, input api.PayrollSettingsInput) (Settings, error) {
	settings.EffectiveMonth = input.EffectiveMonth
	if input.RuleSet != nil {
		settings = settings.WithRuleSet(*input.RuleSet)
	}
	optional.Assign(&settings.PFRegistered, input.PfRegistered)
	optional.Assign(&settings.ESIRegistered, input.EsiRegistered)
	optional.Assign(&settings.ProfessionalTaxEnabled, input.ProfessionalTaxEnabled)
	optional.Assign(&settings.HalfDayIsHalfPay, input.HalfDayIsHalfPay)
	optional.Assign(&settings.SpecialIsExcluded, input.SpecialIsExcluded)
	optional.Assign(&settings.PFWageCap, input.PfWageCap)
	optional.Assign(&settings.ESILimit, input.EsiGrossLimit)

	fieldErrors := slices.Concat(
		assignRate(&settings.PFRate, input.PfRate, "pfRate"),
		assignRate(&settings.ESIEmployeeRate, input.EsiEmpRate, "esiEmpRate"),
		assignRate(&settings.ESIEmployerRate, input.EsiErRate, "esiErRate"),
	)
	if input.ProfessionalTaxSlabs != nil {
		// An empty list returns to the state's slabs.
		settings.ProfessionalTaxSlabs = nil
		for _, slab := range input.ProfessionalTaxSlabs {
			settings.ProfessionalTaxSlabs = append(settings.ProfessionalTaxSlabs, statutory.ProfessionalTaxSlab{UpTo: slab.UpTo, Amount: slab.Amount})
		}
		if settings.ProfessionalTaxSlabs != nil && statutory.ValidateProfessionalTaxSlabs(settings.ProfessionalTaxSlabs) != nil {
			fieldErrors = append(fieldErrors, api.FieldError{Field: "professionalTaxSlabs", Code: api.FieldErrorCodeInvalid})
		}
	}
	if len(fieldErrors) > 0 {
		return settings, apperror.InvalidFields(fieldErrors)
	}
	return settings, nil
}

// assignRate converts a fraction to basis points. It refuses a finer fraction instead of rounding it.
func assignRate(target *money.Rate, fraction *float64, field string) []api.FieldError {
	if fraction == nil {
		return nil
	}
	const maxRepresentationError = 1e-6
	basisPoints := *fraction * float64(money.FullRate)
	if math.Abs(basisPoints-math.Round(basisPoints)) > maxRepresentationError {
		return []api.FieldError{{Field: field, Code: api.FieldErrorCodeInvalid}}
	}
	*target = money.Rate(math.Round(basisPoints))
	return nil
}

func presentRate(rate money.Rate) float64 { return float64(rate) / float64(money.FullRate) }

// presentSettings shows the professional tax table of month.
func presentSettings(settings Settings, employer company.Company, month civil.Month) api.PayrollSettings {
	schedule := settings.getProfessionalTaxSchedule(employer.State, month)
	return api.PayrollSettings{
		CompanyID: employer.ID, EffectiveMonth: settings.EffectiveMonth, RuleSet: settings.RuleSet,
		PfRegistered: settings.PFRegistered, EsiRegistered: settings.ESIRegistered, ProfessionalTaxEnabled: settings.ProfessionalTaxEnabled,
		HalfDayIsHalfPay: settings.HalfDayIsHalfPay, SpecialIsExcluded: settings.SpecialIsExcluded,
		PfRate: presentRate(settings.PFRate), PfWageCap: settings.PFWageCap,
		EsiEmpRate: presentRate(settings.ESIEmployeeRate), EsiErRate: presentRate(settings.ESIEmployerRate), EsiGrossLimit: settings.ESILimit,
		ProfessionalTax: api.ProfessionalTaxTable{
			Basis: api.ProfessionalTaxBasis(schedule.Basis), Customised: settings.ProfessionalTaxSlabs != nil,
			DeductionMonths: presentAll(schedule.DeductionMonths, func(month *time.Month) int { return int(*month) }),
			Slabs: presentAll(schedule.Slabs, func(slab *statutory.ProfessionalTaxSlab) api.ProfessionalTaxSlab {
				return api.ProfessionalTaxSlab{UpTo: slab.UpTo, Amount: slab.Amount}
			}),
		},
	}
}

func describeSettings(settings Settings) audit.Values {
	return audit.Values{
		"effectiveMonth": settings.EffectiveMonth, "ruleSet": settings.RuleSet,
		"pfRegistered": settings.PFRegistered, "esiRegistered": settings.ESIRegistered,
		"professionalTaxEnabled": settings.ProfessionalTaxEnabled, "professionalTaxCustomised": settings.ProfessionalTaxSlabs != nil,
		"halfDayIsHalfPay": settings.HalfDayIsHalfPay, "specialIsExcluded": settings.SpecialIsExcluded,
		"pfRate": presentRate(settings.PFRate), "pfWageCap": settings.PFWageCap, "esiGrossLimit": settings.ESILimit,
		"esiEmpRate": presentRate(settings.ESIEmployeeRate), "esiErRate": presentRate(settings.ESIEmployerRate),
	}
}
