import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { companySetupPendingChanged } from '@/store/sessionSlice';
import { useSession } from '@/store/useSession';

/** Opens Company setup over the first screen after sign-in, once, if the sign-in asked for it. */
export function usePendingCompanySetup(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isSignedIn, isCompanySetupPending } = useSession();

  useEffect(() => {
    if (!isSignedIn || !isCompanySetupPending) return;
    dispatch(companySetupPendingChanged(false));
    navigation.navigate('CompanySetup');
  }, [dispatch, navigation, isSignedIn, isCompanySetupPending]);
}
