import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionSheetProps extends Omit<BottomSheetProps, 'children' | 'footer'> {
  actions: readonly (Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
    onPress: () => unknown;
  })[];
}

/** A menu of actions. Choosing one closes the sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <BottomSheet {...sheet}>
      <View style={styles.rows}>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            showChevron={false}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm } });
