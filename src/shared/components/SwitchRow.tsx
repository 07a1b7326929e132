import { Switch } from 'react-native-paper';

import { sizes } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      <Stack gap="none" fill>
        <Text
          variant="bodyStrong"
          onPress={disabled ? undefined : () => onChange(!value)}
          suppressHighlighting
        >
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )}
      </Stack>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.primary}
      />
    </Row>
  );
}
