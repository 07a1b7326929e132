import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/shared/format/contact';
import type { Tone } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'small' | 'medium' | 'large';
  onHeader?: boolean;
}

const avatarTones: Tone[] = ['primary', 'success', 'halfDay', 'warning', 'holiday'];
const sideLengths = { small: 32, medium: 44, large: 80 };
const textVariants = { small: 'captionStrong', medium: 'bodyStrong', large: 'display' } as const;

/** Hashes `name` so that a person has the same colour on every screen. */
function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[hash % avatarTones.length] ?? 'primary';
}

export function Avatar({ name, size = 'medium', onHeader = false }: AvatarProps) {
  const { colors, tints } = useTheme();
  const tone = getAvatarTone(name);
  const side = sideLengths[size];
  const backgroundColor = onHeader ? colors.headerOverlay : tints[tone];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: side, height: side, borderRadius: side * 0.32, backgroundColor }]}
    >
      <Text variant={textVariants[size]} color={onHeader ? 'onHeader' : tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
