package database

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	orm             *gorm.DB
	commitCallbacks []func()
}

func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}

// Transaction runs body in one transaction, which Session finds in the context that body receives.
// A nested call joins the outer transaction and its options.
func (db *DB) Transaction(ctx context.Context, body func(ctx context.Context) error, options ...*sql.TxOptions) error {
	if getTransaction(ctx) != nil {
		return body(ctx)
	}
	current := &transaction{}
	err := db.orm.WithContext(ctx).Transaction(func(orm *gorm.DB) error {
		current.orm = orm
		return body(context.WithValue(ctx, transactionKey{}, current))
	}, options...)
	if err != nil {
		return err
	}
	for _, callback := range current.commitCallbacks {
		callback()
	}
	return nil
}

// Transact is Transaction for a body that returns a value.
func Transact[T any](ctx context.Context, db *DB, body func(ctx context.Context) (T, error)) (T, error) {
	var result T
	err := db.Transaction(ctx, func(ctx context.Context) (err error) {
		result, err = body(ctx)
		return err
	})
	return result, err
}

// AfterCommit runs callback once the transaction in ctx has committed, or at once outside a transaction.
// The callback must not query with that ctx.
func AfterCommit(ctx context.Context, callback func()) {
	current := getTransaction(ctx)
	if current == nil {
		callback()
		return
	}
	current.commitCallbacks = append(current.commitCallbacks, callback)
}

// Lock waits for the advisory lock named key, and holds it until the transaction in ctx ends.
func (db *DB) Lock(ctx context.Context, key string) error {
	return db.Session(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}
