import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionActions';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
