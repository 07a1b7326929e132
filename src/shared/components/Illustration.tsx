import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Theme } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

/** Drawings on a 160 by 120 canvas. They inherit a card-coloured fill and a rounded outline. */
const drawings = {
  people: ({ accents }) => (
    <>
      <Circle cx={106} cy={50} r={10} />
      <Path d="M88 92v-8a18 18 0 0 1 36 0v8z" fill={accents.warning} />
      <Circle cx={70} cy={43} r={14} />
      <Path d="M44 96v-8a26 24 0 0 1 52 0v8z" fill={accents.primary} />
      <Path d="M62 66l8 10 8-10" />
    </>
  ),
  calendar: ({ accents }) => (
    <>
      <Rect x={44} y={30} width={72} height={66} rx={9} />
      <Path d="M44 50V39a9 9 0 0 1 9-9h54a9 9 0 0 1 9 9v11z" fill={accents.primary} />
      <Path d="M62 23v13M98 23v13M58 64h4M78 64h4M98 64h4M58 81h4M78 81h4" />
      <Circle cx={100} cy={81} r={7} fill={accents.warning} />
    </>
  ),
  clock: ({ accents }) => (
    <>
      <Circle cx={80} cy={60} r={37} fill={accents.primary} />
      <Circle cx={80} cy={60} r={28} />
      <Path d="M80 42v18l13 8" fill="none" />
      <Circle cx={80} cy={60} r={4} fill={accents.warning} />
    </>
  ),
  payslip: ({ accents }) => (
    <>
      <Path d="M48 28a6 6 0 0 1 6-6h44a6 6 0 0 1 6 6v70l-9-6-10 6-9-6-9 6-10-6-9 6z" />
      <Path d="M59 39h34M59 52h22M59 65h16" />
      <Circle cx={105} cy={77} r={20} fill={accents.warning} />
      <Path d="M98 68h14M98 74h14M101 68c9 0 9 12-2 12l9 8" fill="none" />
    </>
  ),
  done: ({ accents }) => (
    <>
      <Rect x={50} y={26} width={58} height={72} rx={8} />
      <Rect x={66} y={20} width={26} height={12} rx={5} fill={accents.primary} />
      <Path d="M62 48h34M62 61h22M62 74h14" />
      <Circle cx={106} cy={80} r={18} fill={accents.success} />
      <Path d="M98 80l6 6 10-12" fill="none" />
    </>
  ),
  announcement: ({ accents }) => (
    <>
      <Path d="M54 70l5 22a4 4 0 0 0 4 3h6a3 3 0 0 0 3-4l-5-21z" />
      <Path d="M66 48l38-19v62L66 72z" />
      <Path d="M66 48H52a12 12 0 0 0 0 24h14z" fill={accents.primary} />
      <Path d="M104 50a10 10 0 0 1 0 20z" fill={accents.warning} />
      <Path d="M121 44l7-5M124 60h8M121 76l7 5" />
    </>
  ),
  message: ({ accents }) => (
    <>
      <Path d="M80 56h32a9 9 0 0 1 9 9v32l-11-8H80a9 9 0 0 1-9-9V65a9 9 0 0 1 9-9z" fill={accents.warning} />
      <Path d="M50 28h44a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H54l-14 11V38a10 10 0 0 1 10-10z" />
      <Path d="M55 43h34M55 55h20" />
    </>
  ),
  bell: ({ accents }) => (
    <>
      <Circle cx={80} cy={88} r={9} fill={accents.primary} />
      <Path d="M48 84c7-7 9-14 9-30a23 23 0 0 1 46 0c0 16 2 23 9 30z" fill={accents.warning} />
      <Path d="M80 23v8M68 53a12 12 0 0 1 8-10" fill="none" />
    </>
  ),
  search: ({ accents }) => (
    <>
      <Path d="M90 78l8-8 20 19a6 6 0 0 1-8 9z" fill={accents.warning} />
      <Circle cx={74} cy={54} r={29} fill={accents.primary} />
      <Circle cx={74} cy={54} r={20} />
      <Path d="M63 53a11 11 0 0 1 9-10" fill="none" />
    </>
  ),
  location: ({ accents }) => (
    <>
      <Path d="M52 70h56l12 28H40z" />
      <Path d="M80 88C66 73 57 61 57 46a23 23 0 0 1 46 0c0 15-9 27-23 42z" fill={accents.primary} />
      <Circle cx={80} cy={46} r={9} fill={accents.warning} />
    </>
  ),
  offline: ({ accents }) => (
    <>
      <Path d="M56 84a18 18 0 0 1-2-36 26 26 0 0 1 50-2 19 19 0 0 1 2 38z" />
      <Circle cx={80} cy={82} r={16} fill={accents.warning} />
      <Path d="M74 76l12 12M86 76L74 88" />
    </>
  ),
  error: ({ accents }) => (
    <>
      <Rect x={42} y={28} width={72} height={56} rx={9} />
      <Path d="M42 43h72M54 57h26M54 69h14" />
      <Path d="M99 58a5 5 0 0 1 9 0l19 33a5 5 0 0 1-5 7H85a5 5 0 0 1-5-7z" fill={accents.warning} />
      <Path d="M103.5 71v10M103.5 89v.5" />
    </>
  ),
} satisfies Record<string, (theme: Theme) => ReactNode>;

export type IllustrationName = keyof typeof drawings;

export function Illustration({ name, width = 160 }: { name: IllustrationName; width?: number }) {
  const theme = useTheme();
  const { colors, accents } = theme;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={58} fill={colors.primaryContainer} />
        <Circle cx={16} cy={38} r={4} fill={accents.warning} />
        <Circle cx={147} cy={88} r={3} fill={accents.success} />
        <Circle cx={138} cy={18} r={5} fill={colors.primaryContainer} />
        <G
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawings[name](theme)}
        </G>
      </Svg>
    </View>
  );
}
