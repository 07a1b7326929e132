package attendance

import (
	"math"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/company"
)

const (
	earthRadiusM = 6_371_000
	// maxAccuracyAllowanceM limits how far an imprecise reading widens a geofence.
	maxAccuracyAllowanceM = 50
)

// Reading is a position that a device reported.
type Reading struct {
	Lat, Lng  float64
	AccuracyM *float64
}

// Location is what a punch keeps of its reading.
type Location struct {
	Lat, Lng       *float64
	AccuracyM      *float64
	OfficeName     *string
	DistanceM      *int
	InsideGeofence bool
}

// EvaluateLocation measures reading against the offices that policy allows. It names the nearest office whose geofence
// contains the reading, or else the nearest office. Under the anywhere policy it keeps nothing of a reading outside.
func EvaluateLocation(reading Reading, policy api.LocationPolicy, assignedOfficeID uuid.UUID, offices []company.Office) (Location, FlagSet) {
	allowanceM := 0.0
	if reading.AccuracyM != nil {
		allowanceM = min(*reading.AccuracyM, maxAccuracyAllowanceM)
	}
	location := Location{Lat: &reading.Lat, Lng: &reading.Lng, AccuracyM: reading.AccuracyM}
	for _, office := range offices {
		if policy == api.LocationPolicyAssignedOffice && office.ID != assignedOfficeID {
			continue
		}
		distanceM := measureDistanceM(reading, office)
		location.consider(office.Name, int(math.Round(distanceM)), distanceM <= float64(office.RadiusM)+allowanceM)
	}
	switch {
	case location.InsideGeofence:
		return location, 0
	case policy == api.LocationPolicyAnywhere:
		return Location{}, 0
	default:
		return location, FlagOutsideGeofence
	}
}

// consider replaces the location's office if the given one is a better match.
func (p *Location) consider(officeName string, distanceM int, isInside bool) {
	isBetter := p.DistanceM == nil || (isInside && !p.InsideGeofence) || (isInside == p.InsideGeofence && distanceM < *p.DistanceM)
	if isBetter {
		p.OfficeName, p.DistanceM, p.InsideGeofence = &officeName, &distanceM, isInside
	}
}

// measureDistanceM returns the great-circle distance, by the haversine formula.
func measureDistanceM(reading Reading, office company.Office) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((office.Lat - reading.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((office.Lng - reading.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(reading.Lat*radiansPerDegree)*math.Cos(office.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
