package member

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

// ListSalaryStructures returns a member's salary history, latest first. An employee gets NOT_FOUND for anyone else.
func (s *Service) ListSalaryStructures(ctx context.Context, actor access.Actor, memberID uuid.UUID, page database.Page) (api.SalaryStructureList, error) {
	if _, err := s.loadReadable(ctx, actor, memberID); err != nil {
		return api.SalaryStructureList{}, err
	}
	query := s.deps.DB.InCompany(ctx, actor.CompanyID).Where("member_id = ?", memberID).Order("effective_from DESC")
	structures, nextCursor, err := database.FindPage[SalaryStructure](query, page)
	items := make([]api.SalaryStructure, len(structures))
	for index, structure := range structures {
		items[index] = presentSalary(structure)
	}
	return api.SalaryStructureList{Items: items, NextCursor: nextCursor}, err
}

// SetSalary stores a structure, replacing one with the same effective date. HR gets FORBIDDEN for themselves and the owner.
func (s *Service) SetSalary(ctx context.Context, actor access.Actor, memberID uuid.UUID, input api.SalaryStructureInput) (api.SalaryStructure, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.SalaryStructure, error) {
		_, member, err := s.loadEditable(ctx, actor, memberID)
		if err != nil {
			return api.SalaryStructure{}, err
		}
		structure, err := s.storeSalary(ctx, actor, &member, input)
		if err != nil {
			return api.SalaryStructure{}, err
		}
		return presentSalary(structure), s.storeMember(ctx, &member)
	})
}

// ReviseSalaries is SetSalary, in a fixed number of queries, for any number of members who have a salary already.
func (s *Service) ReviseSalaries(ctx context.Context, actor access.Actor, inputsByMemberID map[uuid.UUID]api.SalaryStructureInput) error {
	memberIDs := slices.Collect(maps.Keys(inputsByMemberID))
	if len(memberIDs) == 0 {
		return nil
	}
	return s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		if _, err := s.deps.Companies.LoadForUpdate(ctx, actor.CompanyID); err != nil {
			return err
		}
		members, err := s.LoadByIDs(ctx, actor.CompanyID, memberIDs)
		if err != nil {
			return err
		}
		structures := make([]SalaryStructure, len(members))
		for index := range members {
			if err := checkEditable(actor, &members[index]); err != nil {
				return err
			}
			structures[index] = buildSalary(&members[index], inputsByMemberID[members[index].ID])
		}
		if err := s.storeStructures(ctx, actor, structures); err != nil {
			return err
		}
		s.publishChange(ctx, actor.CompanyID, memberIDs...)
		return s.deps.DB.InCompany(ctx, actor.CompanyID).Model(&Member{}).Where("id = ANY(?)", database.IDArray(memberIDs)).
			Update("version", gorm.Expr("version + 1")).Error
	})
}

// DeleteSalaryStructure deletes one structure, so that the one before it continues. Finalised slips do not change.
func (s *Service) DeleteSalaryStructure(ctx context.Context, actor access.Actor, structureID uuid.UUID) error {
	return s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		structure, err := database.Take[SalaryStructure](s.deps.DB.InCompany(ctx, actor.CompanyID).Where("id = ?", structureID), "salary structure")
		if err != nil {
			return err
		}
		_, member, err := s.loadEditable(ctx, actor, structure.MemberID)
		if err != nil {
			return err
		}
		if err := actor.CheckNotOwnRecord(member.ID); err != nil {
			return err
		}
		if err := s.deps.DB.InCompany(ctx, actor.CompanyID).Delete(&structure).Error; err != nil {
			return err
		}
		if err := s.storeMember(ctx, &member); err != nil {
			return err
		}
		return s.deps.Audit.Record(ctx, actor, audit.Change{
			Action: api.AuditActionSalaryDeleted, Target: structureID, MemberID: &member.ID, Before: structure.getAuditValues(),
		})
	})
}

func (s *Service) storeSalary(ctx context.Context, actor access.Actor, member *Member, input api.SalaryStructureInput) (SalaryStructure, error) {
	structure := buildSalary(member, input)
	if err := s.storeStructures(ctx, actor, []SalaryStructure{structure}); err != nil {
		return SalaryStructure{}, err
	}
	// The owner's joining date is the day of sign-up, which says nothing about when their pay starts.
	if !member.IsCounted && structure.EffectiveFrom < member.GetJoiningDate() {
		member.Periods[0].From = structure.EffectiveFrom
		return structure, s.storePeriods(ctx, member)
	}
	return structure, nil
}

// storeStructures stores and audits structures of different members. Each replaces one with the same effective date.
func (s *Service) storeStructures(ctx context.Context, actor access.Actor, structures []SalaryStructure) error {
	memberIDs := make([]uuid.UUID, len(structures))
	for index, structure := range structures {
		if err := actor.CheckNotOwnRecord(structure.MemberID); err != nil {
			return err
		}
		memberIDs[index] = structure.MemberID
	}
	histories, err := s.LoadSalaryStructures(ctx, actor.CompanyID, memberIDs)
	if err != nil {
		return err
	}
	var replacedIDs database.IDArray
	changes := make([]audit.Change, len(structures))
	for index, structure := range structures {
		changes[index] = audit.Change{
			Action: api.AuditActionSalaryChanged, Target: structure.ID, MemberID: &structure.MemberID, After: structure.getAuditValues(),
		}
		if previous, exists := histories[structure.MemberID].GetStructure(structure.EffectiveFrom); exists {
			changes[index].Before = previous.getAuditValues()
			if previous.EffectiveFrom == structure.EffectiveFrom {
				replacedIDs = append(replacedIDs, previous.ID)
			}
		}
	}
	if err := s.deps.DB.InCompany(ctx, actor.CompanyID).Where("id = ANY(?)", replacedIDs).Delete(&SalaryStructure{}).Error; err != nil {
		return err
	}
	if err := s.deps.DB.Session(ctx).Create(structures).Error; err != nil {
		return err
	}
	return s.deps.Audit.Record(ctx, actor, changes...)
}

func buildSalary(member *Member, input api.SalaryStructureInput) SalaryStructure {
	structure := SalaryStructure{
		ID: database.NewID(), CompanyID: member.CompanyID, MemberID: member.ID, EffectiveFrom: member.GetJoiningDate(),
		Basic: optional.Get(input.Basic), HRA: optional.Get(input.Hra), Special: optional.Get(input.Special),
		OtherAllowances: optional.Get(input.OtherAllowances), MonthlyTDS: optional.Get(input.MonthlyTds), PFOptIn: optional.Get(input.PfOptIn),
	}
	optional.Assign(&structure.EffectiveFrom, input.EffectiveFrom)
	return structure
}

func (s SalaryStructure) getAuditValues() audit.Values {
	return audit.Values{
		"effectiveFrom": s.EffectiveFrom, "basic": s.Basic, "hra": s.HRA, "special": s.Special,
		"otherAllowances": s.OtherAllowances, "monthlyTds": s.MonthlyTDS, "pfOptIn": s.PFOptIn,
	}
}
