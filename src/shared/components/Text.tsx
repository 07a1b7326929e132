import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/shared/theme/themes';
import { typography, type TextVariant } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
