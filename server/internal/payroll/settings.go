package payroll

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/statutory"
)

// labourCodeFirstMonth is the first whole month under the raised PF ceiling.
var labourCodeFirstMonth = civil.NewMonth(2026, time.October)

// Settings are a company's payroll rules from one month on.
type Settings struct {
	CompanyID              uuid.UUID   `gorm:"primaryKey"`
	EffectiveMonth         civil.Month `gorm:"primaryKey;autoIncrement:false"`
	RuleSet                api.RuleSet
	PFRegistered           bool
	ESIRegistered          bool
	ProfessionalTaxEnabled bool
	HalfDayIsHalfPay       bool
	// SpecialIsExcluded counts special allowance with HRA in Code wages.
	SpecialIsExcluded bool
	PFRate            money.Rate
	PFWageCap         int64
	ESIEmployeeRate   money.Rate
	ESIEmployerRate   money.Rate
	ESILimit          int64
	// ProfessionalTaxSlabs is nil when the state's slabs apply.
	ProfessionalTaxSlabs []statutory.ProfessionalTaxSlab `gorm:"serializer:json"`
}

// TableName implements schema.Tabler.
func (Settings) TableName() string { return "payroll_settings" }

// NewInitialSettings returns the settings of every month before a company's first saved ones.
func NewInitialSettings(month civil.Month) Settings {
	esiRates := statutory.GetESIRates(month)
	return Settings{
		EffectiveMonth: month, RuleSet: api.RuleSetBasicPay, PFRegistered: true, ESIRegistered: true,
		PFRate: statutory.GetPFRates(month).ContributionRate, PFWageCap: getDefaultWageCap(api.RuleSetBasicPay),
		ESIEmployeeRate: esiRates.EmployeeRate, ESIEmployerRate: esiRates.EmployerRate, ESILimit: esiRates.WageLimit,
	}
}

func getDefaultWageCap(ruleSet api.RuleSet) int64 {
	if ruleSet == api.RuleSetLabourCode {
		return statutory.GetPFRates(labourCodeFirstMonth).WageCap
	}
	return statutory.GetPFRates(labourCodeFirstMonth - 1).WageCap
}

// WithRuleSet returns the settings under ruleSet. A different rule set brings its own PF wage cap.
func (s Settings) WithRuleSet(ruleSet api.RuleSet) Settings {
	if ruleSet != s.RuleSet {
		s.RuleSet, s.PFWageCap = ruleSet, getDefaultWageCap(ruleSet)
	}
	return s
}

func (s Settings) followsLabourCode() bool { return s.RuleSet == api.RuleSetLabourCode }

func (s Settings) calculatePFWages(pay Components) int64 {
	if s.followsLabourCode() {
		return s.calculateCodeWages(pay)
	}
	return pay.Basic
}

func (s Settings) calculateESIWages(pay Components) int64 {
	if s.followsLabourCode() {
		return s.calculateCodeWages(pay)
	}
	return pay.Sum()
}

func (s Settings) calculateCodeWages(pay Components) int64 {
	included := pay.Basic
	if !s.SpecialIsExcluded {
		included += pay.Special
	}
	return money.RoundHalfUp(statutory.CalculateCodeWages(included, pay.Sum()-included))
}

func (s Settings) getPFRates(month civil.Month) statutory.PFRates {
	rates := statutory.GetPFRates(month)
	rates.ContributionRate, rates.WageCap = s.PFRate, s.PFWageCap
	return rates
}

func (s Settings) getESIRates(month civil.Month) statutory.ESIRates {
	rates := statutory.GetESIRates(month)
	rates.EmployeeRate, rates.EmployerRate, rates.WageLimit = s.ESIEmployeeRate, s.ESIEmployerRate, s.ESILimit
	return rates
}

func (s Settings) getProfessionalTaxSchedule(state api.StateCode, month civil.Month) statutory.ProfessionalTaxSchedule {
	schedule, _ := statutory.GetProfessionalTaxSchedule(string(state), month)
	if s.ProfessionalTaxSlabs != nil {
		schedule.Slabs = s.ProfessionalTaxSlabs
	}
	return schedule
}

// SettingsHistory holds a company's saved settings in ascending order of EffectiveMonth.
type SettingsHistory []Settings

// getSaved returns the latest settings saved for month or earlier, or the initial ones.
func (h SettingsHistory) getSaved(month civil.Month) Settings {
	for _, settings := range slices.Backward(h) {
		if settings.EffectiveMonth <= month {
			return settings
		}
	}
	return NewInitialSettings(month)
}

// getApplicable returns the settings by which month is paid. labourCode takes effect no earlier than its first month.
func (h SettingsHistory) getApplicable(month civil.Month) Settings {
	settings := h.getSaved(month)
	if month < labourCodeFirstMonth {
		return settings.WithRuleSet(api.RuleSetBasicPay)
	}
	return settings
}
