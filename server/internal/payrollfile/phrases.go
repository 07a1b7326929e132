package payrollfile

import (
	"fmt"

	"kaamkaaj/api"
)

// phrase is a text in both languages. Its verbs are indexed where the languages order them differently.
type phrase struct{ english, hindi string }

// format fills the phrase as fmt.Sprintf does. Any language but Hindi gives English.
func (p phrase) format(language api.Language, args ...any) string {
	if language == api.LanguageHi {
		return fmt.Sprintf(p.hindi, args...)
	}
	return fmt.Sprintf(p.english, args...)
}

// Headings and notes.
var (
	phraseTitle           = phrase{"Salary slip", "वेतन पर्ची"}
	phraseDraftNotice     = phrase{"Draft. These figures can change until payroll is finalised.", "ड्राफ़्ट। वेतन फ़ाइनल होने तक ये आँकड़े बदल सकते हैं।"}
	phraseFooter          = phrase{"This slip is computer-generated and needs no signature.", "यह पर्ची कंप्यूटर से बनी है, इस पर हस्ताक्षर की ज़रूरत नहीं है।"}
	phraseEmployeeDetails = phrase{"Employee", "कर्मचारी"}
	phrasePayDetails      = phrase{"Payment and accounts", "भुगतान और खाते"}
	phraseAttendance      = phrase{"Attendance", "हाज़िरी"}
	phraseUnpaidDates     = phrase{"Unpaid dates", "बिना वेतन की तारीखें"}
	phraseEarnings        = phrase{"Earnings", "कमाई"}
	phraseAdditions       = phrase{"Added this month", "इस महीने जोड़ा गया"}
	phraseDeductions      = phrase{"Deductions", "कटौती"}
	phraseEmployerShare   = phrase{"Your employer also pays", "कंपनी का अलग से योगदान"}
	phraseYearToDate      = phrase{"Year to date (%s)", "इस वित्त वर्ष में अब तक (%s)"}
	phraseOverrideNote    = phrase{"HR set the paid days to %s. Reason: %s", "HR ने वेतन के दिन %s तय किए। कारण: %s"}
	phraseAdvanceNote     = phrase{"Advance still to be repaid: %s", "एडवांस की बाकी रकम: %s"}
	phraseAdvanceSkipped  = phrase{"This month’s advance instalment was skipped.", "इस महीने एडवांस की किस्त नहीं काटी गई।"}
	phraseRateNote        = phrase{"Monthly salary from %s to %s: %s", "%s से %s तक मासिक वेतन: %s"}
)

// Labels of fields and of the register's columns.
var (
	phraseName           = phrase{"Name", "नाम"}
	phraseRelativeName   = phrase{"Parent or spouse", "माता/पिता/जीवनसाथी"}
	phraseDesignation    = phrase{"Designation", "पद"}
	phraseDepartment     = phrase{"Department", "विभाग"}
	phraseJoinedOn       = phrase{"Date of joining", "जुड़ने की तारीख"}
	phraseLastWorkingDay = phrase{"Last working day", "काम का आखिरी दिन"}
	phraseWagePeriod     = phrase{"Wage period", "वेतन अवधि"}
	phraseDateRange      = phrase{"%s to %s", "%s से %s"}
	phraseIssuedOn       = phrase{"Date of issue", "जारी करने की तारीख"}
	phrasePaidOn         = phrase{"Paid on", "भुगतान की तारीख"}
	phrasePaymentMode    = phrase{"Payment mode", "भुगतान का तरीका"}
	phraseBankAccount    = phrase{"Bank account", "बैंक खाता"}
	phraseIFSC           = phrase{"IFSC", "IFSC"}
	phrasePAN            = phrase{"PAN", "PAN"}
	phraseUAN            = phrase{"UAN", "UAN"}
	phraseESINumber      = phrase{"ESI number", "ESI नंबर"}
	phraseDaysInMonth    = phrase{"Days in month", "महीने के दिन"}
	phraseEmployedDays   = phrase{"Employed", "नौकरी के दिन"}
	phrasePaidDays       = phrase{"Paid days", "वेतन के दिन"}
	phraseUnpaidDays     = phrase{"Unpaid days", "कटे हुए दिन"}
	phraseWorkedDays     = phrase{"Present", "हाज़िर दिन"}
	phrasePaidLeave      = phrase{"Paid leave", "वेतन सहित छुट्टी"}
	phraseWeekOffs       = phrase{"Week-offs", "साप्ताहिक छुट्टी"}
	phraseHolidays       = phrase{"Holidays", "त्योहार की छुट्टियाँ"}
	phraseOtherPaidDays  = phrase{"Other paid", "अन्य दिन"}
	phraseHalfDayOf      = phrase{"%s, half day", "%s, आधा दिन"}
	phraseRegister       = phrase{"Salary register %s", "वेतन रजिस्टर %s"}
	phraseTotal          = phrase{"Total", "कुल"}
)

// Labels of amounts.
var (
	phraseMonthlyRate     = phrase{"Monthly rate", "मासिक दर"}
	phraseEarned          = phrase{"Earned", "बनी रकम"}
	phraseSalary          = phrase{"Salary", "वेतन"}
	phraseBasic           = phrase{"Basic", "मूल वेतन"}
	phraseHRA             = phrase{"House rent (HRA)", "मकान किराया भत्ता"}
	phraseSpecial         = phrase{"Special allowance", "विशेष भत्ता"}
	phraseOtherAllowances = phrase{"Other allowances", "अन्य भत्ते"}
	phraseGross           = phrase{"Gross earnings", "कुल कमाई"}
	phraseArrears         = phrase{"Arrears and bonus", "बकाया और बोनस"}
	phraseTotalAdded      = phrase{"Total added", "कुल जोड़ा गया"}
	phrasePF              = phrase{"Provident fund (PF)", "भविष्य निधि (PF)"}
	phraseESI             = phrase{"State insurance (ESI)", "राज्य बीमा (ESI)"}
	phraseTDS             = phrase{"Income tax (TDS)", "आयकर (TDS)"}
	phraseProfessionalTax = phrase{"Professional tax", "प्रोफ़ेशनल टैक्स"}
	phraseAdvanceRecovery = phrase{"Advance recovery", "एडवांस की किस्त"}
	phraseOtherDeductions = phrase{"Other deductions", "अन्य कटौती"}
	phraseTotalDeductions = phrase{"Total deductions", "कुल कटौती"}
	phraseNet             = phrase{"Net pay", "हाथ में वेतन"}
	phraseNetSoFar        = phrase{"Take-home so far", "अब तक हाथ में"}
	phraseEmployerEPF     = phrase{"Employer’s PF", "कंपनी का PF"}
	phraseEPS             = phrase{"Pension (EPS)", "पेंशन (EPS)"}
	phraseEDLI            = phrase{"Life cover (EDLI)", "जीवन बीमा (EDLI)"}
	phraseEmployerESI     = phrase{"Employer’s ESI", "कंपनी का ESI"}
	phraseEmployerTotal   = phrase{"Total contribution", "कुल योगदान"}
)

// Explanations of lines.
var (
	phraseFullMonth       = phrase{"The full monthly amount of %s, since all %d days are paid.", "पूरी मासिक रकम %s, क्योंकि सभी %d दिनों का वेतन बना है।"}
	phraseProratedTerm    = phrase{"%s a month × %s of %d days", "%[1]s महीना × %[3]d में से %[2]s दिन"}
	phraseAverageTerm     = phrase{"This month’s average rate × %s of %d days", "इस महीने की औसत दर × %[2]d में से %[1]s दिन"}
	phraseProrated        = phrase{"%s = %s, to the rupee.", "%s = %s (पूरे रुपयों में)।"}
	phraseBasicBase       = phrase{"your earned basic of %s", "आपके बने मूल वेतन %s"}
	phraseGrossBase       = phrase{"your gross earnings of %s", "आपकी कुल कमाई %s"}
	phraseCodeWagesBase   = phrase{"your wages under the Labour Codes, %s", "लेबर कोड के हिसाब से आपके वेतन %s"}
	phrasePFExplanation   = phrase{"%s of %s. It is saved in your own PF account.", "%[2]s का %[1]s। यह रकम आपके अपने PF खाते में जमा होती है।"}
	phraseCappedPF        = phrase{"%s of %s, the most on which PF is counted, in place of %s. It is saved in your own PF account.", "%[3]s की जगह PF की सीमा %[2]s का %[1]s। यह रकम आपके अपने PF खाते में जमा होती है।"}
	phraseESIExplanation  = phrase{"%s of %s, rounded up to a rupee. It pays for medical care for you and your family.", "%[2]s का %[1]s, अगले पूरे रुपये तक। इससे आपका और आपके परिवार का इलाज होता है।"}
	phraseTDSExplanation  = phrase{"Income tax paid to the government in your name: %s so far this financial year. It counts towards your tax return.", "आपके नाम से सरकार को जमा होने वाला आयकर: इस वित्त वर्ष में अब तक %s। यह आपके टैक्स रिटर्न में गिना जाता है।"}
	phraseStateTax        = phrase{"Your state’s tax on employment. %s is the amount for your salary slab this month.", "नौकरी पर लगने वाला राज्य का टैक्स। इस महीने आपके वेतन के स्लैब पर %s बनता है।"}
	phraseAdvanceBalance  = phrase{"An instalment of the advance that you took. %s is left to repay.", "आपके लिए हुए एडवांस की किस्त। अभी %s चुकाना बाकी है।"}
	phraseAdvanceRepaid   = phrase{"An instalment of the advance that you took. Nothing is left to repay.", "आपके लिए हुए एडवांस की किस्त। अब कुछ बाकी नहीं है।"}
	phraseOneOffDeduction = phrase{"A deduction that HR entered for this month only.", "HR ने यह कटौती सिर्फ़ इसी महीने के लिए की है।"}
	phraseOneOffAddition  = phrase{"A payment that HR added for this month only.", "HR ने यह रकम सिर्फ़ इसी महीने के लिए जोड़ी है।"}
	phraseExtraDayPay     = phrase{"A day's pay for your work on %s, a day off.", "%s को छुट्टी के दिन काम करने का एक दिन का वेतन।"}
	phraseOverpaid        = phrase{"Your records for %s changed after its slip was issued, and that slip paid %s too much.", "%s की पर्ची बनने के बाद आपका रिकॉर्ड बदला, और उस पर्ची में %s ज़्यादा दिए गए थे।"}
	phraseUnderpaid       = phrase{"Your records for %s changed after its slip was issued, and that slip paid %s too little.", "%s की पर्ची बनने के बाद आपका रिकॉर्ड बदला, और उस पर्ची में %s कम दिए गए थे।"}
	phraseAdjustment      = phrase{"Adjustment for %s", "%s का हिसाब"}
	phraseEmployerEPFNote = phrase{"%s of %s, less %s for your pension. It is saved in your PF account.", "%[2]s का %[1]s, जिसमें से पेंशन के %[3]s अलग किए गए हैं। यह आपके PF खाते में जमा होता है।"}
	phraseEPSNote         = phrase{"%s of %s. It builds your pension.", "%[2]s का %[1]s। इससे आपकी पेंशन बनती है।"}
	phraseEDLINote        = phrase{"%s of %s. It insures your life while you are in PF.", "%[2]s का %[1]s। PF में रहते हुए इससे आपका जीवन बीमा होता है।"}
	phraseNetExplanation  = phrase{"%s earned − %s deducted = %s", "%s कमाई − %s कटौती = %s"}
	phraseNetWithAddition = phrase{"%s earned + %s added − %s deducted = %s", "%s कमाई + %s जोड़ा गया − %s कटौती = %s"}
)

// Labels of manual lines that have none of their own.
var (
	phraseArrear   = phrase{"Arrears", "बकाया"}
	phraseBonus    = phrase{"Bonus", "बोनस"}
	phraseExtraDay = phrase{"Extra day", "अतिरिक्त दिन"}
	phraseOneOff   = phrase{"Deduction", "कटौती"}
)

var unpaidReasonPhrases = map[api.UnpaidReason]phrase{
	api.UnpaidReasonAbsent:      {"Absent", "गैरहाज़िर"},
	api.UnpaidReasonUnpaidLeave: {"Unpaid leave", "बिना वेतन छुट्टी"},
	api.UnpaidReasonHalfDay:     {"Short hours", "कम घंटे"},
}

var paymentModePhrases = map[api.PaymentMode]phrase{
	api.PaymentModeBank: {"Bank transfer", "बैंक ट्रांसफ़र"},
	api.PaymentModeUpi:  {"UPI", "UPI"},
	api.PaymentModeCash: {"Cash", "नकद"},
}
