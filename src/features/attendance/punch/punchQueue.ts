import { api, type Punch } from '@/store/api';
import { toApiError, type ApiError } from '@/store/apiError';
import {
  punchQueued,
  punchRefused,
  punchStored,
  selectQueuedPunches,
  type QueuedPunch,
} from '@/store/punchQueueSlice';
import { reloadPunchQueue } from '@/store/punchQueueStorage';
import type { Services } from '@/store/services';
import type { AppThunk } from '@/store/store';

export type PunchOutcome = { status: 'stored'; punch: Punch } | { status: 'refused' } | { status: 'queued' };

/** Reports whether a business rule refused the punch. UNAVAILABLE is the code of a proxy's response. */
function isRefusal({ status, code }: ApiError): boolean {
  return (status === 409 || status === 422) && code !== 'UNAVAILABLE';
}

/** The stores that are sending. One request at a time keeps the punches in order. */
const sendingStores = new WeakSet<Services>();

const sendPunch =
  (punch: QueuedPunch, isReplay: boolean): AppThunk<Promise<PunchOutcome>> =>
  async (dispatch, _getState, services) => {
    sendingStores.add(services);
    const punchInput = { ...punch.input, queued: isReplay };
    const result = await dispatch(api.endpoints.createPunch.initiate({ punchInput }, { track: false }));
    sendingStores.delete(services);

    // A captive portal can answer 200 with a page of its own.
    if (result.data?.id === punch.input.id) {
      dispatch(punchStored(result.data));
      return { status: 'stored', punch: result.data };
    }
    const error = toApiError(result.error);
    if (!isRefusal(error)) return { status: 'queued' };
    dispatch(punchRefused({ ...punch, error }));
    return { status: 'refused' };
  };

/** Sends the current member's queued punches, oldest first, until one gets no final answer. */
export const replayPunches = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  dispatch(reloadPunchQueue());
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
    dispatch(punchQueued(punch));
    const isFirstInQueue = selectQueuedPunches(getState(), punch.memberId).length === 1;

    // The member can change while the device reads its location.
    const { session, connection } = getState();
    if (!connection.isOnline || session.member?.id !== punch.memberId) return { status: 'queued' };
    if (isFirstInQueue && !sendingStores.has(services)) return dispatch(sendPunch(punch, false));
    void dispatch(replayPunches());
    return { status: 'queued' };
  };
