package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"

	"kaamkaaj/internal/database"
)

func runMigrate(ctx context.Context) error {
	config, err := env.ParseAs[databaseConfig]()
	if err != nil {
		return err
	}
	db, err := config.openDatabase()
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db.Pool()), db.Close())
}

func runBackup(ctx context.Context) error {
	config, err := env.ParseAs[backupConfig]()
	if err != nil {
		return err
	}
	backups, err := config.newService()
	if err != nil {
		return err
	}
	path, err := backups.Create(ctx)
	if err != nil {
		return err
	}
	fmt.Println(path)
	return nil
}
