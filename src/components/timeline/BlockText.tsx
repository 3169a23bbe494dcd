import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing, textVariants, type TextVariant } from '@/constants/tokens';
import {
  INLINE_CHIP_GAP,
  planBlockContent,
  type BlockDetails,
  type TextMetrics,
} from '@/domain/timeline/blockContent';

import { CostChip } from './CostChip';
import { useTimelineContext } from './timelineContext';

export interface BlockTextProps {
  title: string;
  detailOptions: BlockDetails[];
  color: string;
  /** The size inside the block's borders, in points. */
  width: number;
  height: number;
}

/** A narrower block uses the smallest text and padding, whatever the density. */
const MIN_WIDE_WIDTH = 72;

function getTextMetrics(variant: TextVariant, fontScale: number): TextMetrics {
  const { fontSize, lineHeight } = textVariants[variant];
  return { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale };
}

/** As much of a block's title, time and cost chip as fits. */
export function BlockText({ title, detailOptions, color, width, height }: BlockTextProps): ReactNode {
  const { density, geometry } = useTimelineContext();
  const { fontScale } = geometry;
  const isWide = width >= MIN_WIDE_WIDTH;
  const fitsDensityText = isWide && height >= getTextMetrics(density.blockTitleText, fontScale).lineHeight;
  const titleVariant = fitsDensityText ? density.blockTitleText : 'caption';
  const titleMetrics = getTextMetrics(titleVariant, fontScale);
  const paddingLeft = isWide ? density.blockPadding + spacing.xxs : spacing.xxs;
  const paddingRight = isWide ? density.blockPadding : 0;
  const paddingTop = Math.min(density.blockPadding, Math.max(0, (height - titleMetrics.lineHeight) / 2));

  const { titleLineCount, timeText, chipText, isChipInline } = planBlockContent({
    width: width - paddingLeft - paddingRight,
    height: height - paddingTop,
    title,
    detailOptions,
    titleMetrics,
    detailMetrics: getTextMetrics('caption', fontScale),
  });
  if (titleLineCount === 0) return null;

  return (
    <View style={[{ paddingLeft, paddingRight, paddingTop }, isChipInline && styles.row]}>
      <View style={isChipInline && styles.fill}>
        <AppText
          variant={titleVariant}
          weight="semibold"
          color={color}
          numberOfLines={titleLineCount}
          isScaleCapped
        >
          {title}
        </AppText>
        {timeText && (
          <AppText variant="caption" color={color} numberOfLines={1} isScaleCapped>
            {timeText}
          </AppText>
        )}
      </View>
      {chipText && <CostChip text={chipText} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: INLINE_CHIP_GAP }, fill: { flex: 1 } });
