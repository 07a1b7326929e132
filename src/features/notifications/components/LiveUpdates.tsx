import { useLiveConnection } from '../hooks/useLiveConnection';

/** Keeps cached data current and shows notifications. Mount it inside the navigation container, once per member. */
export function LiveUpdates() {
  useLiveConnection();
  return null;
}
