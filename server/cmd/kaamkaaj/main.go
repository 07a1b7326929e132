// Command kaamkaaj is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `usage: kaamkaaj COMMAND

  serve        apply migrations, then serve the API and the web app (the default)
  migrate      apply migrations
  backup       write a backup now
  grant-plan   give a company a plan; see kaamkaaj grant-plan -help

Settings come from environment variables; see docs/deployment.md`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return runServe(ctx)
	}
	switch arguments[0] {
	case "serve":
		return runServe(ctx)
	case "migrate":
		return runMigrate(ctx)
	case "backup":
		return runBackup(ctx)
	case "grant-plan":
		return runGrantPlan(ctx, arguments[1:])
	default:
		return errors.New(usage)
	}
}
