import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { spacing } from '@/constants/tokens';

interface ClearableItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  /** Null shows "None" and no clear button. */
  value: string | null;
  onClear: () => void;
}

export function ClearableItem({ value, onClear, ...itemProps }: ClearableItemProps): ReactNode {
  if (value === null) return <ListItem {...itemProps} value="None" />;
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ListItem {...itemProps} value={value} trailing={null} />
      </View>
      <IconButton
        icon="close-circle"
        size="md"
        tone="mutedText"
        label={`Clear ${itemProps.title.toLowerCase()}`}
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  // The button's own padding replaces that of the item.
  item: { flex: 1, marginRight: -spacing.lg },
});
