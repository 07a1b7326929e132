import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { useInputStyles } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps extends Omit<FieldFrameProps, 'children' | 'counter'> {
  /** The label of the current choice. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. Its accessible name is "label: text". */
export function SelectButton({
  text,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  ...frame
}: SelectButtonProps) {
  const { t } = useTranslation('common');
  const inputStyles = useInputStyles();
  const displayedText = text || (placeholder ?? t('form.choose'));

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${displayedText}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.box, Boolean(frame.error) && inputStyles.invalid]}
      >
        <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {displayedText}
        </Text>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
