package payrollfile

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"runtime"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
)

const (
	// zipBatchSize bounds the PDFs held in memory.
	zipBatchSize = 16
	// maxZipWorkerCount leaves cores for other requests on a large server.
	maxZipWorkerCount = 4
	// typicalPDFByteCount lets a client show progress for a ZIP of unknown length.
	typicalPDFByteCount = 65_000
)

// slipArchive is the ZIP of a run's PDFs.
type slipArchive struct {
	run        payroll.Run
	slips      []slip
	yearToDate map[uuid.UUID]payroll.Totals
	language   api.Language
}

type renderedSlip struct {
	fileName string
	content  bytes.Buffer
}

// write renders each batch in parallel and streams it in order. It stops when ctx ends.
func (a slipArchive) write(ctx context.Context, output io.Writer) error {
	archive := zip.NewWriter(output)
	fileNameCounts := map[string]int{}
	for batch := range slices.Chunk(a.slips, zipBatchSize) {
		rendered, err := a.renderBatch(ctx, batch)
		if err != nil {
			return err
		}
		for index := range rendered {
			// PDFs are already compressed, so entries are stored.
			header := &zip.FileHeader{Name: makeUnique(rendered[index].fileName, fileNameCounts), Method: zip.Store, Modified: *a.run.FinalisedAt}
			entry, err := archive.CreateHeader(header)
			if err != nil {
				return err
			}
			if _, err := rendered[index].content.WriteTo(entry); err != nil {
				return err
			}
		}
	}
	return archive.Close()
}

func (a slipArchive) renderBatch(ctx context.Context, batch []slip) ([]renderedSlip, error) {
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	rendered := make([]renderedSlip, len(batch))
	var workers errgroup.Group
	workers.SetLimit(min(runtime.GOMAXPROCS(0), maxZipWorkerCount))
	for index, source := range batch {
		workers.Go(func() (err error) {
			// The request's recovery does not cover this goroutine, and a panic here would end the server.
			defer func() {
				if recovered := recover(); recovered != nil {
					err = fmt.Errorf("render payslip %s: panic: %v", source.ID, recovered)
				}
			}()
			document := buildDocument(a.run, source, a.yearToDate[source.MemberID], a.language)
			rendered[index].fileName = document.FileName
			return writePDF(&rendered[index].content, document)
		})
	}
	return rendered, workers.Wait()
}

// makeUnique numbers the second and later uses of a file name, since two members can share a name.
func makeUnique(fileName string, fileNameCounts map[string]int) string {
	fileNameCounts[fileName]++
	if count := fileNameCounts[fileName]; count > 1 {
		return fmt.Sprintf("%s (%d).pdf", strings.TrimSuffix(fileName, ".pdf"), count)
	}
	return fileName
}
