package application

import (
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/onboarding"
	"kaamkaaj/internal/schedule"
)

func wirePeople(h *httpapi.Handlers, d Dependencies) {
	h.Companies = company.NewService(d.DB, d.Clock, d.Keyring, h.Audit, h.Live)
	h.Schedule = schedule.NewService(d.DB, d.Clock, h.Audit, h.Live, h.Companies)
	h.Members = member.NewService(member.Dependencies{
		DB: d.DB, Clock: d.Clock, Logger: d.Logger, Keyring: d.Keyring, Messenger: d.Messenger, Limiter: d.Limiter,
		Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Schedule: h.Schedule, PublicURL: d.PublicURL,
	})
}

func wireOnboarding(h *httpapi.Handlers, d Dependencies) {
	h.Onboarding = onboarding.NewService(onboarding.Dependencies{
		DB: d.DB, Audit: h.Audit, Companies: h.Companies, Schedule: h.Schedule, Members: h.Members, Leave: h.Leave,
	})
}
