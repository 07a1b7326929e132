package privacy

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"sync"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/spreadsheet"
)

// Export is a ZIP that has not been read from the database yet.
type Export struct {
	FileName string
	Write    func(output io.Writer) error
}

// ExportCompany audits an export of every record of the actor's company, and returns it.
// The contract restricts it to the owner.
func (s *Service) ExportCompany(ctx context.Context, actor access.Actor, language api.Language) (Export, error) {
	export := Export{
		FileName: "kaamkaaj-" + s.deps.Clock.Today().String() + ".zip",
		Write:    func(output io.Writer) error { return s.writeArchive(ctx, actor, language, output) },
	}
	return export, s.deps.Audit.Record(ctx, actor, audit.Change{Action: api.AuditActionCompanyExported, Target: actor.CompanyID})
}

// writeArchive reads in one snapshot, so the files agree with each other.
func (s *Service) writeArchive(ctx context.Context, actor access.Actor, language api.Language, output io.Writer) error {
	if err := s.exportSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	release := sync.OnceFunc(func() { s.exportSemaphore.Release(1) })
	defer release()
	// A client that stops reading blocks the write beyond the request's timeout.
	stopWatching := context.AfterFunc(ctx, release)
	defer stopWatching()

	writer := archiveWriter{deps: s.deps, actor: actor, language: language, archive: zip.NewWriter(output)}
	return s.deps.DB.Transaction(ctx, writer.writeFiles, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

type archiveWriter struct {
	deps     Dependencies
	actor    access.Actor
	language api.Language
	archive  *zip.Writer
}

func (w archiveWriter) writeFiles(ctx context.Context) error {
	for _, file := range exportFiles {
		if err := w.writeFile(ctx, file); err != nil {
			return fmt.Errorf("export %s: %w", file.name, err)
		}
	}
	if err := w.writeMusterRolls(ctx); err != nil {
		return err
	}
	return w.archive.Close()
}

func (w archiveWriter) writeFile(ctx context.Context, file exportFile) error {
	entry, err := w.createEntry(file.name)
	if err != nil {
		return err
	}
	// An iterator cannot return an error, so each sheet adds its own here.
	var readErr error
	sheets := make([]spreadsheet.Sheet, len(file.sheets))
	for index, source := range file.sheets {
		sheets[index] = source.describe(w.language)
		sheets[index].Rows = func(yield func([]any) bool) { readErr = errors.Join(readErr, w.readRows(ctx, source, yield)) }
	}
	if file.isCSV() {
		if _, err := io.WriteString(entry, spreadsheet.ByteOrderMark); err != nil {
			return err
		}
		err = spreadsheet.WriteCSV(entry, sheets[0])
	} else {
		err = spreadsheet.WriteXLSX(entry, sheets...)
	}
	return errors.Join(readErr, err)
}

// readRows passes the cells of each row to yield, until it returns false.
func (w archiveWriter) readRows(ctx context.Context, source exportSheet, yield func([]any) bool) error {
	rows, err := w.deps.DB.Session(ctx).Raw(source.buildQuery(), w.actor.CompanyID).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	cells, targets := make([]any, len(source.columns)), make([]any, len(source.columns))
	for index := range cells {
		targets[index] = &cells[index]
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		for index, column := range source.columns {
			if cells[index], err = column.convertValue(cells[index], w.language, w.deps.Keyring); err != nil {
				return err
			}
		}
		if !yield(cells) {
			break
		}
	}
	return rows.Err()
}

// writeMusterRolls adds each month's day statuses, which are derived and so are in no table.
func (w archiveWriter) writeMusterRolls(ctx context.Context) error {
	employer, err := w.deps.Companies.Load(ctx, w.actor.CompanyID)
	if err != nil {
		return err
	}
	for month := civil.DateOf(employer.CreatedAt).Month(); month <= w.deps.Clock.Today().Month(); month++ {
		sheets, err := w.deps.Attendance.BuildMusterRoll(ctx, w.actor, month, w.language)
		if err != nil {
			return err
		}
		entry, err := w.createEntry("muster-rolls/" + month.String() + ".xlsx")
		if err != nil {
			return err
		}
		if err := spreadsheet.WriteXLSX(entry, sheets...); err != nil {
			return err
		}
	}
	return nil
}

func (w archiveWriter) createEntry(name string) (io.Writer, error) {
	return w.archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: w.deps.Clock().In(civil.IST)})
}
