package onboarding

import (
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
)

// listMemberFields returns the columns that the template and the export share, in their order.
func listMemberFields(setup member.Setup) []field {
	return slices.Concat(listBasicFields(), listSalaryFields(), listPaymentFields(), listPersonalFields(), listWorkFields(setup))
}

func listBasicFields() []field {
	return []field{
		newTextField("name", names{"Name", "नाम", "employee|full name|name of employee|name of the employee|name of staff|worker|staff|naam|कर्मचारी|कर्मचारी का नाम|पूरा नाम"},
			func(input *api.MemberInput, text *string) { input.Name = text },
			func(source *api.Member) string { return source.Name }).markRequired(),
		newDigitsField("mobile", names{"Mobile", "मोबाइल", "mob|phone|ph|mobile phone|cell|cell phone|contact|telephone|whatsapp|मोबाईल|फोन|संपर्क"},
			func(input *api.MemberInput, text *string) { input.Mobile = text },
			func(source *api.Member) string { return source.Mobile }).markRequired(),
		newDateField("doj", names{"Date of joining", "जॉइनिंग की तारीख", "doj|joining|joining date|join date|date of join|joined|joined on|date joined|start date|hire date|date of appointment|जॉइनिंग तारीख|जॉइनिंग तिथि|ज्वाइनिंग की तारीख|ज्वाइनिंग तारीख|ज्वाइनिंग तिथि|नियुक्ति तिथि|नियुक्ति की तारीख|शामिल होने की तारीख"},
			func(input *api.MemberInput, date civil.Date) { input.Doj = &date },
			func(source *api.Member) *civil.Date { return &source.Doj }).markRequired(),
		newTextField("department", names{"Department", "विभाग", "dept|deptt|section|team|डिपार्टमेंट"},
			func(input *api.MemberInput, text *string) { input.Department = text },
			func(source *api.Member) string { return source.Department }),
		newTextField("designation", names{"Designation", "पद", "desig|job title|position|post|role|पदनाम"},
			func(input *api.MemberInput, text *string) { input.Designation = text },
			func(source *api.Member) string { return source.Designation }),
	}
}

func listSalaryFields() []field {
	return []field{
		newAmountField(monthlyGrossFieldID, names{"Monthly salary", "मासिक वेतन", "salary|gross|gross salary|gross pay|monthly gross|monthly pay|total salary|salary per month|wages|वेतन|सैलरी|तनख्वाह|कुल वेतन|पगार"},
			func(row *importRow, amount *int64) { row.monthlyGross = amount },
			func(salary *api.SalaryStructure) int64 {
				return salary.Basic + salary.Hra + salary.Special + salary.OtherAllowances
			}),
		newAmountField("salary.basic", names{"Basic", "मूल वेतन", "basic salary|basic pay|basic wages|basic + da|बेसिक|बेसिक वेतन|बेसिक सैलरी"},
			func(row *importRow, amount *int64) { row.getSalary().Basic = amount },
			func(salary *api.SalaryStructure) int64 { return salary.Basic }),
		newAmountField("salary.hra", names{"HRA", "मकान किराया भत्ता", "house rent allowance|house rent|एचआरए"},
			func(row *importRow, amount *int64) { row.getSalary().Hra = amount },
			func(salary *api.SalaryStructure) int64 { return salary.Hra }),
		newAmountField("salary.special", names{"Special allowance", "विशेष भत्ता", "special|spl allowance|special allow"},
			func(row *importRow, amount *int64) { row.getSalary().Special = amount },
			func(salary *api.SalaryStructure) int64 { return salary.Special }),
		newAmountField("salary.otherAllowances", names{"Other allowances", "अन्य भत्ते", "other allowance|allowances|allowance|अन्य भत्ता"},
			func(row *importRow, amount *int64) { row.getSalary().OtherAllowances = amount },
			func(salary *api.SalaryStructure) int64 { return salary.OtherAllowances }),
		newAmountField("salary.monthlyTds", names{"Monthly TDS", "मासिक टीडीएस", "tds|टीडीएस"},
			func(row *importRow, amount *int64) { row.getSalary().MonthlyTds = amount },
			func(salary *api.SalaryStructure) int64 { return salary.MonthlyTds }),
		newOptionField("salary.pfOptIn", names{"PF", "पीएफ", "pf opt in|pf applicable|epf|provident fund"}, booleanOptions,
			func(row *importRow, value *bool) { row.getSalary().PfOptIn = value },
			func(source *api.Member) bool { return source.Salary != nil && source.Salary.PfOptIn }),
	}
}

func listPaymentFields() []field {
	return []field{
		newOptionField("paymentMode", names{"Payment mode", "भुगतान का तरीका", "pay mode|mode of payment|paid by"}, paymentModeOptions,
			func(row *importRow, value *api.PaymentMode) { row.input.PaymentMode = value },
			func(source *api.Member) api.PaymentMode { return source.PaymentMode }),
		newDigitsField("bankAccount", names{"Bank account", "खाता संख्या", "account|a/c|acc|acct|bank a/c|bank acc|bank acct|खाता|बैंक खाता|अकाउंट|बैंक अकाउंट"},
			func(input *api.MemberInput, text *string) { input.BankAccount = text },
			func(source *api.Member) string { return source.BankAccount }),
		newTextField("ifsc", names{"IFSC", "IFSC कोड", "ifs|bank ifsc|आईएफएससी"},
			func(input *api.MemberInput, text *string) { input.Ifsc = text },
			func(source *api.Member) string { return source.Ifsc }),
		newTextField("upiId", names{"UPI ID", "UPI आईडी", "upi|vpa|यूपीआई"},
			func(input *api.MemberInput, text *string) { input.UpiID = text },
			func(source *api.Member) string { return source.UpiID }),
		newTextField("pan", names{"PAN", "पैन", "pan card|पैन कार्ड"},
			func(input *api.MemberInput, text *string) { input.Pan = text },
			func(source *api.Member) string { return source.Pan }),
		newDigitsField("uan", names{"UAN", "यूएएन", "pf uan"},
			func(input *api.MemberInput, text *string) { input.Uan = text },
			func(source *api.Member) string { return source.Uan }),
		newDigitsField("esiNo", names{"ESI number", "ईएसआई नंबर", "esic no|esic number|ip number|ip no|insurance number"},
			func(input *api.MemberInput, text *string) { input.EsiNo = text },
			func(source *api.Member) string { return source.EsiNo }),
	}
}

func listPersonalFields() []field {
	return []field{
		newTextField("email", names{"E-mail", "ईमेल", "email id|email address|mail|mail id|ईमेल आईडी"},
			func(input *api.MemberInput, text *string) { input.Email = text },
			func(source *api.Member) string { return source.Email }),
		newDateField("dob", names{"Date of birth", "जन्म तारीख", "dob|birth date|birthday|जन्म तिथि|जन्म की तारीख|जन्मदिन"},
			func(input *api.MemberInput, date civil.Date) { input.Dob = new(date.String()) },
			func(source *api.Member) *civil.Date { return source.Dob }),
		newOptionField("gender", names{"Gender", "लिंग", "sex"}, genderOptions,
			func(row *importRow, value *api.Gender) { row.input.Gender = value },
			func(source *api.Member) api.Gender { return source.Gender }),
		newTextField("relativeName", names{"Parent's or spouse's name", "माता, पिता या जीवनसाथी का नाम", "relative name|father's name|father name|father|mother's name|husband's name|spouse name|father/husband name|father's/husband's name|पिता का नाम|पिता/पति का नाम"},
			func(input *api.MemberInput, text *string) { input.RelativeName = text },
			func(source *api.Member) string { return source.RelativeName }),
		newTextField("officialName", names{"Name as on official records", "सरकारी रिकॉर्ड में नाम", "official name|name as per aadhaar|name as per pan"},
			func(input *api.MemberInput, text *string) { input.OfficialName = text },
			func(source *api.Member) string { return source.OfficialName }),
	}
}

func listWorkFields(setup member.Setup) []field {
	var shiftOptions, officeOptions []option[uuid.UUID]
	for _, shift := range setup.Shifts {
		shiftOptions = append(shiftOptions, option[uuid.UUID]{shift.ShiftID, names{english: shift.Name, hindi: shift.Name}})
	}
	for _, office := range setup.Offices {
		officeOptions = append(officeOptions, option[uuid.UUID]{office.ID, names{english: office.Name, hindi: office.Name}})
	}
	return []field{
		newOptionField("shiftId", names{"Shift", "शिफ्ट", "shift name|पाली"}, shiftOptions,
			func(row *importRow, value *uuid.UUID) { row.input.ShiftID = value },
			func(source *api.Member) uuid.UUID { return source.ShiftID }),
		newOptionField("officeId", names{"Office", "ऑफिस", "office name|दफ्तर|कार्यालय"}, officeOptions,
			func(row *importRow, value *uuid.UUID) { row.input.OfficeID = value },
			func(source *api.Member) uuid.UUID { return source.OfficeID }),
		newOptionField("attendanceMode", names{"Attendance mode", "हाज़िरी का तरीका", ""}, attendanceModeOptions,
			func(row *importRow, value *api.AttendanceMode) { row.input.AttendanceMode = value },
			func(source *api.Member) api.AttendanceMode { return source.AttendanceMode }),
		newOptionField("locationPolicy", names{"Punch location", "पंच की जगह", "location policy"}, locationPolicyOptions,
			func(row *importRow, value *api.LocationPolicy) { row.input.LocationPolicy = value },
			func(source *api.Member) api.LocationPolicy { return source.LocationPolicy }),
		newOptionField("appRole", names{"App role", "ऐप में भूमिका", ""}, appRoleOptions,
			func(row *importRow, value *api.AppRole) { row.input.AppRole = value },
			func(source *api.Member) api.AppRole { return source.AppRole }),
	}
}

// lastWorkingDayField keeps the former members in an export from being imported as employed.
var lastWorkingDayField = field{
	id:    "lastWorkingDay",
	names: names{"Last working day", "काम का आख़िरी दिन", "date of leaving|dol|leaving date|exit date|date of exit"},
	read:  func(*importRow, string) api.FieldErrorCode { return api.FieldErrorCodeAlreadyLeft },
	write: func(source *api.Member, _ api.Language) any { return formatDate(source.LastWorkingDay) },
}
