import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/sessionActions';
import { companySetupPendingChanged } from '@/store/sessionSlice';
import { selectLanguage } from '@/store/settingsSlice';

import type { SignInAddress } from '../signInAddress';

/** The two steps of signing in. Both reject with an ApiError. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [postCodeRequest, { isLoading: isRequesting }] = useRequestCodeMutation();
  const [postVerification, { isLoading: isVerifying }] = useVerifyCodeMutation();

  async function requestCode(address: SignInAddress): Promise<void> {
    await postCodeRequest({ codeRequest: { ...address, language } }).unwrap();
  }

  async function verifyCode(address: SignInAddress, code: string, createCompany: boolean): Promise<void> {
    const session = await postVerification({
      codeVerification: { ...address, code, createCompany },
    }).unwrap();
    dispatch(companySetupPendingChanged(createCompany || session.memberships.length === 0));
    await dispatch(startSession(session));
  }

  return { requestCode, verifyCode, isRequesting, isVerifying };
}
