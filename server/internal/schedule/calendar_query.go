package schedule

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"kaamkaaj/internal/database"
)

const calendarTemplate = `json_build_object(
	'terms', (
		SELECT json_agg(json_build_object(
			'shiftID', shift_id, 'name', shifts.name, 'effectiveFrom', effective_from,
			'start', to_char(start_minute * interval '1 minute', 'HH24:MI'),
			'end', to_char(end_minute * interval '1 minute', 'HH24:MI'),
			'graceMin', grace_min, 'weekOffs', week_offs) ORDER BY effective_from)
		FROM shift_terms JOIN shifts ON shifts.id = shift_id WHERE shift_terms.company_id = @companyID),
	'assignments', (
		SELECT json_agg(shared ORDER BY "effectiveFrom") FROM (
			SELECT effective_from AS "effectiveFrom", shift_id AS "shiftID", json_agg(member_id) AS "memberIDs"
			FROM shift_assignments WHERE company_id = @companyID AND %s GROUP BY effective_from, shift_id) AS shared),
	'holidays', %s)`

const holidaysExpression = "(SELECT json_agg(json_build_object('date', date, 'name', name)) FROM holidays WHERE company_id = @companyID)"

// UnmarshalJSON decodes the result of calendarTemplate.
func (c *Calendar) UnmarshalJSON(data []byte) error {
	var rows struct {
		Terms []Terms
		// Most members share an assignment, so each one arrives once, with its members.
		Assignments []struct {
			Assignment
			MemberIDs []uuid.UUID
		}
		Holidays []Holiday
	}
	if err := json.Unmarshal(data, &rows); err != nil {
		return err
	}
	var assignments []Assignment
	for _, shared := range rows.Assignments {
		for _, memberID := range shared.MemberIDs {
			assignments = append(assignments, Assignment{MemberID: memberID, EffectiveFrom: shared.EffectiveFrom, ShiftID: shared.ShiftID})
		}
	}
	*c = *NewCalendar(rows.Terms, assignments, rows.Holidays)
	return nil
}

// BuildShiftsExpression returns SQL for the company @companyID, as JSON that decodes into a Calendar without holidays.
// memberCondition is constant SQL on the column member_id.
// It lets a caller load the calendar in the same round trip as other data.
func BuildShiftsExpression(memberCondition string) string {
	return fmt.Sprintf(calendarTemplate, memberCondition, "NULL")
}

// LoadCalendar returns, in one query, the calendar of memberIDs, or of every member when memberIDs is nil.
func (s *Service) LoadCalendar(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) (*Calendar, error) {
	memberCondition := "member_id = ANY(@memberIDs)"
	if memberIDs == nil {
		memberCondition = "true"
	}
	var row struct {
		Calendar Calendar `gorm:"serializer:json"`
	}
	err := s.db.Session(ctx).Raw(
		"SELECT "+fmt.Sprintf(calendarTemplate, memberCondition, holidaysExpression)+" AS calendar",
		map[string]any{"companyID": companyID, "memberIDs": database.IDArray(memberIDs)},
	).Find(&row).Error
	return &row.Calendar, err
}
