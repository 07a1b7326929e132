package httpapi

import (
	"context"
)

// ListMembers implements StrictServerInterface.
func (h *Handlers) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	list, err := h.Members.List(ctx, getActor(ctx), request.Params)
	return ListMembers200JSONResponse(list), err
}

// GetMemberCounts implements StrictServerInterface.
func (h *Handlers) GetMemberCounts(ctx context.Context, request GetMemberCountsRequestObject) (GetMemberCountsResponseObject, error) {
	counts, err := h.Members.Count(ctx, getActor(ctx), request.Params)
	return GetMemberCounts200JSONResponse(counts), err
}

// CreateMember implements StrictServerInterface.
func (h *Handlers) CreateMember(ctx context.Context, request CreateMemberRequestObject) (CreateMemberResponseObject, error) {
	member, err := h.Members.Create(ctx, getActor(ctx), *request.Body)
	return CreateMember201JSONResponse(member), err
}

// GetMember implements StrictServerInterface.
func (h *Handlers) GetMember(ctx context.Context, request GetMemberRequestObject) (GetMemberResponseObject, error) {
	member, err := h.Members.GetUnmasked(ctx, getActor(ctx), request.ID)
	return GetMember200JSONResponse(member), err
}

// UpdateMember implements StrictServerInterface.
func (h *Handlers) UpdateMember(ctx context.Context, request UpdateMemberRequestObject) (UpdateMemberResponseObject, error) {
	member, err := h.Members.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateMember200JSONResponse(member), err
}

// UpdateMemberPreferences implements StrictServerInterface.
func (h *Handlers) UpdateMemberPreferences(ctx context.Context, request UpdateMemberPreferencesRequestObject) (UpdateMemberPreferencesResponseObject, error) {
	member, err := h.Members.UpdatePreferences(ctx, getActor(ctx), *request.Body)
	return UpdateMemberPreferences200JSONResponse(member), err
}

// DeactivateMember implements StrictServerInterface.
func (h *Handlers) DeactivateMember(ctx context.Context, request DeactivateMemberRequestObject) (DeactivateMemberResponseObject, error) {
	member, err := h.Members.Deactivate(ctx, getActor(ctx), request.ID, request.Body.LastWorkingDay)
	return DeactivateMember200JSONResponse(member), err
}

// ReactivateMember implements StrictServerInterface.
func (h *Handlers) ReactivateMember(ctx context.Context, request ReactivateMemberRequestObject) (ReactivateMemberResponseObject, error) {
	member, err := h.Members.Reactivate(ctx, getActor(ctx), request.ID, request.Body.RejoiningDate)
	return ReactivateMember200JSONResponse(member), err
}

// GetMemberInvite implements StrictServerInterface.
func (h *Handlers) GetMemberInvite(ctx context.Context, request GetMemberInviteRequestObject) (GetMemberInviteResponseObject, error) {
	invite, err := h.Members.GetInvite(ctx, getActor(ctx), request.ID)
	return GetMemberInvite200JSONResponse(invite), err
}

// SendMemberInvite implements StrictServerInterface.
func (h *Handlers) SendMemberInvite(ctx context.Context, request SendMemberInviteRequestObject) (SendMemberInviteResponseObject, error) {
	invite, err := h.Members.ResendInvite(ctx, getActor(ctx), request.ID)
	return SendMemberInvite200JSONResponse(invite), err
}
