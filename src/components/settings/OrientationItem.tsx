import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { spacing } from '@/constants/tokens';
import { useDensityTokens } from '@/state/display';
import { useSetting } from '@/state/settings';

import { SettingSegments } from './SettingSegments';

const ORIENTATION_OPTIONS = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'horizontal', label: 'Horizontal' },
] as const;

/** The control moves to its own line when the row has less room for it. */
const MIN_CONTROL_WIDTH = 172;

export function OrientationItem(): ReactNode {
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const isVertical = useSetting('orientation') === 'vertical';
  return (
    <View style={[styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }]}>
      <IconBox name={isVertical ? 'swap-vertical-outline' : 'swap-horizontal-outline'} />
      <AppText variant={rowText} weight="regular" style={styles.title}>
        Timeline
      </AppText>
      <SettingSegments
        setting="orientation"
        label="Timeline orientation"
        options={ORIENTATION_OPTIONS}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexGrow: 1 },
  control: { flexGrow: 1, flexBasis: MIN_CONTROL_WIDTH },
});
