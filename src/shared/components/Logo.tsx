import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { lightTheme } from '@/shared/theme/themes';

const { colors, accents } = lightTheme;

/** The brand mark, the letter क with a tick, as in assets/source/logo.svg. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.primary} />
        <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M20 25h56M46 25v47M46 54c-7 7-23 7-23-4.5S39 37 46 47c6-6 14-7 19-4"
            stroke={colors.onHeader}
          />
          <Path d="M58 63l6 7 12-16" stroke={accents.warning} />
        </G>
      </Svg>
    </View>
  );
}
