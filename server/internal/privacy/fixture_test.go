package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

type JSON = apitest.JSON

const (
	companyName = "Sharma Traders"
	bankAccount = "001234567890123456"
	pan         = "ABCPE1234F"
)

// filledCompany has a row in every company-owned table. The personal records belong to employee.
type filledCompany struct {
	server          *apitest.Server
	owner, employee *apitest.Client
	mobile          string
	request         api.DeletionRequest
	slip            api.Payslip
}

func newFilledCompany(t *testing.T) filledCompany {
	t.Parallel()
	return fillCompany(apitest.NewServer(t))
}

func fillCompany(server *apitest.Server) filledCompany {
	server.SetNow(apitest.StartTime)
	owner, mobile := server.MustCreateCompany(JSON{"name": companyName}), apitest.NewMobile()
	employee := owner.MustAddEmployee(JSON{
		"name": "Meena Iyer", "mobile": mobile, "dob": "1990-06-10", "notes": "Allergic to dust", "pan": pan,
		"bankAccount": bankAccount, "ifsc": "HDFC0001234", "salary": JSON{"basic": 20_000_00, "pfOptIn": true},
	})
	memberID := employee.GetMemberID()
	employee.MustWorkDay("2026-06-09")
	server.SetNow("2026-06-10 10:00")
	announcement, casualID := owner.MustPostAnnouncement(), owner.GetLeaveTypeID("Casual")
	owner.MustRecordLeave(memberID, "Casual", "2026-06-15", "2026-06-15")
	owner.MustSavePayrollSettings("2026-05", JSON{"pfRegistered": true})
	for _, response := range []*apitest.Response{
		owner.Post("/holidays", JSON{"name": "Independence Day", "date": "2026-08-15"}),
		owner.CorrectDay(memberID, "2026-06-05", api.AttendanceStatusPresent),
		owner.Post("/leave/adjustments", JSON{"memberId": memberID, "typeId": casualID, "kind": "adjustment", "days": 1.5, "reason": "Overtime"}),
		owner.Post("/advances", JSON{"memberId": memberID, "amount": 500_00, "instalment": 100_00}),
		owner.Put("/payroll/opening-figures/"+memberID.String(), JSON{"pay": 100_00, "tds": 0}),
		owner.Put("/birthdays/"+memberID.String()+"/wish", nil),
		owner.Post("/billing/receipt", JSON{"planId": "annual", "receipt": mobile}),
		employee.RequestCorrection("2026-06-08"),
		employee.Put("/announcements/"+announcement.ID.String()+"/read", nil),
		employee.Post("/feedback", JSON{"rating": 2, "text": "=1+1 fans are broken", "anonymous": true}),
		employee.Put("/notifications/settings", JSON{"mutedCategories": []string{"birthdays"}}),
	} {
		response.RequireSuccess()
	}
	run := owner.MustCreateRun("2026-05")
	edit := JSON{"otherDeductions": []JSON{{"label": "Uniform", "amount": 300_00}}}
	slip := apitest.Decode[api.Payslip](owner.Patch("/payslips/"+owner.GetRunSlip(run.ID, memberID).ID.String(), edit))
	owner.FinaliseRun(run.ID).RequireSuccess()
	return filledCompany{server: server, owner: owner, employee: employee, mobile: mobile, slip: slip, request: mustRequestDeletion(employee)}
}

func mustRequestDeletion(employee *apitest.Client) api.DeletionRequest {
	return apitest.Decode[api.DeletionRequest](employee.Post("/deletion-requests", JSON{"reason": "Moving to Pune"}))
}

func decideRequest(owner *apitest.Client, request api.DeletionRequest, decision JSON) *apitest.Response {
	return owner.Post("/deletion-requests/"+request.ID.String()+"/decision", decision)
}

// listCompanyTables returns the tables of the catalogue that have a company_id column.
func listCompanyTables(server *apitest.Server) (tables []string) {
	query := "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'company_id'"
	require.NoError(server.T, server.DB.Session(server.T.Context()).Raw(query).Scan(&tables).Error)
	require.NotEmpty(server.T, tables)
	return tables
}

func TestFixtureFillsEveryCompanyTable(t *testing.T) {
	company := newFilledCompany(t)

	dump := company.server.DumpTables()

	for _, table := range listCompanyTables(company.server) {
		require.NotEmpty(t, dump[table], "add a row of %s to fillCompany", table)
	}
}
