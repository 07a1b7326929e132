package attendance

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

// Each subquery reads one index entry, so the cost does not depend on the member's history.
const precedingPunchesStatement = `
	SELECT EXISTS (SELECT FROM punches WHERE member_id = @memberID AND id = @id),
		coalesce((SELECT max(sequence) FROM punches WHERE member_id = @memberID), 0),
		last_punch.type, last_punch.at, last_punch.device_at
	FROM (SELECT) AS single_row LEFT JOIN (
		SELECT type, at, device_at FROM punches
		WHERE company_id = @companyID AND member_id = @memberID AND at >= @start AND at < @end
		ORDER BY at DESC, sequence DESC LIMIT 1
	) AS last_punch ON true`

const insertPunchStatement = `
	INSERT INTO punches (member_id, id, company_id, sequence, type, at, device_at, flags,
		lat, lng, accuracy_m, office_name, distance_m, inside_geofence)
	VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
	ON CONFLICT DO NOTHING`

// CreatePunch stores a punch of the actor, or returns the stored one that has its id.
// It refuses with ALREADY_PUNCHED_IN, NOT_PUNCHED_IN, LOCATION_REQUIRED or NOT_EMPLOYED_ON_DATE.
func (s *Service) CreatePunch(ctx context.Context, actor access.Actor, input api.PunchInput) (api.Punch, error) {
	if civil.CheckYear(input.DeviceAt) != nil {
		return api.Punch{}, apperror.InvalidField("deviceAt", api.FieldErrorCodeOutOfRange)
	}
	punch, err := s.storePunch(ctx, actor, input)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal || errors.Is(err, errIDStored) {
		// A resent punch succeeds even if the rules that admitted it have changed since.
		stored, loadErr := database.Take[Punch](s.deps.DB.InCompany(ctx, actor.CompanyID).Where("member_id = ? AND id = ?", actor.MemberID, input.ID), "punch")
		if !apperror.HasCode(loadErr, api.ErrorCodeNotFound) {
			return presentPunch(stored), loadErr
		}
	}
	if err != nil {
		return api.Punch{}, err
	}
	s.publishChange(ctx, actor.CompanyID, []uuid.UUID{actor.MemberID}, api.LiveTopicAttendance)
	return presentPunch(punch), nil
}

var errIDStored = errors.New("a punch with this id is stored")

// storePunch needs no transaction. An insert is skipped only when a concurrent punch has taken its id or sequence,
// and the next iteration then checks the punch against that one.
func (s *Service) storePunch(ctx context.Context, actor access.Actor, input api.PunchInput) (Punch, error) {
	workplace, err := s.deps.Members.LoadWorkplace(ctx, actor.CompanyID, actor.MemberID)
	if err != nil {
		return Punch{}, err
	}
	punch, workDay, err := buildPunch(input, &workplace, s.deps.Clock())
	if err != nil {
		return Punch{}, err
	}
	for {
		preceding, err := s.loadPrecedingPunches(ctx, punch, workDay)
		if err != nil {
			return Punch{}, err
		}
		if preceding.IsIDStored {
			return Punch{}, errIDStored
		}
		if err := appendPunch(&punch, preceding, optional.Get(input.Queued)); err != nil {
			return Punch{}, err
		}
		result := s.deps.DB.Session(ctx).Exec(insertPunchStatement,
			punch.MemberID, punch.ID, punch.CompanyID, punch.Sequence, punch.Type, punch.At, punch.DeviceAt, punch.Flags,
			punch.Lat, punch.Lng, punch.AccuracyM, punch.OfficeName, punch.DistanceM, punch.InsideGeofence)
		if result.Error != nil || result.RowsAffected == 1 {
			return punch, result.Error
		}
	}
}

func (s *Service) loadPrecedingPunches(ctx context.Context, punch Punch, workDay WorkDay) (precedingPunches, error) {
	var preceding precedingPunches
	err := s.deps.DB.Session(ctx).Raw(precedingPunchesStatement, map[string]any{
		"companyID": punch.CompanyID, "memberID": punch.MemberID, "id": punch.ID, "start": workDay.Start, "end": workDay.End,
	}).Row().Scan(&preceding.IsIDStored, &preceding.LastSequence, &preceding.LastType, &preceding.LastAt, &preceding.LastDeviceAt)
	return preceding, err
}

// EraseLocations removes the coordinates and distances from a member's punches. The times stay.
func (s *Service) EraseLocations(ctx context.Context, companyID, memberID uuid.UUID) error {
	return s.deps.DB.InCompany(ctx, companyID).Model(&Punch{}).Where("member_id = ?", memberID).
		Updates(map[string]any{"lat": nil, "lng": nil, "accuracy_m": nil, "distance_m": nil}).Error
}
