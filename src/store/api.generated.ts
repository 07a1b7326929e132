import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Auth",
  "Company",
  "Offices",
  "Shifts",
  "Holidays",
  "Members",
  "Attendance",
  "LeaveTypes",
  "Leave",
  "Payroll",
  "PayrollSettings",
  "SalaryPreview",
  "Advances",
  "Announcements",
  "Birthdays",
  "Feedback",
  "Notifications",
  "NotificationSettings",
  "PushToken",
  "Dashboard",
  "Plan",
  "CompanyData",
  "DeletionRequests",
  "Audit",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/verify`,
          method: "POST",
          body: queryArg.codeVerification,
          headers: {
            "X-Session-Transport": queryArg["X-Session-Transport"],
          },
        }),
        invalidatesTags: ["Auth"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.sessionRefresh,
          cookies: {
            refreshToken: queryArg.refreshToken,
          },
          headers: {
            "X-Session-Transport": queryArg["X-Session-Transport"],
          },
        }),
        invalidatesTags: ["Auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.signOut,
          cookies: {
            refreshToken: queryArg.refreshToken,
          },
        }),
        invalidatesTags: ["Auth"],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/memberships`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Auth"],
      }),
      createCompany: build.mutation<
        CreateCompanyApiResponse,
        CreateCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/companies`,
          method: "POST",
          body: queryArg.companyInput,
          headers: {
            "X-Session-Transport": queryArg["X-Session-Transport"],
          },
        }),
        invalidatesTags: ["Auth"],
      }),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: () => ({ url: `/company` }),
        providesTags: ["Company"],
      }),
      updateCompany: build.mutation<
        UpdateCompanyApiResponse,
        UpdateCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/company`,
          method: "PATCH",
          body: queryArg.companyUpdate,
        }),
        invalidatesTags: ["Company"],
      }),
      dismissSetupStep: build.mutation<
        DismissSetupStepApiResponse,
        DismissSetupStepApiArg
      >({
        query: (queryArg) => ({
          url: `/company/dismissed-setup-steps`,
          method: "POST",
          body: queryArg.setupStepDismissal,
        }),
        invalidatesTags: ["Company"],
      }),
      listOffices: build.query<ListOfficesApiResponse, ListOfficesApiArg>({
        query: (queryArg) => ({
          url: `/offices`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Offices"],
      }),
      createOffice: build.mutation<CreateOfficeApiResponse, CreateOfficeApiArg>(
        {
          query: (queryArg) => ({
            url: `/offices`,
            method: "POST",
            body: queryArg.officeInput,
          }),
          invalidatesTags: ["Offices"],
        },
      ),
      updateOffice: build.mutation<UpdateOfficeApiResponse, UpdateOfficeApiArg>(
        {
          query: (queryArg) => ({
            url: `/offices/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.officeUpdate,
          }),
          invalidatesTags: ["Offices"],
        },
      ),
      deleteOffice: build.mutation<DeleteOfficeApiResponse, DeleteOfficeApiArg>(
        {
          query: (queryArg) => ({
            url: `/offices/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Offices"],
        },
      ),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Shifts"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.shiftInput,
        }),
        invalidatesTags: ["Shifts"],
      }),
      updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.shiftUpdate,
        }),
        invalidatesTags: ["Shifts"],
      }),
      deleteShift: build.mutation<DeleteShiftApiResponse, DeleteShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Shifts"],
      }),
      listHolidays: build.query<ListHolidaysApiResponse, ListHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/holidays`,
          params: {
            year: queryArg.year,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Holidays"],
      }),
      createHoliday: build.mutation<
        CreateHolidayApiResponse,
        CreateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays`,
          method: "POST",
          body: queryArg.holidayInput,
        }),
        invalidatesTags: ["Holidays"],
      }),
      updateHoliday: build.mutation<
        UpdateHolidayApiResponse,
        UpdateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.holidayUpdate,
        }),
        invalidatesTags: ["Holidays"],
      }),
      deleteHoliday: build.mutation<
        DeleteHolidayApiResponse,
        DeleteHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Holidays"],
      }),
      listHolidaySuggestions: build.query<
        ListHolidaySuggestionsApiResponse,
        ListHolidaySuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/holiday-suggestions`,
          params: {
            year: queryArg.year,
            language: queryArg.language,
          },
        }),
        providesTags: ["Holidays"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            search: queryArg.search,
            appRole: queryArg.appRole,
            department: queryArg.department,
            status: queryArg.status,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Members"],
      }),
      createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members`,
            method: "POST",
            body: queryArg.memberInput,
          }),
          invalidatesTags: ["Members"],
        },
      ),
      getMemberCounts: build.query<
        GetMemberCountsApiResponse,
        GetMemberCountsApiArg
      >({
        query: (queryArg) => ({
          url: `/member-counts`,
          params: {
            search: queryArg.search,
            appRole: queryArg.appRole,
            department: queryArg.department,
            status: queryArg.status,
          },
        }),
        providesTags: ["Members"],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Members"],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.memberInput,
          }),
          invalidatesTags: ["Members"],
        },
      ),
      updateMemberPreferences: build.mutation<
        UpdateMemberPreferencesApiResponse,
        UpdateMemberPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/member-preferences`,
          method: "PATCH",
          body: queryArg.memberPreferences,
        }),
        invalidatesTags: ["Members"],
      }),
      deactivateMember: build.mutation<
        DeactivateMemberApiResponse,
        DeactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/deactivation`,
          method: "POST",
          body: queryArg.memberDeactivation,
        }),
        invalidatesTags: ["Members"],
      }),
      reactivateMember: build.mutation<
        ReactivateMemberApiResponse,
        ReactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/reactivation`,
          method: "POST",
          body: queryArg.memberReactivation,
        }),
        invalidatesTags: ["Members"],
      }),
      getMemberInvite: build.query<
        GetMemberInviteApiResponse,
        GetMemberInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/invite`,
        }),
        providesTags: ["Members"],
      }),
      sendMemberInvite: build.mutation<
        SendMemberInviteApiResponse,
        SendMemberInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/invite`,
          method: "POST",
        }),
        invalidatesTags: ["Members"],
      }),
      listSalaryStructures: build.query<
        ListSalaryStructuresApiResponse,
        ListSalaryStructuresApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/salary-structures`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Members"],
      }),
      createSalaryStructure: build.mutation<
        CreateSalaryStructureApiResponse,
        CreateSalaryStructureApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.id))}/salary-structures`,
          method: "POST",
          body: queryArg.salaryStructureInput,
        }),
        invalidatesTags: ["Members"],
      }),
      deleteSalaryStructure: build.mutation<
        DeleteSalaryStructureApiResponse,
        DeleteSalaryStructureApiArg
      >({
        query: (queryArg) => ({
          url: `/salary-structures/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Members"],
      }),
      getSalarySplit: build.query<
        GetSalarySplitApiResponse,
        GetSalarySplitApiArg
      >({
        query: (queryArg) => ({
          url: `/salary-split`,
          params: {
            monthlyGross: queryArg.monthlyGross,
          },
        }),
        providesTags: ["Members"],
      }),
      importMembers: build.mutation<
        ImportMembersApiResponse,
        ImportMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/member-imports`,
          method: "POST",
          body: queryArg.memberImportUpload,
          params: {
            dryRun: queryArg.dryRun,
            sendInvites: queryArg.sendInvites,
            manualWithoutMobile: queryArg.manualWithoutMobile,
            mapping: queryArg.mapping,
            language: queryArg.language,
          },
        }),
        invalidatesTags: ["Members"],
      }),
      getMemberImportTemplate: build.query<
        GetMemberImportTemplateApiResponse,
        GetMemberImportTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/member-imports/template`,
          params: {
            format: queryArg.format,
            language: queryArg.language,
          },
        }),
        providesTags: ["Members"],
      }),
      exportMembers: build.query<ExportMembersApiResponse, ExportMembersApiArg>(
        {
          query: (queryArg) => ({
            url: `/member-export`,
            params: {
              format: queryArg.format,
              language: queryArg.language,
            },
          }),
          providesTags: ["Members"],
        },
      ),
      createPunch: build.mutation<CreatePunchApiResponse, CreatePunchApiArg>({
        query: (queryArg) => ({
          url: `/punches`,
          method: "POST",
          body: queryArg.punchInput,
        }),
        invalidatesTags: ["Attendance"],
      }),
      listAttendance: build.query<
        ListAttendanceApiResponse,
        ListAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance`,
          params: {
            month: queryArg.month,
            memberId: queryArg.memberId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Attendance"],
      }),
      listTeamAttendance: build.query<
        ListTeamAttendanceApiResponse,
        ListTeamAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/team`,
          params: {
            date: queryArg.date,
            status: queryArg.status,
            flagged: queryArg.flagged,
            officeId: queryArg.officeId,
            search: queryArg.search,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Attendance"],
      }),
      getAttendanceLog: build.query<
        GetAttendanceLogApiResponse,
        GetAttendanceLogApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/day`,
          params: {
            date: queryArg.date,
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ["Attendance"],
      }),
      exportMusterRoll: build.query<
        ExportMusterRollApiResponse,
        ExportMusterRollApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/muster-roll`,
          params: {
            month: queryArg.month,
            language: queryArg.language,
          },
        }),
        providesTags: ["Attendance"],
      }),
      correctAttendance: build.mutation<
        CorrectAttendanceApiResponse,
        CorrectAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/corrections`,
          method: "PUT",
          body: queryArg.correctionBatch,
        }),
        invalidatesTags: ["Attendance"],
      }),
      removeCorrection: build.mutation<
        RemoveCorrectionApiResponse,
        RemoveCorrectionApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/correction-removals`,
          method: "POST",
          body: queryArg.attendanceDayKey,
        }),
        invalidatesTags: ["Attendance"],
      }),
      acceptAttendanceFlags: build.mutation<
        AcceptAttendanceFlagsApiResponse,
        AcceptAttendanceFlagsApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/flag-acceptances`,
          method: "POST",
          body: queryArg.attendanceDayKey,
        }),
        invalidatesTags: ["Attendance"],
      }),
      listPendingCorrectionRequests: build.query<
        ListPendingCorrectionRequestsApiResponse,
        ListPendingCorrectionRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Attendance"],
      }),
      createCorrectionRequest: build.mutation<
        CreateCorrectionRequestApiResponse,
        CreateCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests`,
          method: "POST",
          body: queryArg.correctionRequestInput,
        }),
        invalidatesTags: ["Attendance"],
      }),
      decideCorrectionRequest: build.mutation<
        DecideCorrectionRequestApiResponse,
        DecideCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.correctionDecision,
        }),
        invalidatesTags: ["Attendance"],
      }),
      cancelCorrectionRequest: build.mutation<
        CancelCorrectionRequestApiResponse,
        CancelCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["Attendance"],
      }),
      listLeaveTypes: build.query<
        ListLeaveTypesApiResponse,
        ListLeaveTypesApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/types`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["LeaveTypes"],
      }),
      createLeaveType: build.mutation<
        CreateLeaveTypeApiResponse,
        CreateLeaveTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/types`,
          method: "POST",
          body: queryArg.leaveTypeInput,
        }),
        invalidatesTags: ["LeaveTypes"],
      }),
      updateLeaveType: build.mutation<
        UpdateLeaveTypeApiResponse,
        UpdateLeaveTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/types/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.leaveTypePatch,
        }),
        invalidatesTags: ["LeaveTypes"],
      }),
      archiveLeaveType: build.mutation<
        ArchiveLeaveTypeApiResponse,
        ArchiveLeaveTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/types/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["LeaveTypes"],
      }),
      listLeaveBalances: build.query<
        ListLeaveBalancesApiResponse,
        ListLeaveBalancesApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/balances`,
          params: {
            year: queryArg.year,
            memberId: queryArg.memberId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Leave"],
      }),
      getLeaveStatement: build.query<
        GetLeaveStatementApiResponse,
        GetLeaveStatementApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/statement`,
          params: {
            typeId: queryArg.typeId,
            year: queryArg.year,
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ["Leave"],
      }),
      createLeaveAdjustment: build.mutation<
        CreateLeaveAdjustmentApiResponse,
        CreateLeaveAdjustmentApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/adjustments`,
          method: "POST",
          body: queryArg.leaveAdjustmentInput,
        }),
        invalidatesTags: ["Leave"],
      }),
      previewLeaveRequest: build.query<
        PreviewLeaveRequestApiResponse,
        PreviewLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/preview`,
          params: {
            typeId: queryArg.typeId,
            from: queryArg["from"],
            to: queryArg.to,
            halfDay: queryArg.halfDay,
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ["Leave"],
      }),
      listLeaveRequests: build.query<
        ListLeaveRequestsApiResponse,
        ListLeaveRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/leave`,
          params: {
            memberId: queryArg.memberId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Leave"],
      }),
      createLeaveRequest: build.mutation<
        CreateLeaveRequestApiResponse,
        CreateLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave`,
          method: "POST",
          body: queryArg.leaveRequestInput,
        }),
        invalidatesTags: ["Leave"],
      }),
      decideLeaveRequest: build.mutation<
        DecideLeaveRequestApiResponse,
        DecideLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.leaveDecision,
        }),
        invalidatesTags: ["Leave"],
      }),
      cancelLeaveRequest: build.mutation<
        CancelLeaveRequestApiResponse,
        CancelLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["Leave"],
      }),
      listLeaveApprovals: build.query<
        ListLeaveApprovalsApiResponse,
        ListLeaveApprovalsApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/approvals`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Leave"],
      }),
      getLeaveCalendar: build.query<
        GetLeaveCalendarApiResponse,
        GetLeaveCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/leave/calendar`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ["Leave"],
      }),
      listPayrollRuns: build.query<
        ListPayrollRunsApiResponse,
        ListPayrollRunsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Payroll"],
      }),
      createPayrollRun: build.mutation<
        CreatePayrollRunApiResponse,
        CreatePayrollRunApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs`,
          method: "POST",
          body: queryArg.payrollRunInput,
        }),
        invalidatesTags: ["Payroll"],
      }),
      getPayrollRun: build.query<GetPayrollRunApiResponse, GetPayrollRunApiArg>(
        {
          query: (queryArg) => ({
            url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["Payroll"],
        },
      ),
      discardPayrollRun: build.mutation<
        DiscardPayrollRunApiResponse,
        DiscardPayrollRunApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Payroll"],
      }),
      regeneratePayrollRun: build.mutation<
        RegeneratePayrollRunApiResponse,
        RegeneratePayrollRunApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/regeneration`,
          method: "POST",
        }),
        invalidatesTags: ["Payroll"],
      }),
      finalisePayrollRun: build.mutation<
        FinalisePayrollRunApiResponse,
        FinalisePayrollRunApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/finalise`,
          method: "POST",
          params: {
            reviewedNet: queryArg.reviewedNet,
          },
        }),
        invalidatesTags: ["Payroll"],
      }),
      getPayrollReview: build.query<
        GetPayrollReviewApiResponse,
        GetPayrollReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/review`,
        }),
        providesTags: ["Payroll"],
      }),
      enrolInPf: build.mutation<EnrolInPfApiResponse, EnrolInPfApiArg>({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/pf-enrolment`,
          method: "POST",
        }),
        invalidatesTags: ["Payroll"],
      }),
      applyPayrollFix: build.mutation<
        ApplyPayrollFixApiResponse,
        ApplyPayrollFixApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/fixes`,
          method: "POST",
          body: queryArg.payrollFix,
        }),
        invalidatesTags: ["Payroll"],
      }),
      listRunPayslips: build.query<
        ListRunPayslipsApiResponse,
        ListRunPayslipsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/payslips`,
          params: {
            search: queryArg.search,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Payroll"],
      }),
      markPayslipsPaid: build.mutation<
        MarkPayslipsPaidApiResponse,
        MarkPayslipsPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/payments`,
          method: "POST",
          body: queryArg.paymentMark,
        }),
        invalidatesTags: ["Payroll"],
      }),
      getPayrollDue: build.query<GetPayrollDueApiResponse, GetPayrollDueApiArg>(
        {
          query: () => ({ url: `/payroll/due` }),
          providesTags: ["Payroll"],
        },
      ),
      listPayslips: build.query<ListPayslipsApiResponse, ListPayslipsApiArg>({
        query: (queryArg) => ({
          url: `/payslips`,
          params: {
            memberId: queryArg.memberId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Payroll"],
      }),
      getPayslip: build.query<GetPayslipApiResponse, GetPayslipApiArg>({
        query: (queryArg) => ({
          url: `/payslips/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Payroll"],
      }),
      updatePayslip: build.mutation<
        UpdatePayslipApiResponse,
        UpdatePayslipApiArg
      >({
        query: (queryArg) => ({
          url: `/payslips/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.payslipUpdate,
        }),
        invalidatesTags: ["Payroll"],
      }),
      getMonthSoFar: build.query<GetMonthSoFarApiResponse, GetMonthSoFarApiArg>(
        {
          query: (queryArg) => ({
            url: `/payroll/month-so-far`,
            params: {
              memberId: queryArg.memberId,
            },
          }),
          providesTags: ["Payroll"],
        },
      ),
      listPayrollSettings: build.query<
        ListPayrollSettingsApiResponse,
        ListPayrollSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/settings`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["PayrollSettings"],
      }),
      savePayrollSettings: build.mutation<
        SavePayrollSettingsApiResponse,
        SavePayrollSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/settings`,
          method: "POST",
          body: queryArg.payrollSettingsInput,
        }),
        invalidatesTags: ["PayrollSettings"],
      }),
      getPayrollRules: build.query<
        GetPayrollRulesApiResponse,
        GetPayrollRulesApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/rules`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ["PayrollSettings"],
      }),
      compareRuleSets: build.query<
        CompareRuleSetsApiResponse,
        CompareRuleSetsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/rule-comparison`,
          params: {
            pfRegistered: queryArg.pfRegistered,
            esiRegistered: queryArg.esiRegistered,
          },
        }),
        providesTags: ["Payroll"],
      }),
      previewSalary: build.mutation<
        PreviewSalaryApiResponse,
        PreviewSalaryApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/salary-previews`,
          method: "POST",
          body: queryArg.salaryPreviewInput,
        }),
        invalidatesTags: ["SalaryPreview"],
      }),
      listOpeningFigures: build.query<
        ListOpeningFiguresApiResponse,
        ListOpeningFiguresApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/opening-figures`,
          params: {
            search: queryArg.search,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Payroll"],
      }),
      saveOpeningFigures: build.mutation<
        SaveOpeningFiguresApiResponse,
        SaveOpeningFiguresApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/opening-figures/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.openingFiguresInput,
        }),
        invalidatesTags: ["Payroll"],
      }),
      deleteOpeningFigures: build.mutation<
        DeleteOpeningFiguresApiResponse,
        DeleteOpeningFiguresApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/opening-figures/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Payroll"],
      }),
      listAdvances: build.query<ListAdvancesApiResponse, ListAdvancesApiArg>({
        query: (queryArg) => ({
          url: `/advances`,
          params: {
            memberId: queryArg.memberId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Advances"],
      }),
      createAdvance: build.mutation<
        CreateAdvanceApiResponse,
        CreateAdvanceApiArg
      >({
        query: (queryArg) => ({
          url: `/advances`,
          method: "POST",
          body: queryArg.advanceInput,
        }),
        invalidatesTags: ["Advances"],
      }),
      updateAdvance: build.mutation<
        UpdateAdvanceApiResponse,
        UpdateAdvanceApiArg
      >({
        query: (queryArg) => ({
          url: `/advances/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.advanceUpdate,
        }),
        invalidatesTags: ["Advances"],
      }),
      deleteAdvance: build.mutation<
        DeleteAdvanceApiResponse,
        DeleteAdvanceApiArg
      >({
        query: (queryArg) => ({
          url: `/advances/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Advances"],
      }),
      getPayslipDocument: build.query<
        GetPayslipDocumentApiResponse,
        GetPayslipDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/payslips/${encodeURIComponent(String(queryArg.id))}/document`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["Payroll"],
      }),
      downloadPayslip: build.query<
        DownloadPayslipApiResponse,
        DownloadPayslipApiArg
      >({
        query: (queryArg) => ({
          url: `/payslips/${encodeURIComponent(String(queryArg.id))}/pdf`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["Payroll"],
      }),
      getRunDues: build.query<GetRunDuesApiResponse, GetRunDuesApiArg>({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/dues`,
        }),
        providesTags: ["Payroll"],
      }),
      getPayrollExports: build.query<
        GetPayrollExportsApiResponse,
        GetPayrollExportsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/exports`,
        }),
        providesTags: ["Payroll"],
      }),
      downloadPayrollExport: build.query<
        DownloadPayrollExportApiResponse,
        DownloadPayrollExportApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/runs/${encodeURIComponent(String(queryArg.id))}/exports/${encodeURIComponent(String(queryArg.exportType))}`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["Payroll"],
      }),
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Announcements"],
      }),
      createAnnouncement: build.mutation<
        CreateAnnouncementApiResponse,
        CreateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          method: "POST",
          body: queryArg.announcementInput,
        }),
        invalidatesTags: ["Announcements"],
      }),
      getAnnouncement: build.query<
        GetAnnouncementApiResponse,
        GetAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Announcements"],
      }),
      updateAnnouncement: build.mutation<
        UpdateAnnouncementApiResponse,
        UpdateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.announcementPatch,
        }),
        invalidatesTags: ["Announcements"],
      }),
      deleteAnnouncement: build.mutation<
        DeleteAnnouncementApiResponse,
        DeleteAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Announcements"],
      }),
      markAnnouncementRead: build.mutation<
        MarkAnnouncementReadApiResponse,
        MarkAnnouncementReadApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "PUT",
        }),
        invalidatesTags: ["Announcements"],
      }),
      listBirthdays: build.query<ListBirthdaysApiResponse, ListBirthdaysApiArg>(
        {
          query: (queryArg) => ({
            url: `/birthdays`,
            params: {
              limit: queryArg.limit,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Birthdays"],
        },
      ),
      sendBirthdayWish: build.mutation<
        SendBirthdayWishApiResponse,
        SendBirthdayWishApiArg
      >({
        query: (queryArg) => ({
          url: `/birthdays/${encodeURIComponent(String(queryArg.id))}/wish`,
          method: "PUT",
        }),
        invalidatesTags: ["Birthdays"],
      }),
      listFeedback: build.query<ListFeedbackApiResponse, ListFeedbackApiArg>({
        query: (queryArg) => ({
          url: `/feedback`,
          params: {
            reviewed: queryArg.reviewed,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Feedback"],
      }),
      createFeedback: build.mutation<
        CreateFeedbackApiResponse,
        CreateFeedbackApiArg
      >({
        query: (queryArg) => ({
          url: `/feedback`,
          method: "POST",
          body: queryArg.feedbackInput,
        }),
        invalidatesTags: ["Feedback"],
      }),
      getFeedbackSummary: build.query<
        GetFeedbackSummaryApiResponse,
        GetFeedbackSummaryApiArg
      >({
        query: () => ({ url: `/feedback/summary` }),
        providesTags: ["Feedback"],
      }),
      updateFeedback: build.mutation<
        UpdateFeedbackApiResponse,
        UpdateFeedbackApiArg
      >({
        query: (queryArg) => ({
          url: `/feedback/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.feedbackPatch,
        }),
        invalidatesTags: ["Feedback"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            unread: queryArg.unread,
            language: queryArg.language,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      sendNotification: build.mutation<
        SendNotificationApiResponse,
        SendNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          method: "POST",
          body: queryArg.notificationInput,
        }),
        invalidatesTags: ["Notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.notificationSelection,
        }),
        invalidatesTags: ["Notifications"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/notifications/settings` }),
        providesTags: ["NotificationSettings"],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/settings`,
          method: "PUT",
          body: queryArg.notificationSettings,
        }),
        invalidatesTags: ["NotificationSettings"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/push-token`,
          method: "PUT",
          body: queryArg.pushRegistration,
        }),
        invalidatesTags: ["PushToken"],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: () => ({ url: `/dashboard` }),
        providesTags: ["Dashboard"],
      }),
      getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
        query: () => ({ url: `/billing/plan` }),
        providesTags: ["Plan"],
      }),
      redeemReceipt: build.mutation<
        RedeemReceiptApiResponse,
        RedeemReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/receipt`,
          method: "POST",
          body: queryArg.receiptInput,
        }),
        invalidatesTags: ["Plan"],
      }),
      exportCompany: build.query<ExportCompanyApiResponse, ExportCompanyApiArg>(
        {
          query: (queryArg) => ({
            url: `/company/export`,
            params: {
              language: queryArg.language,
            },
          }),
          providesTags: ["CompanyData"],
        },
      ),
      deleteCompany: build.mutation<
        DeleteCompanyApiResponse,
        DeleteCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/company/deletion`,
          method: "POST",
          body: queryArg.companyDeletion,
        }),
        invalidatesTags: ["CompanyData"],
      }),
      listDeletionRequests: build.query<
        ListDeletionRequestsApiResponse,
        ListDeletionRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests`,
          params: {
            status: queryArg.status,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["DeletionRequests"],
      }),
      createDeletionRequest: build.mutation<
        CreateDeletionRequestApiResponse,
        CreateDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests`,
          method: "POST",
          body: queryArg.deletionRequestInput,
        }),
        invalidatesTags: ["DeletionRequests"],
      }),
      cancelDeletionRequest: build.mutation<
        CancelDeletionRequestApiResponse,
        CancelDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["DeletionRequests"],
      }),
      decideDeletionRequest: build.mutation<
        DecideDeletionRequestApiResponse,
        DecideDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.deletionDecision,
        }),
        invalidatesTags: ["DeletionRequests"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            category: queryArg.category,
            actorId: queryArg.actorId,
            memberId: queryArg.memberId,
            from: queryArg["from"],
            to: queryArg.to,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Audit"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse =
  /** status 200 The code was sent. */ CodeDelivery;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 The session. */ Session;
export type VerifyCodeApiArg = {
  /** With `cookie`, the refresh token travels in an HttpOnly cookie and not in the body. */
  "X-Session-Transport"?: SessionTransport;
  codeVerification: CodeVerification;
};
export type RefreshSessionApiResponse = /** status 200 The session. */ Session;
export type RefreshSessionApiArg = {
  /** With `cookie`, the refresh token travels in an HttpOnly cookie and not in the body. */
  "X-Session-Transport"?: SessionTransport;
  refreshToken?: string;
  sessionRefresh: SessionRefresh;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshToken?: string;
  signOut: SignOut;
};
export type ListMembershipsApiResponse =
  /** status 200 The memberships. */ MembershipList;
export type ListMembershipsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateCompanyApiResponse = /** status 201 The session. */ Session;
export type CreateCompanyApiArg = {
  /** With `cookie`, the refresh token travels in an HttpOnly cookie and not in the body. */
  "X-Session-Transport"?: SessionTransport;
  companyInput: CompanyInput;
};
export type GetCompanyApiResponse = /** status 200 The result. */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200 The result. */ Company;
export type UpdateCompanyApiArg = {
  companyUpdate: CompanyUpdate;
};
export type DismissSetupStepApiResponse = /** status 200 The result. */ Company;
export type DismissSetupStepApiArg = {
  setupStepDismissal: SetupStepDismissal;
};
export type ListOfficesApiResponse = /** status 200 The result. */ OfficeList;
export type ListOfficesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateOfficeApiResponse = /** status 201 The new record. */ Office;
export type CreateOfficeApiArg = {
  officeInput: OfficeInput;
};
export type UpdateOfficeApiResponse = /** status 200 The result. */ Office;
export type UpdateOfficeApiArg = {
  id: string;
  officeUpdate: OfficeUpdate;
};
export type DeleteOfficeApiResponse = unknown;
export type DeleteOfficeApiArg = {
  id: string;
};
export type ListShiftsApiResponse = /** status 200 The result. */ ShiftList;
export type ListShiftsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateShiftApiResponse = /** status 201 The new record. */ Shift;
export type CreateShiftApiArg = {
  shiftInput: ShiftInput;
};
export type UpdateShiftApiResponse = /** status 200 The result. */ Shift;
export type UpdateShiftApiArg = {
  id: string;
  shiftUpdate: ShiftUpdate;
};
export type DeleteShiftApiResponse = unknown;
export type DeleteShiftApiArg = {
  id: string;
};
export type ListHolidaysApiResponse = /** status 200 The result. */ HolidayList;
export type ListHolidaysApiArg = {
  year?: number;
  limit?: number;
  cursor?: string;
};
export type CreateHolidayApiResponse =
  /** status 201 The new record. */ Holiday;
export type CreateHolidayApiArg = {
  holidayInput: HolidayInput;
};
export type UpdateHolidayApiResponse = /** status 200 The result. */ Holiday;
export type UpdateHolidayApiArg = {
  id: string;
  holidayUpdate: HolidayUpdate;
};
export type DeleteHolidayApiResponse = unknown;
export type DeleteHolidayApiArg = {
  id: string;
};
export type ListHolidaySuggestionsApiResponse =
  /** status 200 The result. */ HolidaySuggestionList;
export type ListHolidaySuggestionsApiArg = {
  year?: number;
  language?: Language;
};
export type ListMembersApiResponse = /** status 200 The result. */ MemberList;
export type ListMembersApiArg = {
  /** Part of a name or a mobile number. */
  search?: string;
  appRole?: AppRole;
  department?: string;
  status?: MemberStatus;
  limit?: number;
  cursor?: string;
};
export type CreateMemberApiResponse = /** status 201 The new record. */ Member;
export type CreateMemberApiArg = {
  memberInput: MemberInput;
};
export type GetMemberCountsApiResponse =
  /** status 200 The result. */ MemberCounts;
export type GetMemberCountsApiArg = {
  /** Part of a name or a mobile number. */
  search?: string;
  appRole?: AppRole;
  department?: string;
  status?: MemberStatus;
};
export type GetMemberApiResponse = /** status 200 The result. */ Member;
export type GetMemberApiArg = {
  id: string;
};
export type UpdateMemberApiResponse = /** status 200 The result. */ Member;
export type UpdateMemberApiArg = {
  id: string;
  memberInput: MemberInput;
};
export type UpdateMemberPreferencesApiResponse =
  /** status 200 The result. */ Member;
export type UpdateMemberPreferencesApiArg = {
  memberPreferences: MemberPreferences;
};
export type DeactivateMemberApiResponse = /** status 200 The result. */ Member;
export type DeactivateMemberApiArg = {
  id: string;
  memberDeactivation: MemberDeactivation;
};
export type ReactivateMemberApiResponse = /** status 200 The result. */ Member;
export type ReactivateMemberApiArg = {
  id: string;
  memberReactivation: MemberReactivation;
};
export type GetMemberInviteApiResponse =
  /** status 200 The result. */ MemberInvite;
export type GetMemberInviteApiArg = {
  id: string;
};
export type SendMemberInviteApiResponse =
  /** status 200 The result. */ MemberInvite;
export type SendMemberInviteApiArg = {
  id: string;
};
export type ListSalaryStructuresApiResponse =
  /** status 200 The result. */ SalaryStructureList;
export type ListSalaryStructuresApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type CreateSalaryStructureApiResponse =
  /** status 201 The new record. */ SalaryStructure;
export type CreateSalaryStructureApiArg = {
  id: string;
  salaryStructureInput: SalaryStructureInput;
};
export type DeleteSalaryStructureApiResponse = unknown;
export type DeleteSalaryStructureApiArg = {
  id: string;
};
export type GetSalarySplitApiResponse =
  /** status 200 The result. */ SalarySplit;
export type GetSalarySplitApiArg = {
  monthlyGross: Paise;
};
export type ImportMembersApiResponse =
  /** status 200 The result for every row. */ MemberImport;
export type ImportMembersApiArg = {
  /** Whether to store nothing. Defaults to false. */
  dryRun?: boolean;
  /** Defaults to false. Invites go out after the response. */
  sendInvites?: boolean;
  /** Whether a row with neither a mobile number nor an attendance mode gets manual attendance. Defaults to false. */
  manualWithoutMobile?: boolean;
  /** Corrections to the column matching, as `index=field` pairs. An empty field leaves the column out. */
  mapping?: string;
  /** The language of field labels. */
  language?: Language;
  memberImportUpload: MemberImportUpload;
};
export type GetMemberImportTemplateApiResponse =
  /** status 200 The file, as an attachment. */ Blob;
export type GetMemberImportTemplateApiArg = {
  /** Defaults to xlsx. */
  format?: SpreadsheetFormat;
  language?: Language;
};
export type ExportMembersApiResponse =
  /** status 200 The file, as an attachment. */ Blob;
export type ExportMembersApiArg = {
  /** Defaults to xlsx. */
  format?: SpreadsheetFormat;
  language?: Language;
};
export type CreatePunchApiResponse = /** status 201 The stored punch. */ Punch;
export type CreatePunchApiArg = {
  punchInput: PunchInput;
};
export type ListAttendanceApiResponse =
  /** status 200 The days in date order. */ AttendanceList;
export type ListAttendanceApiArg = {
  month: string;
  /** Defaults to the caller. */
  memberId?: string;
  limit?: number;
  cursor?: string;
};
export type ListTeamAttendanceApiResponse =
  /** status 200 The days in name order. */ AttendanceList;
export type ListTeamAttendanceApiArg = {
  /** Defaults to today. */
  date?: string;
  status?: AttendanceCategory;
  flagged?: boolean;
  officeId?: string;
  /** Part of a name. */
  search?: string;
  limit?: number;
  cursor?: string;
};
export type GetAttendanceLogApiResponse =
  /** status 200 The log. */ AttendanceLog;
export type GetAttendanceLogApiArg = {
  date: string;
  /** Defaults to the caller. */
  memberId?: string;
};
export type ExportMusterRollApiResponse = /** status 200 The workbook. */ Blob;
export type ExportMusterRollApiArg = {
  month: string;
  language?: Language;
};
export type CorrectAttendanceApiResponse = unknown;
export type CorrectAttendanceApiArg = {
  correctionBatch: CorrectionBatch;
};
export type RemoveCorrectionApiResponse = unknown;
export type RemoveCorrectionApiArg = {
  attendanceDayKey: AttendanceDayKey;
};
export type AcceptAttendanceFlagsApiResponse = unknown;
export type AcceptAttendanceFlagsApiArg = {
  attendanceDayKey: AttendanceDayKey;
};
export type ListPendingCorrectionRequestsApiResponse =
  /** status 200 The requests. */ CorrectionRequestList;
export type ListPendingCorrectionRequestsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateCorrectionRequestApiResponse =
  /** status 201 The request. */ CorrectionRequest;
export type CreateCorrectionRequestApiArg = {
  correctionRequestInput: CorrectionRequestInput;
};
export type DecideCorrectionRequestApiResponse =
  /** status 200 The request. */ CorrectionRequest;
export type DecideCorrectionRequestApiArg = {
  id: string;
  correctionDecision: CorrectionDecision;
};
export type CancelCorrectionRequestApiResponse =
  /** status 200 The request. */ CorrectionRequest;
export type CancelCorrectionRequestApiArg = {
  id: string;
};
export type ListLeaveTypesApiResponse =
  /** status 200 The types. */ LeaveTypeList;
export type ListLeaveTypesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateLeaveTypeApiResponse = /** status 201 The type. */ LeaveType;
export type CreateLeaveTypeApiArg = {
  leaveTypeInput: LeaveTypeInput;
};
export type UpdateLeaveTypeApiResponse = /** status 200 The type. */ LeaveType;
export type UpdateLeaveTypeApiArg = {
  id: string;
  leaveTypePatch: LeaveTypePatch;
};
export type ArchiveLeaveTypeApiResponse = unknown;
export type ArchiveLeaveTypeApiArg = {
  id: string;
};
export type ListLeaveBalancesApiResponse =
  /** status 200 The balances. */ LeaveBalanceList;
export type ListLeaveBalancesApiArg = {
  /** Defaults to the current leave year. */
  year?: number;
  /** Defaults to the caller. */
  memberId?: string;
  limit?: number;
  cursor?: string;
};
export type GetLeaveStatementApiResponse =
  /** status 200 The statement. */ LeaveStatement;
export type GetLeaveStatementApiArg = {
  typeId: string;
  /** Defaults to the current leave year. */
  year?: number;
  /** Defaults to the caller. */
  memberId?: string;
};
export type CreateLeaveAdjustmentApiResponse =
  /** status 201 The statement after the change. */ LeaveStatement;
export type CreateLeaveAdjustmentApiArg = {
  leaveAdjustmentInput: LeaveAdjustmentInput;
};
export type PreviewLeaveRequestApiResponse =
  /** status 200 The preview. */ LeavePreview;
export type PreviewLeaveRequestApiArg = {
  typeId: string;
  from: string;
  to: string;
  halfDay?: boolean;
  /** Defaults to the caller. */
  memberId?: string;
};
export type ListLeaveRequestsApiResponse =
  /** status 200 The requests. */ LeaveRequestList;
export type ListLeaveRequestsApiArg = {
  /** Defaults to the caller. */
  memberId?: string;
  limit?: number;
  cursor?: string;
};
export type CreateLeaveRequestApiResponse =
  /** status 201 The request. */ LeaveRequest;
export type CreateLeaveRequestApiArg = {
  leaveRequestInput: LeaveRequestInput;
};
export type DecideLeaveRequestApiResponse =
  /** status 200 The request. */ LeaveRequest;
export type DecideLeaveRequestApiArg = {
  id: string;
  leaveDecision: LeaveDecision;
};
export type CancelLeaveRequestApiResponse =
  /** status 200 The request. */ LeaveRequest;
export type CancelLeaveRequestApiArg = {
  id: string;
};
export type ListLeaveApprovalsApiResponse =
  /** status 200 The requests. */ LeaveApprovalList;
export type ListLeaveApprovalsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetLeaveCalendarApiResponse =
  /** status 200 The calendar. */ LeaveCalendar;
export type GetLeaveCalendarApiArg = {
  month: string;
};
export type ListPayrollRunsApiResponse =
  /** status 200 The runs. */ PayrollRunList;
export type ListPayrollRunsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreatePayrollRunApiResponse =
  /** status 201 The calculated draft. */ PayrollRun;
export type CreatePayrollRunApiArg = {
  payrollRunInput: PayrollRunInput;
};
export type GetPayrollRunApiResponse = /** status 200 The run. */ PayrollRun;
export type GetPayrollRunApiArg = {
  id: string;
};
export type DiscardPayrollRunApiResponse = unknown;
export type DiscardPayrollRunApiArg = {
  id: string;
};
export type RegeneratePayrollRunApiResponse =
  /** status 200 The draft. */ PayrollRun;
export type RegeneratePayrollRunApiArg = {
  id: string;
};
export type FinalisePayrollRunApiResponse =
  /** status 200 The finalised run. */ PayrollRun;
export type FinalisePayrollRunApiArg = {
  id: string;
  /** The total net that the caller saw. Any other total is DRAFT_OUTDATED. */
  reviewedNet?: number;
};
export type GetPayrollReviewApiResponse =
  /** status 200 The review. */ PayrollReview;
export type GetPayrollReviewApiArg = {
  id: string;
};
export type EnrolInPfApiResponse = /** status 200 The draft. */ PayrollRun;
export type EnrolInPfApiArg = {
  id: string;
};
export type ApplyPayrollFixApiResponse =
  /** status 200 The draft. */ PayrollRun;
export type ApplyPayrollFixApiArg = {
  id: string;
  payrollFix: PayrollFix;
};
export type ListRunPayslipsApiResponse =
  /** status 200 The slips. */ PayslipList;
export type ListRunPayslipsApiArg = {
  id: string;
  /** Part of a name. */
  search?: string;
  limit?: number;
  cursor?: string;
};
export type MarkPayslipsPaidApiResponse = /** status 200 The run. */ PayrollRun;
export type MarkPayslipsPaidApiArg = {
  id: string;
  paymentMark: PaymentMark;
};
export type GetPayrollDueApiResponse = /** status 200 The month. */ PayrollDue;
export type GetPayrollDueApiArg = void;
export type ListPayslipsApiResponse = /** status 200 The slips. */ PayslipList;
export type ListPayslipsApiArg = {
  /** Defaults to the caller. */
  memberId?: string;
  limit?: number;
  cursor?: string;
};
export type GetPayslipApiResponse = /** status 200 The slip. */ Payslip;
export type GetPayslipApiArg = {
  id: string;
};
export type UpdatePayslipApiResponse =
  /** status 200 The recalculated slip. */ Payslip;
export type UpdatePayslipApiArg = {
  id: string;
  payslipUpdate: PayslipUpdate;
};
export type GetMonthSoFarApiResponse =
  /** status 200 The days up to today. */ MonthSoFar;
export type GetMonthSoFarApiArg = {
  /** Defaults to the caller. */
  memberId?: string;
};
export type ListPayrollSettingsApiResponse =
  /** status 200 The settings. */ PayrollSettingsList;
export type ListPayrollSettingsApiArg = {
  limit?: number;
  cursor?: string;
};
export type SavePayrollSettingsApiResponse =
  /** status 201 The settings. */ PayrollSettings;
export type SavePayrollSettingsApiArg = {
  payrollSettingsInput: PayrollSettingsInput;
};
export type GetPayrollRulesApiResponse =
  /** status 200 The rules. */ PayrollRules;
export type GetPayrollRulesApiArg = {
  /** Defaults to the current month. */
  month?: string;
};
export type CompareRuleSetsApiResponse =
  /** status 200 The comparison. */ RuleSetComparison;
export type CompareRuleSetsApiArg = {
  pfRegistered: boolean;
  esiRegistered: boolean;
};
export type PreviewSalaryApiResponse =
  /** status 200 The preview. */ SalaryPreview;
export type PreviewSalaryApiArg = {
  salaryPreviewInput: SalaryPreviewInput;
};
export type ListOpeningFiguresApiResponse =
  /** status 200 The members by name. */ OpeningFiguresList;
export type ListOpeningFiguresApiArg = {
  /** Part of a name. */
  search?: string;
  limit?: number;
  cursor?: string;
};
export type SaveOpeningFiguresApiResponse = unknown;
export type SaveOpeningFiguresApiArg = {
  id: string;
  openingFiguresInput: OpeningFiguresInput;
};
export type DeleteOpeningFiguresApiResponse = unknown;
export type DeleteOpeningFiguresApiArg = {
  id: string;
};
export type ListAdvancesApiResponse =
  /** status 200 The advances. */ AdvanceList;
export type ListAdvancesApiArg = {
  /** Managers see every member when it is omitted. */
  memberId?: string;
  limit?: number;
  cursor?: string;
};
export type CreateAdvanceApiResponse = /** status 201 The advance. */ Advance;
export type CreateAdvanceApiArg = {
  advanceInput: AdvanceInput;
};
export type UpdateAdvanceApiResponse = /** status 200 The advance. */ Advance;
export type UpdateAdvanceApiArg = {
  id: string;
  advanceUpdate: AdvanceUpdate;
};
export type DeleteAdvanceApiResponse = unknown;
export type DeleteAdvanceApiArg = {
  id: string;
};
export type GetPayslipDocumentApiResponse =
  /** status 200 The slip. */ PayslipDocument;
export type GetPayslipDocumentApiArg = {
  id: string;
  /** Defaults to English. */
  language?: Language;
};
export type DownloadPayslipApiResponse =
  /** status 200 The PDF, as an attachment. */ Blob;
export type DownloadPayslipApiArg = {
  id: string;
  /** Defaults to English. */
  language?: Language;
};
export type GetRunDuesApiResponse =
  /** status 200 The payments. Those of zero are left out. */ RunDues;
export type GetRunDuesApiArg = {
  id: string;
};
export type GetPayrollExportsApiResponse =
  /** status 200 The files. The PF and ESI files are listed only when the run has a member of that scheme. */ PayrollExports;
export type GetPayrollExportsApiArg = {
  id: string;
};
export type DownloadPayrollExportApiResponse =
  /** status 200 The file, streamed as an attachment. */ Blob;
export type DownloadPayrollExportApiArg = {
  id: string;
  exportType: PayrollExportType;
  /** The language of the register and the slips. Defaults to English. */
  language?: Language;
};
export type ListAnnouncementsApiResponse =
  /** status 200 A page of announcements. */ AnnouncementList;
export type ListAnnouncementsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateAnnouncementApiResponse =
  /** status 201 The announcement. */ Announcement;
export type CreateAnnouncementApiArg = {
  announcementInput: AnnouncementInput;
};
export type GetAnnouncementApiResponse =
  /** status 200 The announcement. */ Announcement;
export type GetAnnouncementApiArg = {
  id: string;
};
export type UpdateAnnouncementApiResponse =
  /** status 200 The announcement. */ Announcement;
export type UpdateAnnouncementApiArg = {
  id: string;
  announcementPatch: AnnouncementPatch;
};
export type DeleteAnnouncementApiResponse = unknown;
export type DeleteAnnouncementApiArg = {
  id: string;
};
export type MarkAnnouncementReadApiResponse = unknown;
export type MarkAnnouncementReadApiArg = {
  id: string;
};
export type ListBirthdaysApiResponse =
  /** status 200 A page of birthdays. */ BirthdayList;
export type ListBirthdaysApiArg = {
  limit?: number;
  cursor?: string;
};
export type SendBirthdayWishApiResponse = unknown;
export type SendBirthdayWishApiArg = {
  id: string;
};
export type ListFeedbackApiResponse =
  /** status 200 A page of feedback. */ FeedbackList;
export type ListFeedbackApiArg = {
  reviewed?: boolean;
  limit?: number;
  cursor?: string;
};
export type CreateFeedbackApiResponse =
  /** status 201 The feedback. */ Feedback;
export type CreateFeedbackApiArg = {
  feedbackInput: FeedbackInput;
};
export type GetFeedbackSummaryApiResponse =
  /** status 200 The summary. */ FeedbackSummary;
export type GetFeedbackSummaryApiArg = void;
export type UpdateFeedbackApiResponse =
  /** status 200 The feedback. */ Feedback;
export type UpdateFeedbackApiArg = {
  id: string;
  feedbackPatch: FeedbackPatch;
};
export type ListNotificationsApiResponse =
  /** status 200 A page of notifications. */ NotificationList;
export type ListNotificationsApiArg = {
  /** Only unread notifications. */
  unread?: boolean;
  /** Defaults to the member's language. */
  language?: Language;
  limit?: number;
  cursor?: string;
};
export type SendNotificationApiResponse = unknown;
export type SendNotificationApiArg = {
  notificationInput: NotificationInput;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationSelection: NotificationSelection;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 The settings. */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 The settings. */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushRegistration: PushRegistration;
};
export type GetDashboardApiResponse = /** status 200 Home's data. */ Dashboard;
export type GetDashboardApiArg = void;
export type GetPlanApiResponse = /** status 200 The plan. */ Plan;
export type GetPlanApiArg = void;
export type RedeemReceiptApiResponse = /** status 200 The plan. */ Plan;
export type RedeemReceiptApiArg = {
  receiptInput: ReceiptInput;
};
export type ExportCompanyApiResponse =
  /** status 200 The archive, as an attachment. */ Blob;
export type ExportCompanyApiArg = {
  language?: Language;
};
export type DeleteCompanyApiResponse = unknown;
export type DeleteCompanyApiArg = {
  companyDeletion: CompanyDeletion;
};
export type ListDeletionRequestsApiResponse =
  /** status 200 A page of requests. */ DeletionRequestList;
export type ListDeletionRequestsApiArg = {
  status?: DeletionRequestStatus;
  limit?: number;
  cursor?: string;
};
export type CreateDeletionRequestApiResponse =
  /** status 201 The request. */ DeletionRequest;
export type CreateDeletionRequestApiArg = {
  deletionRequestInput: DeletionRequestInput;
};
export type CancelDeletionRequestApiResponse =
  /** status 200 The request. */ DeletionRequest;
export type CancelDeletionRequestApiArg = {
  id: string;
};
export type DecideDeletionRequestApiResponse =
  /** status 200 The request. */ DeletionRequest;
export type DecideDeletionRequestApiArg = {
  id: string;
  deletionDecision: DeletionDecision;
};
export type ListAuditEntriesApiResponse =
  /** status 200 A page of entries. */ AuditEntryList;
export type ListAuditEntriesApiArg = {
  category?: AuditCategory;
  /** The member who made the change. */
  actorId?: string;
  /** The member whom the change concerns. */
  memberId?: string;
  from?: string;
  /** Inclusive. */
  to?: string;
  limit?: number;
  cursor?: string;
};
export type CodeDelivery = {
  expiresInSeconds: number;
};
export type ErrorCode =
  | "UNAUTHENTICATED"
  | "FORBIDDEN"
  | "MEMBER_DEACTIVATED"
  | "PLAN_EXPIRED"
  | "NOT_FOUND"
  | "EDIT_CONFLICT"
  | "OFFICE_IN_USE"
  | "SHIFT_IN_USE"
  | "MONTH_FINALISED"
  | "ALREADY_DEACTIVATED"
  | "NOT_DEACTIVATED"
  | "INVITE_UNAVAILABLE"
  | "ALREADY_PUNCHED_IN"
  | "NOT_PUNCHED_IN"
  | "CORRECTION_REQUEST_EXISTS"
  | "CORRECTION_REQUEST_CLOSED"
  | "LEAVE_OVERLAP"
  | "LEAVE_NOT_PENDING"
  | "LEAVE_NOT_CANCELLABLE"
  | "LEAVE_TYPE_IN_USE"
  | "RUN_EXISTS"
  | "RUN_FINALISED"
  | "RUN_NOT_FINALISED"
  | "DRAFT_OUTDATED"
  | "NEGATIVE_NET"
  | "FIX_NOT_APPLICABLE"
  | "ADVANCE_RECOVERED"
  | "BIRTHDAY_NOT_TODAY"
  | "RECEIPT_IN_USE"
  | "DELETION_REQUEST_CLOSED"
  | "REQUEST_TOO_LARGE"
  | "FILE_UNPACKS_TOO_LARGE"
  | "FILE_TOO_MANY_ROWS"
  | "FILE_TOO_MANY_COLUMNS"
  | "VALIDATION_FAILED"
  | "SMS_UNAVAILABLE"
  | "INVALID_OTP"
  | "FILE_UNREADABLE"
  | "FILE_NOT_UTF8"
  | "FILE_UNCLOSED_QUOTE"
  | "FILE_EMPTY"
  | "LOCATION_REQUIRED"
  | "NOT_EMPLOYED_ON_DATE"
  | "ATTENDANCE_IN_FUTURE"
  | "INSUFFICIENT_BALANCE"
  | "LEAVE_NO_WORKING_DAYS"
  | "LEAVE_OUTSIDE_EMPLOYMENT"
  | "LEAVE_TOO_LONG"
  | "INVALID_RECEIPT"
  | "RECEIPT_EXPIRED"
  | "RATE_LIMITED"
  | "INTERNAL"
  | "DELIVERY_FAILED"
  | "UNAVAILABLE";
export type FieldErrorCode =
  | "REQUIRED"
  | "INVALID"
  | "TOO_LONG"
  | "OUT_OF_RANGE"
  | "DUPLICATE"
  | "SHIFT_TOO_LONG"
  | "BEFORE_JOINING"
  | "BEFORE_LAST_WORKING_DAY"
  | "AFTER_LAST_WORKING_DAY"
  | "SIGNED_IN_ADDRESS"
  | "INVALID_DATE"
  | "INVALID_AMOUNT"
  | "SHORTENED_NUMBER"
  | "UNKNOWN_OPTION"
  | "UNREADABLE_TEXT"
  | "EXTRA_CELLS"
  | "SALARY_MISMATCH"
  | "ALREADY_LEFT"
  | "OWNER_ONLY"
  | "COMPANY_NAME_MISMATCH";
export type FieldError = {
  field: string;
  code: FieldErrorCode;
};
export type Problem = {
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  fieldErrors?: FieldError[];
  /** Values for the placeholders of the translated message. */
  params?: {
    [key: string]: string;
  };
};
export type Language = "en" | "hi";
export type CodeRequest = {
  mobile?: string;
  email?: string;
  language?: Language;
};
export type AppRole = "owner" | "hr" | "employee";
export type Membership = {
  companyId: string;
  companyName: string;
  memberId: string;
  appRole: AppRole;
  /** False once a deactivation has ended access. */
  active: boolean;
};
export type MemberStatus = "invited" | "active" | "inactive";
export type Gender = "unspecified" | "female" | "male" | "other";
export type EmploymentPeriod = {
  from: string;
  to: string | null;
};
export type ShiftChange = {
  shiftId: string;
  effectiveFrom: string;
};
export type AttendanceMode = "punch" | "manual";
export type LocationPolicy = "assignedOffice" | "anyOffice" | "anywhere";
export type PaymentMode = "bank" | "upi" | "cash";
export type Paise = number;
export type SalaryStructure = {
  id: string;
  memberId: string;
  basic: Paise;
  hra: Paise;
  special: Paise;
  otherAllowances: Paise;
  monthlyTds: Paise;
  pfOptIn: boolean;
  effectiveFrom: string;
};
export type InviteStatus = "notSent" | "queued" | "sent" | "failed";
export type RecordVersion = number;
export type Member = {
  id: string;
  companyId: string;
  name: string;
  appRole: AppRole;
  status: MemberStatus;
  mobile: string;
  email: string;
  language: Language;
  dob: string | null;
  hideBirthday: boolean;
  gender: Gender;
  /** The name of a parent or the spouse. */
  relativeName: string;
  /** The name as on official records. */
  officialName: string;
  notes: string;
  /** The start of the first employment period. */
  doj: string;
  /** Set while deactivated. It may be in the future. */
  lastWorkingDay: string | null;
  periods: EmploymentPeriod[];
  department: string;
  designation: string;
  /** Today's shift. */
  shiftId: string;
  upcomingShift?: ShiftChange;
  officeId: string;
  attendanceMode: AttendanceMode;
  locationPolicy: LocationPolicy;
  paymentMode: PaymentMode;
  bankAccount: string;
  ifsc: string;
  upiId: string;
  pan: string;
  uan: string;
  esiNo: string;
  notInEps: boolean;
  oldTaxRegime: boolean;
  salary?: SalaryStructure;
  inviteStatus: InviteStatus;
  version: RecordVersion;
};
export type Session = {
  /** Valid for 15 minutes. */
  accessToken: string;
  /** Omitted when the cookie carries it. */
  refreshToken?: string;
  memberships: Membership[];
  /** The user's record in the selected company, or null when none is selected. */
  member: Member | null;
};
export type SessionTransport = "body" | "cookie";
export type CodeVerification = {
  mobile?: string;
  email?: string;
  code: string;
  /** Signs in a user whose memberships are all inactive. */
  createCompany?: boolean;
};
export type SessionRefresh = {
  /** Omitted when the cookie carries it. */
  refreshToken?: string;
  /** The company to select. */
  companyId?: string;
};
export type SignOut = {
  /** Omitted when the cookie carries it. */
  refreshToken?: string;
};
export type NextCursor = string | null;
export type MembershipList = {
  items: Membership[];
  nextCursor: NextCursor;
};
export type StateCodeInput = string;
export type OfficeInput = {
  name: string;
  lat: number;
  lng: number;
  /** Defaults to 100. */
  radiusM?: number;
};
export type CompanyInput = {
  name: string;
  state: StateCodeInput;
  payrollDay: number;
  ownerName: string;
  office: OfficeInput;
  address?: string;
  pan?: string | null;
  tan?: string | null;
  locale?: Language;
  allowUnlocatedPunch?: boolean;
};
export type StateCode =
  | "AN"
  | "AP"
  | "AR"
  | "AS"
  | "BR"
  | "CG"
  | "CH"
  | "DH"
  | "DL"
  | "GA"
  | "GJ"
  | "HP"
  | "HR"
  | "JH"
  | "JK"
  | "KA"
  | "KL"
  | "LA"
  | "LD"
  | "MH"
  | "ML"
  | "MN"
  | "MP"
  | "MZ"
  | "NL"
  | "OD"
  | "PB"
  | "PY"
  | "RJ"
  | "SK"
  | "TN"
  | "TR"
  | "TS"
  | "UK"
  | "UP"
  | "WB";
export type LeaveYear = "calendar" | "financial";
export type SetupStep =
  "workingHours" | "staff" | "leave" | "holidays" | "payrollRules";
export type PlanStatus = "trial" | "active" | "expired";
export type Company = {
  id: string;
  name: string;
  state: StateCode;
  address: string;
  /** Masked for employees. */
  pan: string;
  tan: string;
  payrollDay: number;
  locale: Language;
  allowUnlocatedPunch: boolean;
  leaveYear: LeaveYear;
  dismissedSetupSteps: SetupStep[];
  planStatus: PlanStatus;
  trialEndsAt: string;
  planEndsAt: string | null;
  version: RecordVersion;
  createdAt: string;
};
export type CompanyUpdate = {
  name?: string;
  state?: StateCodeInput;
  payrollDay?: number;
  address?: string;
  pan?: string;
  tan?: string;
  locale?: Language;
  allowUnlocatedPunch?: boolean;
  leaveYear?: LeaveYear;
  version?: RecordVersion;
};
export type SetupStepDismissal = {
  step: SetupStep;
};
export type Office = {
  id: string;
  companyId: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
};
export type OfficeList = {
  items: Office[];
  nextCursor: NextCursor;
};
export type OfficeUpdate = {
  name?: string;
  lat?: number;
  lng?: number;
  radiusM?: number;
};
export type WeekOffs = number[];
export type Shift = {
  id: string;
  companyId: string;
  name: string;
  start: string;
  /** On the next date when it is before `start`. */
  end: string;
  graceMin: number;
  weekOffs: WeekOffs;
  /** Null until the terms are edited. */
  effectiveFrom: string | null;
};
export type ShiftList = {
  items: Shift[];
  nextCursor: NextCursor;
};
export type ShiftInput = {
  name: string;
  start: string;
  end: string;
  graceMin?: number;
  weekOffs?: WeekOffs;
};
export type ShiftUpdate = {
  name?: string;
  start?: string;
  end?: string;
  graceMin?: number;
  weekOffs?: WeekOffs;
  /** Defaults to today or the first day after the finalised months. */
  effectiveFrom?: string;
};
export type Holiday = {
  id: string;
  companyId: string;
  date: string;
  name: string;
};
export type HolidayList = {
  items: Holiday[];
  nextCursor: NextCursor;
};
export type HolidayInput = {
  date: string;
  name: string;
};
export type HolidayUpdate = {
  date?: string;
  name?: string;
};
export type HolidaySuggestionList = {
  items: HolidayInput[];
  nextCursor: NextCursor;
};
export type MemberList = {
  items: Member[];
  nextCursor: NextCursor;
};
export type SalaryStructureInput = {
  basic?: Paise;
  hra?: Paise;
  special?: Paise;
  otherAllowances?: Paise;
  monthlyTds?: Paise;
  pfOptIn?: boolean;
  effectiveFrom?: string;
};
export type MemberInput = {
  name?: string;
  appRole?: AppRole;
  mobile?: string;
  email?: string | null;
  language?: Language;
  /** YYYY-MM-DD or empty. */
  dob?: string | null;
  gender?: Gender;
  relativeName?: string;
  officialName?: string;
  notes?: string;
  doj?: string;
  department?: string;
  designation?: string;
  shiftId?: string;
  /** For an update of `shiftId`. Defaults as in ShiftUpdate. */
  shiftEffectiveFrom?: string;
  officeId?: string;
  attendanceMode?: AttendanceMode;
  locationPolicy?: LocationPolicy;
  paymentMode?: PaymentMode;
  bankAccount?: string;
  ifsc?: string;
  upiId?: string;
  pan?: string | null;
  uan?: string | null;
  esiNo?: string | null;
  notInEps?: boolean;
  oldTaxRegime?: boolean;
  salary?: SalaryStructureInput;
  /** Whether a new mobile or e-mail receives an invite. Defaults to true. */
  sendInvite?: boolean;
  version?: RecordVersion;
};
export type FilterCount = {
  value: string;
  count: number;
};
export type MemberCounts = {
  /** The members who match the search and every filter. */
  total: number;
  appRoles: FilterCount[];
  departments: FilterCount[];
  statuses: FilterCount[];
};
export type MemberPreferences = {
  language?: Language;
  hideBirthday?: boolean;
};
export type MemberDeactivation = {
  lastWorkingDay: string;
};
export type MemberReactivation = {
  /** The day after the last working day undoes the deactivation. */
  rejoiningDate: string;
};
export type MemberInvite = {
  /** The invite for sharing from a phone. */
  text: string;
  status: InviteStatus;
};
export type SalaryStructureList = {
  items: SalaryStructure[];
  nextCursor: NextCursor;
};
export type SalarySplit = {
  basic: Paise;
  hra: Paise;
  special: Paise;
  otherAllowances: Paise;
};
export type ImportError = {
  /** The `field` of an ImportField. It is `row` for EXTRA_CELLS. */
  field: string;
  code: FieldErrorCode;
  /** Absent when no column is matched to the field. */
  cell?: string;
  /** The start of the cell's text. */
  value?: string;
};
export type ImportRow = {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  member: MemberInput;
  /** Set when the row was stored. */
  memberId?: string;
  errors: ImportError[];
};
export type ImportColumn = {
  index: number;
  letter: string;
  header: string;
  /** The start of the column's first value. */
  sample: string;
  /** Empty when the column is left out. */
  field: string;
};
export type ImportField = {
  field: string;
  label: string;
  required: boolean;
};
export type MemberImport = {
  /** Every row of the file. There is one page. */
  items: ImportRow[];
  nextCursor: NextCursor;
  columns: ImportColumn[];
  /** What a column can be matched to. */
  fields: ImportField[];
  /** The rows that were added or would be. */
  validCount: number;
  invalidCount: number;
};
export type MemberImportUpload = {
  file: Blob;
};
export type SpreadsheetFormat = "xlsx" | "csv";
export type PunchType = "in" | "out";
export type FlagReason =
  | "outsideGeofence"
  | "noLocation"
  | "mockedLocation"
  | "delayedSync"
  | "invalidDeviceTime"
  | "noPunchOut";
export type Punch = {
  id: string;
  memberId: string;
  type: PunchType;
  at: string;
  deviceAt: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  insideGeofence: boolean;
  officeName: string | null;
  /** From the office. */
  distanceM: number | null;
  /** A flag has not been accepted. */
  flagged: boolean;
  flagReasons: FlagReason[];
};
export type PunchInput = {
  id: string;
  type: PunchType;
  deviceAt: string;
  /** True on every attempt but an immediate first one. */
  queued?: boolean;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  mocked?: boolean;
};
export type AttendanceCategory =
  | "present"
  | "late"
  | "halfDay"
  | "absent"
  | "onLeave"
  | "weekOff"
  | "holiday"
  | "notYetIn"
  | "notMarked";
export type AttendanceDay = {
  memberId: string;
  memberName: string;
  date: string;
  /** Null on an unended or untracked day that no punch, correction, leave, holiday or week-off decides. */
  status:
    | (
        | "present"
        | "late"
        | "halfDay"
        | "absent"
        | "onLeave"
        | "weekOff"
        | "holiday"
        | null
      )
    | null;
  category: AttendanceCategory;
  workedMin: number;
  /** Minutes from the shift's start to a late first punch. */
  lateMin: number;
  /** The first punch in or the corrected time. */
  inAt: string | null;
  /** The final punch out or the corrected time. */
  outAt: string | null;
  /** A flag has been neither accepted nor settled by a correction. */
  flagged: boolean;
  flagReasons: FlagReason[];
  punches: Punch[];
  correctedBy: string | null;
  correctionReason: string | null;
  holidayName: string | null;
  halfDayLeave: boolean;
  /** The other half of a half-day leave was not worked. */
  otherHalfAbsent: boolean;
  ended: boolean;
};
export type AttendanceCounts = {
  total: number;
  present: number;
  late: number;
  halfDay: number;
  absent: number;
  onLeave: number;
  weekOff: number;
  holiday: number;
  notYetIn: number;
  notMarked: number;
  flagged: number;
  workedMin: number;
};
export type AttendanceList = {
  items: AttendanceDay[];
  nextCursor: NextCursor;
  counts: AttendanceCounts;
};
export type DayOff = "weekOff" | "holiday" | "onLeave";
export type WorkDay = {
  date: string;
  startsAt: string;
  endsAt: string;
  shiftName: string;
  shiftStartsAt: string;
  shiftEndsAt: string;
  dayOff?: DayOff;
};
export type AttendanceStatus =
  "present" | "late" | "halfDay" | "absent" | "onLeave" | "weekOff" | "holiday";
export type CorrectionRequestStatus =
  "pending" | "approved" | "rejected" | "cancelled";
export type CorrectionRequest = {
  id: string;
  memberId: string;
  memberName: string;
  date: string;
  inTime: string;
  outTime: string;
  reason: string;
  dayStatus: AttendanceStatus;
  status: CorrectionRequestStatus;
  decidedBy: string | null;
  comment: string | null;
  createdAt: string;
};
export type AttendanceLog = {
  day: AttendanceDay;
  workDay: WorkDay;
  correctedByName?: string;
  correctedAt?: string;
  correctionRequest?: CorrectionRequest;
  canCorrect: boolean;
  canRequestCorrection: boolean;
};
export type CorrectionInput = {
  memberId: string;
  date: string;
  status: AttendanceStatus;
  inTime?: string;
  outTime?: string;
};
export type CorrectionBatch = {
  reason?: string;
  items: CorrectionInput[];
};
export type AttendanceDayKey = {
  memberId: string;
  date: string;
};
export type CorrectionRequestList = {
  items: CorrectionRequest[];
  nextCursor: NextCursor;
};
export type CorrectionRequestInput = {
  date: string;
  inTime: string;
  outTime: string;
  reason: string;
};
export type CorrectionDecisionStatus = "approved" | "rejected";
export type CorrectionDecision = {
  status: CorrectionDecisionStatus;
  comment?: string;
};
export type LeaveQuota = number;
export type LeaveAccrual = "yearly" | "monthly";
export type LeaveType = {
  id: string;
  companyId: string;
  name: string;
  paid: boolean;
  /** An unlimited type has no balance and ignores the fields below. */
  unlimited: boolean;
  annualQuota: LeaveQuota;
  accrual: LeaveAccrual;
  prorateForJoiners: boolean;
  carryForwardLimit: LeaveQuota;
};
export type LeaveTypeList = {
  items: LeaveType[];
  nextCursor: NextCursor;
};
export type LeaveTypeInput = {
  name: string;
  paid?: boolean;
  /** An unlimited type has no balance and ignores the fields below. */
  unlimited?: boolean;
  annualQuota?: LeaveQuota;
  accrual?: LeaveAccrual;
  prorateForJoiners?: boolean;
  carryForwardLimit?: LeaveQuota;
};
export type LeaveTypePatch = {
  name?: string;
  paid?: boolean;
  /** An unlimited type has no balance and ignores the fields below. */
  unlimited?: boolean;
  annualQuota?: LeaveQuota;
  accrual?: LeaveAccrual;
  prorateForJoiners?: boolean;
  carryForwardLimit?: LeaveQuota;
};
export type LeaveBalance = {
  typeId: string;
  name: string;
  paid: boolean;
  /** Entitlement less used days. Null if unlimited. */
  balance: number | null;
  /** Quota plus carry-forward plus adjustments. */
  entitlement: number | null;
  /** Balance less pending days. */
  available: number | null;
  used: number;
  pending: number;
};
export type LeavePeriod = {
  year: number;
  from: string;
  to: string;
};
export type LeaveBalanceList = {
  items: LeaveBalance[];
  nextCursor: NextCursor;
  period: LeavePeriod;
};
export type LeaveStatementLineKind =
  | "carryForward"
  | "quota"
  | "proratedQuota"
  | "accrual"
  | "opening"
  | "adjustment"
  | "leave";
export type LeaveStatementLine = {
  kind: LeaveStatementLineKind;
  date: string;
  /** The last date of leave taken. */
  to?: string;
  /** Negative for a debit. */
  days: number;
  /** The balance after this line. Null if unlimited. */
  balance: number | null;
  reason: string;
};
export type LeaveStatement = {
  period: LeavePeriod;
  summary: LeaveBalance;
  lines: LeaveStatementLine[];
};
export type LeaveAdjustmentKind = "opening" | "adjustment";
export type LeaveAdjustmentInput = {
  memberId: string;
  typeId: string;
  /** Defaults to the current leave year. */
  year?: number;
  kind: LeaveAdjustmentKind;
  days: number;
  reason: string;
};
export type LeaveRefusal = {
  code: ErrorCode;
  params?: {
    [key: string]: string;
  };
};
export type LeavePreview = {
  days: number;
  /** The number of dates that do not count. */
  excludedDays: number;
  refusal?: LeaveRefusal;
};
export type LeaveStatus = "pending" | "approved" | "rejected" | "cancelled";
export type LeaveRequest = {
  id: string;
  memberId: string;
  typeId: string;
  typeName: string;
  paid: boolean;
  from: string;
  to: string;
  halfDay: boolean;
  /** Counted against the current calendar on every read. */
  days: number;
  reason: string;
  status: LeaveStatus;
  decidedBy: string | null;
  comment: string | null;
  createdAt: string;
  /** Whether the caller can cancel it now. */
  canCancel: boolean;
};
export type LeaveRequestList = {
  items: LeaveRequest[];
  nextCursor: NextCursor;
};
export type LeaveRequestInput = {
  /** Defaults to the caller. */
  memberId?: string;
  typeId: string;
  from: string;
  to: string;
  halfDay?: boolean;
  reason?: string;
};
export type LeaveDecisionStatus = "approved" | "rejected";
export type LeaveDecision = {
  status: LeaveDecisionStatus;
  /** Required for a rejection. */
  comment?: string | null;
};
export type LeaveApproval = {
  request: LeaveRequest;
  memberName: string;
  department: string;
  /** The balance of the year in which the leave begins. Null if unlimited. */
  balance: number | null;
  /** The number of other members with approved or pending leave on these dates. */
  awayCount: number;
  /** Some of those members. The same department comes first. */
  awayNames: string[];
};
export type LeaveApprovalList = {
  items: LeaveApproval[];
  nextCursor: NextCursor;
};
export type LeaveCalendarDay = {
  date: string;
  holidayName?: string;
  approvedCount: number;
  pendingCount: number;
};
export type LeaveAbsence = {
  requestId: string;
  memberId: string;
  memberName: string;
  typeName: string;
  status: LeaveStatus;
  from: string;
  to: string;
  halfDay: boolean;
  /** The counted dates within the month. */
  dates: string[];
};
export type LeaveCalendar = {
  days: LeaveCalendarDay[];
  /** Ordered by member name. */
  absences: LeaveAbsence[];
};
export type PayrollRunStatus = "draft" | "finalised";
export type PayrollTotals = {
  slipCount: number;
  negativeNetCount: number;
  gross: number;
  arrears: number;
  pfEmployee: number;
  esiEmployee: number;
  professionalTax: number;
  tds: number;
  deductions: number;
  net: number;
  eps: number;
  employerEpf: number;
  edli: number;
  pfAdminCharge: number;
  esiEmployer: number;
  companyCost: number;
};
export type PayrollRun = {
  id: string;
  companyId: string;
  month: string;
  status: PayrollRunStatus;
  totals: PayrollTotals;
  /** The total net of the previous month's run. */
  previousNet: number | null;
  /** Slips that are marked as paid. */
  paidCount: number;
  createdAt: string;
  finalisedAt: string | null;
};
export type PayrollRunList = {
  items: PayrollRun[];
  nextCursor: NextCursor;
};
export type PayrollRunInput = {
  month: string;
};
export type ReviewKind =
  | "rulesUnanswered"
  | "negativeNet"
  | "noSalary"
  | "previousMonthDifference"
  | "pendingLeave"
  | "pendingCorrections"
  | "unreviewedFlags"
  | "noWork"
  | "shortDay"
  | "offDayWork"
  | "notInPf"
  | "tdsEstimate"
  | "deductionsAboveHalf"
  | "netMoved"
  | "missingBankAccount"
  | "missingUan"
  | "missingEsiNumber"
  | "joiner"
  | "leaver"
  | "untrackedDays";
export type ReviewItem = {
  memberId: string;
  memberName: string;
  payslipId?: string;
  /** The day concerned, or the first of several. */
  date?: string;
  /** Days, requests, or for `shortDay` the minutes worked. */
  count?: number;
  /** For `tdsEstimate`, the member has no PAN, which can raise the tax. */
  panMissing?: boolean;
  /** For `offDayWork`, an absence in the same week. */
  swapDate?: string;
  /** The net, the signed difference, the pay for a day, the TDS estimate or the deductions. */
  amount?: number;
  /** Last month's net, or the TDS now deducted. */
  previousAmount?: number;
};
export type ReviewGroup = {
  kind: ReviewKind;
  /** Empty for `rulesUnanswered`. */
  items: ReviewItem[];
};
export type PayrollReview = {
  /** The draft must be regenerated before it can be finalised. */
  outdated: boolean;
  groups: ReviewGroup[];
};
export type PayrollFixAction =
  | "payNoDays"
  | "markAbsent"
  | "swapDay"
  | "payExtraDay"
  | "updateTds"
  | "acceptDifference"
  | "dismissDifference";
export type PayrollFix = {
  action: PayrollFixAction;
  memberId: string;
  /** The item's date, for `markAbsent`, `swapDay` and `payExtraDay`. */
  date?: string;
  /** Required by `payNoDays`, `markAbsent` and `swapDay`. */
  reason?: string;
};
export type AdditionKind = "arrear" | "bonus" | "extraDay" | "previousMonth";
export type PayslipAddition = {
  kind: AdditionKind;
  label: string;
  amount: Paise;
  date?: string;
};
export type DeductionKind =
  "professionalTax" | "advance" | "oneOff" | "previousMonth";
export type PayslipDeduction = {
  kind: DeductionKind;
  label: string;
  amount: number;
};
export type Payslip = {
  id: string;
  runId: string;
  memberId: string;
  memberName: string;
  designation: string;
  month: string;
  status: PayrollRunStatus;
  employedDays: number;
  payableDays: number;
  /** Not empty when HR set the payable days. */
  overrideReason: string;
  gross: number;
  additions: PayslipAddition[];
  /** The sum of `additions`. */
  arrears: number;
  pfEmployee: number;
  pfEmployer: number;
  esiEmployee: number;
  esiEmployer: number;
  tds: number;
  tdsOverridden: boolean;
  otherDeductions: PayslipDeduction[];
  /** PF, ESI, TDS and `otherDeductions`. */
  deductions: number;
  /** Negative only in a draft, which it blocks from being finalised. */
  net: number;
  advanceBalance: number;
  advanceSkipped: boolean;
  paymentMode: PaymentMode;
  paidOn: string | null;
};
export type PayslipList = {
  items: Payslip[];
  nextCursor: NextCursor;
};
export type PaymentMark = {
  paid: boolean;
  /** Every slip of the run when omitted. */
  payslipIds?: string[];
};
export type PayrollDue = {
  month: string;
  payday: string;
  /** Negative once the payroll day has passed. */
  daysLeft: number;
  /** The draft, if one exists. */
  runId: string | null;
};
export type OneOffDeduction = {
  kind?: DeductionKind;
  label: string;
  amount: Paise;
};
export type PayslipOverride = "payableDays" | "tds" | "previousMonth";
export type PayslipUpdate = {
  /** Replaces the manual additions. A `previousMonth` line is ignored. */
  additions?: PayslipAddition[];
  arrears?: Paise;
  /** Replaces the one-off deductions. */
  otherDeductions?: OneOffDeduction[];
  /** Needs `overrideReason`. */
  payableDays?: number;
  overrideReason?: string;
  tds?: Paise;
  /** Skips or resumes this month's instalment of the member's advances. */
  skipAdvance?: boolean;
  /** Returns these to their calculated values. */
  reset?: PayslipOverride[];
};
export type UnpaidReason = "absent" | "unpaidLeave" | "halfDay";
export type UnpaidDate = {
  date: string;
  reason: UnpaidReason;
  days: number;
};
export type MonthSoFar = {
  month: string;
  paidDays: number;
  unpaidDays: number;
  unpaidDates: UnpaidDate[];
};
export type RuleSet = "basicPay" | "labourCode";
export type ProfessionalTaxBasis = "month" | "halfYear" | "year";
export type ProfessionalTaxSlab = {
  upTo?: Paise;
  amount: Paise;
};
export type ProfessionalTaxTable = {
  basis: ProfessionalTaxBasis;
  /** Bounds are inclusive and ascend. Only the last slab has none. */
  slabs: ProfessionalTaxSlab[];
  /** 1 is January. Empty when the tax is deducted monthly. */
  deductionMonths: number[];
  /** False when the slabs are the state's. */
  customised: boolean;
};
export type PayrollSettings = {
  companyId: string;
  effectiveMonth: string;
  ruleSet: RuleSet;
  pfRegistered: boolean;
  esiRegistered: boolean;
  professionalTaxEnabled: boolean;
  halfDayIsHalfPay: boolean;
  /** Counts special allowance with HRA in Code wages. */
  specialIsExcluded: boolean;
  pfRate: number;
  pfWageCap: Paise;
  esiEmpRate: number;
  esiErRate: number;
  esiGrossLimit: Paise;
  professionalTax: ProfessionalTaxTable;
};
export type PayrollSettingsList = {
  items: PayrollSettings[];
  nextCursor: NextCursor;
};
export type PayrollSettingsInput = {
  effectiveMonth: string;
  ruleSet?: RuleSet;
  pfRegistered?: boolean;
  esiRegistered?: boolean;
  professionalTaxEnabled?: boolean;
  halfDayIsHalfPay?: boolean;
  /** Counts special allowance with HRA in Code wages. */
  specialIsExcluded?: boolean;
  pfRate?: number;
  pfWageCap?: Paise;
  esiEmpRate?: number;
  esiErRate?: number;
  esiGrossLimit?: Paise;
  /** An empty list returns to the slabs of the state. */
  professionalTaxSlabs?: ProfessionalTaxSlab[];
};
export type PfWageCaps = {
  basicPay: Paise;
  labourCode: Paise;
};
export type PayrollRules = {
  settings: PayrollSettings;
  /** Whether the owner has saved any settings. */
  answered: boolean;
  /** The month from which a change reaches every run that is not finalised. */
  firstOpenMonth: string;
  stateLeviesProfessionalTax: boolean;
  defaultPfWageCaps: PfWageCaps;
};
export type RuleSetOutcome = {
  net: number;
  employeeContributions: number;
  employerContributions: number;
};
export type RuleSetComparison = {
  memberCount: number;
  differs: boolean;
  basicPay: RuleSetOutcome;
  labourCode: RuleSetOutcome;
};
export type SalaryPreview = {
  month: string;
  gross: number;
  pfEmployee: number;
  esiEmployee: number;
  professionalTax: number;
  estimatedTds: number;
  tds: number;
  net: number;
  /** Gross and the employer's contributions. */
  companyCost: number;
};
export type SalaryPreviewInput = {
  basic?: Paise;
  hra?: Paise;
  special?: Paise;
  otherAllowances?: Paise;
  pfOptIn?: boolean;
  monthlyTds?: Paise;
  /** An existing member, whose slips and opening figures enter the TDS estimate. */
  memberId?: string;
  doj?: string;
  gender?: Gender;
  hasPan?: boolean;
};
export type OpeningFiguresInput = {
  pay: Paise;
  tds: Paise;
};
export type MemberOpeningFigures = {
  memberId: string;
  memberName: string;
  figures?: OpeningFiguresInput;
  monthlyTds: number;
  estimatedTds: number;
};
export type OpeningFiguresList = {
  items: MemberOpeningFigures[];
  nextCursor: NextCursor;
  /** The calendar year in which it starts. */
  financialYear: number;
};
export type Advance = {
  id: string;
  memberId: string;
  memberName: string;
  amount: number;
  instalment: number;
  recovered: number;
  /** 0 once closed. */
  balance: number;
  givenOn: string;
  firstMonth: string;
  skippedMonths: string[];
  /** The first month, from `firstMonth` on, that is not finalised. */
  nextMonth: string;
  note: string;
  closedOn: string | null;
};
export type AdvanceList = {
  items: Advance[];
  nextCursor: NextCursor;
  totalBalance: number;
};
export type AdvanceInput = {
  memberId: string;
  amount: number;
  instalment: number;
  /** Defaults to today. */
  givenOn?: string;
  /** The first run that recovers it. Defaults to the month of `givenOn`. */
  firstMonth?: string;
  note?: string;
};
export type AdvanceUpdate = {
  instalment?: number;
  skippedMonths?: string[];
  /** The rest was repaid outside payroll or written off. */
  closed?: boolean;
};
export type SlipField = {
  label: string;
  value: string;
};
export type SlipFieldGroup = {
  title: string;
  fields: SlipField[];
};
export type SlipLine = {
  label: string;
  /** The full month's amount at the month's latest salary. */
  monthlyRate?: number;
  amount: number;
  /** How this member's figures lead to the amount. */
  explanation: string;
};
export type SlipSection = {
  title: string;
  /** The heading of the lines' monthly rates. */
  rateLabel?: string;
  /** The heading of the amounts beside those rates. */
  amountLabel?: string;
  lines: SlipLine[];
  totalLabel: string;
  total: number;
};
export type PayslipDocument = {
  language: Language;
  fileName: string;
  title: string;
  period: string;
  /** Present until the run is finalised. */
  draftNotice?: string;
  paidOn?: string;
  employerName: string;
  employerAddress?: string;
  employeeName: string;
  employeeDetails: SlipFieldGroup;
  payDetails: SlipFieldGroup;
  attendance: SlipFieldGroup;
  unpaidDays: SlipFieldGroup;
  earnings: SlipSection;
  additions?: SlipSection;
  deductions: SlipSection;
  net: SlipLine;
  netInWords: string;
  employerContributions?: SlipSection;
  yearToDate: SlipFieldGroup;
  notes: string[];
  footer: string;
};
export type RunDueKind = "salaries" | "tds" | "pf" | "esi" | "professionalTax";
export type RunDuePartKind =
  | "byBank"
  | "byUpi"
  | "inCash"
  | "employeeShare"
  | "employerShare"
  | "employerEpf"
  | "eps"
  | "edli"
  | "adminCharge";
export type RunDuePart = {
  kind: RunDuePartKind;
  amount: number;
};
export type RunDue = {
  kind: RunDueKind;
  amount: number;
  /** Absent for professional tax, whose date varies by state. */
  dueOn?: string;
  /** For salaries, the net of the slips not yet marked paid. */
  unpaidAmount?: number;
  /** The non-zero parts of amount. Empty for a payment that has no breakdown. */
  parts: RunDuePart[];
};
export type RunDues = {
  dues: RunDue[];
  total: number;
  /** Advance recoveries and one-off deductions, by which total is below the cost to the company. */
  retainedDeductions: number;
};
export type PayrollExportType = "bank" | "register" | "ecr" | "esi" | "slips";
export type ExportOmissionReason =
  | "noBankAccount"
  | "noUan"
  | "noEsiNumber"
  | "noLatinName"
  | "notPaidByBank"
  | "zeroNet"
  | "notInPf"
  | "notInEsi";
export type ExportOmission = {
  memberId: string;
  name: string;
  reason: ExportOmissionReason;
};
export type PayrollExport = {
  exportType: PayrollExportType;
  fileName: string;
  /** The number of slips that the file covers. */
  memberCount: number;
  /** How many of those are already marked paid. */
  paidCount: number;
  /** Net pay, or for the PF and ESI files the employee's and employer's shares, of those slips. */
  total: number;
  /** For the ZIP, which streams without a length. */
  estimatedByteCount?: number;
  omissions: ExportOmission[];
};
export type PayrollExports = {
  files: PayrollExport[];
};
export type Announcement = {
  id: string;
  companyId: string;
  title: string;
  body: string;
  pinned: boolean;
  authorId: string;
  authorName: string;
  createdAt: string;
  edited: boolean;
  /** The caller has opened it or is its author. */
  read: boolean;
  /** How many members have opened it. Only in a single record for the owner and HR. */
  readCount?: number;
};
export type AnnouncementList = {
  items: Announcement[];
  nextCursor: NextCursor;
};
export type AnnouncementInput = {
  title: string;
  body: string;
  pinned?: boolean;
};
export type AnnouncementPatch = {
  title?: string;
  body?: string;
  pinned?: boolean;
};
export type Birthday = {
  memberId: string;
  name: string;
  designation: string;
  /** The next celebration. The year of birth is never sent. */
  date: string;
  /** 0 is today. */
  daysUntil: number;
  /** The caller has sent a wish today. */
  wished: boolean;
  /** Empty except on the caller's own birthday. */
  wisherNames: string[];
};
export type BirthdayList = {
  items: Birthday[];
  nextCursor: NextCursor;
};
export type Feedback = {
  id: string;
  companyId: string;
  anonymous: boolean;
  /** Absent when anonymous. */
  memberId?: string;
  /** Absent when anonymous. */
  memberName?: string;
  rating: number;
  text: string;
  reviewed: boolean;
  /** A time could identify the sender and is not kept. */
  createdAt: string;
};
export type FeedbackList = {
  items: Feedback[];
  nextCursor: NextCursor;
};
export type FeedbackInput = {
  rating: number;
  text?: string;
  anonymous?: boolean;
};
export type FeedbackSummary = {
  totalCount: number;
  unreviewedCount: number;
  /** 0 without feedback. */
  averageRating: number;
  /** The counts of ratings 1 to 5. */
  ratingCounts: number[];
};
export type FeedbackPatch = {
  reviewed: boolean;
};
export type NotificationKind =
  | "bankAccountChanged"
  | "announcement"
  | "leaveRequested"
  | "leaveDecided"
  | "leaveCancelled"
  | "correctionRequested"
  | "correctionDecided"
  | "slipPublished"
  | "slipPaid"
  | "payrollDraftReady"
  | "birthdayWish"
  | "deletionRequested"
  | "deletionDecided"
  | "message";
export type Notification = {
  /** Shared by all recipients. A device displays each id once. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The record that a tap opens. */
  targetId?: string;
  /** The day that a correction concerns. */
  date?: string;
  createdAt: string;
  read: boolean;
  /** The recipient switched off alerts of this category. */
  muted: boolean;
};
export type NotificationList = {
  items: Notification[];
  nextCursor: NextCursor;
  /** Of all the caller's notifications. */
  unreadCount: number;
};
export type NotificationInput = {
  memberIds: string[];
  title: string;
  body: string;
};
export type NotificationSelection = {
  /** Defaults to all. */
  ids?: string[];
};
export type NotificationCategory =
  | "announcements"
  | "requests"
  | "decisions"
  | "payslips"
  | "payroll"
  | "birthdays";
export type NotificationSettings = {
  /** Their notifications reach the inbox but are not pushed. */
  mutedCategories: NotificationCategory[];
};
export type PushRegistration = {
  token: string;
};
export type PunchState = "notIn" | "in" | "out";
export type MissedDayReason = "absent" | "noPunchOut";
export type MissedDay = {
  date: string;
  reason: MissedDayReason;
};
export type PunchStatus = {
  state: PunchState;
  today: AttendanceDay;
  /** The current work day and the employed ones among the next 13. */
  workDays: WorkDay[];
  officeName: string;
  allowUnlocatedPunch: boolean;
  missedDay?: MissedDay;
  /** The server's time. */
  asOf: string;
};
export type PendingCounts = {
  leave: number;
  corrections: number;
  deletions: number;
};
export type SetupChecklistItem = {
  step: SetupStep;
  done: boolean;
};
export type TeamSummary = {
  attendance: AttendanceCounts;
  pending: PendingCounts;
  payrollDue: PayrollDue;
  /** Empty for HR, and once every step is done or skipped. */
  setupChecklist: SetupChecklistItem[];
};
export type Dashboard = {
  date: string;
  companyName: string;
  planStatus: PlanStatus;
  /** When the trial or the plan ends or ended. */
  planEndsAt: string;
  /** Dates from today to `planEndsAt`; omitted once it has passed. */
  planDaysLeft?: number;
  unreadNotificationCount: number;
  punchStatus?: PunchStatus;
  birthdays: Birthday[];
  announcements: Announcement[];
  headcount?: number;
  /** On time; late arrivals are in `lateCount`. */
  presentCount?: number;
  lateCount?: number;
  absentCount?: number;
  team?: TeamSummary;
};
export type PlanSource = "appStore" | "googlePlay" | "operator";
export type PlanPurchase = {
  id: string;
  planId: string;
  source: PlanSource;
  endsAt: string;
  createdAt: string;
};
export type Plan = {
  companyId: string;
  planStatus: PlanStatus;
  /** Of the latest purchase. */
  planId?: string;
  trialEndsAt: string;
  /** When the trial or the plan ends or ended. */
  planEndsAt: string;
  /** Dates from today to `planEndsAt`; omitted once it has passed. */
  planDaysLeft?: number;
  /** Where to ask for a plan without a store. */
  supportEmail?: string;
  /** Newest first. */
  purchases: PlanPurchase[];
};
export type ReceiptInput = {
  /** The store's product id. */
  planId: string;
  /** An App Store signed transaction, or JSON with Google Play's `purchaseData` and `signature`. */
  receipt: string;
};
export type CompanyDeletion = {
  /** The name as confirmation. Case and extra spaces are ignored. */
  companyName: string;
};
export type DeletionRequestStatus =
  "pending" | "approved" | "rejected" | "cancelled";
export type DeletionRequest = {
  id: string;
  companyId: string;
  memberId: string;
  memberName: string;
  /** Erased on approval. */
  reason: string;
  status: DeletionRequestStatus;
  comment: string;
  createdAt: string;
  closedAt?: string;
};
export type DeletionRequestList = {
  items: DeletionRequest[];
  nextCursor: NextCursor;
};
export type DeletionRequestInput = {
  reason?: string;
};
export type DeletionDecisionStatus = "approved" | "rejected";
export type DeletionDecision = {
  status: DeletionDecisionStatus;
  /** Required for a rejection. */
  comment?: string;
};
export type AuditAction =
  | "companyCreated"
  | "companyUpdated"
  | "officeCreated"
  | "officeUpdated"
  | "officeDeleted"
  | "shiftCreated"
  | "shiftUpdated"
  | "shiftDeleted"
  | "holidayCreated"
  | "holidayUpdated"
  | "holidayDeleted"
  | "memberCreated"
  | "memberUpdated"
  | "memberDeactivated"
  | "memberReactivated"
  | "salaryChanged"
  | "salaryDeleted"
  | "membersImported"
  | "membersExported"
  | "attendanceCorrected"
  | "attendanceCorrectionRemoved"
  | "attendanceFlagsAccepted"
  | "correctionRequestDecided"
  | "leaveTypeCreated"
  | "leaveTypeUpdated"
  | "leaveTypeArchived"
  | "leaveRecorded"
  | "leaveApproved"
  | "leaveRejected"
  | "leaveCancelled"
  | "leaveBalanceAdjusted"
  | "payrollRunCreated"
  | "payrollRunDiscarded"
  | "payrollRunFinalised"
  | "payslipEdited"
  | "payslipsMarkedPaid"
  | "payrollSettingsChanged"
  | "openingFiguresChanged"
  | "advanceCreated"
  | "advanceUpdated"
  | "advanceDeleted"
  | "payrollExported"
  | "announcementDeleted"
  | "planExtended"
  | "companyExported"
  | "deletionRequested"
  | "deletionRequestCancelled"
  | "deletionRequestRejected"
  | "personalDataErased";
export type AuditCategory =
  "employees" | "attendance" | "leave" | "payroll" | "company" | "data";
export type AuditField =
  | "name"
  | "title"
  | "count"
  | "state"
  | "address"
  | "pan"
  | "tan"
  | "payrollDay"
  | "locale"
  | "allowUnlocatedPunch"
  | "leaveYear"
  | "lat"
  | "lng"
  | "radiusM"
  | "start"
  | "end"
  | "graceMin"
  | "weekOffs"
  | "appRole"
  | "mobile"
  | "email"
  | "language"
  | "dob"
  | "gender"
  | "relativeName"
  | "officialName"
  | "notes"
  | "doj"
  | "department"
  | "designation"
  | "officeId"
  | "shiftId"
  | "attendanceMode"
  | "locationPolicy"
  | "paymentMode"
  | "bankAccount"
  | "ifsc"
  | "upiId"
  | "uan"
  | "esiNo"
  | "notInEps"
  | "oldTaxRegime"
  | "lastWorkingDay"
  | "rejoiningDate"
  | "effectiveFrom"
  | "basic"
  | "hra"
  | "special"
  | "otherAllowances"
  | "monthlyTds"
  | "pfOptIn"
  | "date"
  | "status"
  | "workedMin"
  | "flagged"
  | "reason"
  | "from"
  | "to"
  | "halfDay"
  | "kind"
  | "year"
  | "days"
  | "paid"
  | "unlimited"
  | "annualQuota"
  | "accrual"
  | "prorateForJoiners"
  | "carryForwardLimit"
  | "month"
  | "slipCount"
  | "payableDays"
  | "overrideReason"
  | "arrears"
  | "tds"
  | "deductions"
  | "net"
  | "dismissedDifference"
  | "effectiveMonth"
  | "ruleSet"
  | "pfRegistered"
  | "esiRegistered"
  | "professionalTaxEnabled"
  | "professionalTaxCustomised"
  | "halfDayIsHalfPay"
  | "specialIsExcluded"
  | "pfRate"
  | "pfWageCap"
  | "esiGrossLimit"
  | "esiEmpRate"
  | "esiErRate"
  | "financialYear"
  | "pay"
  | "amount"
  | "instalment"
  | "advanceBalance"
  | "skippedMonthCount"
  | "exportType"
  | "planId"
  | "planEndsOn";
export type AuditChange = {
  field: AuditField;
  before?: string;
  after?: string;
};
export type AuditEntry = {
  id: string;
  companyId: string;
  /** Absent for a scheduled job or an operator command. */
  actorId?: string;
  actorName?: string;
  action: AuditAction;
  category: AuditCategory;
  target: string;
  /** The name of the office, shift, holiday or leave type. */
  targetName?: string;
  memberId?: string;
  memberName?: string;
  at: string;
  changes: AuditChange[];
};
export type AuditEntryList = {
  items: AuditEntry[];
  nextCursor: NextCursor;
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useCreateCompanyMutation,
  useGetCompanyQuery,
  useLazyGetCompanyQuery,
  useUpdateCompanyMutation,
  useDismissSetupStepMutation,
  useListOfficesQuery,
  useLazyListOfficesQuery,
  useCreateOfficeMutation,
  useUpdateOfficeMutation,
  useDeleteOfficeMutation,
  useListShiftsQuery,
  useLazyListShiftsQuery,
  useCreateShiftMutation,
  useUpdateShiftMutation,
  useDeleteShiftMutation,
  useListHolidaysQuery,
  useLazyListHolidaysQuery,
  useCreateHolidayMutation,
  useUpdateHolidayMutation,
  useDeleteHolidayMutation,
  useListHolidaySuggestionsQuery,
  useLazyListHolidaySuggestionsQuery,
  useListMembersQuery,
  useLazyListMembersQuery,
  useCreateMemberMutation,
  useGetMemberCountsQuery,
  useLazyGetMemberCountsQuery,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useUpdateMemberMutation,
  useUpdateMemberPreferencesMutation,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
  useGetMemberInviteQuery,
  useLazyGetMemberInviteQuery,
  useSendMemberInviteMutation,
  useListSalaryStructuresQuery,
  useLazyListSalaryStructuresQuery,
  useCreateSalaryStructureMutation,
  useDeleteSalaryStructureMutation,
  useGetSalarySplitQuery,
  useLazyGetSalarySplitQuery,
  useImportMembersMutation,
  useGetMemberImportTemplateQuery,
  useLazyGetMemberImportTemplateQuery,
  useExportMembersQuery,
  useLazyExportMembersQuery,
  useCreatePunchMutation,
  useListAttendanceQuery,
  useLazyListAttendanceQuery,
  useListTeamAttendanceQuery,
  useLazyListTeamAttendanceQuery,
  useGetAttendanceLogQuery,
  useLazyGetAttendanceLogQuery,
  useExportMusterRollQuery,
  useLazyExportMusterRollQuery,
  useCorrectAttendanceMutation,
  useRemoveCorrectionMutation,
  useAcceptAttendanceFlagsMutation,
  useListPendingCorrectionRequestsQuery,
  useLazyListPendingCorrectionRequestsQuery,
  useCreateCorrectionRequestMutation,
  useDecideCorrectionRequestMutation,
  useCancelCorrectionRequestMutation,
  useListLeaveTypesQuery,
  useLazyListLeaveTypesQuery,
  useCreateLeaveTypeMutation,
  useUpdateLeaveTypeMutation,
  useArchiveLeaveTypeMutation,
  useListLeaveBalancesQuery,
  useLazyListLeaveBalancesQuery,
  useGetLeaveStatementQuery,
  useLazyGetLeaveStatementQuery,
  useCreateLeaveAdjustmentMutation,
  usePreviewLeaveRequestQuery,
  useLazyPreviewLeaveRequestQuery,
  useListLeaveRequestsQuery,
  useLazyListLeaveRequestsQuery,
  useCreateLeaveRequestMutation,
  useDecideLeaveRequestMutation,
  useCancelLeaveRequestMutation,
  useListLeaveApprovalsQuery,
  useLazyListLeaveApprovalsQuery,
  useGetLeaveCalendarQuery,
  useLazyGetLeaveCalendarQuery,
  useListPayrollRunsQuery,
  useLazyListPayrollRunsQuery,
  useCreatePayrollRunMutation,
  useGetPayrollRunQuery,
  useLazyGetPayrollRunQuery,
  useDiscardPayrollRunMutation,
  useRegeneratePayrollRunMutation,
  useFinalisePayrollRunMutation,
  useGetPayrollReviewQuery,
  useLazyGetPayrollReviewQuery,
  useEnrolInPfMutation,
  useApplyPayrollFixMutation,
  useListRunPayslipsQuery,
  useLazyListRunPayslipsQuery,
  useMarkPayslipsPaidMutation,
  useGetPayrollDueQuery,
  useLazyGetPayrollDueQuery,
  useListPayslipsQuery,
  useLazyListPayslipsQuery,
  useGetPayslipQuery,
  useLazyGetPayslipQuery,
  useUpdatePayslipMutation,
  useGetMonthSoFarQuery,
  useLazyGetMonthSoFarQuery,
  useListPayrollSettingsQuery,
  useLazyListPayrollSettingsQuery,
  useSavePayrollSettingsMutation,
  useGetPayrollRulesQuery,
  useLazyGetPayrollRulesQuery,
  useCompareRuleSetsQuery,
  useLazyCompareRuleSetsQuery,
  usePreviewSalaryMutation,
  useListOpeningFiguresQuery,
  useLazyListOpeningFiguresQuery,
  useSaveOpeningFiguresMutation,
  useDeleteOpeningFiguresMutation,
  useListAdvancesQuery,
  useLazyListAdvancesQuery,
  useCreateAdvanceMutation,
  useUpdateAdvanceMutation,
  useDeleteAdvanceMutation,
  useGetPayslipDocumentQuery,
  useLazyGetPayslipDocumentQuery,
  useDownloadPayslipQuery,
  useLazyDownloadPayslipQuery,
  useGetRunDuesQuery,
  useLazyGetRunDuesQuery,
  useGetPayrollExportsQuery,
  useLazyGetPayrollExportsQuery,
  useDownloadPayrollExportQuery,
  useLazyDownloadPayrollExportQuery,
  useListAnnouncementsQuery,
  useLazyListAnnouncementsQuery,
  useCreateAnnouncementMutation,
  useGetAnnouncementQuery,
  useLazyGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useMarkAnnouncementReadMutation,
  useListBirthdaysQuery,
  useLazyListBirthdaysQuery,
  useSendBirthdayWishMutation,
  useListFeedbackQuery,
  useLazyListFeedbackQuery,
  useCreateFeedbackMutation,
  useGetFeedbackSummaryQuery,
  useLazyGetFeedbackSummaryQuery,
  useUpdateFeedbackMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useSendNotificationMutation,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useRegisterPushTokenMutation,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useGetPlanQuery,
  useLazyGetPlanQuery,
  useRedeemReceiptMutation,
  useExportCompanyQuery,
  useLazyExportCompanyQuery,
  useDeleteCompanyMutation,
  useListDeletionRequestsQuery,
  useLazyListDeletionRequestsQuery,
  useCreateDeletionRequestMutation,
  useCancelDeletionRequestMutation,
  useDecideDeletionRequestMutation,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
} = injectedRtkApi;
