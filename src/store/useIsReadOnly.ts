import { selectHome } from './homeCache';
import { useAppSelector } from './hooks';

/** Reports whether the company's plan had expired when Home was last loaded. It sends no request. */
export function useIsReadOnly(): boolean {
  return useAppSelector((state) => selectHome(state)?.planStatus === 'expired');
}
