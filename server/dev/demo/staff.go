package demo

import (
	"fmt"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

// The test logins.
const (
	OwnerMobile    = "9000000101"
	HRMobile       = "9000000102"
	EmployeeMobile = "9000000103"
)

type profile struct {
	name, department, designation string
	gender                        api.Gender
	monthlyRupees                 int64
}

// The indexes in profiles of the people who have a part in the history.
const (
	hrIndex             = 0
	employeeIndex       = 1
	managerIndex        = 2
	driverIndex         = 19
	devanagariNameIndex = 18
	watchmanIndex       = 20
	leaverIndex         = 21
	joinerIndex         = 22
	firstManualIndex    = 23
)

const (
	female = api.GenderFemale
	male   = api.GenderMale
)

// All people and numbers are invented.
var profiles = []profile{
	{"Meena Iyer", "Office", "HR manager", female, 48_000},
	{"Asha Verma", "Sales", "Senior sales associate", female, 30_000},
	{"Vikram Joshi", "Office", "General manager", male, 125_000},
	{"Farhan Qureshi", "Office", "Accountant", male, 42_000},
	{"Lakshmi Narayanan", "Sales", "Floor manager", female, 38_000},
	{"Rohit Gupta", "Sales", "Sales associate", male, 20_000},
	{"Pooja Nair", "Sales", "Sales associate", female, 19_500},
	{"Imran Shaikh", "Sales", "Sales associate", male, 19_000},
	{"Divya Hegde", "Sales", "Sales associate", female, 18_500},
	{"Harpreet Kaur", "Sales", "Window designer", female, 26_000},
	{"Manoj Yadav", "Billing", "Head cashier", male, 24_000},
	{"Sneha Kulkarni", "Billing", "Cashier", female, 18_000},
	{"Joseph Mathew", "Billing", "Cashier", male, 18_000},
	{"Ganesh Patil", "Stores", "Storekeeper", male, 23_000},
	{"Ravi Shankar", "Stores", "Stock assistant", male, 16_500},
	{"Anita Das", "Stores", "Packer", female, 15_500},
	{"Abdul Rahman", "Tailoring", "Master tailor", male, 28_000},
	{"Savita Gowda", "Tailoring", "Tailor", female, 19_000},
	{"किरण शर्मा", "Tailoring", "Tailor", female, 17_500},
	{"Deepak Rawat", "Stores", "Delivery driver", male, 17_000},
	{"Bahadur Thapa", "Upkeep", "Night watchman", male, 16_000},
	{"Nitin Bansal", "Sales", "Sales associate", male, 18_000},
	{"Tanvi Desai", "Sales", "Trainee", female, 15_000},
	{"Kamala Devi", "Upkeep", "Housekeeper", female, 14_000},
	{"Ramesh Kumar", "Stores", "Loader", male, 14_500},
}

func buildMemberInput(index int, start, today civil.Date) api.MemberInput {
	person := profiles[index]
	gross := person.monthlyRupees * money.Rupee
	input := api.MemberInput{
		Name: &person.name, Department: &person.department, Designation: &person.designation, Gender: &person.gender,
		Doj:        new(start.AddDays(-370 - 47*index)),
		Dob:        new(getBirthDate(index, today).String()),
		Uan:        new(fmt.Sprintf("1000000000%02d", index+1)),
		EsiNo:      new(fmt.Sprintf("31000000%02d", index+1)),
		Pan:        new(fmt.Sprintf("AAAPZ%04dA", 1001+index)),
		SendInvite: new(false),
		Salary:     &api.SalaryStructureInput{Basic: new(gross * 6 / 10), Hra: new(gross * 3 / 10), Special: new(gross / 10), PfOptIn: new(true)},
	}
	if index >= firstManualIndex {
		input.AttendanceMode, input.PaymentMode = new(api.AttendanceModeManual), new(api.PaymentModeCash)
		return input
	}
	input.Mobile = new(fmt.Sprintf("9000000%d", 102+index))
	input.BankAccount, input.Ifsc = new(fmt.Sprintf("5010000123%04d", 4100+37*index)), new("HDFC0000123")
	switch index {
	case hrIndex:
		input.AppRole = new(api.AppRoleHr)
	case managerIndex:
		input.Salary.MonthlyTds = new(8_125 * money.Rupee)
	case driverIndex:
		input.LocationPolicy = new(api.LocationPolicyAnywhere)
	case joinerIndex:
		input.Doj = new((today.Month() - 1).FirstDay().AddDays(15))
	case devanagariNameIndex:
		input.OfficialName = new("Kiran Sharma")
	}
	return input
}

// getBirthDate spreads the birthdays over the year, with one today and some in the coming days.
func getBirthDate(index int, today civil.Date) civil.Date {
	const todayIndex = 6
	birthday := today.AddDays((index - todayIndex) * (index + 1) * 3 / 5).Start()
	return civil.NewDate(birthday.Year()-22-index*7%25, birthday.Month(), birthday.Day())
}
