import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { radii, spacing } from '@/constants/tokens';
import type { WidgetList } from '@/domain/widgets/widgetSnapshot';

const CHARACTER_WIDTH = 7.5;
const STRIPE_SIZE = { width: 3, height: 14 };

export function ListPicture({ list }: { list: WidgetList }): ReactNode {
  const colors = useColors();
  const timeColumn = { width: list.timeLabelLength * CHARACTER_WIDTH };
  return list.rows.map((row) => (
    <View key={row.url} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: getEventPalette(row.color, colors).solid }]} />
      <AppText
        variant="label"
        weight="regular"
        tone="mutedText"
        numberOfLines={1}
        allowFontScaling={false}
        style={timeColumn}
      >
        {row.timeLabel}
      </AppText>
      <AppText variant="label" numberOfLines={1} allowFontScaling={false} style={styles.title}>
        {row.title}
      </AppText>
      <AppText variant="label" weight="semibold" tone="cost" isTabular allowFontScaling={false}>
        {row.costLabel}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  stripe: { ...STRIPE_SIZE, borderRadius: radii.full },
  title: { flex: 1 },
});
