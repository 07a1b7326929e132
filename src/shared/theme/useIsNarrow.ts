import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Reports whether large text leaves too little width for content that normally sits side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
