package onboarding

import (
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/spreadsheet"
	"kaamkaaj/internal/textinput"
)

const (
	monthlyGrossFieldID = "salary.monthlyGross"
	maxAmount           = 10_000_000_000
	maxLeaveDays        = 366
	// noError is what a field's read function returns for a cell that it accepts.
	noError api.FieldErrorCode = ""
)

// names holds what something is called. Files that the server writes use english and hindi.
type names struct {
	english, hindi string
	// aliases lists other spellings, separated by |.
	aliases string
}

func (n names) getLabel(language api.Language) string {
	if language == api.LanguageHi {
		return n.hindi
	}
	return n.english
}

func (n names) listKeys() []string {
	keys := []string{toKey(n.english), toKey(n.hindi)}
	for alias := range strings.SplitSeq(n.aliases, "|") {
		keys = append(keys, toKey(alias))
	}
	return slices.DeleteFunc(keys, func(key string) bool { return key == "" })
}

// toKey reduces text to lower-case letters and digits, so that "A/c No." equals "ac no".
func toKey(text string) string {
	const nukta = '\u093C'
	return strings.Map(func(character rune) rune {
		if character == nukta || !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) {
			return -1
		}
		return unicode.ToLower(character)
	}, textinput.CleanLine(text))
}

// field is one thing that a column can hold.
type field struct {
	// id is the path in api.MemberInput, where the field has one.
	id string
	names
	isRequired bool
	// isDigits marks digits that are not a quantity, which a spreadsheet program must keep as text.
	isDigits bool
	isAmount bool
	// read stores a cell that is not blank.
	read func(row *importRow, text string) api.FieldErrorCode
	// write returns the cell of an export. It is nil for a field that is only read.
	write func(source *api.Member, language api.Language) any
}

// importRow is one row of a file while it is read.
type importRow struct {
	table        *spreadsheet.Table
	setup        *member.Setup
	input        api.MemberInput
	monthlyGross *int64
	balances     []leave.OpeningBalance
}

func (r *importRow) getSalary() *api.SalaryStructureInput {
	if r.input.Salary == nil {
		r.input.Salary = &api.SalaryStructureInput{}
	}
	return r.input.Salary
}

func (f field) markRequired() field {
	f.isRequired = true
	return f
}

func newTextField(id string, fieldNames names, set func(*api.MemberInput, *string), get func(*api.Member) string) field {
	return field{
		id: id, names: fieldNames,
		read: func(row *importRow, text string) api.FieldErrorCode {
			// Saving Hindi in a Western encoding turns each letter into one of these.
			if strings.Contains(text, "??") || strings.ContainsRune(text, unicode.ReplacementChar) {
				return api.FieldErrorCodeUnreadableText
			}
			set(&row.input, &text)
			return noError
		},
		write: func(source *api.Member, _ api.Language) any { return get(source) },
	}
}

func newDigitsField(id string, fieldNames names, set func(*api.MemberInput, *string), get func(*api.Member) string) field {
	digitsField := newTextField(id, fieldNames, set, get)
	digitsField.isDigits = true
	digitsField.read = func(row *importRow, text string) api.FieldErrorCode {
		if spreadsheet.IsScientific(text) {
			return api.FieldErrorCodeShortenedNumber
		}
		set(&row.input, new(strings.TrimSuffix(strings.TrimSuffix(text, ".00"), ".0")))
		return noError
	}
	return digitsField
}

func newDateField(id string, fieldNames names, set func(*api.MemberInput, civil.Date), get func(*api.Member) *civil.Date) field {
	return field{
		id: id, names: fieldNames,
		read: func(row *importRow, text string) api.FieldErrorCode {
			date, isValid := row.table.ParseDate(text, row.setup.Today.Year()+1)
			if !isValid {
				return api.FieldErrorCodeInvalidDate
			}
			set(&row.input, date)
			return noError
		},
		write: func(source *api.Member, _ api.Language) any { return formatDate(get(source)) },
	}
}

func formatDate(date *civil.Date) any {
	if date == nil {
		return nil
	}
	return date.FormatIndian()
}

func newAmountField(id string, fieldNames names, set func(*importRow, *int64), get func(*api.SalaryStructure) int64) field {
	return field{
		id: id, names: fieldNames, isAmount: true,
		read: func(row *importRow, text string) api.FieldErrorCode {
			amount, isValid := spreadsheet.ParseAmount(text)
			if !isValid {
				return api.FieldErrorCodeInvalidAmount
			}
			if amount > maxAmount {
				return api.FieldErrorCodeOutOfRange
			}
			set(row, &amount)
			return noError
		},
		write: func(source *api.Member, _ api.Language) any {
			if source.Salary == nil {
				return nil
			}
			return spreadsheet.Amount(get(source.Salary))
		},
	}
}

// option is one value of a field with a fixed choice.
type option[T comparable] struct {
	value T
	names
}

func newOptionField[T comparable](id string, fieldNames names, options []option[T], set func(*importRow, *T), get func(*api.Member) T) field {
	valuesByKey := map[string]T{}
	for _, choice := range options {
		for _, key := range choice.listKeys() {
			valuesByKey[key] = choice.value
		}
	}
	return field{
		id: id, names: fieldNames,
		read: func(row *importRow, text string) api.FieldErrorCode {
			value, isKnown := valuesByKey[toKey(text)]
			if !isKnown {
				return api.FieldErrorCodeUnknownOption
			}
			set(row, &value)
			return noError
		},
		write: func(source *api.Member, language api.Language) any {
			index := slices.IndexFunc(options, func(choice option[T]) bool { return choice.value == get(source) })
			if index < 0 {
				return nil
			}
			return options[index].getLabel(language)
		},
	}
}

// newBalanceField returns the field for this year's opening balance of a leave type.
func newBalanceField(typeID uuid.UUID, typeName string) field {
	baseName := strings.TrimSuffix(strings.ToLower(typeName), " leave")
	aliases := []string{baseName + " balance", baseName + " leave balance", "opening " + baseName, "opening " + baseName + " leave"}
	if abbreviation, exists := map[string]string{"casual": "cl", "sick": "sl", "earned": "el", "privilege": "pl"}[baseName]; exists {
		aliases = append(aliases, abbreviation+" balance")
	}
	return field{
		id:    "leaveBalance." + typeID.String(),
		names: names{typeName + " balance", typeName + " बाकी छुट्टी", strings.Join(aliases, "|")},
		read: func(row *importRow, text string) api.FieldErrorCode {
			days, err := strconv.ParseFloat(textinput.NormalizeDigits(text), 64)
			if err != nil || days < 0 || days > maxLeaveDays || days*2 != float64(int(days*2)) {
				return api.FieldErrorCodeInvalid
			}
			row.balances = append(row.balances, leave.OpeningBalance{TypeID: typeID, Days: days})
			return noError
		},
	}
}
