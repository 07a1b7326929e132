package member

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/identifier"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/schedule"
	"kaamkaaj/internal/validation"
)

// These limits repeat the contract's, because an imported row does not pass the contract's validator.
const (
	maxLineLength         = 100
	maxOfficialNameLength = 85
	maxEmailLength        = 254
)

// Setup is what a member's input is checked against. The first office and the first shift are the defaults.
type Setup struct {
	Company company.Company
	Offices []company.Office
	Shifts  []schedule.Terms
	Today   civil.Date
}

func (s Setup) hasOffice(officeID uuid.UUID) bool {
	return slices.ContainsFunc(s.Offices, func(office company.Office) bool { return office.ID == officeID })
}

func (s Setup) hasShift(shiftID uuid.UUID) bool {
	return slices.ContainsFunc(s.Shifts, func(terms schedule.Terms) bool { return terms.ShiftID == shiftID })
}

// NormalizeNew returns the input for a new member in canonical form, without its invalid fields, and their errors.
func (s Setup) NormalizeNew(input api.MemberInput) (api.MemberInput, validation.Errors) {
	normalized, fieldErrors := s.normalize(input)
	if input.Name == nil {
		fieldErrors.Add("name", api.FieldErrorCodeRequired)
	}
	if input.Doj == nil {
		fieldErrors.Add("doj", api.FieldErrorCodeRequired)
	}
	if optional.Get(normalized.Mobile) == "" && optional.Get(input.AttendanceMode) != api.AttendanceModeManual {
		fieldErrors.Add("mobile", api.FieldErrorCodeRequired)
	}
	if optional.Get(input.AppRole) == api.AppRoleOwner {
		fieldErrors.Add("appRole", api.FieldErrorCodeInvalid)
	}
	// A new member has no stored value that a masked one could stand for.
	for _, field := range []struct {
		name string
		text *string
	}{{"bankAccount", input.BankAccount}, {"upiId", input.UpiID}, {"pan", input.Pan}, {"uan", input.Uan}, {"esiNo", input.EsiNo}} {
		if encryption.IsMasked(optional.Get(field.text)) {
			fieldErrors.Add(field.name, api.FieldErrorCodeInvalid)
		}
	}
	return normalized, fieldErrors
}

// checkReferences returns NOT_FOUND for an office or shift that the company does not have.
func (s Setup) checkReferences(input api.MemberInput) error {
	if input.OfficeID != nil && !s.hasOffice(*input.OfficeID) {
		return apperror.NotFound("office")
	}
	if input.ShiftID != nil && !s.hasShift(*input.ShiftID) {
		return apperror.NotFound("shift")
	}
	return nil
}

func (s Setup) normalize(input api.MemberInput) (api.MemberInput, validation.Errors) {
	var fieldErrors validation.Errors
	if input.Name = fieldErrors.CleanLine("name", input.Name, maxLineLength); input.Name != nil {
		fieldErrors.RequireLine("name", *input.Name)
	}
	input.Mobile = fieldErrors.Parse("mobile", input.Mobile, messaging.ParseMobile)
	input.Email = fieldErrors.Parse("email", fieldErrors.CleanLine("email", input.Email, maxEmailLength), messaging.ParseEmail)
	input.Dob = fieldErrors.Parse("dob", input.Dob, func(text string) (string, bool) {
		date, err := civil.ParseDate(text)
		return text, err == nil && date < s.Today
	})
	input.RelativeName = fieldErrors.CleanLine("relativeName", input.RelativeName, maxLineLength)
	input.OfficialName = fieldErrors.CleanLine("officialName", input.OfficialName, maxOfficialNameLength)
	input.Department = fieldErrors.CleanLine("department", input.Department, maxLineLength)
	input.Designation = fieldErrors.CleanLine("designation", input.Designation, maxLineLength)
	input.BankAccount = fieldErrors.Parse("bankAccount", input.BankAccount, identifier.ParseBankAccount)
	input.Ifsc = fieldErrors.Parse("ifsc", input.Ifsc, identifier.ParseIFSC)
	input.UpiID = fieldErrors.Parse("upiId", input.UpiID, identifier.ParseUPIID)
	input.Pan = fieldErrors.Parse("pan", input.Pan, identifier.ParsePAN)
	input.Uan = fieldErrors.Parse("uan", input.Uan, identifier.ParseUAN)
	input.EsiNo = fieldErrors.Parse("esiNo", input.EsiNo, identifier.ParseESINumber)
	if input.Notes != nil {
		// PostgreSQL text cannot hold NUL.
		input.Notes = new(strings.TrimSpace(strings.ReplaceAll(*input.Notes, "\x00", "")))
	}
	return input, fieldErrors
}

// applyInput copies the fields of a normalised input that are stored in the member's own row.
func (s *Service) applyInput(member *Member, input api.MemberInput) {
	optional.Assign(&member.Name, input.Name)
	optional.Assign(&member.AppRole, input.AppRole)
	optional.Assign(&member.Language, input.Language)
	optional.Assign(&member.Gender, input.Gender)
	optional.Assign(&member.RelativeName, input.RelativeName)
	optional.Assign(&member.OfficialName, input.OfficialName)
	optional.Assign(&member.Notes, input.Notes)
	optional.Assign(&member.Department, input.Department)
	optional.Assign(&member.Designation, input.Designation)
	optional.Assign(&member.OfficeID, input.OfficeID)
	optional.Assign(&member.LocationPolicy, input.LocationPolicy)
	optional.Assign(&member.PaymentMode, input.PaymentMode)
	optional.Assign(&member.IFSC, input.Ifsc)
	optional.Assign(&member.NotInEPS, input.NotInEps)
	optional.Assign(&member.OldTaxRegime, input.OldTaxRegime)
	s.assignEncrypted(&member.BankAccount, input.BankAccount)
	s.assignEncrypted(&member.UPIID, input.UpiID)
	s.assignEncrypted(&member.PAN, input.Pan)
	s.assignEncrypted(&member.UAN, input.Uan)
	s.assignEncrypted(&member.ESINo, input.EsiNo)
	if input.Mobile != nil {
		member.Mobile = optional.OmitZero(*input.Mobile)
	}
	if input.Email != nil {
		member.Email = optional.OmitZero(*input.Email)
	}
	if input.Dob != nil {
		member.DOB = nil
		if *input.Dob != "" {
			member.DOB = new(civil.MustParseDate(*input.Dob))
		}
	}
	if input.AttendanceMode != nil {
		member.setAttendanceMode(*input.AttendanceMode, s.deps.Clock.Today())
	}
}

func (s *Service) assignEncrypted(target *encryption.Ciphertext, plaintext *string) {
	if plaintext != nil {
		*target = s.deps.Keyring.Replace(*target, *plaintext)
	}
}
