// Package database opens PostgreSQL, and provides migrations, transactions and paging.
package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"kaamkaaj/internal/civil"
)

const (
	connectionCount = 16
	// insertBatchSize keeps an insert of up to 100 columns below PostgreSQL's 65,535 parameters.
	insertBatchSize = 500
)

// DB is a connection pool. Creating a slice through it inserts in batches.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to url. GORM fills CreatedAt and UpdatedAt fields from clock.
func Open(url string, clock civil.Clock) (*DB, error) {
	dialector := postgres.New(postgres.Config{DSN: url, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(configureConnection)}})
	orm, err := gorm.Open(dialector, &gorm.Config{
		// GORM's log contains query parameters, and so personal data.
		Logger:                 logger.Discard,
		NowFunc:                clock,
		CreateBatchSize:        insertBatchSize,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return &DB{orm: orm, pool: pool}, nil
}

// Session returns the transaction that ctx carries, or the pool outside a transaction.
func (db *DB) Session(ctx context.Context) *gorm.DB {
	if current := getTransaction(ctx); current != nil {
		return current.orm.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// InCompany returns Session restricted to the rows of one company in the query's main table.
func (db *DB) InCompany(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	column := clause.Column{Table: clause.CurrentTable, Name: "company_id"}
	return db.Session(ctx).Where(clause.Eq{Column: column, Value: companyID})
}

// Pool returns the underlying pool, for health checks and metrics.
func (db *DB) Pool() *sql.DB { return db.pool }

// Close closes every connection.
func (db *DB) Close() error { return db.pool.Close() }
