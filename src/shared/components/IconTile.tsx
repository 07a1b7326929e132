import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tints[tone] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
