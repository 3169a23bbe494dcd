import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { spacing } from '@/constants/tokens';
import { GROUP_LABELS } from '@/domain/search/resultLabels';
import type { GroupId, ResultGroup } from '@/domain/search/resultList';

interface GroupFilterProps {
  groups: readonly ResultGroup[];
  /** Null shows all groups. */
  selectedId: GroupId | null;
  onSelect: (groupId: GroupId | null) => void;
}

export function GroupFilter({ groups, selectedId, onSelect }: GroupFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip text="All" isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {groups.map(({ id, results }) => (
        <ChoiceChip
          key={id}
          text={`${GROUP_LABELS[id].shortTitle} · ${results.length}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
