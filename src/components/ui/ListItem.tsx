import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/constants/tokens';
import { useDensityTokens } from '@/state/display';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { PressTarget } from './PressTarget';
import { useIsNarrow } from './useIsNarrow';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Drawn in the position of `icon`. */
  leading?: ReactNode;
  /** The current value, shown at the end of the row or, in a narrow window, below the title. */
  value?: string;
  /** Replaces the chevron or check mark; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** With `radio` or `checkbox`, the row shows a check mark while `isChecked`. */
  role?: Extract<Role, 'button' | 'radio' | 'checkbox' | 'switch'>;
  isChecked?: boolean;
  isDanger?: boolean;
  /** The text stays readable, since `subtitle` says why the row is disabled. */
  isDisabled?: boolean;
}

function getDefaultAccessory({ role, isChecked, onPress }: ListItemProps): ReactNode {
  if (role === 'radio' || role === 'checkbox') {
    return isChecked && <Icon name="checkmark" tone="accent" />;
  }
  return onPress && <Icon name="chevron-forward" size="sm" tone="mutedText" />;
}

export function ListItem(props: ListItemProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, onPress, role, isChecked, isDanger, isDisabled } =
    props;
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const isNarrow = useIsNarrow();
  const enabledTone = isDanger ? 'danger' : 'text';
  const tone = isDisabled ? 'mutedText' : enabledTone;
  const rowStyle = [styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }];
  const inlineValue = isNarrow ? undefined : value;
  const details = [isNarrow && value, subtitle].filter(Boolean).join('\n');
  const accessory = trailing === undefined ? getDefaultAccessory(props) : trailing;

  const content = (
    <>
      {leading ?? (icon && <IconBox name={icon} tone={tone} />)}
      <View style={inlineValue ? styles.titlesBesideValue : styles.titles}>
        <AppText variant={rowText} weight="regular" tone={tone}>
          {title}
        </AppText>
        {details ? (
          <AppText variant="label" weight="regular" tone="mutedText">
            {details}
          </AppText>
        ) : null}
      </View>
      {inlineValue ? (
        <AppText variant={rowText} weight="regular" tone="mutedText" numberOfLines={2} style={styles.value}>
          {inlineValue}
        </AppText>
      ) : null}
      {accessory ? (
        <View style={[styles.accessory, isDisabled && styles.disabledAccessory]}>{accessory}</View>
      ) : null}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressTarget
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={isChecked}
      haptic={isChecked === undefined ? undefined : 'selection'}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    // Overrides the opacity that `PressTarget` gives to a disabled control.
    opacity: 1,
  },
  titles: { flex: 1 },
  // Beside a value the title keeps its own width, so that a long value never breaks it inside a word.
  titlesBesideValue: { flexShrink: 1 },
  value: { flex: 1, minWidth: '20%', textAlign: 'right' },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabledAccessory: { opacity: DISABLED_OPACITY },
});
