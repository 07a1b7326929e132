package company

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Office is a place of work with a geofence.
type Office struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	Name       string
	Lat, Lng   float64
	RadiusM    int
	ArchivedAt *time.Time
}

// OfficesExpression is SQL for the offices of the company @companyID, as JSON that decodes into []Office.
// It lets a caller load them in the same round trip as other data.
const OfficesExpression = `(
	SELECT json_agg(json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m) ORDER BY id)
	FROM offices WHERE company_id = @companyID AND archived_at IS NULL)`

// LoadOffices returns the company's offices in order of creation, without deleted ones. There is at least one.
func (s *Service) LoadOffices(ctx context.Context, companyID uuid.UUID) ([]Office, error) {
	var offices []Office
	err := s.queryOffices(ctx, companyID).Order("id").Find(&offices).Error
	return offices, err
}
