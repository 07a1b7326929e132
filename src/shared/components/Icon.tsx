import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. The surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
