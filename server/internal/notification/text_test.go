package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

func TestTextIsRenderedFromTheParams(t *testing.T) {
	june8, june10 := civil.MustParseDate("2026-06-08"), civil.MustParseDate("2026-06-10")
	cases := map[string]struct {
		kind                        api.NotificationKind
		params                      Params
		language                    api.Language
		expectedTitle, expectedBody string
	}{
		"approval of one day": {
			api.NotificationKindLeaveDecided, Params{From: june8, To: june8, Approved: true}, api.LanguageEn,
			"Your leave is approved", "08/06/2026",
		},
		"rejection with its comment": {
			api.NotificationKindLeaveDecided, Params{From: june8, To: june10, Comment: "Stock count"}, api.LanguageEn,
			"Your leave was rejected", "08/06/2026 – 10/06/2026\nStock count",
		},
		"month in Hindi": {
			api.NotificationKindSlipPublished, Params{Month: june8.Month()}, api.LanguageHi,
			"आपकी वेतन पर्ची तैयार है", "जून 2026",
		},
		"placeholder in a user's text": {
			api.NotificationKindAnnouncement, Params{Title: "{name}", Name: "Meena"}, api.LanguageEn,
			"{name}", "New announcement from Meena",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			title, body := renderText(testCase.kind, testCase.params, testCase.language)
			assert.Equal(t, testCase.expectedTitle, title)
			assert.Equal(t, testCase.expectedBody, body)
		})
	}
}
