import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type ColorTone } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/tokens';
import { findExcerpt } from '@/domain/search/highlight';
import { useDensityTokens } from '@/state/display';

import { HighlightedText } from './HighlightedText';

interface ResultRowProps {
  icon: IconName;
  /** Muted by default. */
  iconColor?: string;
  title: string;
  subtitle: string;
  /** Searched text other than the title. An excerpt shows when the title does not explain the match. */
  details?: string;
  figure?: { text: string; tone: ColorTone };
  terms: readonly string[];
  onPress: () => void;
}

/** The figure moves to its own line when the title would be narrower than this. */
const MIN_TITLE_WIDTH = 110;

export function ResultRow(props: ResultRowProps): ReactNode {
  const { icon, iconColor, title, subtitle, details = '', figure, terms, onPress } = props;
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const excerpt = findExcerpt(title, details, terms);
  return (
    <PressTarget
      label={[title, subtitle, excerpt, figure?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }]}
    >
      <Icon name={icon} tone="mutedText" color={iconColor} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <HighlightedText text={title} terms={terms} variant={rowText} tone="text" />
          </View>
          {figure && (
            <AppText variant="callout" weight="semibold" tone={figure.tone} isTabular>
              {figure.text}
            </AppText>
          )}
        </View>
        <AppText variant="label" weight="regular" tone="mutedText" numberOfLines={2}>
          {subtitle}
        </AppText>
        {excerpt ? <HighlightedText text={excerpt} terms={terms} variant="label" tone="mutedText" /> : null}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
});
