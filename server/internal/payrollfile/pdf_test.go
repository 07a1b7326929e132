package payrollfile

import (
	"archive/zip"
	"bytes"
	"context"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
)

func countPages(t *testing.T, source slip) int {
	var output bytes.Buffer
	require.NoError(t, writePDF(&output, buildEnglishDocument(source)))
	return bytes.Count(output.Bytes(), []byte("/Type /Page\n"))
}

func newArchive(slipCount int, language api.Language) slipArchive {
	return slipArchive{run: newFinalisedRun(), slips: slices.Repeat([]slip{newSlip()}, slipCount), language: language}
}

func TestSlipWithLongNamesFitsOnOnePage(t *testing.T) {
	source := newSlip()
	source.Employee.Name, source.Employee.RelativeName = strings.Repeat("முருகன் ", 12), strings.Repeat("किरण शर्मा ", 9)
	assert.Equal(t, 1, countPages(t, source))
}

func TestSlipWithManyLinesContinuesOnTheNextPage(t *testing.T) {
	source := newSlip()
	source.Pay.Additions = slices.Repeat([]payroll.Addition{{Kind: api.AdditionKindBonus, Amount: rupee}}, 30)
	assert.Equal(t, 2, countPages(t, source))
}

func TestSlipFileNameHoldsNoPathCharacters(t *testing.T) {
	for name, expected := range map[string]string{
		"../Asha\\Rao\r\n": "salary-slip-2026-06-asha-rao.pdf", "किरण शर्मा": "salary-slip-2026-06-किरण-शर्मा.pdf",
	} {
		assert.Equal(t, expected, formatSlipFileName(june, payroll.Employee{Name: name}))
	}
}

func TestArchiveGivesNamesakesSeparateFiles(t *testing.T) {
	var output bytes.Buffer
	require.NoError(t, newArchive(zipBatchSize+1, api.LanguageEn).write(t.Context(), &output))

	archive, err := zip.NewReader(bytes.NewReader(output.Bytes()), int64(output.Len()))
	require.NoError(t, err)
	require.Len(t, archive.File, zipBatchSize+1)
	assert.Equal(t, "salary-slip-2026-06-asha-rao.pdf", archive.File[0].Name)
	assert.Equal(t, "salary-slip-2026-06-asha-rao (17).pdf", archive.File[zipBatchSize].Name)
}

func TestArchiveStopsWhenTheRequestEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	assert.ErrorIs(t, newArchive(1, api.LanguageEn).write(ctx, io.Discard), context.Canceled)
}

func BenchmarkSlipArchive(b *testing.B) {
	for _, language := range []api.Language{api.LanguageEn, api.LanguageHi} {
		b.Run(string(language), func(b *testing.B) {
			archive := newArchive(500, language)
			b.ReportAllocs()
			for b.Loop() {
				require.NoError(b, archive.write(b.Context(), io.Discard))
			}
		})
	}
}
