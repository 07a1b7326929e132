package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// configureConnection runs once for each new connection.
func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = append([]pgtype.TryWrapEncodePlanFunc{wrapIDEncoding}, types.TryWrapEncodePlanFuncs...)
	// Compiling a query of a large company takes longer than running it.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}

// wrapIDEncoding lets pgx encode ids directly. Through driver.Valuer it would format each id, fail to encode the
// text as binary, and parse it again.
func wrapIDEncoding(value any) (plan pgtype.WrappedEncodePlanNextSetter, converted any, isWrapped bool) {
	switch value.(type) {
	case uuid.UUID:
		plan := &convertingPlan{convert: func(id any) any { return convertID(id.(uuid.UUID)) }}
		return plan, plan.convert(value), true
	case IDArray:
		plan := &convertingPlan{convert: func(ids any) any { return convertIDs(ids.(IDArray)) }}
		return plan, plan.convert(value), true
	default:
		return nil, nil, false
	}
}

func convertID(id uuid.UUID) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} }

// convertIDs never returns nil, which would encode as NULL.
func convertIDs(ids IDArray) pgtype.FlatArray[pgtype.UUID] {
	converted := make(pgtype.FlatArray[pgtype.UUID], len(ids))
	for index, id := range ids {
		converted[index] = convertID(id)
	}
	return converted
}

type convertingPlan struct {
	convert func(any) any
	next    pgtype.EncodePlan
}

// SetNext implements pgtype.WrappedEncodePlanNextSetter.
func (p *convertingPlan) SetNext(next pgtype.EncodePlan) { p.next = next }

// Encode implements pgtype.EncodePlan.
func (p *convertingPlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(p.convert(value), buffer)
}
