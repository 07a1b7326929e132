package privacy

import (
	"cmp"
	"strings"

	"kaamkaaj/api"
)

// translateOptions joins the labels of values. A value without a label is written as it is stored.
func translateOptions[Value ~string](language api.Language, values ...Value) string {
	labels := make([]string, len(values))
	for index, value := range values {
		label := optionLabels[string(value)].english
		if language == api.LanguageHi {
			label = optionLabels[string(value)].hindi
		}
		labels[index] = cmp.Or(label, string(value))
	}
	return strings.Join(labels, ", ")
}

// optionLabels covers booleans, weekday numbers and the contract's enums.
var optionLabels = map[string]struct{ english, hindi string }{
	"true":              {"Yes", "हाँ"},
	"false":             {"No", "नहीं"},
	"0":                 {"Sunday", "रविवार"},
	"1":                 {"Monday", "सोमवार"},
	"2":                 {"Tuesday", "मंगलवार"},
	"3":                 {"Wednesday", "बुधवार"},
	"4":                 {"Thursday", "गुरुवार"},
	"5":                 {"Friday", "शुक्रवार"},
	"6":                 {"Saturday", "शनिवार"},
	"en":                {"English", "अंग्रेज़ी"},
	"hi":                {"Hindi", "हिंदी"},
	"calendar":          {"January to December", "जनवरी से दिसंबर"},
	"financial":         {"April to March", "अप्रैल से मार्च"},
	"appStore":          {"App Store", "App Store"},
	"googlePlay":        {"Google Play", "Google Play"},
	"operator":          {"Kaamkaaj support", "कामकाज सपोर्ट"},
	"owner":             {"Owner", "मालिक"},
	"hr":                {"HR", "HR"},
	"employee":          {"Employee", "कर्मचारी"},
	"unspecified":       {"Not given", "नहीं बताया"},
	"female":            {"Female", "महिला"},
	"male":              {"Male", "पुरुष"},
	"other":             {"Other", "अन्य"},
	"punch":             {"Punches on the phone", "फ़ोन से पंच"},
	"manual":            {"Marked by HR", "HR लगाते हैं"},
	"assignedOffice":    {"Own office", "अपना ऑफ़िस"},
	"anyOffice":         {"Any office", "कोई भी ऑफ़िस"},
	"anywhere":          {"Anywhere", "कहीं भी"},
	"bank":              {"Bank", "बैंक"},
	"upi":               {"UPI", "UPI"},
	"cash":              {"Cash", "नकद"},
	"pending":           {"Pending", "बाकी"},
	"approved":          {"Approved", "मंज़ूर"},
	"rejected":          {"Rejected", "नामंज़ूर"},
	"cancelled":         {"Cancelled", "रद्द"},
	"in":                {"In", "इन"},
	"out":               {"Out", "आउट"},
	"outsideGeofence":   {"Outside the office", "ऑफ़िस से बाहर"},
	"noLocation":        {"No location", "लोकेशन नहीं"},
	"mockedLocation":    {"Fake location", "नकली लोकेशन"},
	"delayedSync":       {"Sent late", "देर से पहुँचा"},
	"invalidDeviceTime": {"Wrong phone time", "फ़ोन का समय गलत"},
	"noPunchOut":        {"No punch-out", "पंच आउट नहीं"},
	"present":           {"Present", "हाज़िर"},
	"late":              {"Late", "लेट"},
	"halfDay":           {"Half day", "आधा दिन"},
	"absent":            {"Absent", "गैरहाज़िर"},
	"weekOff":           {"Week-off", "हफ़्ते की छुट्टी"},
	"holiday":           {"Holiday", "त्योहार की छुट्टी"},
	"yearly":            {"Yearly", "हर साल"},
	"monthly":           {"Monthly", "हर महीने"},
	"opening":           {"Opening balance", "शुरुआती बैलेंस"},
	"adjustment":        {"Adjustment", "बदलाव"},
	"draft":             {"Draft", "ड्राफ़्ट"},
	"finalised":         {"Finalised", "फ़ाइनल"},
	"basicPay":          {"Basic pay rules", "बेसिक वेतन के नियम"},
	"labourCode":        {"Labour Code rules", "लेबर कोड के नियम"},
	"arrear":            {"Arrear", "बकाया"},
	"bonus":             {"Bonus", "बोनस"},
	"extraDay":          {"Extra day", "अतिरिक्त दिन"},
	"previousMonth":     {"Previous month", "पिछला महीना"},
	"professionalTax":   {"Professional tax", "प्रोफ़ेशनल टैक्स"},
	"advance":           {"Advance", "एडवांस"},
	"oneOff":            {"One-off", "एक बार की कटौती"},
	"announcements":     {"Announcements", "सूचनाएँ"},
	"requests":          {"Requests", "अर्ज़ियाँ"},
	"decisions":         {"Decisions", "फ़ैसले"},
	"payslips":          {"Salary slips", "वेतन पर्चियाँ"},
	"payroll":           {"Payroll", "वेतन"},
	"birthdays":         {"Birthdays", "जन्मदिन"},
}
