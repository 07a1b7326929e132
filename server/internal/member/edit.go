package member

import (
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/validation"
)

// Groups of API field names.
var (
	addressFields = []string{"mobile", "email"}
	accountFields = []string{"bankAccount", "ifsc", "upiId"}
	// payFields decide how much a member is paid, or where the money goes.
	payFields = slices.Concat(accountFields, []string{"paymentMode", "doj", "attendanceMode", "locationPolicy", "officeId"})
	// sensitiveFields have no values in the audit log.
	sensitiveFields = slices.Concat(addressFields, []string{"bankAccount", "upiId", "pan", "uan", "esiNo", "dob", "notes"})
)

// edit is a member before and after an update.
type edit struct {
	stored, updated *Member
	// change holds the fields that differ.
	change audit.Change
}

func newEdit(stored, updated *Member) edit {
	change := audit.Change{
		Action: api.AuditActionMemberUpdated, Target: stored.ID, MemberID: &stored.ID,
		Before: stored.getAuditValues(), After: updated.getAuditValues(),
	}
	return edit{stored: stored, updated: updated, change: change.KeepDifferences(sensitiveFields...)}
}

func (e edit) changesAny(fields ...string) bool {
	return slices.ContainsFunc(fields, func(field string) bool { return e.change.After[field] != nil })
}

// checkPermission returns FORBIDDEN for the changes that only the owner may make.
func (e edit) checkPermission(actor access.Actor) error {
	switch {
	case actor.IsOwner():
		return nil
	case e.changesAny("appRole"):
		return apperror.Forbidden("only the owner can change appRole")
	case e.stored.AppRole == api.AppRoleHr && e.changesAny(addressFields...):
		return apperror.Forbidden("only the owner can change the mobile or email of an hr member")
	case e.changesAny(payFields...):
		return actor.CheckNotOwnRecord(e.stored.ID)
	default:
		return nil
	}
}

// validate adds the errors that depend on the stored member.
func (e edit) validate(fieldErrors *validation.Errors) {
	isOwner := e.stored.AppRole == api.AppRoleOwner
	if isOwner != (e.updated.AppRole == api.AppRoleOwner) {
		fieldErrors.Add("appRole", api.FieldErrorCodeInvalid)
	}
	needsMobile := e.updated.AttendanceMode == api.AttendanceModePunch && !isOwner
	if needsMobile && e.updated.Mobile == nil && e.changesAny("mobile", "attendanceMode") {
		fieldErrors.Add("mobile", api.FieldErrorCodeRequired)
	}
	if firstPeriod := e.updated.Periods[0]; !firstPeriod.Contains(firstPeriod.From) {
		fieldErrors.Add("doj", api.FieldErrorCodeAfterLastWorkingDay)
	}
}

// listRemovedAddresses returns the sign-in addresses that the member had and no longer has.
func (e edit) listRemovedAddresses() []string {
	remaining := e.updated.listAddresses()
	return slices.DeleteFunc(e.stored.listAddresses(), func(address string) bool { return slices.Contains(remaining, address) })
}

// listAddresses returns the member's mobile number and then their e-mail address, where given.
func (m *Member) listAddresses() []string {
	var addresses []string
	for _, address := range []*string{m.Mobile, m.Email} {
		if address != nil {
			addresses = append(addresses, *address)
		}
	}
	return addresses
}

func (m *Member) getAuditValues() audit.Values {
	return audit.Values{
		"name": m.Name, "appRole": m.AppRole, "mobile": optional.Get(m.Mobile), "email": optional.Get(m.Email),
		"language": m.Language, "dob": optional.Get(m.DOB), "gender": m.Gender, "relativeName": m.RelativeName,
		"officialName": m.OfficialName, "notes": m.Notes, "doj": m.GetJoiningDate(), "department": m.Department,
		"designation": m.Designation, "officeId": m.OfficeID, "attendanceMode": m.AttendanceMode,
		"locationPolicy": m.LocationPolicy, "paymentMode": m.PaymentMode, "bankAccount": m.BankAccount, "ifsc": m.IFSC,
		"upiId": m.UPIID, "pan": m.PAN, "uan": m.UAN, "esiNo": m.ESINo, "notInEps": m.NotInEPS, "oldTaxRegime": m.OldTaxRegime,
	}
}
