import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/theme/useTheme';

const CANDLE_POSITIONS = [104, 120, 136];

/** A cake under confetti. */
export function CakeDrawing() {
  const { accents, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={240} height={104} viewBox="0 0 240 104">
        <G fill="none" strokeWidth={3} strokeLinecap="round">
          <Path d="M22 30q7-9 12 0t12 0" stroke={accents.primary} />
          <Path d="M192 72q7-9 12 0t12 0" stroke={accents.success} />
          <Path d="m66 12 6 9M30 82l10-3" stroke={accents.warning} />
          <Path d="m174 20 7-8M58 56l-7-6" stroke={accents.halfDay} />
          <Path d="m214 36 9 4" stroke={accents.holiday} />
        </G>
        <Circle cx={12} cy={58} r={3} fill={accents.holiday} />
        <Circle cx={78} cy={36} r={2.5} fill={accents.success} />
        <Circle cx={182} cy={46} r={3.5} fill={accents.warning} />
        <Circle cx={206} cy={12} r={2.5} fill={accents.primary} />
        {CANDLE_POSITIONS.map((x) => (
          <G key={x}>
            <Path d={`M${x} 12c5 6 5 12 0 12s-5-6 0-12z`} fill={accents.warning} />
            <Rect x={x - 2.5} y={27} width={5} height={22} rx={2} fill={accents.primary} />
          </G>
        ))}
        <Rect x={80} y={46} width={80} height={52} rx={10} fill={accents.holiday} />
        <Path
          d="M80 56a10 10 0 0 1 10-10h60a10 10 0 0 1 10 10v6a8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0z"
          fill={colors.onHeader}
        />
        <Rect x={70} y={94} width={100} height={7} rx={3.5} fill={accents.halfDay} />
      </Svg>
    </View>
  );
}
