import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { BORDER_WIDTH, radii } from '@/constants/tokens';
import { MINUTES_PER_HOUR } from '@/domain/time';
import type { PositionedBlock } from '@/domain/timeline/dayLayout';

import { applyBlockAction, BLOCK_ACTIONS } from './blockActions';
import { getBlockLabels } from './blockLabels';
import { BlockText } from './BlockText';
import { getRectStyle, toScreenSize } from './geometry';
import { HatchPattern } from './HatchPattern';
import { useTimelineContext } from './timelineContext';

interface EventBlockProps extends PositionedBlock {
  onCrowdedPress: (block: PositionedBlock) => void;
}

const STRIPE_WIDTH = 3;
const GAP = 1;
/** A smaller block has small corners and no text. */
const MIN_TEXT_SIZE = 18;

export const EventBlock = memo(function EventBlock({ onCrowdedPress, ...block }: EventBlockProps): ReactNode {
  const { event, startMinute, endMinute, crossSize } = block;
  const { geometry, hourSize, formatters, rate, openEvent, rescheduleEvent } = useTimelineContext();
  const colors = useColors();
  const { solid, tint, onTint } = getEventPalette(event.color, colors);
  const labels = getBlockLabels(event, formatters, rate);
  const isRecord = event.role === 'tracked';
  const timeSize = ((endMinute - startMinute) / MINUTES_PER_HOUR) * hourSize;
  const { width, height } = toScreenSize(timeSize, crossSize, geometry.isVertical);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const timing = applyBlockAction(event, nativeEvent.actionName);
    if (timing) void rescheduleEvent(event, timing);
  }

  return (
    <PressTarget
      label={labels.accessibilityLabel}
      accessibilityActions={event.isWritable ? BLOCK_ACTIONS : undefined}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => (block.isCrowded ? onCrowdedPress(block) : openEvent(event))}
      style={[styles.slot, getRectStyle(block, geometry.isVertical)]}
    >
      <View
        style={[
          styles.block,
          Math.min(width, height) < 2 * MIN_TEXT_SIZE && styles.smallBlock,
          isRecord ? styles.record : styles.planned,
          { borderColor: solid, backgroundColor: isRecord ? colors.surface : tint },
        ]}
      >
        {isRecord && <HatchPattern color={tint} />}
        {width >= MIN_TEXT_SIZE && (
          <BlockText
            title={event.displayTitle}
            detailOptions={labels.detailOptions}
            color={onTint}
            width={width - 2 * GAP - STRIPE_WIDTH}
            height={height - GAP - (isRecord ? 2 * BORDER_WIDTH : 0)}
          />
        )}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  block: {
    flex: 1,
    marginVertical: GAP / 2,
    marginHorizontal: GAP,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  smallBlock: { borderRadius: radii.xs },
  planned: { borderLeftWidth: STRIPE_WIDTH },
  record: { borderWidth: BORDER_WIDTH },
});
