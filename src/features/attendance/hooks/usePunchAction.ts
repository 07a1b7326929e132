import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationResult, Position } from '@/adapters/location';
import { useAdapters } from '@/adapters/useAdapters';
import { showToast } from '@/shared/components/toast';
import { formatTime } from '@/shared/format/date';
import type { PunchType } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { useCurrentMember } from '@/store/useSession';

import { submitPunch, type PunchOutcome } from '../punch/punchQueue';

export type LocationProblem = Exclude<LocationResult, { status: 'located' }>;

/** Reads the location, submits a punch of `type`, and reports the outcome with a haptic and a toast. */
export function usePunchAction(type: PunchType) {
  const { t } = useTranslation('attendance');
  const { location, haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  const [step, setStep] = useState<'idle' | 'locating' | 'sending'>('idle');
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  // `step` changes only on the next render, too late for a second press in the same frame.
  const isRunning = useRef(false);

  function reportOutcome(outcome: PunchOutcome) {
    if (outcome.status === 'refused') {
      haptics.play('error');
    } else if (outcome.status === 'queued') {
      haptics.play('success');
      showToast(t('punch.savedOnDevice'), 'neutral');
    } else {
      haptics.play(outcome.punch.flagged ? 'warning' : 'success');
      showToast(t(`punch.done.${type}`, { time: formatTime(outcome.punch.at) }));
    }
  }

  async function sendPunch(position: Position | undefined) {
    setStep('sending');
    const input = { id: randomUUID(), type, deviceAt: new Date().toISOString(), ...position };
    reportOutcome(await dispatch(submitPunch({ memberId: member.id, input })));
  }

  async function locateAndSendPunch() {
    setStep('locating');
    const result = await location.readLocation();
    if (result.status === 'located') return sendPunch(result.position);
    haptics.play('error');
    setProblem(result);
  }

  async function runExclusively(action: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setProblem(null);
    await action().finally(() => {
      isRunning.current = false;
      setStep('idle');
    });
  }

  return {
    step,
    problem,
    startPunch: () => runExclusively(locateAndSendPunch),
    /** Punches with the approximate position, or with none. */
    punchDespiteProblem: () =>
      runExclusively(() => sendPunch(problem?.status === 'approximate' ? problem.position : undefined)),
  };
}
