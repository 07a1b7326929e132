package notification

import (
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// wording holds the templates of one kind in one language.
type wording struct {
	title, body string
	// rejectedTitle replaces title for a decision that is not an approval.
	rejectedTitle string
}

var englishWordings = map[api.NotificationKind]wording{
	api.NotificationKindAnnouncement:        {title: "{title}", body: "New announcement from {name}"},
	api.NotificationKindLeaveRequested:      {title: "{name} asked for leave", body: "{period}"},
	api.NotificationKindLeaveDecided:        {title: "Your leave is approved", rejectedTitle: "Your leave was rejected", body: "{period}\n{comment}"},
	api.NotificationKindLeaveCancelled:      {title: "Leave cancelled", body: "{name}, {period}"},
	api.NotificationKindCorrectionRequested: {title: "{name} asked for an attendance correction", body: "{date}"},
	api.NotificationKindCorrectionDecided:   {title: "Your attendance is corrected", rejectedTitle: "Your correction was rejected", body: "{date}\n{comment}"},
	api.NotificationKindSlipPublished:       {title: "Your salary slip is ready", body: "{month}"},
	api.NotificationKindSlipPaid:            {title: "Your salary is paid", body: "{month}"},
	api.NotificationKindPayrollDraftReady:   {title: "Payroll is ready to review", body: "Check the draft for {month} and finalise it."},
	api.NotificationKindBankAccountChanged:  {title: "Bank account changed", body: "The salary account of {name} was changed. Please check that it is right."},
	api.NotificationKindBirthdayWish:        {title: "Happy birthday!", body: "{name} sent you a birthday wish."},
	api.NotificationKindDeletionRequested:   {title: "Data deletion request", body: "{name} asked for their personal data to be deleted."},
	api.NotificationKindDeletionDecided:     {title: "Your personal data is deleted", rejectedTitle: "Your deletion request was declined", body: "{comment}"},
	api.NotificationKindMessage:             {title: "{title}", body: "{comment}"},
}

var hindiWordings = map[api.NotificationKind]wording{
	api.NotificationKindAnnouncement:        {title: "{title}", body: "{name} की नई सूचना"},
	api.NotificationKindLeaveRequested:      {title: "{name} ने छुट्टी माँगी है", body: "{period}"},
	api.NotificationKindLeaveDecided:        {title: "आपकी छुट्टी मंज़ूर हो गई", rejectedTitle: "आपकी छुट्टी नामंज़ूर हुई", body: "{period}\n{comment}"},
	api.NotificationKindLeaveCancelled:      {title: "छुट्टी रद्द हुई", body: "{name}, {period}"},
	api.NotificationKindCorrectionRequested: {title: "{name} ने हाज़िरी में सुधार माँगा है", body: "{date}"},
	api.NotificationKindCorrectionDecided:   {title: "आपकी हाज़िरी सुधार दी गई", rejectedTitle: "हाज़िरी में सुधार नामंज़ूर हुआ", body: "{date}\n{comment}"},
	api.NotificationKindSlipPublished:       {title: "आपकी वेतन पर्ची तैयार है", body: "{month}"},
	api.NotificationKindSlipPaid:            {title: "आपका वेतन दे दिया गया", body: "{month}"},
	api.NotificationKindPayrollDraftReady:   {title: "वेतन का हिसाब तैयार है", body: "{month} का ड्राफ़्ट जाँचकर फ़ाइनल करें।"},
	api.NotificationKindBankAccountChanged:  {title: "बैंक खाता बदला गया", body: "{name} का वेतन खाता बदला गया है। कृपया जाँच लें कि यह सही है।"},
	api.NotificationKindBirthdayWish:        {title: "जन्मदिन मुबारक!", body: "{name} ने आपको जन्मदिन की बधाई भेजी है।"},
	api.NotificationKindDeletionRequested:   {title: "डेटा हटाने की अर्ज़ी", body: "{name} ने अपना निजी डेटा हटाने को कहा है।"},
	api.NotificationKindDeletionDecided:     {title: "आपका निजी डेटा हटा दिया गया", rejectedTitle: "डेटा हटाने की अर्ज़ी नामंज़ूर हुई", body: "{comment}"},
	api.NotificationKindMessage:             {title: "{title}", body: "{comment}"},
}

// renderText returns the title and body of a notification in language.
func renderText(kind api.NotificationKind, params Params, language api.Language) (title, body string) {
	template := englishWordings[kind]
	if language == api.LanguageHi {
		template = hindiWordings[kind]
	}
	if template.rejectedTitle != "" && !params.Approved {
		template.title = template.rejectedTitle
	}
	replacer := strings.NewReplacer(
		"{name}", params.Name,
		"{title}", params.Title,
		"{comment}", params.Comment,
		"{period}", formatPeriod(params.From, params.To),
		"{date}", params.Date.FormatIndian(),
		"{month}", params.Month.FormatName(string(language)),
	)
	return replacer.Replace(template.title), strings.TrimSpace(replacer.Replace(template.body))
}

func formatPeriod(from, to civil.Date) string {
	if from == to {
		return from.FormatIndian()
	}
	return from.FormatIndian() + " – " + to.FormatIndian()
}
