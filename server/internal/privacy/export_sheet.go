package privacy

import (
	"fmt"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/spreadsheet"
)

const columnWidth = 22

// exportFile is a workbook, or a CSV file of one sheet for a table that can outgrow the rows of a worksheet.
type exportFile struct {
	name   string
	sheets []exportSheet
}

func (f exportFile) isCSV() bool { return strings.HasSuffix(f.name, ".csv") }

// exportSheet is a query over one company's rows of table, which has the alias t.
// Titles are English, and keys of hindiTitles.
type exportSheet struct {
	title, table string
	// join is optional SQL after the table.
	join    string
	order   string
	columns []exportColumn
}

// buildQuery returns SQL with one placeholder, for the company's id.
func (s exportSheet) buildQuery() string {
	expressions := make([]string, len(s.columns))
	for index, column := range s.columns {
		expressions[index] = column.expression
	}
	companyColumn := "company_id"
	if s.table == "companies" {
		companyColumn = "id"
	}
	return fmt.Sprintf("SELECT %s FROM %s t %s WHERE t.%s = ? ORDER BY %s", strings.Join(expressions, ", "), s.table, s.join, companyColumn, s.order)
}

// describe returns the sheet without its rows.
func (s exportSheet) describe(language api.Language) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: translateTitle(s.title, language)}
	for _, column := range s.columns {
		sheet.Columns = append(sheet.Columns, spreadsheet.Column{Title: translateTitle(column.title, language), Width: columnWidth})
	}
	return sheet
}

type columnKind int

const (
	// kindPlain is text, a number or a boolean.
	kindPlain columnKind = iota
	kindPaise
	kindEncrypted
	// kindOptions is one enum value, or several joined by commas.
	kindOptions
	kindFlags
)

type exportColumn struct {
	title, expression string
	kind              columnKind
}

// convertValue turns a value from the database into a spreadsheet cell.
func (c exportColumn) convertValue(stored any, language api.Language, keyring *encryption.Keyring) (any, error) {
	switch value := stored.(type) {
	case bool:
		return translateOptions(language, fmt.Sprint(value)), nil
	case int64:
		if c.kind == kindPaise {
			return spreadsheet.Amount(value), nil
		}
		if c.kind == kindFlags {
			return translateOptions(language, attendance.FlagSet(value).ListReasons()...), nil
		}
	case string:
		if c.kind == kindEncrypted {
			return keyring.Decrypt(encryption.Ciphertext(value))
		}
		if c.kind == kindOptions {
			return translateOptions(language, strings.Split(value, ",")...), nil
		}
	}
	return stored, nil
}

func selectValue(title, expression string) exportColumn {
	return exportColumn{title, expression, kindPlain}
}

func selectAmount(title, expression string) exportColumn {
	return exportColumn{title, "(" + expression + ")::bigint", kindPaise}
}

func selectEncrypted(title, expression string) exportColumn {
	return exportColumn{title, expression, kindEncrypted}
}

func selectOption(title, expression string) exportColumn {
	return exportColumn{title, expression, kindOptions}
}

// selectOptionList takes a JSON array.
func selectOptionList(title, expression string) exportColumn {
	return selectOption(title, "(SELECT string_agg(value, ',') FROM jsonb_array_elements_text(nullif("+expression+", 'null')))")
}

func selectDate(title, expression string) exportColumn {
	return selectValue(title, "to_char(("+expression+")::date, 'DD/MM/YYYY')")
}

func selectMonth(title, expression string) exportColumn {
	return selectValue(title, "to_char("+expression+", 'MM/YYYY')")
}

func selectInstant(title, expression string) exportColumn {
	return selectValue(title, "to_char("+expression+" AT TIME ZONE 'Asia/Kolkata', 'DD/MM/YYYY HH24:MI:SS')")
}

// selectTimeOfDay takes minutes after midnight.
func selectTimeOfDay(title, expression string) exportColumn {
	return selectValue(title, "to_char(make_interval(mins => "+expression+"), 'HH24:MI')")
}

// selectDays takes a count of half days.
func selectDays(title, expression string) exportColumn {
	return selectValue(title, "("+expression+")::float8 / 2")
}

// selectPercent takes basis points.
func selectPercent(title, expression string) exportColumn {
	return selectValue(title, "("+expression+")::float8 / 100")
}

// selectName returns the name of the row of table whose id is in idColumn.
func selectName(title, table, idColumn string) exportColumn {
	return selectValue(title, "(SELECT name FROM "+table+" WHERE id = t."+idColumn+")")
}

// selectDetails writes JSON whose shape varies as "key: value" text.
func selectDetails(title, expression string) exportColumn {
	return selectValue(title, `translate(nullif(`+expression+`, 'null')::text, '"[]', '')`)
}

// prependEmployee starts columns with the member's name, and the id that tells namesakes apart.
func prependEmployee(columns ...exportColumn) []exportColumn {
	return append([]exportColumn{selectName("Employee", "members", "member_id"), selectValue("Employee ID", "t.member_id")}, columns...)
}
