import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightTheme } from '@/shared/theme/themes';

const { colors, accents } = lightTheme;

/** The brand mark: a K whose arms form a tick, under the headline stroke of Devanagari. Matches assets/icon.svg. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.primary} />
        <Path
          d="M22 27h28M36 27v44M52 56l15 15"
          stroke={colors.onHeader}
          strokeWidth={9}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M36 47l12 11 25-29"
          stroke={accents.warning}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={36} cy={47} r={4.5} fill={accents.warning} />
      </Svg>
    </View>
  );
}
