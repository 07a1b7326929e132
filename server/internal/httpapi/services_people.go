package httpapi

import (
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/onboarding"
	"kaamkaaj/internal/schedule"
)

// PeopleServices serve the company, its schedule and its members.
type PeopleServices struct {
	Companies  *company.Service
	Schedule   *schedule.Service
	Members    *member.Service
	Onboarding *onboarding.Service
}
