import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/shared/theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 'md', align, justify, fill = false, style, ...props }: StackProps) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ wrap = false, align = 'center', style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
