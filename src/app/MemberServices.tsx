import { PunchSync } from '@/features/attendance/components/PunchSync';
import { LanguageSync } from '@/features/more/components/LanguageSync';
import { LiveUpdates } from '@/features/notifications/components/LiveUpdates';

/**
 * Components without UI that run while a company is selected.
 * They are inside the navigation container, and remount when the member changes.
 */
export function MemberServices() {
  return (
    <>
      <LanguageSync />
      <LiveUpdates />
      <PunchSync />
    </>
  );
}
