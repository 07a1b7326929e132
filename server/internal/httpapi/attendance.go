package httpapi

import "context"

func (h *Handlers) CreatePunch(ctx context.Context, request CreatePunchRequestObject) (CreatePunchResponseObject, error) {
	punch, err := h.Attendance.CreatePunch(ctx, getActor(ctx), *request.Body)
	return CreatePunch201JSONResponse(punch), err
}

func (h *Handlers) ListAttendance(ctx context.Context, request ListAttendanceRequestObject) (ListAttendanceResponseObject, error) {
	list, err := h.Attendance.ListMonth(ctx, getActor(ctx), request.Params)
	return ListAttendance200JSONResponse(list), err
}

func (h *Handlers) ListTeamAttendance(ctx context.Context, request ListTeamAttendanceRequestObject) (ListTeamAttendanceResponseObject, error) {
	list, err := h.Attendance.ListTeam(ctx, getActor(ctx), request.Params)
	return ListTeamAttendance200JSONResponse(list), err
}

func (h *Handlers) GetAttendanceLog(ctx context.Context, request GetAttendanceLogRequestObject) (GetAttendanceLogResponseObject, error) {
	log, err := h.Attendance.GetLog(ctx, getActor(ctx), request.Params)
	return GetAttendanceLog200JSONResponse(log), err
}

func (h *Handlers) CorrectAttendance(ctx context.Context, request CorrectAttendanceRequestObject) (CorrectAttendanceResponseObject, error) {
	return CorrectAttendance204Response{}, h.Attendance.CorrectDays(ctx, getActor(ctx), *request.Body)
}

func (h *Handlers) RemoveCorrection(ctx context.Context, request RemoveCorrectionRequestObject) (RemoveCorrectionResponseObject, error) {
	return RemoveCorrection204Response{}, h.Attendance.RemoveCorrection(ctx, getActor(ctx), *request.Body)
}

func (h *Handlers) AcceptAttendanceFlags(ctx context.Context, request AcceptAttendanceFlagsRequestObject) (AcceptAttendanceFlagsResponseObject, error) {
	return AcceptAttendanceFlags204Response{}, h.Attendance.AcceptFlags(ctx, getActor(ctx), *request.Body)
}
