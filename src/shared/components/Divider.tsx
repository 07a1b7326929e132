import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '@/shared/theme/tokens';

export function Divider({ inset = false }: { inset?: boolean }) {
  return <PaperDivider bold style={inset && { marginHorizontal: spacing.lg }} />;
}
