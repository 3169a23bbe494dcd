import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useDensityTokens } from '@/state/display';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { PressTarget } from './PressTarget';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Drawn in the position of `icon`. */
  leading?: ReactNode;
  /** The current value, shown muted at the end of the row and appended to the accessibility label. */
  value?: string;
  /** Replaces the chevron or check mark; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** With `radio` or `checkbox`, the row shows a check mark while `isChecked`. */
  role?: Extract<Role, 'button' | 'radio' | 'checkbox' | 'switch'>;
  isChecked?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
}

function ListItemAccessory({ role, isChecked, onPress }: ListItemProps): ReactNode {
  if (role === 'radio' || role === 'checkbox') {
    return isChecked && <Icon name="checkmark" tone="accent" />;
  }
  return onPress && <Icon name="chevron-forward" size="sm" tone="mutedText" />;
}

export function ListItem(props: ListItemProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, onPress, role, isChecked, isDanger, isDisabled } =
    props;
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const tone = isDanger ? 'danger' : 'text';
  const rowStyle = [styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }];

  const content = (
    <>
      {leading ?? (icon && <IconBox name={icon} tone={tone} />)}
      <View style={value ? styles.titlesBesideValue : styles.titles}>
        <AppText variant={rowText} weight="regular" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" weight="regular" tone="mutedText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant={rowText} weight="regular" tone="mutedText" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? <ListItemAccessory {...props} /> : trailing}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  titles: { flex: 1 },
  // Beside a value the title keeps its own width, so that a long value never breaks it inside a word.
  titlesBesideValue: { flexShrink: 1 },
  value: { flex: 1, minWidth: '20%', textAlign: 'right' },
});
