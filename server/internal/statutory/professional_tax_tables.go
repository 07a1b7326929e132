package statutory

import (
	"time"

	"kaamkaaj/internal/civil"
)

type professionalTaxRevision = revision[ProfessionalTaxSchedule]

// professionalTaxRevisions holds the states and union territories that levy professional tax.
var professionalTaxRevisions = map[string][]professionalTaxRevision{
	"AP": {newInitialRevision("Andhra Pradesh", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{newSlab(15_000, 0), newSlab(20_000, 150), newTopSlab(200)},
	})},
	"AS": {newInitialRevision("Assam", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{newSlab(15_000, 0), newSlab(24_999, 180), newTopSlab(208)},
	})},
	"BR": {newInitialRevision("Bihar", ProfessionalTaxSchedule{
		Basis: BasisYear,
		Slabs: []ProfessionalTaxSlab{
			newSlab(300_000, 0), newSlab(500_000, 1_000), newSlab(1_000_000, 2_000), newTopSlab(2_500),
		},
		DeductionMonths: []time.Month{time.September},
	})},
	"GJ": {newInitialRevision("Gujarat", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{newSlab(12_000, 0), newTopSlab(200)},
	})},
	"JH": {newInitialRevision("Jharkhand", ProfessionalTaxSchedule{
		Basis: BasisYear,
		Slabs: []ProfessionalTaxSlab{
			newSlab(300_000, 0), newSlab(500_000, 100), newSlab(800_000, 150), newSlab(1_000_000, 175),
			newTopSlab(208),
		},
		AdjustmentMonth: time.March,
		AdjustedAmounts: map[int64]int64{208 * rupee: 212 * rupee},
	})},
	"KA": {newInitialRevision("Karnataka", ProfessionalTaxSchedule{
		Basis:           BasisMonth,
		Slabs:           []ProfessionalTaxSlab{newSlab(24_999, 0), newTopSlab(200)},
		AdjustmentMonth: time.February,
		AdjustedAmounts: map[int64]int64{200 * rupee: 300 * rupee},
	})},
	"KL": {newInitialRevision("Kerala", ProfessionalTaxSchedule{
		Basis: BasisHalfYear,
		Slabs: []ProfessionalTaxSlab{
			newSlab(11_999, 0), newSlab(17_999, 320), newSlab(29_999, 450), newSlab(44_999, 600),
			newSlab(99_999, 750), newSlab(124_999, 1_000), newTopSlab(1_250),
		},
		DeductionMonths: []time.Month{time.August, time.February},
	})},
	"MH": {newInitialRevision("Maharashtra", ProfessionalTaxSchedule{
		Basis:           BasisMonth,
		Slabs:           []ProfessionalTaxSlab{newSlab(7_500, 0), newSlab(10_000, 175), newTopSlab(200)},
		AdjustmentMonth: time.February,
		AdjustedAmounts: map[int64]int64{200 * rupee: 300 * rupee},
		WomenExemptUpTo: 25_000 * rupee,
	})},
	"MP": {newInitialRevision("Madhya Pradesh", ProfessionalTaxSchedule{
		Basis: BasisYear,
		Slabs: []ProfessionalTaxSlab{
			newSlab(225_000, 0), newSlab(300_000, 125), newSlab(400_000, 166), newTopSlab(208),
		},
		AdjustmentMonth: time.March,
		AdjustedAmounts: map[int64]int64{166 * rupee: 174 * rupee, 208 * rupee: 212 * rupee},
	})},
	"MZ": {newInitialRevision("Mizoram", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{
			newSlab(5_000, 0), newSlab(8_000, 75), newSlab(10_000, 120), newSlab(12_000, 150),
			newSlab(15_000, 180), newSlab(20_000, 195), newTopSlab(208),
		},
	})},
	"NL": {newInitialRevision("Nagaland", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{
			newSlab(3_999, 0), newSlab(4_999, 35), newSlab(6_999, 75), newSlab(8_999, 110),
			newSlab(11_999, 180), newTopSlab(208),
		},
	})},
	"PB": {newInitialRevision("Punjab", ProfessionalTaxSchedule{
		Basis:                BasisMonth,
		Slabs:                []ProfessionalTaxSlab{newTopSlab(200)},
		IsForIncomeTaxPayers: true,
	})},
	"SK": {newInitialRevision("Sikkim", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{
			newSlab(20_000, 0), newSlab(30_000, 125), newSlab(40_000, 150), newTopSlab(200),
		},
	})},
	"TN": {newInitialRevision("Tamil Nadu (Chennai)", ProfessionalTaxSchedule{
		Basis: BasisHalfYear,
		Slabs: []ProfessionalTaxSlab{
			newSlab(21_000, 0), newSlab(30_000, 180), newSlab(45_000, 425), newSlab(60_000, 930),
			newSlab(75_000, 1_025), newTopSlab(1_250),
		},
		DeductionMonths: []time.Month{time.August, time.January},
	})},
	"TR": {newInitialRevision("Tripura", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{newSlab(7_500, 0), newSlab(15_000, 150), newTopSlab(208)},
	})},
	"TS": {newInitialRevision("Telangana", ProfessionalTaxSchedule{
		Basis: BasisMonth,
		Slabs: []ProfessionalTaxSlab{newSlab(15_000, 0), newSlab(20_000, 150), newTopSlab(200)},
	})},
	"WB": {
		newInitialRevision("West Bengal", ProfessionalTaxSchedule{
			Basis: BasisMonth,
			Slabs: []ProfessionalTaxSlab{
				newSlab(10_000, 0), newSlab(15_000, 110), newSlab(25_000, 130), newSlab(40_000, 150),
				newTopSlab(200),
			},
		}),
		{
			effectiveFrom: civil.MustParseDate("2026-10-01"),
			notification:  "West Bengal schedule, as revised from 01/10/2026",
			figures: ProfessionalTaxSchedule{
				Basis: BasisMonth,
				Slabs: []ProfessionalTaxSlab{
					newSlab(20_000, 0), newSlab(30_000, 100), newSlab(50_000, 140), newSlab(100_000, 170),
					newTopSlab(208),
				},
			},
		},
	},

	// Sources disagree on the slabs of these three, so the owner enters them.
	"ML": {newInitialRevision("Meghalaya", ProfessionalTaxSchedule{Basis: BasisMonth})},
	"MN": {newInitialRevision("Manipur", ProfessionalTaxSchedule{Basis: BasisMonth})},
	"PY": {newInitialRevision("Puducherry", ProfessionalTaxSchedule{Basis: BasisMonth})},
}

func newInitialRevision(stateName string, schedule ProfessionalTaxSchedule) professionalTaxRevision {
	return professionalTaxRevision{
		effectiveFrom: civil.MustParseDate("2026-04-01"),
		notification:  stateName + " schedule, as in force at the start of 2026-27",
		figures:       schedule,
	}
}

// newSlab and newTopSlab take rupees, so that the table reads like the notifications.
func newSlab(incomeRupees, taxRupees int64) ProfessionalTaxSlab {
	return ProfessionalTaxSlab{UpTo: new(incomeRupees * rupee), Amount: taxRupees * rupee}
}

func newTopSlab(taxRupees int64) ProfessionalTaxSlab {
	return ProfessionalTaxSlab{Amount: taxRupees * rupee}
}
