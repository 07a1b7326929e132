package onboarding

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/spreadsheet"
	"kaamkaaj/internal/textinput"
)

const (
	unmatched        = -1
	maxExcerptLength = 60
)

var (
	// hintPattern matches a hint in a header, such as (DD/MM/YYYY) or (₹).
	hintPattern = regexp.MustCompile(`\([^)]*\)|\[[^\]]*\]`)
	// fillerPattern matches words around a header's key, as in "Employee mobile no.".
	fillerPattern = regexp.MustCompile(`^(?:employees?|emp|staff|कर्मचारीका)|(?:number|num|no|code|amount|amt|rs|inr|नंबर|नम्बर|नं|संख्या|कोड)$`)
	totalPattern  = regexp.MustCompile(`^(?:(?:grand|sub)?totals?|कुल|कुलयोग|योग|जोड|टोटल)$`)
)

// layout tells where a table's data is, and which field each column holds.
type layout struct {
	fields []field
	// header has no cells when the file has none.
	header spreadsheet.Row
	rows   []spreadsheet.Row
	// fieldIndexes holds an index into fields, or unmatched, for each column.
	fieldIndexes []int
}

// detectLayout takes as the header the first of the top rows that names the most fields.
func detectLayout(table *spreadsheet.Table, fields []field) layout {
	indexesByKey := map[string]int{}
	for index, candidate := range slices.Backward(fields) {
		for _, key := range candidate.listKeys() {
			indexesByKey[key] = index
		}
	}
	detected := layout{fields: fields, rows: table.Rows}
	// A row that names no field can still be the header, whose columns the user then matches.
	bestMatchCount, bestCellCount := 0, 0
	for rowIndex, row := range table.Rows[:min(len(table.Rows), spreadsheet.MaxHeadingRowCount)] {
		fieldIndexes := matchColumns(row, indexesByKey)
		matchCount := countMatching(fieldIndexes, func(index int) bool { return index != unmatched })
		cellCount := countMatching(row.Cells, func(cell string) bool { return cell != "" })
		if matchCount < 2 && slices.ContainsFunc(row.Cells, isMobile) && cellCount > 2 {
			break
		}
		if matchCount > bestMatchCount || (matchCount == bestMatchCount && bestMatchCount < 2 && cellCount > bestCellCount) {
			bestMatchCount, bestCellCount = matchCount, cellCount
			detected.header, detected.rows, detected.fieldIndexes = row, table.Rows[rowIndex+1:], fieldIndexes
		}
	}
	for _, row := range detected.rows {
		for len(detected.fieldIndexes) < len(row.Cells) {
			detected.fieldIndexes = append(detected.fieldIndexes, unmatched)
		}
	}
	return detected
}

// matchColumns gives each field to the first column that names it.
func matchColumns(header spreadsheet.Row, indexesByKey map[string]int) []int {
	fieldIndexes := slices.Repeat([]int{unmatched}, len(header.Cells))
	for columnIndex, title := range header.Cells {
		for _, key := range listHeaderKeys(title) {
			if fieldIndex, isKnown := indexesByKey[key]; isKnown {
				if !slices.Contains(fieldIndexes, fieldIndex) {
					fieldIndexes[columnIndex] = fieldIndex
				}
				break
			}
		}
	}
	return fieldIndexes
}

// listHeaderKeys returns the keys under which to look a header up, from the most exact.
func listHeaderKeys(title string) []string {
	key := toKey(hintPattern.ReplaceAllString(title, ""))
	// "Salary (annual)" is not the monthly salary.
	if lowerTitle := strings.ToLower(title); strings.Contains(lowerTitle, "annu") || strings.Contains(lowerTitle, "year") {
		return nil
	}
	shortKey := fillerPattern.ReplaceAllString(key, "")
	// "PF no." is an account number, and "Staff no." a serial number.
	if slices.Contains([]string{"pf", "epf", "पीएफ", "कर्मचारी", "worker"}, shortKey) {
		return []string{toKey(title), key}
	}
	return []string{toKey(title), key, shortKey}
}

// applyMapping applies "index=field" pairs. A field that is given to one column leaves its other column.
func (l *layout) applyMapping(mapping string) error {
	for pair := range strings.FieldsFuncSeq(mapping, func(character rune) bool { return character == ',' }) {
		indexText, fieldID, _ := strings.Cut(pair, "=")
		columnIndex, err := strconv.Atoi(indexText)
		fieldIndex := l.findField(fieldID)
		if err != nil || columnIndex < 0 || columnIndex >= len(l.fieldIndexes) || (fieldID != "" && fieldIndex == unmatched) {
			return apperror.InvalidField("mapping", api.FieldErrorCodeInvalid)
		}
		if previousColumnIndex := l.findColumn(fieldID); previousColumnIndex != unmatched {
			l.fieldIndexes[previousColumnIndex] = unmatched
		}
		l.fieldIndexes[columnIndex] = fieldIndex
	}
	return nil
}

// dropNonDataRows removes totals, and the header where it is repeated for each printed page.
func (l *layout) dropNonDataRows() {
	l.rows = slices.DeleteFunc(slices.Clone(l.rows), func(row spreadsheet.Row) bool {
		if slices.Equal(row.Cells, l.header.Cells) {
			return true
		}
		return !slices.ContainsFunc(row.Cells, isMobile) &&
			slices.ContainsFunc(row.Cells, func(cell string) bool { return totalPattern.MatchString(toKey(cell)) })
	})
}

func (l *layout) findField(fieldID string) int {
	return slices.IndexFunc(l.fields, func(candidate field) bool { return candidate.id == fieldID })
}

func (l *layout) findColumn(fieldID string) int {
	fieldIndex := l.findField(fieldID)
	if fieldIndex == unmatched {
		return unmatched
	}
	return slices.Index(l.fieldIndexes, fieldIndex)
}

// presentColumns leaves out the columns that have neither a header nor a value.
func (l *layout) presentColumns() []api.ImportColumn {
	columns := []api.ImportColumn{}
	for index, fieldIndex := range l.fieldIndexes {
		column := api.ImportColumn{Index: index, Letter: spreadsheet.FormatColumnName(index), Header: getExcerpt(l.header.GetCell(index))}
		if rowIndex := slices.IndexFunc(l.rows, func(row spreadsheet.Row) bool { return row.GetCell(index) != "" }); rowIndex >= 0 {
			column.Sample = getExcerpt(l.rows[rowIndex].GetCell(index))
		}
		if fieldIndex != unmatched {
			column.Field = l.fields[fieldIndex].id
		}
		if column.Header != "" || column.Sample != "" {
			columns = append(columns, column)
		}
	}
	return columns
}

func (l *layout) presentFields(language api.Language) []api.ImportField {
	fields := make([]api.ImportField, len(l.fields))
	for index, candidate := range l.fields {
		fields[index] = api.ImportField{Field: candidate.id, Label: candidate.getLabel(language), Required: candidate.isRequired}
	}
	return fields
}

func getExcerpt(text string) string {
	characters := []rune(textinput.CleanLine(text))
	return string(characters[:min(len(characters), maxExcerptLength)])
}

func isMobile(text string) bool {
	_, isValid := messaging.ParseMobile(text)
	return isValid
}

func countMatching[T any](values []T, matches func(T) bool) (count int) {
	for _, value := range values {
		if matches(value) {
			count++
		}
	}
	return count
}
