package onboarding

import "kaamkaaj/api"

var (
	booleanOptions = []option[bool]{
		{true, names{"Yes", "हाँ", "y|true|1|हां|हा"}},
		{false, names{"No", "नहीं", "n|false|0|नही|ना"}},
	}
	paymentModeOptions = []option[api.PaymentMode]{
		{api.PaymentModeBank, names{"Bank", "बैंक", "bank transfer|neft|imps|rtgs"}},
		{api.PaymentModeUpi, names{"UPI", "यूपीआई", ""}},
		{api.PaymentModeCash, names{"Cash", "नकद", "कैश|नगद"}},
	}
	genderOptions = []option[api.Gender]{
		{api.GenderFemale, names{"Female", "महिला", "f|woman|स्त्री"}},
		{api.GenderMale, names{"Male", "पुरुष", "m|man"}},
		{api.GenderOther, names{"Other", "अन्य", "o|transgender"}},
	}
	attendanceModeOptions = []option[api.AttendanceMode]{
		{api.AttendanceModePunch, names{"Punch", "पंच", "app|phone"}},
		{api.AttendanceModeManual, names{"Manual", "मैनुअल", "register|रजिस्टर"}},
	}
	locationPolicyOptions = []option[api.LocationPolicy]{
		{api.LocationPolicyAssignedOffice, names{"Own office", "अपना ऑफिस", "assigned office"}},
		{api.LocationPolicyAnyOffice, names{"Any office", "कोई भी ऑफिस", ""}},
		{api.LocationPolicyAnywhere, names{"Anywhere", "कहीं भी", "field"}},
	}
	appRoleOptions = []option[api.AppRole]{
		{api.AppRoleEmployee, names{"Employee", "कर्मचारी", "staff"}},
		{api.AppRoleHr, names{"HR", "एचआर", "hr manager"}},
		{api.AppRoleOwner, names{"Owner", "मालिक", ""}},
	}
)
