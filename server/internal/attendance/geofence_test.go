package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/company"
)

const metresPerDegreeOfLatitude = 111_195

var (
	shopOffice      = company.Office{ID: uuid.New(), Name: "Shop", Lat: 12.97, Lng: 77.59, RadiusM: 100}
	warehouseOffice = company.Office{ID: uuid.New(), Name: "Warehouse", Lat: 12.97 + 400.0/metresPerDegreeOfLatitude, Lng: 77.59, RadiusM: 280}
)

func placeNorthOfShop(distanceM, accuracyM float64, policy api.LocationPolicy) (attendance.Location, attendance.FlagSet) {
	reading := attendance.Reading{Lat: shopOffice.Lat + distanceM/metresPerDegreeOfLatitude, Lng: shopOffice.Lng, AccuracyM: &accuracyM}
	return attendance.EvaluateLocation(reading, policy, shopOffice.ID, []company.Office{shopOffice, warehouseOffice})
}

func TestGeofence(t *testing.T) {
	cases := []struct {
		name                 string
		distanceM, accuracyM float64
		policy               api.LocationPolicy
		expectedOffice       string
		expectedInside       bool
	}{
		{"within the radius", 99, 0, api.LocationPolicyAssignedOffice, "Shop", true},
		{"just beyond the radius", 101, 0, api.LocationPolicyAssignedOffice, "Shop", false},
		{"accuracy widens the radius", 129, 30, api.LocationPolicyAssignedOffice, "Shop", true},
		{"accuracy adds at most 50 m", 151, 500, api.LocationPolicyAssignedOffice, "Shop", false},
		{"another office does not count by default", 400, 0, api.LocationPolicyAssignedOffice, "Shop", false},
		{"any office counts when allowed", 400, 0, api.LocationPolicyAnyOffice, "Warehouse", true},
		{"a containing geofence wins over a nearer office", 150, 0, api.LocationPolicyAnyOffice, "Warehouse", true},
		{"outside every office names the nearest", 2000, 0, api.LocationPolicyAnyOffice, "Warehouse", false},
		{"anywhere names the office when inside one", 10, 0, api.LocationPolicyAnywhere, "Shop", true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			location, flags := placeNorthOfShop(testCase.distanceM, testCase.accuracyM, testCase.policy)

			assert.Equal(t, &testCase.expectedOffice, location.OfficeName)
			assert.Equal(t, testCase.expectedInside, location.InsideGeofence)
			assert.Equal(t, !testCase.expectedInside, flags.Has(attendance.FlagOutsideGeofence))
		})
	}
}

func TestAnywherePolicyNeitherFlagsNorKeepsAReadingOutside(t *testing.T) {
	location, flags := placeNorthOfShop(2000, 10, api.LocationPolicyAnywhere)

	assert.Zero(t, location)
	assert.Zero(t, flags)
}
