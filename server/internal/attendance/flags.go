package attendance

import "kaamkaaj/api"

// FlagSet is a bit set of the reasons for which a punch or a day needs review.
type FlagSet int16

// The values are stored in the punches table: add new ones at the end.
const (
	FlagOutsideGeofence FlagSet = 1 << iota
	FlagNoLocation
	FlagMockedLocation
	FlagDelayedSync
	FlagInvalidDeviceTime
	FlagNoPunchOut
)

// flagReasons is indexed by bit position.
var flagReasons = []api.FlagReason{
	api.FlagReasonOutsideGeofence,
	api.FlagReasonNoLocation,
	api.FlagReasonMockedLocation,
	api.FlagReasonDelayedSync,
	api.FlagReasonInvalidDeviceTime,
	api.FlagReasonNoPunchOut,
}

// Has reports whether the set contains flag.
func (f FlagSet) Has(flag FlagSet) bool { return f&flag != 0 }

// ListReasons returns the flags as API values. The result is never nil.
func (f FlagSet) ListReasons() []api.FlagReason {
	reasons := []api.FlagReason{}
	for bitIndex, reason := range flagReasons {
		if f.Has(1 << bitIndex) {
			reasons = append(reasons, reason)
		}
	}
	return reasons
}
