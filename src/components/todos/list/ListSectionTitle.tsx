import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/tokens';
import type { Progress } from '@/domain/todos/todo';
import type { SectionItem } from '@/domain/todos/todoRows';
import { useAppContext } from '@/state/appContext';
import { setListOrder, useListOrder } from '@/state/todos/listOrder';

interface ListSectionTitleProps {
  item: SectionItem;
  listId: string;
  progress: Progress;
  isCompletedShown: boolean;
  onToggleCompleted: () => void;
}

export function ListSectionTitle({
  item,
  listId,
  progress,
  isCompletedShown,
  onToggleCompleted,
}: ListSectionTitleProps): ReactNode {
  const context = useAppContext();
  const isManual = useListOrder(listId) === 'manual';
  const titles: Record<SectionItem['section'], ComponentProps<typeof SectionTitle>> = {
    due: {
      title: progress.totalCount === 0 ? 'Skipped' : `${progress.doneCount} of ${progress.totalCount} done`,
      action: {
        label: isManual ? 'Manual order' : 'By priority',
        icon: 'swap-vertical',
        onPress: () => setListOrder(context, listId, isManual ? 'priority' : 'manual'),
      },
    },
    notDue: { title: 'Not due on this day' },
    completed: {
      title: 'Completed',
      action: {
        label: isCompletedShown ? 'Hide' : `Show ${item.todoCount}`,
        icon: isCompletedShown ? 'chevron-up' : 'chevron-down',
        onPress: onToggleCompleted,
      },
    },
  };
  return (
    <View style={styles.title}>
      <SectionTitle {...titles[item.section]} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
