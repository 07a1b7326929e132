import type { RouteName, RouteParams } from '@/shared/navigation/routes';
import type { Notification } from '@/store/api';
import type { CurrentMember } from '@/store/sessionSlice';

export type Destination = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

export type NotificationLink = Pick<Notification, 'id' | 'kind' | 'targetId' | 'date'>;

/** Returns the screen that a tap on the notification opens for `member`. */
export function getDestination(
  { kind, targetId = '', date = '' }: NotificationLink,
  member: CurrentMember,
): Destination {
  switch (kind) {
    case 'announcement':
      return { name: 'AnnouncementDetail', params: { announcementId: targetId } };
    case 'leaveRequested':
    case 'correctionRequested':
    case 'deletionRequested':
      return { name: 'Approvals' };
    case 'leaveDecided':
      return { name: 'MyLeave' };
    case 'leaveCancelled':
      return { name: member.appRole === 'employee' ? 'MyLeave' : 'TeamCalendar' };
    case 'correctionDecided':
      return { name: 'AttendanceDay', params: { date } };
    case 'slipPublished':
    case 'slipPaid':
      return { name: 'Payslip', params: { payslipId: targetId } };
    case 'payrollDraftReady':
      return { name: 'PayrollRun', params: { runId: targetId } };
    case 'bankAccountChanged':
      return targetId === member.id
        ? { name: 'MyProfile' }
        : { name: 'EmployeeDetail', params: { memberId: targetId } };
    case 'birthdayWish':
      return { name: 'Birthdays' };
    case 'deletionDecided':
      return { name: 'DeletionRequest' };
    default:
      return { name: 'Notifications' };
  }
}
