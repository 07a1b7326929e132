import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('states.loading')} />;
}
