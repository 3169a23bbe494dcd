import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { spacing } from '@/constants/tokens';
import type { Todo } from '@/domain/todos/todo';
import { useTodoActions } from '@/state/todos/todoHooks';

import { useSkipAction } from '../useSkipAction';
import { useRowContext } from './rowContext';

interface SwipeActionsProps {
  todo: Todo;
  /** Until then only the width is rendered, which the swipeable measures when a swipe starts. */
  isRevealed: boolean;
  onClose: () => void;
}

const ACTION_WIDTH = 80;

export function SwipeActions({ todo, isRevealed, onClose }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const { deleteTodo } = useTodoActions();
  const skipAction = useSkipAction(todo, useRowContext().date);

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <View style={[styles.actions, { width: (skipAction ? 2 : 1) * ACTION_WIDTH }]}>
      {isRevealed && skipAction && (
        <PressTarget
          label={skipAction.label}
          haptic="selection"
          onPress={() => runAction(skipAction.onPress)}
          style={[styles.action, styles.skip]}
        >
          <Icon name={skipAction.icon} tone="onAccent" />
          <AppText variant="caption" weight="semibold" tone="onAccent" isScaleCapped>
            {skipAction.shortLabel}
          </AppText>
        </PressTarget>
      )}
      {isRevealed && (
        <PressTarget
          label="Delete"
          haptic="impact"
          onPress={() => runAction(() => deleteTodo(todo.id))}
          style={[styles.action, styles.delete]}
        >
          <Icon name="trash-outline" tone="onAccent" />
          <AppText variant="caption" weight="semibold" tone="onAccent" isScaleCapped>
            Delete
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  skip: { backgroundColor: colors.mutedText },
  delete: { backgroundColor: colors.danger },
}));
