import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';
import type { CheckStatus, TodoStatus } from '@/domain/todos/todoStatus';

interface TodoCheckboxProps {
  label: string;
  status: TodoStatus;
  onChange: (status: CheckStatus) => void;
}

const CIRCLE_SIZE = 24;
const CIRCLE_BORDER_WIDTH = 1.5;

export function TodoCheckbox({ label, status, onChange }: TodoCheckboxProps): ReactNode {
  const styles = useStyles();
  const isDisabled = status === 'notDue' || status === 'stopped';
  return (
    <PressTarget
      role="checkbox"
      label={label}
      aria-checked={status === 'skipped' ? 'mixed' : status === 'checked'}
      disabled={isDisabled}
      haptic={status === 'unchecked' ? 'success' : 'selection'}
      onPress={() => onChange(status === 'unchecked' ? 'checked' : 'unchecked')}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          status === 'checked' && styles.checked,
          status === 'skipped' && styles.skipped,
          isDisabled && styles.disabled,
        ]}
      >
        {status === 'checked' && <Icon name="checkmark" size="sm" tone="onAccent" />}
        {status === 'skipped' && <Icon name="remove" size="sm" tone="streak" />}
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.full,
    borderWidth: CIRCLE_BORDER_WIDTH,
    borderColor: colors.mutedText,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  skipped: { backgroundColor: colors.streakTint, borderColor: colors.streak },
  disabled: { borderStyle: 'dashed' },
}));
