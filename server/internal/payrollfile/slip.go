package payrollfile

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"iter"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/payroll"
)

// slip is a stored payslip with its identifiers in clear text.
type slip struct {
	*payroll.Payslip
	identifiers member.Identifiers
}

// getOfficialName returns the name that the bank and the government know.
func (s slip) getOfficialName() string { return cmp.Or(s.Employee.OfficialName, s.Employee.Name) }

func decryptSlip(keyring *encryption.Keyring, payslip *payroll.Payslip) (slip, error) {
	bankAccount, bankAccountErr := keyring.Decrypt(payslip.Employee.BankAccount)
	pan, panErr := keyring.Decrypt(payslip.Employee.PAN)
	uan, uanErr := keyring.Decrypt(payslip.Employee.UAN)
	esiNumber, esiNumberErr := keyring.Decrypt(payslip.Employee.ESINumber)
	if err := errors.Join(bankAccountErr, panErr, uanErr, esiNumberErr); err != nil {
		return slip{}, fmt.Errorf("decrypt payslip %s: %w", payslip.ID, err)
	}
	return slip{payslip, member.Identifiers{BankAccount: bankAccount, PAN: pan, UAN: uan, ESINo: esiNumber}}, nil
}

func decryptSlips(keyring *encryption.Keyring, payslips []payroll.Payslip) ([]slip, error) {
	slips := make([]slip, len(payslips))
	for index := range payslips {
		var err error
		if slips[index], err = decryptSlip(keyring, &payslips[index]); err != nil {
			return nil, err
		}
	}
	return slips, nil
}

// fillMissingDetails completes payslips, in memory, from today's profiles. A UAN is often allotted
// after the first payday, and that month must still be filed. What a slip holds is never replaced.
func (s *Service) fillMissingDetails(ctx context.Context, companyID uuid.UUID, payslips []payroll.Payslip) error {
	incomplete := map[uuid.UUID]*payroll.Employee{}
	var memberIDs []uuid.UUID
	for index := range payslips {
		if payslip := &payslips[index]; isMissingDetails(payslip) {
			incomplete[payslip.MemberID] = &payslip.Employee
			memberIDs = append(memberIDs, payslip.MemberID)
		}
	}
	if len(memberIDs) == 0 {
		return nil
	}

	profiles, err := s.members.LoadByIDs(ctx, companyID, memberIDs)
	if err != nil {
		return err
	}
	for _, profile := range profiles {
		employee := incomplete[profile.ID]
		employee.OfficialName = cmp.Or(employee.OfficialName, profile.OfficialName)
		employee.UAN = cmp.Or(employee.UAN, profile.UAN)
		employee.ESINumber = cmp.Or(employee.ESINumber, profile.ESINo)
		if !hasBankAccount(employee) {
			// An account number and its IFSC are valid only as a pair.
			employee.BankAccount, employee.IFSC = profile.BankAccount, profile.IFSC
		}
	}
	return nil
}

func isMissingDetails(payslip *payroll.Payslip) bool {
	employee := &payslip.Employee
	return (employee.PaymentMode == api.PaymentModeBank && !hasBankAccount(employee)) ||
		(payslip.Pay.PF.IsCovered && employee.UAN == "") ||
		(payslip.Pay.ESI.IsCovered && employee.ESINumber == "") ||
		(employee.OfficialName == "" && formatECRName(employee.Name) == "")
}

func hasBankAccount(employee *payroll.Employee) bool {
	return employee.BankAccount != "" && employee.IFSC != ""
}

// mapRows builds a sheet's rows one at a time, as they are written.
func mapRows(slips []slip, buildRow func(slip) []any) iter.Seq[[]any] {
	return func(yield func([]any) bool) {
		for _, source := range slips {
			if !yield(buildRow(source)) {
				return
			}
		}
	}
}
