package attendance_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kaamkaaj/internal/apitest"
)

// readMusterRoll returns the rows of one sheet of June's muster roll.
func (f fixture) readMusterRoll(language, sheetName string) [][]string {
	response := f.owner.Get("/attendance/muster-roll?month=2026-06&language=" + language).RequireSuccess()
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(f.server.T, err)
	rows, err := workbook.GetRows(sheetName)
	require.NoError(f.server.T, err)
	return rows
}

func TestMusterRollShowsEachDayAndTheTotals(t *testing.T) {
	f := newFixture(t)
	f.owner.MustRecordLeave(f.employee.GetMemberID(), "Casual", "2026-06-04", "2026-06-04")
	f.owner.MustRecordLeave(f.employee.GetMemberID(), "Casual", "2026-06-05", "2026-06-05", apitest.JSON{"halfDay": true})
	f.employee.MustWorkDay("2026-06-01")
	f.employee.MustPunchAt("2026-06-02 10:00", "in")
	f.server.SetNow("2026-06-06 08:00")

	row := f.readMusterRoll("en", "June 2026")[1]

	assert.Equal(t, []string{"Asha Rao", "", "P", "LT*", "A", "L", "½L/A", "", "WO"}, row[:9])
	assert.Equal(t, []string{"1", "1", "0", "1.5", "1.5", "4", "0", "17.5"}, row[32:])
}

func TestMusterRollShowsIndianTimes(t *testing.T) {
	f := newFixture(t)
	f.employee.MustWorkDay("2026-06-01")
	f.employee.MustPunchAt("2026-06-02 10:00", "in")

	assert.Equal(t, []string{"Asha Rao", "", "09:30–18:30", "10:00"}, f.readMusterRoll("en", "In and out times")[1])
}

func TestMusterRollInHindi(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"P", "हाज़िर"}, f.readMusterRoll("hi", "संकेत")[1])
}
