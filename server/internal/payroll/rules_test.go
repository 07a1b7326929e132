package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func (f fixture) getRules() api.PayrollRules {
	return apitest.Decode[api.PayrollRules](f.owner.Get("/payroll/rules"))
}

func TestNewCompanyHasTheInitialSettingsUnanswered(t *testing.T) {
	f := newFixture(t)

	rules := f.getRules()

	settings := rules.Settings
	assert.Equal(t, f.owner.GetCompanyID(), settings.CompanyID)
	assert.False(t, rules.Answered)
	assert.Equal(t, []any{api.RuleSetBasicPay, true, true, false}, []any{settings.RuleSet, settings.PfRegistered, settings.EsiRegistered, settings.ProfessionalTaxEnabled})
	assert.Equal(t, []float64{0.12, 0.0075, 0.0325}, []float64{settings.PfRate, settings.EsiEmpRate, settings.EsiErRate})
	assert.Equal(t, []int64{15_000 * rupee, 21_000 * rupee}, []int64{settings.PfWageCap, settings.EsiGrossLimit})
}

func TestSavingSettingsAnswersTheRulesAndIsAudited(t *testing.T) {
	f := newFixture(t)

	f.owner.MustSavePayrollSettings("2026-06", JSON{"esiRegistered": false})

	assert.True(t, f.getRules().Answered)
	assert.Contains(t, f.DumpTables()["audit_entries"], "payrollSettingsChanged")
}

func TestFirstOpenMonthFollowsTheLastFinalisedRun(t *testing.T) {
	f := newFixture(t)

	f.owner.MustFinaliseMonth("2026-05")

	assert.Equal(t, "2026-06", f.getRules().FirstOpenMonth.String())
}

func TestSettingsApplyFromTheirMonthOnly(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()

	f.owner.MustSavePayrollSettings("2026-11", JSON{"ruleSet": "labourCode"})

	assert.Equal(t, 1_800*rupee, f.draftSlip("2026-10", memberID).PfEmployee)
	assert.Equal(t, 2_400*rupee, f.draftSlip("2026-11", memberID).PfEmployee)
}

func TestOmittedSettingsAreKeptButANewRuleSetBringsItsCap(t *testing.T) {
	f := newFixture(t)
	f.owner.MustSavePayrollSettings("2026-10", JSON{"pfRate": 0.1, "pfWageCap": 18_000 * rupee, "esiRegistered": false})

	sameRuleSet := f.owner.MustSavePayrollSettings("2026-10", JSON{"ruleSet": "basicPay"})
	newRuleSet := f.owner.MustSavePayrollSettings("2026-12", JSON{"ruleSet": "labourCode"})

	assert.Equal(t, 18_000*rupee, sameRuleSet.PfWageCap)
	assert.Equal(t, []any{25_000 * rupee, 0.1, false}, []any{newRuleSet.PfWageCap, newRuleSet.PfRate, newRuleSet.EsiRegistered})
	assert.Len(t, apitest.Decode[api.PayrollSettingsList](f.owner.Get("/payroll/settings")).Items, 2)
}

func TestSettingsRefuseInvalidValues(t *testing.T) {
	f := newFixture(t)
	save := func(settings JSON) *apitest.Response {
		return f.owner.Post("/payroll/settings", apitest.Merge(JSON{"effectiveMonth": "2026-06"}, settings))
	}

	save(JSON{"pfRate": 12}).RequireFieldError("pfRate", api.FieldErrorCodeOutOfRange)
	save(JSON{"esiEmpRate": 0.00755}).RequireFieldError("esiEmpRate", api.FieldErrorCodeInvalid)
	save(JSON{"professionalTaxSlabs": []JSON{{"upTo": rupee, "amount": 0}}}).RequireFieldError("professionalTaxSlabs", api.FieldErrorCodeInvalid)
}

func TestOwnersSlabsReplaceTheStatesUntilCleared(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	slabs := []JSON{{"upTo": 10_000 * rupee, "amount": 0}, {"amount": 150 * rupee}}
	f.owner.MustSavePayrollSettings("2026-06", JSON{"professionalTaxEnabled": true, "professionalTaxSlabs": slabs})
	f.owner.MustSavePayrollSettings("2026-07", JSON{"professionalTaxSlabs": []JSON{}})

	expected := api.PayslipDeduction{Kind: api.DeductionKindProfessionalTax, Label: "Professional tax", Amount: 150 * rupee}
	assert.Equal(t, []api.PayslipDeduction{expected}, f.draftSlip("2026-06", memberID).OtherDeductions)
	assert.Equal(t, 200*rupee, f.draftSlip("2026-07", memberID).OtherDeductions[0].Amount)
}

func TestRuleSetsAreComparedOnTheCurrentTeam(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	compare := func(query string) api.RuleSetComparison {
		return apitest.Decode[api.RuleSetComparison](f.owner.Get("/payroll/rule-comparison?" + query))
	}

	assert.Equal(t, api.RuleSetComparison{
		MemberCount: 1, Differs: true,
		BasicPay:   api.RuleSetOutcome{Net: 28_200 * rupee, EmployeeContributions: 1_800 * rupee, EmployerContributions: 1_875 * rupee},
		LabourCode: api.RuleSetOutcome{Net: 27_450 * rupee, EmployeeContributions: 2_550 * rupee, EmployerContributions: 3_150 * rupee},
	}, compare("pfRegistered=true&esiRegistered=true"))
	assert.False(t, compare("pfRegistered=false&esiRegistered=false").Differs)
}

func TestPreviewShowsTakeHomePay(t *testing.T) {
	f := newFixture(t)

	preview := apitest.Decode[api.SalaryPreview](f.owner.Post("/payroll/salary-previews", apitest.Merge(standardSalary, JSON{"monthlyTds": 500 * rupee})))

	assert.Equal(t, []int64{27_700 * rupee, 31_875 * rupee}, []int64{preview.Net, preview.CompanyCost})
}

func TestPreviewDeductsTheEstimateWhenNoTDSIsGiven(t *testing.T) {
	f := newFixture(t)

	preview := apitest.Decode[api.SalaryPreview](f.owner.Post("/payroll/salary-previews", JSON{"basic": monthlyPay, "doj": "2025-01-01", "hasPan": true}))

	assert.Equal(t, []int64{8_125 * rupee, 116_875 * rupee}, []int64{preview.EstimatedTds, preview.Net})
}

func TestOpeningFiguresMoveTheEstimateUntilRemoved(t *testing.T) {
	f := newFixture(t)
	path := "/payroll/opening-figures/" + f.addMember(completeDetails, JSON{"salary": JSON{"basic": monthlyPay}}).String()
	f.SetNow("2026-11-01 10:00")
	getEstimate := func() int64 {
		return apitest.Decode[api.OpeningFiguresList](f.owner.Get("/payroll/opening-figures")).Items[0].EstimatedTds
	}

	f.owner.Put(path, JSON{"pay": 6 * monthlyPay, "tds": 37_500 * rupee}).RequireSuccess()
	assert.Equal(t, 10_000*rupee, getEstimate())
	f.owner.Delete(path).RequireSuccess()
	assert.Equal(t, 8_125*rupee, getEstimate())
}
