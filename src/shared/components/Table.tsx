import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** A string or number is rendered as text; anything else as given. */
  renderCell: (item: Item) => ReactNode;
  /** The share of the table's width; 1 by default. */
  flex?: number;
  align?: 'left' | 'right';
}

function getCellStyle<Item>({ flex = 1, align }: TableColumn<Item>) {
  return { flex, minWidth: 0, alignItems: align === 'right' ? 'flex-end' : 'stretch' } as const;
}

/** The column titles. `ListScreen` renders it, and a `TableRow` per item, when given `table`. */
export function TableHeader<Item>({ columns }: { columns: readonly TableColumn<Item>[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <View key={column.title} style={getCellStyle(column)}>
          <Text variant="smallStrong" color="textSecondary" align={column.align}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
  isLast: boolean;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({ columns, item, isLast, onPress }: TableRowProps<Item>) {
  const styles = useStyles();
  const style = [styles.row, isLast && styles.lastRow];
  const cells = columns.map((column) => {
    const content = column.renderCell(item);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={column.title} style={getCellStyle(column)}>
        {isText ? <Text align={column.align}>{content}</Text> : content}
      </View>
    );
  });

  if (!onPress) return <View style={style}>{cells}</View>;
  return (
    <Touchable onPress={() => onPress(item)} style={style}>
      {cells}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  header: { minHeight: 44, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 0, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
