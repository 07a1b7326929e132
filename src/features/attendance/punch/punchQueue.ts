import { api, type Punch } from '@/store/api';
import { toApiError } from '@/store/apiError';
import {
  punchQueued,
  punchRefused,
  punchStored,
  selectQueuedPunches,
  type QueuedPunch,
} from '@/store/punchQueueSlice';
import type { Services } from '@/store/services';
import type { AppThunk } from '@/store/store';

export type PunchOutcome = { status: 'stored'; punch: Punch } | { status: 'refused' } | { status: 'queued' };

/** The statuses with which a business rule refuses a punch. Every other failure leaves it in the queue. */
const REFUSAL_STATUSES: (number | null)[] = [409, 422];

/** The stores that are sending. One request at a time keeps the punches in order. */
const sendingStores = new WeakSet<Services>();

const sendPunch =
  (punch: QueuedPunch, isReplay: boolean): AppThunk<Promise<PunchOutcome>> =>
  async (dispatch, _getState, services) => {
    sendingStores.add(services);
    const punchInput = { ...punch.input, queued: isReplay };
    const result = await dispatch(api.endpoints.createPunch.initiate({ punchInput }, { track: false }));
    sendingStores.delete(services);

    if (result.data) {
      dispatch(punchStored(result.data));
      return { status: 'stored', punch: result.data };
    }
    const error = toApiError(result.error);
    if (!REFUSAL_STATUSES.includes(error.status)) return { status: 'queued' };
    dispatch(punchRefused({ ...punch, error }));
    return { status: 'refused' };
  };

/** Sends the current member's queued punches, oldest first, until one gets no final answer. */
export const replayPunches = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  while (!sendingStores.has(services)) {
    const { member } = getState().session;
    const [punch] = member ? selectQueuedPunches(getState(), member.id) : [];
    if (!punch || (await dispatch(sendPunch(punch, true))).status === 'queued') return;
  }
};

/** Writes `punch` to the device, then sends it at once unless the device is offline or older punches wait. */
export const submitPunch =
  (punch: QueuedPunch): AppThunk<Promise<PunchOutcome>> =>
  async (dispatch, getState, services) => {
    const isFirstInQueue = selectQueuedPunches(getState(), punch.memberId).length === 0;
    dispatch(punchQueued(punch));

    // The member can change while the device reads its location.
    const { session, connection } = getState();
    if (!connection.isOnline || session.member?.id !== punch.memberId) return { status: 'queued' };
    if (isFirstInQueue && !sendingStores.has(services)) return dispatch(sendPunch(punch, false));
    void dispatch(replayPunches());
    return { status: 'queued' };
  };
