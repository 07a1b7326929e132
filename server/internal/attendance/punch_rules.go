package attendance

import (
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
)

// driftLimit is the smallest difference between device time and server time that flags a queued punch.
const driftLimit = 10 * time.Minute

// buildPunch applies the rules of time and location, and returns the punch with the work day that contains it.
func buildPunch(input api.PunchInput, workplace *member.Workplace, now time.Time) (Punch, WorkDay, error) {
	person := &workplace.Member
	at, timeFlags := resolvePunchTime(input, workplace, now)
	workDay := NewWorkDay(&workplace.Calendar, person.ID, workplace.Calendar.GetWorkDate(person.ID, at))
	if !person.IsEmployedOn(workDay.Date) {
		return Punch{}, workDay, newNotEmployedError(workDay.Date)
	}
	location, locationFlags, err := resolveLocation(input, workplace)
	return Punch{
		MemberID:  person.ID,
		ID:        input.ID,
		CompanyID: person.CompanyID,
		// PostgreSQL keeps microseconds, and a resent punch must equal the first answer.
		PunchEvent: PunchEvent{Type: input.Type, At: at.Truncate(time.Microsecond), Flags: timeFlags | locationFlags},
		DeviceAt:   input.DeviceAt.Truncate(time.Microsecond),
		Location:   location,
	}, workDay, err
}

// resolvePunchTime returns server time for a punch sent at once, and device time for a queued one.
// A device time in the future or outside employment comes from a wrong clock, so server time replaces it.
func resolvePunchTime(input api.PunchInput, workplace *member.Workplace, now time.Time) (time.Time, FlagSet) {
	if !optional.Get(input.Queued) {
		return now, 0
	}
	person := &workplace.Member
	delay := now.Sub(input.DeviceAt)
	switch {
	case delay <= -driftLimit || !person.IsEmployedOn(workplace.Calendar.GetWorkDate(person.ID, input.DeviceAt)):
		return now, FlagInvalidDeviceTime
	case delay >= driftLimit:
		return input.DeviceAt, FlagDelayedSync
	default:
		return input.DeviceAt, 0
	}
}

func resolveLocation(input api.PunchInput, workplace *member.Workplace) (Location, FlagSet, error) {
	var flags FlagSet
	if optional.Get(input.Mocked) {
		flags = FlagMockedLocation
	}
	switch {
	case input.Lat != nil && input.Lng != nil:
		reading := Reading{Lat: *input.Lat, Lng: *input.Lng, AccuracyM: input.AccuracyM}
		location, distanceFlags := EvaluateLocation(reading, workplace.Member.LocationPolicy, workplace.Member.OfficeID, workplace.Offices)
		return location, flags | distanceFlags, nil
	case input.Lat != nil:
		return Location{}, 0, apperror.InvalidField("lng", api.FieldErrorCodeRequired)
	case input.Lng != nil:
		return Location{}, 0, apperror.InvalidField("lat", api.FieldErrorCodeRequired)
	case workplace.AllowUnlocatedPunch:
		return Location{}, flags | FlagNoLocation, nil
	default:
		return Location{}, 0, apperror.New(api.ErrorCodeLocationRequired, "the company does not allow a punch without lat and lng")
	}
}

// precedingPunches describes what is stored when a punch arrives.
type precedingPunches struct {
	IsIDStored   bool
	LastSequence int
	// The remaining fields describe the last punch of the work day, and are nil without one.
	LastType     *api.PunchType
	LastAt       *time.Time
	LastDeviceAt *time.Time
}

// appendPunch makes punch the last one of its work day, or refuses it because the day would no longer alternate.
func appendPunch(punch *Punch, preceding precedingPunches, isQueued bool) error {
	isPunchedIn := preceding.LastType != nil && *preceding.LastType == api.PunchTypeIn
	alternates := isPunchedIn == (punch.Type == api.PunchTypeOut)
	if preceding.LastAt != nil && punch.At.Before(*preceding.LastAt) {
		// Either the punch was made earlier, or only the difference between two clocks makes it seem so.
		wasMadeEarlier := isQueued && punch.DeviceAt.Before(*preceding.LastDeviceAt)
		alternates = alternates && !wasMadeEarlier
		punch.At = *preceding.LastAt
	}
	switch {
	case alternates:
		punch.Sequence = preceding.LastSequence + 1
		return nil
	case punch.Type == api.PunchTypeIn:
		return apperror.New(api.ErrorCodeAlreadyPunchedIn, "Already punched in")
	default:
		return apperror.New(api.ErrorCodeNotPunchedIn, "Not punched in")
	}
}
