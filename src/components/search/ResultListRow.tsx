import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';
import { GROUP_LABELS } from '@/domain/search/resultLabels';
import type { GroupId, ResultListItem } from '@/domain/search/resultList';

import { EventResultRow } from './EventResultRow';
import { ThemeResultRow } from './ThemeResultRow';
import { TodoResultRow } from './TodoResultRow';

interface ResultListRowProps {
  item: ResultListItem;
  terms: readonly string[];
  onShowGroup: (groupId: GroupId) => void;
}

/** A group's title, or one row of its card. The list recycles rows, so each draws its own part of the card. */
export function ResultListRow({ item, terms, onShowGroup }: ResultListRowProps): ReactNode {
  const styles = useStyles();
  if (item.type === 'title') {
    const showAll = { label: `Show all ${item.resultCount}`, onPress: () => onShowGroup(item.groupId) };
    return (
      <View style={styles.title}>
        <SectionTitle
          title={GROUP_LABELS[item.groupId].title}
          action={item.isTruncated ? showAll : undefined}
        />
      </View>
    );
  }

  const { result, isFirst, isLast } = item;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {result.type === 'event' && <EventResultRow result={result} terms={terms} />}
      {result.type === 'todo' && <TodoResultRow result={result} terms={terms} />}
      {result.type === 'theme' && <ThemeResultRow result={result} terms={terms} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingVertical: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.gridLine,
    overflow: 'hidden',
  },
  firstRow: { borderTopColor: colors.border, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
