// Package billing extends a company's plan, from a verified store receipt or an operator's grant.
package billing

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/optional"
)

// Config is what an entry point decides about plans.
type Config struct {
	Verifier ReceiptVerifier
	// SupportEmail, if set, is shown to owners whose app has no store connection.
	SupportEmail string
}

// Service reads and extends plans. The contract restricts it to the owner.
type Service struct {
	Config    Config
	DB        *database.DB
	Clock     civil.Clock
	Audit     *audit.Service
	Live      *live.Hub
	Companies *company.Service
}

type planPurchase struct {
	ID              uuid.UUID
	CompanyID       uuid.UUID
	PlanID          string
	Source          api.PlanSource
	TransactionHash *string
	EndsAt          time.Time
	CreatedAt       time.Time
}

// GetPlan returns the trial or plan of the actor's company.
func (s *Service) GetPlan(ctx context.Context, actor access.Actor) (api.Plan, error) {
	employer, err := s.Companies.Load(ctx, actor.CompanyID)
	if err != nil {
		return api.Plan{}, err
	}
	now := s.Clock()
	plan := api.Plan{
		CompanyID: employer.ID, PlanStatus: employer.GetPlanStatus(now), PlanDaysLeft: employer.CountPlanDaysLeft(now),
		TrialEndsAt: employer.TrialEndsAt.UTC(), PlanEndsAt: employer.GetExpiry().UTC(),
		SupportEmail: optional.OmitZero(s.Config.SupportEmail), Purchases: []api.PlanPurchase{},
	}
	err = s.DB.InCompany(ctx, actor.CompanyID).Model(&planPurchase{}).Order("id DESC").Find(&plan.Purchases).Error
	if len(plan.Purchases) > 0 {
		plan.PlanID = &plan.Purchases[0].PlanID
	}
	return plan, err
}

// RedeemReceipt extends the plan by a store purchase, once however often it is sent.
// It returns INVALID_RECEIPT, RECEIPT_EXPIRED or RECEIPT_IN_USE.
func (s *Service) RedeemReceipt(ctx context.Context, actor access.Actor, input api.ReceiptInput) (api.Plan, error) {
	purchase, err := s.Config.Verifier.VerifyReceipt(input.Receipt)
	if err != nil {
		return api.Plan{}, apperror.New(api.ErrorCodeInvalidReceipt, "%v", err)
	}
	if purchase.PlanID != input.PlanID {
		return api.Plan{}, apperror.New(api.ErrorCodeInvalidReceipt, "planId is not the product of the receipt")
	}
	return database.Transact(ctx, s.DB, func(ctx context.Context) (api.Plan, error) {
		employer, err := s.Companies.LoadForUpdate(ctx, actor.CompanyID)
		if err != nil {
			return api.Plan{}, err
		}
		if err := s.claimSubscription(ctx, actor.CompanyID, purchase); err != nil {
			return api.Plan{}, err
		}
		transactionHash := hashStoreID(purchase.Source, purchase.TransactionID)
		var redeemedCount int64
		if err := s.DB.Session(ctx).Model(&planPurchase{}).Where("transaction_hash = ?", transactionHash).Count(&redeemedCount).Error; err != nil {
			return api.Plan{}, err
		}
		if redeemedCount > 0 {
			return s.GetPlan(ctx, actor)
		}
		return s.extendPlan(ctx, actor, employer, purchase, &transactionHash)
	})
}

// GrantPlan adds dayCount days to a company's plan without a receipt, or returns NOT_FOUND. Only operator commands call it.
func (s *Service) GrantPlan(ctx context.Context, companyID uuid.UUID, planID string, dayCount int) (api.Plan, error) {
	return database.Transact(ctx, s.DB, func(ctx context.Context) (api.Plan, error) {
		employer, err := s.Companies.LoadForUpdate(ctx, companyID)
		if err != nil {
			return api.Plan{}, err
		}
		now := s.Clock()
		grant := Purchase{Source: api.PlanSourceOperator, PlanID: planID, PrepaidAt: &now, EndsAt: now.AddDate(0, 0, dayCount)}
		return s.extendPlan(ctx, access.NewSystemActor(companyID), employer, grant, nil)
	})
}

// claimSubscription binds the subscription to companyID, or returns RECEIPT_IN_USE.
func (s *Service) claimSubscription(ctx context.Context, companyID uuid.UUID, purchase Purchase) error {
	result := s.DB.Session(ctx).Exec(`
		INSERT INTO receipt_claims AS claim (subscription_hash, company_id) VALUES (?, ?)
		ON CONFLICT (subscription_hash) DO UPDATE SET company_id = claim.company_id WHERE claim.company_id = excluded.company_id`,
		hashStoreID(purchase.Source, purchase.SubscriptionID), companyID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeReceiptInUse, "the subscription was redeemed by another company")
	}
	return result.Error
}

// extendPlan records purchase for employer, whose row is locked. It never shortens the plan.
func (s *Service) extendPlan(ctx context.Context, actor access.Actor, employer company.Company, purchase Purchase, transactionHash *string) (api.Plan, error) {
	currentEnd := optional.Get(employer.PlanEndsAt)
	if !purchase.EndsAt.After(s.Clock()) {
		return api.Plan{}, apperror.New(api.ErrorCodeReceiptExpired, "the purchased period has ended")
	}
	row := planPurchase{
		ID: database.NewID(), CompanyID: employer.ID, PlanID: purchase.PlanID, Source: purchase.Source,
		TransactionHash: transactionHash, EndsAt: purchase.getEndAfter(currentEnd),
	}
	if err := s.DB.Session(ctx).Create(&row).Error; err != nil {
		return api.Plan{}, err
	}
	extended := employer
	if row.EndsAt.After(currentEnd) {
		var err error
		if extended, err = s.Companies.SetPlanEnd(ctx, employer.ID, row.EndsAt); err != nil {
			return api.Plan{}, err
		}
	}
	s.Live.Publish(ctx, live.NewEvent(employer.ID, live.ToEveryone(), api.LiveTopicCompany))
	err := s.Audit.Record(ctx, actor, audit.Change{
		Action: api.AuditActionPlanExtended, Target: row.ID,
		Before: audit.Values{"planEndsOn": civil.DateOf(employer.GetExpiry())},
		After:  audit.Values{"planEndsOn": civil.DateOf(extended.GetExpiry()), "planId": row.PlanID},
	})
	if err != nil {
		return api.Plan{}, err
	}
	return s.GetPlan(ctx, actor)
}

// hashStoreID keeps the stores' ids, which identify a buyer, out of the database.
func hashStoreID(source api.PlanSource, id string) string {
	hash := sha256.Sum256([]byte(string(source) + ":" + id))
	return hex.EncodeToString(hash[:])
}
